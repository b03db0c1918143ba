import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { spacing } from '../../theme/index.js';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionHeader isOverline title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
