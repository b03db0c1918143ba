import { z } from 'zod';

// Only `format` is used, because Hermes does not implement `formatToParts` reliably.
function formatInZone(time, timeZone, options) {
  return new Intl.DateTimeFormat('en-GB', { timeZone, ...options }).format(time);
}

/** False also for a valid zone that is newer than this runtime's time zone database. */
export function isSupportedTimeZone(timeZone) {
  try {
    formatInZone(0, timeZone);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export const timeZoneSchema = z.string().min(1).max(64).refine(isSupportedTimeZone);

const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

/** `18:00`. */
export function formatZonedTime(time, timeZone) {
  return formatInZone(time, timeZone, TIME_OPTIONS);
}

/** `18:00–18:30`. */
export function formatZonedTimeRange({ startsAt, endsAt, timeZone }) {
  return `${formatZonedTime(startsAt, timeZone)}–${formatZonedTime(endsAt, timeZone)}`;
}

/** `Saturday 20 March 2027`. */
export function formatZonedDate(time, timeZone) {
  const options = { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' };
  return formatInZone(time, timeZone, options).replace(',', '');
}

/** `London time (BST)`, or the offset alone for a zone that names no city. */
export function formatTimeZone(time, timeZone) {
  const timeWithZone = formatInZone(time, timeZone, { ...TIME_OPTIONS, timeZoneName: 'short' });
  const abbreviation = timeWithZone.replace(/^\S+\s/, '');
  if (!timeZone.includes('/') || timeZone.startsWith('Etc/')) return abbreviation;
  const city = timeZone.split('/').pop().replace(/_/g, ' ');
  return `${city} time (${abbreviation})`;
}
