import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../functions/domain/text.js';
import { colors, sizes, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { PressableArea } from './PressableArea.js';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** Five tappable stars. `value` is 1-5, or null for no rating. */
export function StarRating({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {STAR_COUNTS.map((starCount) => (
        <PressableArea
          key={starCount}
          role="radio"
          aria-label={formatCount(starCount, 'star')}
          aria-checked={starCount === value}
          onPress={() => onChange(starCount)}
          style={styles.star}
        >
          <Icon
            name={starCount <= value ? 'star' : 'star-outline'}
            size={30}
            color={colors.warning}
          />
        </PressableArea>
      ))}
    </View>
  );
}

/** One star and a figure such as 4.3. */
export function RatingValue({ value }) {
  return (
    <View style={[styles.row, styles.value]}>
      <Icon name="star" size={18} color={colors.warning} />
      <AppText variant="bodySmall" weight="semibold" color={colors.heading}>
        {value.toFixed(1)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { gap: spacing.xs },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
