import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import { getInviteAvailability } from '../../functions/domain/invites.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import {
  formatTimeZone,
  formatZonedTime,
  isSupportedTimeZone,
} from '../../functions/domain/timeZones.js';
import { getJoinWindow, getLobbyOpensAt } from '../../functions/domain/viewings.js';
import { formatTime } from './dates.js';

const CLOCK_TOLERANCE_MS = HOUR_MS;
const HOURLY_COUNTDOWN_LIMIT_MS = 12 * HOUR_MS;
const DEFAULT_START_HOURS = { earliest: 9, latest: 19 };

/**
 * The server closes a viewing by its status. A device clock may run fast, so it decides only when
 * the status is long overdue, as in an old cache.
 */
export function isViewingOpen(viewing, now) {
  return getJoinWindow(viewing, now - CLOCK_TOLERANCE_MS) !== 'closed';
}

/** The invite's availability, with the clock tolerance of `isViewingOpen`. */
export function getDisplayedAvailability(invite, now) {
  return getInviteAvailability(invite, now - CLOCK_TOLERANCE_MS);
}

/** `In 24 min`, `In 3 h 10 min`, `Tomorrow`, `In 4 days`, `Starting now` or `Live now`. */
export function formatCountdown({ status, startsAt }, now) {
  if (status === 'live') return 'Live now';
  if (startsAt <= now) return 'Starting now';

  const dayCount = differenceInCalendarDays(startsAt, now);
  if (dayCount > 0 && startsAt - now > HOURLY_COUNTDOWN_LIMIT_MS) {
    return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
  }
  const totalMinutes = Math.ceil((startsAt - now) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return ['In', hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** `Joining opens at 12:20`, or null once it has opened. */
export function formatJoinOpening(viewing, now) {
  if (getJoinWindow(viewing, now) !== 'early') return null;
  return `Joining opens at ${formatTime(getLobbyOpensAt(viewing))}`;
}

/** `18:00 London time (GMT)`, or null when the device's clock shows the same as the host's. */
export function formatHostTime({ startsAt, timeZone }) {
  if (!isSupportedTimeZone(timeZone)) return null;
  const hostTime = formatZonedTime(startsAt, timeZone);
  if (hostTime === formatTime(startsAt)) return null;
  return `${hostTime} ${formatTimeZone(startsAt, timeZone)}`;
}

/** The calendar day of `day` at the clock time of `time`, in the device's zone. */
export function combineDayAndTime(day, time) {
  const clock = new Date(time);
  return set(day, {
    hours: clock.getHours(),
    minutes: clock.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}

/** Tomorrow at the next full hour, moved into the daytime. */
export function getDefaultStartTime(now) {
  const { earliest, latest } = DEFAULT_START_HOURS;
  const hours = Math.min(Math.max(addHours(now, 1).getHours(), earliest), latest);
  return set(startOfHour(addDays(now, 1)), { hours }).getTime();
}
