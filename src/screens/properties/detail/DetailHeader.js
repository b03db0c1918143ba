import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/common/AppText.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { colors, spacing } from '../../../theme/index.js';

/** Floats over the photos. While `isSolid`, it hides the content under it and shows `title`. */
export function DetailHeader({ title, isSolid, trailing, onBack, onLayout }) {
  const insets = useSafeAreaInsets();

  return (
    <View onLayout={onLayout} style={[styles.header, isSolid && styles.solid]}>
      <View style={[!isSolid && styles.statusBarScrim, { height: insets.top }]} />
      <View style={styles.row}>
        <IconButton variant="overlay" icon="arrow-left" label="Back" onPress={onBack} />
        {isSolid && (
          <AppText variant="title" color={colors.onDark} numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        )}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solid: { backgroundColor: colors.navy, pointerEvents: 'auto' },
  statusBarScrim: { backgroundColor: colors.scrim },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
});
