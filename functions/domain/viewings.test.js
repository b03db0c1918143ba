import { describe, expect, test } from '@jest/globals';
import { findOverlappingViewings, getJoinWindow } from './viewings.js';

const parseTime = (time) => Date.parse(`2027-03-20T${time}Z`);
const VIEWING = { id: 'v1', startsAt: parseTime('18:00'), endsAt: parseTime('18:30') };

test.each([
  ['scheduled', '17:49:59', 'early'],
  ['scheduled', '17:50:00', 'open'],
  ['scheduled', '18:29:59', 'open'],
  ['scheduled', '18:30:00', 'closed'],
  ['live', '17:40:00', 'open'],
  ['live', '18:59:59', 'open'],
  ['live', '19:00:00', 'closed'],
  ['ended', '18:10:00', 'closed'],
  ['cancelled', '18:10:00', 'closed'],
])('the join window of a %s 18:00–18:30 viewing at %s is %s', (status, time, expected) => {
  expect(getJoinWindow({ ...VIEWING, status }, parseTime(time))).toBe(expected);
});

describe('findOverlappingViewings', () => {
  test.each([
    ['17:30', '18:00', 0],
    ['17:31', '18:01', 1],
    ['17:45', '19:00', 1],
    ['18:30', '19:00', 0],
  ])('%s–%s overlaps %i viewings', (start, end, expectedCount) => {
    const candidate = { id: 'v2', startsAt: parseTime(start), endsAt: parseTime(end) };

    expect(findOverlappingViewings([VIEWING], candidate)).toHaveLength(expectedCount);
  });

  test('ignores the viewing that is being moved', () => {
    expect(findOverlappingViewings([VIEWING], VIEWING)).toEqual([]);
  });
});
