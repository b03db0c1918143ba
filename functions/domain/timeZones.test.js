import { expect, test } from '@jest/globals';
import { formatTimeZone, formatZonedDate, formatZonedTime } from './timeZones.js';

test.each([
  ['2027-03-20T18:00Z', 'Europe/London', '18:00'],
  ['2027-03-20T18:00Z', 'America/New_York', '14:00'],
  ['2027-03-29T17:00Z', 'Europe/London', '18:00'],
  ['2027-03-29T17:00Z', 'America/New_York', '13:00'],
  ['2027-03-20T18:30Z', 'Asia/Kolkata', '00:00'],
])('%s in %s is %s', (time, timeZone, expected) => {
  expect(formatZonedTime(Date.parse(time), timeZone)).toBe(expected);
});

test('gives the date of the zone, not of UTC', () => {
  expect(formatZonedDate(Date.parse('2027-03-20T18:00Z'), 'Pacific/Auckland')).toBe(
    'Sunday 21 March 2027',
  );
});

test.each([
  ['Europe/London', 'London time (BST)'],
  ['America/New_York', 'New York time (GMT-4)'],
  ['UTC', 'UTC'],
])('names %s as %s in summer', (timeZone, expected) => {
  expect(formatTimeZone(Date.parse('2027-07-01T12:00Z'), timeZone)).toBe(expected);
});
