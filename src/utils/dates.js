import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { addDays } from 'date-fns/addDays';

/** `12:30`, in the device's time zone like every formatter here. */
export function formatTime(time) {
  return format(time, 'HH:mm');
}

/** `Thu 14 Jan`, with the year when it is not the current one. */
export function formatDate(time, now = Date.now()) {
  return format(time, isSameYear(time, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** `Today`, `Tomorrow`, `Yesterday` or the date. */
export function formatDay(time, now = Date.now()) {
  if (isSameDay(time, now)) return 'Today';
  if (isSameDay(time, addDays(now, 1))) return 'Tomorrow';
  if (isSameDay(time, addDays(now, -1))) return 'Yesterday';
  return formatDate(time, now);
}

/** `Today, 12:30–13:00`. */
export function formatTimeRange(startTime, endTime, now = Date.now()) {
  return `${formatDay(startTime, now)}, ${formatTime(startTime)}–${formatTime(endTime)}`;
}
