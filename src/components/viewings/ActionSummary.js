import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';

/** The line above the button of an action bar. */
export function ActionSummary({ title, detail }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" weight="semibold" color={colors.heading}>
        {title}
      </AppText>
      <AppText variant="label" color={colors.secondary}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
});
