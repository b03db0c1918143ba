import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatVideoOffset, SECOND_MS } from '../../../functions/domain/time.js';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, radii, spacing } from '../../theme/index.js';

export function LiveHeader({ viewing, isHost, tenantCount, isReconnecting, onLeave }) {
  const insets = useSafeAreaInsets();
  const now = useNow(SECOND_MS);
  // The token can arrive before the snapshot that carries `startedAt`.
  const elapsedSec = Math.max(0, now - (viewing.startedAt ?? now)) / SECOND_MS;
  const participantSummary = isHost
    ? `${tenantCount} watching`
    : `with ${viewing.host.displayName}`;

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" color={colors.onDark} numberOfLines={1}>
          {viewing.property.title}
        </AppText>
        <View style={styles.status}>
          <View style={[styles.dot, isReconnecting && styles.warningDot]} />
          <AppText variant="caption" weight="semibold" color={colors.onDark} style={styles.elapsed}>
            Live {formatVideoOffset(elapsedSec)}
          </AppText>
          <AppText
            variant="caption"
            color={colors.onDark}
            numberOfLines={1}
            style={styles.participantSummary}
          >
            · {participantSummary}
          </AppText>
        </View>
      </View>
      <Button
        label="Leave"
        variant={isHost ? 'onDark' : 'danger'}
        isCompact
        style={styles.leave}
        onPress={onLeave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.overlay,
  },
  titles: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: {
    width: 8,
    height: 8,
    marginRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.successOnDark,
  },
  warningDot: { backgroundColor: colors.warningOnDark },
  elapsed: { fontVariant: ['tabular-nums'] },
  participantSummary: { flex: 1 },
  leave: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
