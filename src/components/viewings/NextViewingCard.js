import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import { formatTimeRange } from '../../utils/dates.js';
import { formatCountdown, formatHostTime, formatJoinOpening } from '../../utils/viewingTimes.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { PressableArea } from '../common/PressableArea.js';
import { StoredImage } from '../media/StoredImage.js';

/** The navy hero of a Viewings tab. `detail` says who takes part; `action` holds Button props. */
export function NextViewingCard({ viewing, now, detail, action, onPress }) {
  const { property, startsAt, endsAt } = viewing;
  const hostTime = formatHostTime(viewing);

  return (
    <Card isDark style={styles.card}>
      <PressableArea onPress={onPress} style={styles.summary}>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="overline" color={colors.gold}>
              {viewing.status === 'live' ? 'Your viewing' : 'Next viewing'}
            </AppText>
            <AppText variant="h2" color={colors.onDark} style={styles.countdown}>
              {formatCountdown(viewing, now)}
            </AppText>
            <AppText variant="label" color={colors.secondaryOnDark}>
              {formatTimeRange(startsAt, endsAt, now)}
            </AppText>
            {hostTime && (
              <AppText variant="caption" color={colors.secondaryOnDark}>
                {hostTime}
              </AppText>
            )}
          </View>
          <StoredImage storageKey={property.coverKey} style={styles.cover} />
        </View>
        <View>
          <View style={styles.titleRow}>
            <AppText variant="title" color={colors.onDark} numberOfLines={2} style={styles.title}>
              {property.title}
            </AppText>
            <Icon name="chevron-right" size={22} color={colors.secondaryOnDark} />
          </View>
          <AppText variant="label" color={colors.secondaryOnDark}>
            {[detail, formatJoinOpening(viewing, now)].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </PressableArea>
      <Button icon="video-outline" isCompact {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  countdown: { marginVertical: spacing.xs },
  cover: { width: '36%', height: 88, borderRadius: radii.control },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
