import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** Resolves to the chosen time in epoch milliseconds, or to null when the dialog is dismissed. */
function openDateTimeDialog({ mode, value, minimum, maximum }) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      is24Hour: true,
      ...(mode === 'date' && { minimumDate: new Date(minimum), maximumDate: new Date(maximum) }),
      onValueChange: (event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function DateTimeView({ mode, value, minimum, maximum, accentColor, onChange }) {
  const modeProps =
    mode === 'date'
      ? { display: 'inline', minimumDate: new Date(minimum), maximumDate: new Date(maximum) }
      : { display: 'spinner' };

  return (
    <DateTimePicker
      mode={mode}
      value={new Date(value)}
      accentColor={accentColor}
      themeVariant="light"
      onValueChange={(event, date) => onChange(date.getTime())}
      {...modeProps}
    />
  );
}

/** Android's pickers are system dialogs. The iOS picker is a view, which the app puts in a sheet. */
export function createViewingAdapters() {
  return Platform.OS === 'android' ? { openDateTimeDialog } : { DateTimeView };
}
