import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/common/IconButton.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { SwipeHandle } from './SwipeHandle.js';

const WINDOW_HEIGHT_SHARE = 0.6;
const MIN_HEIGHT = 440;
const ENTERING_ANIMATION = FadeInDown.duration(180);

/** Takes the place of the control bar, and shrinks when the keyboard opens. */
export function SlideUpPanel({ onClose, children }) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const height = Math.max(MIN_HEIGHT, windowHeight * WINDOW_HEIGHT_SHARE);

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.panel, { height, paddingBottom: insets.bottom }]}
    >
      <SwipeHandle direction="down" onActivate={onClose} />
      {children}
    </Animated.View>
  );
}

/** Floats over the video while the panel is open, for what cannot wait until it is closed. */
export function PanelShortcuts({ media, screenshot, onClose }) {
  return (
    <View style={styles.shortcuts}>
      <IconButton variant="overlay" icon="chevron-down" label="Close panel" onPress={onClose} />
      <IconButton
        variant={media.isMuted ? 'outline' : 'overlay'}
        icon={media.isMuted ? 'microphone-off' : 'microphone-outline'}
        label={media.isMuted ? 'Unmute' : 'Mute'}
        onPress={media.toggleMute}
      />
      <IconButton
        variant="overlay"
        icon="camera-outline"
        label="Screenshot"
        disabled={screenshot.isCapturing}
        onPress={() => screenshot.capture()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  shortcuts: { flexDirection: 'row', gap: spacing.sm },
});
