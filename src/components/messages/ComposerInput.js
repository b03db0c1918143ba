import { StyleSheet, TextInput } from 'react-native';
import { colors, MAX_FONT_SCALE, sizes, textStyles } from '../../theme/index.js';
import { AppText } from '../common/AppText.js';

const COUNTER_THRESHOLD = 0.9;
const MAX_INPUT_HEIGHT = 112;

/** A borderless input that grows with its text. Takes every TextInput prop. */
export function ComposerInput({ style, ...inputProps }) {
  return (
    <TextInput
      multiline
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

/** Appears near `maxLength`. Longer text is kept, so nothing that was pasted is lost. */
export function LengthCounter({ text, maxLength }) {
  if (text.length < maxLength * COUNTER_THRESHOLD) return null;
  const excessLength = text.length - maxLength;

  return (
    <AppText
      variant="caption"
      align="right"
      aria-live="polite"
      color={excessLength > 0 ? colors.danger : colors.secondary}
    >
      {excessLength > 0 ? `${excessLength} over` : `${maxLength - text.length} left`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.body,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
