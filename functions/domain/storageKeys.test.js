import { expect, test } from '@jest/globals';
import {
  createStorageKey,
  getOriginalKey,
  getThumbnailKey,
  parseStorageKey,
} from './storageKeys.js';

const KEYS = [
  ['users/u/properties/p/photos/f', { kind: 'photo', propertyId: 'p' }],
  ['users/u/properties/p/floorplans/f', { kind: 'floorplan', propertyId: 'p' }],
  ['users/u/viewings/v/screenshots/f', { kind: 'screenshot', viewingId: 'v' }],
  ['users/u/viewings/v/photos/f', { kind: 'historyPhoto', viewingId: 'v' }],
  ['users/u/viewings/v/reports/f', { kind: 'report', viewingId: 'v' }],
  ['users/u/avatar/f', { kind: 'avatar' }],
];

test.each(KEYS)('parses %s', (storageKey, fields) => {
  expect(parseStorageKey(storageKey)).toEqual({ ownerId: 'u', fileId: 'f', ...fields });
});

test.each(KEYS)('creates %s', (storageKey, fields) => {
  expect(createStorageKey({ ownerId: 'u', fileId: 'f', ...fields })).toBe(storageKey);
});

test.each([
  '',
  '/users/u/avatar/f',
  'users/u/avatar/',
  'users/u/avatar/f\n',
  'users/u/avatar/f.thumbnail',
  'users/../avatar/f',
  'users/u/properties/p/photos/f/extra',
  'users/u/properties/p/floorplans/Plan été #2.PDF',
])('does not parse %j', (storageKey) => {
  expect(parseStorageKey(storageKey)).toBeNull();
});

test('refuses to create a key with a missing field', () => {
  expect(() => createStorageKey({ kind: 'photo', ownerId: 'u', fileId: 'f' })).toThrow(
    '{propertyId}',
  );
});

test('maps a thumbnail key back to its storage key', () => {
  expect(getOriginalKey(getThumbnailKey('users/u/avatar/f'))).toBe('users/u/avatar/f');
});
