import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, MAX_FONT_SCALE, sizes, spacing, textStyles } from '../../theme/index.js';
import { Field, fieldBoxStyle } from './Field.js';
import { Icon } from './Icon.js';

/**
 * Takes every TextInput prop. `characterLimit` shows a counter but does not cut the text: the
 * form's schema reports the excess, so nothing that was pasted is lost.
 */
export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  counter,
  characterLimit,
  value,
  multiline,
  enterKeyHint,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={characterLimit ? `${value.length} of ${characterLimit}` : counter}
      style={style}
    >
      <View style={[fieldBoxStyle, isFocused && styles.focused, error ? styles.invalid : null]}>
        {icon ? <Icon name={icon} /> : null}
        <TextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          enterKeyHint={enterKeyHint}
          // Blurring before the next field takes focus would hide the keyboard and show it again.
          submitBehavior={enterKeyHint === 'next' ? 'submit' : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    paddingVertical: spacing.md,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -spacing.sm },
});
