import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { colors, radii, spacing } from '../../theme/index.js';

export const TILE_COLUMN_COUNT = 3;
export const TILE_PADDING = spacing.xs;

/** One cell of the panel's image grids. `children` fill its frame. */
export function PanelTile({ label, title, detail, onPress, children }) {
  return (
    <PressableArea aria-label={label} onPress={onPress} style={styles.tile}>
      <View style={styles.frame}>{children}</View>
      <View>
        {title ? (
          <AppText variant="caption" weight="semibold" color={colors.heading} numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        {detail}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  tile: { width: `${100 / TILE_COLUMN_COUNT}%`, gap: spacing.xs, padding: TILE_PADDING },
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
});
