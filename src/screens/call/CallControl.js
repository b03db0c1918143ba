import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { colors, opacities, radii, sizes, spacing, tones } from '../../theme/index.js';

const SHUTTER_SIZE = 62;
/** Five captions have to fit across a 360 dp screen. */
const CAPTION_MAX_FONT_SCALE = 1.1;
const VARIANTS = {
  plain: { fill: colors.controlOnDark, text: colors.onDark },
  alert: tones.red,
  shutter: { fill: colors.card, text: colors.navy },
};

/** A round button above its caption. `variant` is a key of VARIANTS. */
export function CallControl({
  icon,
  caption,
  label = caption,
  variant = 'plain',
  disabled = false,
  onPress,
}) {
  const { fill, text } = VARIANTS[variant];

  return (
    <PressableArea
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.control, disabled && styles.disabled]}
    >
      <View style={[styles.ring, variant === 'shutter' && styles.shutterRing]}>
        <View style={[styles.circle, { backgroundColor: fill }]}>
          <Icon name={icon} size={24} color={text} />
        </View>
      </View>
      <AppText
        variant="caption"
        weight="medium"
        color={colors.onDark}
        maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}
      >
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
      variant={media.isMuted ? 'alert' : 'plain'}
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
  },
});
