import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { AppText } from './AppText.js';

const MAX_DISPLAYED_COUNT = 9;

/** An unread count; renders nothing for 0. Its parent's label carries the count. */
export function CountBadge({ count, fill = colors.danger, style }) {
  if (count === 0) return null;

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: fill }, style]}>
      <AppText variant="caption" weight="bold" color={colors.onDark} allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
});
