import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from '../../components/common/ListRow.js';
import { colors, radii } from '../../theme/index.js';

const TRACK = { width: 50, height: 30, padding: 3 };
const THUMB_SIZE = TRACK.height - 2 * TRACK.padding;
const THUMB_TRAVEL = TRACK.width - TRACK.height;
const SLIDE_DURATION_MS = 150;

/** A ListRow that is one large switch, so the whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { ...TRACK, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
