import { expect, test } from '@jest/globals';
import { formatCountdown, formatHostTime, getDefaultStartTime } from './viewingTimes.js';

// Without an offset the time is local, so these cases hold in any device zone.
const parseLocalTime = (dayAndTime) => new Date(`2027-01-${dayAndTime}`).getTime();

test.each([
  ['14T12:06', '14T12:30', 'In 24 min'],
  ['14T12:29:30', '14T12:30', 'In 1 min'],
  ['14T09:20', '14T12:30', 'In 3 h 10 min'],
  ['14T23:00', '15T01:00', 'In 2 h'],
  ['14T12:00', '15T09:00', 'Tomorrow'],
  ['14T12:00', '18T09:00', 'In 4 days'],
  ['14T12:31', '14T12:30', 'Starting now'],
])('at %s the countdown to %s reads %s', (now, start, expected) => {
  const viewing = { status: 'scheduled', startsAt: parseLocalTime(start) };

  expect(formatCountdown(viewing, parseLocalTime(now))).toBe(expected);
});

test.each([
  ['14T12:06', '15T13:00'],
  ['14T03:00', '15T09:00'],
  ['14T21:30', '15T19:00'],
])('at %s the default start is %s', (now, expected) => {
  expect(getDefaultStartTime(parseLocalTime(now))).toBe(parseLocalTime(expected));
});

// Kathmandu is at UTC+5:45, which no machine that runs this test is expected to use.
test('shows the host’s time when their zone differs from the device’s', () => {
  const viewing = { startsAt: Date.parse('2027-01-14T12:30:00Z'), timeZone: 'Asia/Kathmandu' };

  expect(formatHostTime(viewing)).toBe('18:15 Kathmandu time (GMT+5:45)');
});

test.each([
  ['the device’s own', Intl.DateTimeFormat().resolvedOptions().timeZone],
  ['unknown to the device', 'Mars/Olympus'],
])('omits the host’s time when their zone is %s', (_, timeZone) => {
  expect(formatHostTime({ startsAt: parseLocalTime('14T12:30'), timeZone })).toBeNull();
});
