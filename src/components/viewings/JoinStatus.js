import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import { formatCountdown, formatJoinOpening } from '../../utils/viewingTimes.js';
import { AppText } from '../common/AppText.js';

/** The line above a lobby button: the countdown, and when joining opens. */
export function JoinStatus({ viewing, now }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" weight="semibold" color={colors.heading}>
        {formatCountdown(viewing, now)}
      </AppText>
      <AppText variant="label" color={colors.secondary}>
        {formatJoinOpening(viewing, now) ?? 'Joining is open'}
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
