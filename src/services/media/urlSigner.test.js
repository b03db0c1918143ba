import { beforeEach, expect, jest, test } from '@jest/globals';
import { getThumbnailKey } from '../../../functions/domain/storageKeys.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { advanceTime } from '../../../tests/support/fakeTimers.js';
import { createUrlSigner } from './urlSigner.js';

const getKey = (fileId) => `users/u/avatar/${fileId}`;
const DENIED_KEY = getKey('denied');

let callFunction;
let signer;

/** Resolves to the URL or the error code of each key. */
async function requestUrls(objectKeys) {
  const results = objectKeys.map((key) => signer.getUrl(key).catch((error) => error.code));
  await advanceTime(100);
  return Promise.all(results);
}

const listBatchSizes = () => callFunction.mock.calls.map(([, input]) => input.storageKeys.length);

beforeEach(() => {
  jest.useFakeTimers();
  callFunction = jest.fn(async (name, { storageKeys }) => {
    const signKey = (key) =>
      key === DENIED_KEY ? { errorCode: 'permission-denied' } : { signature: 's' };
    return {
      expiresAt: 1,
      files: Object.fromEntries(storageKeys.map((key) => [key, signKey(key)])),
    };
  });
  signer = createUrlSigner({ config: { functionsUrl: 'https://functions.invalid' }, callFunction });
});

test.each([
  [300, [300]],
  [501, [500, 1]],
])('requests %i keys in batches of %j', async (keyCount, expectedBatchSizes) => {
  await requestUrls(Array.from({ length: keyCount }, (_, index) => getKey(index)));
  expect(listBatchSizes()).toEqual(expectedBatchSizes);
});

test('uses one signature for a file and its thumbnail', async () => {
  const urls = await requestUrls([getKey('a'), getThumbnailKey(getKey('a'))]);

  expect(urls).toEqual([
    'https://functions.invalid/getMedia?key=users/u/avatar/a&expiresAt=1&signature=s',
    'https://functions.invalid/getMedia?key=users/u/avatar/a.thumbnail&expiresAt=1&signature=s',
  ]);
  expect(listBatchSizes()).toEqual([1]);
});

test.each([
  ['reuses a signature for 49 minutes', 49 * MINUTE_MS, 1],
  ['renews a signature after 50 minutes, before it expires', 50 * MINUTE_MS, 2],
])('%s', async (_, elapsedMs, expectedCallCount) => {
  await requestUrls([getKey('a')]);
  await advanceTime(elapsedMs);
  await requestUrls([getKey('a')]);
  expect(callFunction).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  [DENIED_KEY, 'permission-denied'],
  ['malformed', 'invalid-argument'],
])('rejects %s without failing the rest of its batch', async (storageKey, expectedCode) => {
  expect(await requestUrls([storageKey, getKey('a')])).toEqual([
    expectedCode,
    expect.stringContaining('signature=s'),
  ]);
});

test('does not cache a failed request', async () => {
  callFunction.mockRejectedValueOnce(new Error('No connection'));
  await requestUrls([getKey('a')]);
  expect(await requestUrls([getKey('a')])).toEqual([expect.stringContaining('signature=s')]);
});
