import { Text } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, textStyles } from '../../theme/index.js';

const DEFAULT_COLORS = {
  body: colors.body,
  bodySmall: colors.body,
  label: colors.body,
  caption: colors.secondary,
  overline: colors.secondary,
};

/**
 * @param {object} props
 * @param {keyof textStyles} [props.variant]
 * @param {keyof fonts} [props.weight]
 * @param {string} [props.color] A value from the theme's `colors` or `tones`.
 */
export function AppText({ variant = 'body', weight, color, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, Text does not translate `aria-live` for Android.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[
        textStyles[variant],
        { color: color ?? DEFAULT_COLORS[variant] ?? colors.heading, textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
