import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chip.js';
import { Field, fieldBoxStyle } from '../../components/common/Field.js';
import { Icon } from '../../components/common/Icon.js';
import { Notice } from '../../components/common/Notice.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { Sheet } from '../../components/common/Sheet.js';
import { useServices } from '../../hooks/useServices.js';
import { useStartTimePicker } from '../../hooks/viewings/useStartTimePicker.js';
import { colors, spacing } from '../../theme/index.js';
import { formatDate, formatTime } from '../../utils/dates.js';

const DURATION_OPTIONS_MIN = [15, 30, 45, 60, 75, 90];

function PickerBox({ label, icon, text, isInvalid, onPress, style }) {
  return (
    <Field label={label} style={style}>
      <PressableArea
        aria-label={`${label}, ${text}`}
        onPress={onPress}
        style={[fieldBoxStyle, isInvalid && styles.invalid]}
      >
        <Icon name={icon} />
        <AppText color={colors.heading} style={styles.boxText}>
          {text}
        </AppText>
      </PressableArea>
    </Field>
  );
}

function PickerSheet({ isVisible, onConfirm, onClose, ...pickerProps }) {
  const { DateTimeView } = useServices().adapters;
  if (!DateTimeView) return null;

  return (
    <Sheet
      isVisible={isVisible}
      title={pickerProps.mode === 'date' ? 'Choose a date' : 'Choose a start time'}
      footer={<Button label="Done" onPress={onConfirm} />}
      contentStyle={styles.sheet}
      onClose={onClose}
    >
      <DateTimeView key={pickerProps.mode} accentColor={colors.primary} {...pickerProps} />
    </Sheet>
  );
}

function describeOverlap({ property, startsAt, endsAt }) {
  return `${formatTime(startsAt)}–${formatTime(endsAt)} · ${property.title}`;
}

/** `time` is the result of `useViewingTime`. */
export function TimeFields({ time }) {
  const { startsAt, durationMin } = time.values;
  const picker = useStartTimePicker({ startsAt, now: time.now, onChange: time.setStartsAt });
  const isInvalid = time.errorMessage !== null;

  function openPicker(mode) {
    Keyboard.dismiss();
    picker.openPicker(mode);
  }

  return (
    <>
      <Field error={time.errorMessage}>
        <View style={styles.row}>
          <PickerBox
            label="Date"
            icon="calendar-blank-outline"
            text={formatDate(startsAt, time.now)}
            isInvalid={isInvalid}
            onPress={() => openPicker('date')}
            style={styles.date}
          />
          <PickerBox
            label="Start time"
            icon="clock-outline"
            text={formatTime(startsAt)}
            isInvalid={isInvalid}
            onPress={() => openPicker('time')}
            style={styles.time}
          />
        </View>
      </Field>
      <Field label="Duration in minutes">
        <View role="radiogroup" aria-label="Duration" style={styles.durations}>
          {DURATION_OPTIONS_MIN.map((option) => (
            <Chip
              key={option}
              label={String(option)}
              aria-label={`${option} minutes`}
              isSelected={option === durationMin}
              onPress={() => time.setDurationMin(option)}
              style={styles.duration}
            />
          ))}
        </View>
      </Field>
      {time.overlappingViewings.length > 0 && (
        <Notice
          tone="amber"
          icon="calendar-alert-outline"
          title="This overlaps another viewing"
          message={time.overlappingViewings.map(describeOverlap).join('\n')}
        />
      )}
      <PickerSheet {...picker.sheet} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  date: { flex: 1 },
  time: { minWidth: 116 },
  boxText: { flexShrink: 1 },
  invalid: { borderColor: colors.danger },
  durations: { flexDirection: 'row', gap: 6 },
  duration: { flex: 1, paddingHorizontal: 0 },
  sheet: { alignItems: 'center' },
});
