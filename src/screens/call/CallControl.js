import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { colors, opacities, radii, sizes, spacing } from '../../theme/index.js';

const SHUTTER_SIZE = 62;

/** A round button above its caption. `isOff` inverts it; `isShutter` is the main action's look. */
export function CallControl({
  icon,
  caption,
  label = caption,
  isOff = false,
  isShutter = false,
  disabled = false,
  onPress,
}) {
  const isLight = isOff || isShutter;

  return (
    <PressableArea
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.control, disabled && styles.disabled]}
    >
      <View style={[styles.ring, isShutter && styles.shutterRing]}>
        <View style={[styles.circle, isLight && styles.lightCircle]}>
          <Icon name={icon} size={24} color={isLight ? colors.navy : colors.onDark} />
        </View>
      </View>
      <AppText variant="caption" weight="medium" color={colors.onDark} maxFontSizeMultiplier={1.1}>
        {caption}
      </AppText>
    </PressableArea>
  );
}

export function MuteControl({ media }) {
  return (
    <CallControl
      icon={media.isMuted ? 'microphone-off' : 'microphone-outline'}
      caption={media.isMuted ? 'Unmute' : 'Mute'}
      isOff={media.isMuted}
      onPress={media.toggleMute}
    />
  );
}

export function CameraControl({ media }) {
  return (
    <CallControl
      icon={media.isCameraOn ? 'video-outline' : 'video-off-outline'}
      caption="Camera"
      label={media.isCameraOn ? 'Turn camera off' : 'Turn camera on'}
      isOff={!media.isCameraOn}
      onPress={media.toggleCamera}
    />
  );
}

export function FlipControl({ media }) {
  return (
    <CallControl
      icon="camera-flip-outline"
      caption="Flip"
      label={media.isFrontCamera ? 'Flip to back camera' : 'Flip to front camera'}
      disabled={!media.isCameraOn}
      onPress={media.flipCamera}
    />
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: opacities.disabled },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: radii.pill,
  },
  shutterRing: { borderWidth: 2, borderColor: colors.onDark },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOnDark,
  },
  lightCircle: { backgroundColor: colors.card },
});
