import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { SectionHeader } from '../common/SectionHeader.js';

/** A titled group. Takes the props of SectionHeader. */
export function ViewingSection({ children, ...headerProps }) {
  return (
    <View style={styles.section}>
      <SectionHeader style={styles.header} {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header is as tall as its optional button, so it supplies its own spacing.
  section: { marginTop: -spacing.sm },
  header: { minHeight: sizes.touchTarget + spacing.xs, paddingBottom: spacing.xs },
  content: { gap: spacing.md },
});
