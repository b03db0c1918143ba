import { beforeEach, expect, jest, test } from '@jest/globals';
import { advanceTime } from '../../../tests/support/fakeTimers.js';
import { createLocalFile } from '../../../tests/support/uploadQueue.js';
import { createMediaStore } from './mediaStore.js';

const STORAGE_KEY = 'users/u/avatar/f';

/** Starts an upload that resolves to `uploaded` or to its error code. */
function startUpload(uploadFile, { uri = 'file:///f.jpg', signal } = {}) {
  const mediaStore = createMediaStore({
    auth: { currentUser: { getIdToken: async () => 'id-token' } },
    config: { functionsUrl: 'https://functions.invalid' },
    adapters: { uploadFile },
    localFiles: { getUri: async () => uri },
    urlSigner: {},
  });
  return mediaStore.put(STORAGE_KEY, createLocalFile('f'), undefined, { signal }).then(
    () => 'uploaded',
    (error) => error.code,
  );
}

const createUnresponsiveUpload = () => jest.fn(() => new Promise(() => {}));

beforeEach(() => jest.useFakeTimers());

test.each([
  ['a refusal', 400, '{"error":{"details":{"code":"file-too-large"}}}', 'file-too-large'],
  ['HTTP 500', 500, 'Internal Server Error', 'unavailable'],
  ['a captive portal’s page', 200, '<html>Sign in to Wi-Fi</html>', 'unavailable'],
])('rejects %s', async (_, status, body, expectedCode) => {
  expect(await startUpload(async () => ({ status, body }))).toBe(expectedCode);
});

test('rejects a broken connection as a network error', async () => {
  expect(await startUpload(() => Promise.reject(new Error('Connection reset')))).toBe('network');
});

test('rejects a file that is no longer on the device', async () => {
  expect(await startUpload(jest.fn(), { uri: null })).toBe('local-file-missing');
});

test('aborts the transfer after a minute without progress or a response', async () => {
  const uploadFile = createUnresponsiveUpload();
  const result = startUpload(uploadFile);

  await advanceTime(60_000);

  expect(await result).toBe('upload-timeout');
  expect(uploadFile.mock.lastCall[0].signal.aborted).toBe(true);
});

test('does not time out a slow transfer that makes progress', async () => {
  const result = startUpload(async ({ onProgress }) => {
    setTimeout(() => onProgress({ bytesSent: 1, totalBytes: 2 }), 50_000);
    await new Promise((resolve) => setTimeout(resolve, 100_000));
    return { status: 200, body: '{"result":{}}' };
  });

  await advanceTime(100_000);

  expect(await result).toBe('uploaded');
});

test('aborts the transfer when the caller’s signal aborts', async () => {
  const controller = new AbortController();
  const uploadFile = createUnresponsiveUpload();
  const result = startUpload(uploadFile, { signal: controller.signal });
  await advanceTime();

  controller.abort();

  expect(await result).toBe('upload-cancelled');
  expect(uploadFile.mock.lastCall[0].signal.aborted).toBe(true);
});
