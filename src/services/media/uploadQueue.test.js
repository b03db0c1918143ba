import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { createFakeMediaStore } from '../../../dev/fakes/fakeMediaStore.js';
import { UPLOAD_RENEWAL_AGE_MS } from '../../../functions/domain/media.js';
import { advanceTime } from '../../../tests/support/fakeTimers.js';
import { createLocalFile, startUploadQueue } from '../../../tests/support/uploadQueue.js';

let mediaStore;
let app;

const getUpload = (storageKey) => app.queue.getState().uploads[storageKey];
const listStatuses = () => Object.values(app.queue.getState().uploads).map(({ status }) => status);

async function enqueueFiles(...storageKeys) {
  for (const storageKey of storageKeys) {
    await app.queue.enqueue({ storageKey, file: createLocalFile(storageKey), groupId: 'group' });
  }
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  mediaStore = createFakeMediaStore();
  app = startUploadQueue(mediaStore);
});

describe('uploading', () => {
  test('keeps the result of the server', async () => {
    await enqueueFiles('a');
    expect(getUpload('a')).toMatchObject({ status: 'uploaded', result: { sizeBytes: 400_155 } });
  });

  test('sends three files at a time, in order', async () => {
    mediaStore.setBehavior({ durationMs: 1000 });
    await enqueueFiles('a', 'b', 'c', 'd');
    expect(listStatuses()).toEqual(['uploading', 'uploading', 'uploading', 'queued']);
  });

  test('does not send a key that is enqueued again', async () => {
    const put = jest.spyOn(mediaStore, 'put');
    await enqueueFiles('a', 'a');
    expect(put).toHaveBeenCalledTimes(1);
  });

  test('counts the files that have not arrived as unsent', async () => {
    await enqueueFiles('a');
    app.setOnline(false);
    await enqueueFiles('b', 'c');
    expect(app.queue.unsent.getState()).toEqual({ count: 2 });
  });

  test('keeps the stored file of a released entry', async () => {
    await enqueueFiles('a');
    await app.queue.release('a');
    expect(listStatuses()).toEqual([]);
    expect(app.listStoredKeys()).toEqual(['a']);
  });
});

describe('progress', () => {
  test('follows the bytes sent', async () => {
    mediaStore.setBehavior({ durationMs: 1000 });
    await enqueueFiles('a');
    await advanceTime(500);
    expect(getUpload('a').progress).toBe(0.5);
  });

  test('stops at 100% when more bytes are reported than the file has', async () => {
    jest.spyOn(mediaStore, 'put').mockImplementation((storageKey, file, onProgress) => {
      onProgress({ bytesSent: 712_704, totalBytes: 400_155 });
      return new Promise(() => {});
    });
    await enqueueFiles('a');
    expect(getUpload('a')).toMatchObject({ status: 'uploading', progress: 1 });
  });

  test.each([
    [4999, 0],
    [5000, null],
    [8000, 0.25],
  ])('at %i ms is %p when the first event comes at 8 s', async (elapsedMs, expectedProgress) => {
    mediaStore.setBehavior({ durationMs: 32_000 });
    await enqueueFiles('a');
    await advanceTime(elapsedMs);
    expect(getUpload('a').progress).toBe(expectedProgress);
  });
});

describe('failures', () => {
  async function failUpload(errorCode) {
    mediaStore.setBehavior({ errorCode });
    await enqueueFiles('a');
    mediaStore.setBehavior({});
  }

  test('can be retried when their cause is unknown', async () => {
    jest.spyOn(mediaStore, 'put').mockRejectedValue(new Error('HTTP 500'));
    await enqueueFiles('a');
    expect(getUpload('a')).toMatchObject({ status: 'failed', error: { isPermanent: false } });
  });

  test('do not stop the other files', async () => {
    await failUpload('unavailable');
    await enqueueFiles('b');
    expect(listStatuses()).toEqual(['failed', 'uploaded']);
  });

  test.each([
    ['retry', () => app.queue.retry('a')],
    ['a restart', () => app.restart()],
    ['a network change', () => app.setOnline(true)],
    ['a return to the foreground', () => app.setForeground()],
  ])('are attempted again after %s', async (_, resumeUpload) => {
    await failUpload('unavailable');
    await resumeUpload();
    await advanceTime();
    expect(getUpload('a')).toMatchObject({ status: 'uploaded', error: null });
  });

  test('stay failed after a restart when the file itself was refused', async () => {
    await failUpload('pdf-password-protected');
    app.restart();
    await advanceTime();
    expect(getUpload('a').error).toMatchObject({
      code: 'pdf-password-protected',
      isPermanent: true,
    });
  });
});

describe('interruptions', () => {
  beforeEach(async () => {
    mediaStore.setBehavior({ durationMs: 1000 });
    await enqueueFiles('a');
    await advanceTime(500);
  });

  test('losing the connection queues the file instead of failing it', async () => {
    app.setOnline(false);
    await advanceTime(60_000);
    expect(listStatuses()).toEqual(['queued']);
  });

  test('a transfer that fails across a suspension is repeated without Retry', async () => {
    mediaStore.setBehavior({ durationMs: 1000, errorCode: 'upload-timeout' });
    await enqueueFiles('b');
    mediaStore.setBehavior({});
    app.setForeground();
    await advanceTime(1000);
    expect(getUpload('b').status).toBe('uploaded');
  });

  test('a restart resumes the upload', async () => {
    app.restart();
    await advanceTime(1000);
    expect(app.listStoredKeys()).toEqual(['a']);
  });

  test('cancelling stops the upload', async () => {
    await app.queue.cancel('a');
    await advanceTime(5000);
    expect(listStatuses()).toEqual([]);
    expect(app.listStoredKeys()).toEqual([]);
  });
});

describe('a finished upload', () => {
  beforeEach(() => enqueueFiles('a'));

  test('is not sent again after a restart', async () => {
    const put = jest.spyOn(mediaStore, 'put');
    app.restart();
    await advanceTime();
    expect(getUpload('a').result).toMatchObject({ sizeBytes: 400_155 });
    expect(put).not.toHaveBeenCalled();
  });

  test('is sent again once it is old enough for the sweep to have removed it', async () => {
    mediaStore.files.clear();
    await advanceTime(UPLOAD_RENEWAL_AGE_MS + 1);
    app.restart();
    await advanceTime();
    expect(app.listStoredKeys()).toEqual(['a']);
  });

  test('is removed from the server when cancelled offline before a restart', async () => {
    app.setOnline(false);
    await app.queue.cancel('a');
    app.restart();
    app.setOnline(true);
    await advanceTime();
    expect(app.listStoredKeys()).toEqual([]);
  });

  test('is stored again when enqueued while its removal is in flight', async () => {
    mediaStore.setBehavior({ durationMs: 1000 });
    await app.queue.cancel('a');
    mediaStore.setBehavior({});
    await enqueueFiles('a');
    await advanceTime(1000);
    expect(app.listStoredKeys()).toEqual(['a']);
  });
});
