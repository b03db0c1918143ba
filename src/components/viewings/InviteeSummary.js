import { StyleSheet, View } from 'react-native';
import { DELETED_PERSON_SUMMARY } from '../../../functions/domain/users.js';
import { colors, radii, spacing, tones } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { Button } from '../common/Button.js';
import { Icon } from '../common/Icon.js';
import { IconCircle } from '../common/IconCircle.js';
import { PressableArea } from '../common/PressableArea.js';
import { Avatar } from '../users/Avatar.js';

/** An invitee is only an address until they answer. `badge` holds Badge props, or is null. */
export function InviteeSummary({ invite: { email, tenant }, badge, onPress }) {
  const Container = onPress ? PressableArea : View;
  const person = email ? tenant : DELETED_PERSON_SUMMARY;

  return (
    <Container {...(onPress && { onPress })} style={styles.row}>
      {person ? <Avatar person={person} size={40} /> : <IconCircle name="email-outline" />}
      <View style={styles.text}>
        <AppText
          variant={person ? 'bodySmall' : 'label'}
          weight={person ? 'semibold' : 'medium'}
          color={colors.heading}
          numberOfLines={2}
        >
          {person?.displayName ?? email}
        </AppText>
        {person && email ? (
          <AppText variant="caption" numberOfLines={1}>
            {email}
          </AppText>
        ) : null}
      </View>
      {badge && <Badge {...badge} />}
      {onPress && <Icon name="dots-vertical" style={styles.menuIcon} />}
    </Container>
  );
}

export function DeliveryFailure({ email, isBusy, onResend }) {
  return (
    <View role="alert" style={styles.failure}>
      <Icon name="email-alert-outline" color={tones.red.text} />
      <AppText variant="label" weight="semibold" color={tones.red.text} style={styles.text}>
        Not delivered
      </AppText>
      <Button
        label="Resend"
        aria-label={`Resend to ${email}`}
        icon="refresh"
        variant="dangerText"
        isCompact
        isBusy={isBusy}
        onPress={onResend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  text: { flex: 1 },
  menuIcon: { marginHorizontal: -spacing.xs },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.dangerTint,
  },
});
