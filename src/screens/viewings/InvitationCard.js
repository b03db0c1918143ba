import { StyleSheet, View } from 'react-native';
import { formatRent } from '../../../functions/domain/rent.js';
import { AppText } from '../../components/common/AppText.js';
import { Card } from '../../components/common/Card.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { InviteResponseButtons } from '../../components/viewings/InviteResponseButtons.js';
import { useInviteResponse } from '../../hooks/viewings/useInviteResponse.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { formatTimeRange } from '../../utils/dates.js';
import { formatHostTime } from '../../utils/viewingTimes.js';

export function InvitationCard({ invite, now, onPress }) {
  const response = useInviteResponse(invite.id);
  const { property, host, startsAt, endsAt } = invite;
  const hostTime = formatHostTime(invite);

  return (
    <Card style={styles.card}>
      <PressableArea onPress={onPress} style={styles.summary}>
        <StoredImage storageKey={property.coverKey} style={styles.cover} />
        <View style={styles.text}>
          <AppText weight="semibold" color={colors.heading} numberOfLines={2}>
            {property.title}
          </AppText>
          <AppText variant="label" weight="medium">
            {formatTimeRange(startsAt, endsAt, now)}
          </AppText>
          {hostTime && <AppText variant="caption">{hostTime}</AppText>}
          <AppText variant="label" color={colors.secondary} numberOfLines={2}>
            {`${formatRent(property)} · ${host.displayName}`}
          </AppText>
        </View>
      </PressableArea>
      <InviteResponseButtons response={response} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: 76, height: 72, borderRadius: radii.control },
  text: { flex: 1 },
});
