import { expect, test } from '@jest/globals';
import { createMemoryStorage } from '../../../dev/node/memoryStorage.js';
import { createBoundedStorage } from './boundedStorage.js';
import { createScopedStorage } from './scopedStorage.js';

// Ten characters as JSON.
const VALUE = '12345678';

function createCache(asyncStorage = createMemoryStorage()) {
  const storage = createScopedStorage(asyncStorage, 'user-1');
  return createBoundedStorage(storage, { maxTotalLength: 20, maxValueLength: 10 });
}

function getValues(cache) {
  return Promise.all(['first', 'second', 'third'].map(cache.get));
}

test('evicts the least recently written value', async () => {
  const cache = createCache();
  await cache.set('first', VALUE);
  await cache.set('second', VALUE);
  await cache.set('first', VALUE);

  await cache.set('third', VALUE);

  expect(await getValues(cache)).toEqual([VALUE, null, VALUE]);
});

test('counts the values written before a restart', async () => {
  const asyncStorage = createMemoryStorage();
  await createCache(asyncStorage).set('first', VALUE);
  const cache = createCache(asyncStorage);

  await cache.set('second', VALUE);
  await cache.set('third', VALUE);

  expect(await getValues(cache)).toEqual([null, VALUE, VALUE]);
});

test('drops the previous value when its replacement is too large', async () => {
  const cache = createCache();
  await cache.set('first', VALUE);

  await cache.set('first', `${VALUE}9`);

  expect(await cache.get('first')).toBeNull();
});
