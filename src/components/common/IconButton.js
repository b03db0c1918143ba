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
        { backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={iconColor} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  disabled: { opacity: opacities.disabled },
});
