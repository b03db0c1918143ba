import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';

/** The fixed footer of a screen or sheet. `bottomInset` is the unsafe area that it covers. */
export function ActionBar({ bottomInset, style, ...viewProps }) {
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset + spacing.md }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
