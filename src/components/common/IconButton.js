import { StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { PressableArea } from './PressableArea.js';

const VARIANTS = {
  outline: { fill: colors.card, icon: colors.heading, border: colors.cardBorder },
  primary: { fill: colors.primary, icon: colors.onDark },
  tint: { fill: colors.tint, icon: colors.primary },
  plain: { fill: colors.transparent, icon: colors.secondary },
  onDark: { fill: colors.controlOnDark, icon: colors.onDark },
  overlay: { fill: colors.overlay, icon: colors.onDark },
};

/** `label` is what a screen reader announces. */
export function IconButton({
  icon,
  label,
  variant = 'outline',
  size = sizes.touchTarget,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { fill, icon: iconColor, border = colors.transparent } = VARIANTS[variant];

  return (
    <PressableArea
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={size / 2} color={iconColor} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  disabled: { opacity: opacities.disabled },
});
