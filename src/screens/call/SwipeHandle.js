import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, spacing } from '../../theme/index.js';

const SWIPE_DISTANCE = 16;

/** The grip of the panel. It is a shortcut: buttons also open and close the panel. */
export function SwipeHandle({ direction, onActivate }) {
  const swipe = Gesture.Pan()
    .activeOffsetY(direction === 'up' ? -SWIPE_DISTANCE : SWIPE_DISTANCE)
    .runOnJS(true)
    .onStart(() => onActivate());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onActivate());

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)}>
      <View aria-hidden collapsable={false} style={styles.area}>
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', paddingVertical: spacing.sm },
  grip: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
});
