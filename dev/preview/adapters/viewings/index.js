import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { colors, fonts, radii, sizes, spacing } from '../../../../src/theme/index.js';

const INPUTS = {
  date: { label: 'Viewing date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Viewing time', pattern: 'HH:mm' },
};

const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.control,
  padding: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.control,
  font: `16px ${fonts.regular}`,
  color: colors.heading,
};

/** Stands in for the iOS picker view with the browser's date and time inputs. */
function DateTimeView({ mode, value, minimum, maximum, onChange }) {
  const { label, pattern } = INPUTS[mode];

  function handleChange(event) {
    const date = parse(event.target.value, pattern, value);
    if (isValid(date)) onChange(date.getTime());
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, pattern)}
      {...(mode === 'date' && { min: format(minimum, pattern), max: format(maximum, pattern) })}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}

export function createViewingAdapters() {
  return { DateTimeView };
}
