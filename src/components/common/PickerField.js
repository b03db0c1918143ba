import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Field, fieldBoxStyle } from './Field.js';
import { Icon } from './Icon.js';
import { PressableArea } from './PressableArea.js';
import { Sheet } from './Sheet.js';

function OptionPicker({ label, options, value, onChange, style }) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index].value)}
      dropdownIconColor={colors.transparent}
      itemStyle={styles.wheelItem}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

/** The iOS picker is an always-visible wheel, so it opens in a sheet. */
function WheelPickerControl({ selectedLabel, style, children, ...pickerProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <PressableArea
        aria-label={`${pickerProps.label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {children}
      </PressableArea>
      <Sheet
        isVisible={isOpen}
        title={pickerProps.label}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <OptionPicker {...pickerProps} />
      </Sheet>
    </>
  );
}

/** The Android picker opens its own dialog, so it lies transparent over the themed box. */
function DialogPickerControl({ style, children, label, options, value, onChange }) {
  return (
    <View style={style}>
      {children}
      <View style={styles.transparentOverlay}>
        <OptionPicker
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          style={styles.overlayPicker}
        />
      </View>
    </View>
  );
}

const PickerControl = Platform.OS === 'ios' ? WheelPickerControl : DialogPickerControl;

/**
 * One choice from `options` (`[{ value, label }]`), through the platform's picker.
 * `isCompact` gives a tinted 44-high control with the label inside it.
 */
export function PickerField({ label, options, value, onChange, error, isCompact = false, style }) {
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  const controlProps = { label, options, value, onChange, selectedLabel };

  if (isCompact) {
    return (
      <PickerControl {...controlProps} style={[styles.compactBox, style]}>
        <AppText variant="label" color={colors.secondary}>
          {label}
        </AppText>
        <AppText variant="label" weight="semibold" color={colors.primary}>
          {selectedLabel}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.primary} />
      </PickerControl>
    );
  }

  return (
    <Field label={label} error={error} style={style}>
      <PickerControl {...controlProps} style={fieldBoxStyle}>
        <AppText color={colors.heading} numberOfLines={1} style={styles.value}>
          {selectedLabel}
        </AppText>
        <Icon name="chevron-down" />
      </PickerControl>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  compactBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.tint,
  },
  transparentOverlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // Transparent colours, not zero opacity: TalkBack skips a view without opacity.
  overlayPicker: {
    flex: 1,
    borderWidth: 0,
    color: colors.transparent,
    backgroundColor: colors.transparent,
  },
  wheelItem: { color: colors.heading },
});
