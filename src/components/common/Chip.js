import { StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { PressableArea } from './PressableArea.js';

const UNSELECTED_COLORS = { fill: colors.card, text: colors.heading, border: colors.cardBorder };
const UNSELECTED_DARK_COLORS = {
  fill: colors.controlOnDark,
  text: colors.onDark,
  border: colors.transparent,
};
const TINT_TONE = { fill: colors.tint, text: colors.primary };
export const SOLID_CHIP_TONE = {
  fill: colors.primary,
  text: colors.onDark,
  border: colors.primary,
};

/** One option of a choice. `tone` (`{ fill, text }`) colours it while selected. */
export function Chip({
  label,
  count,
  icon,
  isSelected = false,
  isDark = false,
  tone = TINT_TONE,
  disabled = false,
  style,
  ...pressableProps
}) {
  const unselectedColors = isDark ? UNSELECTED_DARK_COLORS : UNSELECTED_COLORS;
  const { fill, text, border = text } = isSelected ? tone : unselectedColors;

  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label} ${count}`}
      disabled={disabled}
      style={[
        styles.chip,
        { backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {icon ? (
        <Icon name={icon} size={18} color={isSelected || isDark ? text : colors.secondary} />
      ) : null}
      <AppText
        variant="label"
        weight={isSelected ? 'semibold' : 'medium'}
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="label" weight="medium" color={isSelected ? text : colors.secondary}>
          {count}
        </AppText>
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
});
