import { expect, test } from '@jest/globals';
import { canEditAnswers, getCommentAuthor, getVideoOffsetSec } from './notes.js';
import { DAY_MS, HOUR_MS } from './time.js';

test.each([
  ['a correct clock', 472_900, 472],
  ['a clock that is behind the start', -HOUR_MS, 0],
  ['a clock that is a day ahead', DAY_MS, 10_800],
])('gives a video offset that the rules accept with %s', (_, now, expectedOffsetSec) => {
  expect(getVideoOffsetSec({ startedAt: 0 }, now)).toBe(expectedOffsetSec);
});

test.each([
  ['scheduled', 0, false],
  ['live', 0, true],
  ['ended', DAY_MS - 1, true],
  ['ended', DAY_MS, false],
])(
  'answers to a viewing that is %s, %i ms after its end, are editable: %s',
  (status, now, expected) => {
    expect(canEditAnswers({ status, endedAt: 0 }, now)).toBe(expected);
  },
);

test.each([
  ['active', 'Anya'],
  ['deleted', 'Deleted user'],
  ['revoked', 'Former guest'],
])('names the %s author of a comment "%s"', (authorId, expectedName) => {
  const participants = {
    active: { firstName: 'Anya', isDeleted: false },
    deleted: { firstName: '', isDeleted: true },
  };

  expect(getCommentAuthor({ participants }, authorId).displayName).toBe(expectedName);
});
