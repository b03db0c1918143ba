import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Illustration } from '../../components/common/Illustration.js';
import { colors, spacing } from '../../theme/index.js';

export function Wordmark({ style }) {
  return (
    <View style={[styles.row, style]}>
      <Illustration name="logo" width={42} height={42} />
      <AppText variant="h3" color={colors.onDark}>
        Porchlight
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
