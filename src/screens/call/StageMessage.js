import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { useAnnouncement } from '../../components/common/useAnnouncement.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { colors, radii, spacing } from '../../theme/index.js';

const CARD_HEIGHT = 200;

function MessageCard({ icon, title, message, isCompact }) {
  return (
    <View role="status" aria-live="polite" style={[styles.card, isCompact && styles.compact]}>
      {icon ? (
        <Icon name={icon} size={isCompact ? 20 : 32} color={colors.gold} />
      ) : (
        <ActivityIndicator aria-hidden size={isCompact ? 'small' : 'large'} color={colors.gold} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'h4'}
        weight="semibold"
        align="center"
        color={colors.onDark}
        numberOfLines={isCompact ? 2 : 3}
        style={styles.title}
      >
        {title}
      </AppText>
      {message && !isCompact ? (
        <AppText variant="bodySmall" align="center" color={colors.secondaryOnDark}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

/** Centred in the space that is left on the stage, as a single line when that space is low. */
export function StageMessage(message) {
  useAnnouncement(message.title);
  const [areaSize, handleLayout] = useLayoutSize();
  const isCompact = areaSize !== null && areaSize.height < CARD_HEIGHT;

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <MessageCard {...message} isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.gutter },
  card: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: 320,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  compact: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { flexShrink: 1, maxWidth: '100%' },
});
