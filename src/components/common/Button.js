import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { PressableArea } from './PressableArea.js';

const VARIANTS = {
  primary: { fill: colors.primary, text: colors.onDark },
  tint: { fill: colors.tint, text: colors.primary },
  outline: { fill: colors.card, text: colors.heading, border: colors.inputBorder },
  danger: { fill: colors.danger, text: colors.onDark },
  onDark: { fill: colors.controlOnDark, text: colors.onDark },
  text: { fill: colors.transparent, text: colors.primary },
  dangerText: { fill: colors.transparent, text: colors.danger },
};

/** While `isBusy`, a spinner replaces the label, or stands beside `busyLabel`. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  busyLabel,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { fill, text, border = colors.transparent } = VARIANTS[variant];
  const visibleLabel = isBusy ? busyLabel : label;

  return (
    <PressableArea
      aria-label={visibleLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {!isBusy && icon ? <Icon name={icon} color={text} size={isCompact ? 18 : 20} /> : null}
      {visibleLabel ? (
        <AppText
          variant={isCompact ? 'bodySmall' : 'body'}
          weight="semibold"
          color={text}
          align="center"
          style={styles.label}
        >
          {visibleLabel}
        </AppText>
      ) : null}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
