import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';

/** Decorative: the text beside it gives the full date. */
export function DateTile({ time, isMuted = false }) {
  return (
    <View aria-hidden style={styles.tile}>
      <View style={[styles.month, isMuted && styles.mutedMonth]}>
        <AppText variant="overline" color={colors.onDark} allowFontScaling={false}>
          {format(time, 'MMM')}
        </AppText>
      </View>
      <AppText variant="h3" align="center" allowFontScaling={false} style={styles.day}>
        {format(time, 'd')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  month: { alignItems: 'center', paddingVertical: 2, backgroundColor: colors.primary },
  mutedMonth: { backgroundColor: colors.secondary },
  day: { paddingVertical: 3 },
});
