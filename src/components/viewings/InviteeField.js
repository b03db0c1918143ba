import { StyleSheet, View } from 'react-native';
import { MAX_INVITEE_COUNT } from '../../../functions/domain/viewings.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { TextField } from '../common/TextField.js';

function InviteeChip({ email, onRemove }) {
  return (
    <View style={styles.chip}>
      <AppText variant="label" weight="medium" color={colors.heading} style={styles.email}>
        {email}
      </AppText>
      <IconButton icon="close" variant="plain" label={`Remove ${email}`} onPress={onRemove} />
    </View>
  );
}

/** `invitees` is the result of `useInviteeList`. */
export function InviteeField({ invitees, ...inputProps }) {
  return (
    <View style={styles.field}>
      <TextField
        label="Invite tenants"
        counter={`${invitees.totalCount} of ${MAX_INVITEE_COUNT}`}
        icon="email-outline"
        placeholder="E-mail address"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        value={invitees.text}
        error={invitees.errorMessage}
        onChangeText={invitees.changeText}
        onSubmitEditing={invitees.addText}
        trailing={<Button label="Add" variant="text" isCompact onPress={invitees.addText} />}
        {...inputProps}
      />
      {invitees.emails.length > 0 && (
        <View style={styles.chips}>
          {invitees.emails.map((email) => (
            <InviteeChip key={email} email={email} onRemove={() => invitees.removeEmail(email)} />
          ))}
        </View>
      )}
      <View style={styles.hint}>
        <Icon name="lock-outline" />
        <AppText variant="label" color={colors.secondary} style={styles.hintText}>
          Only the people you invite can join. Each gets an e-mail with their own link.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.primaryTint,
    backgroundColor: colors.tint,
  },
  email: { flexShrink: 1, minWidth: 0, paddingVertical: spacing.xs },
  hint: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  hintText: { flex: 1 },
});
