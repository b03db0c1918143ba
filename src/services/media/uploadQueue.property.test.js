import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';
import { createFakeMediaStore } from '../../../dev/fakes/fakeMediaStore.js';
import { createLocalFile, startUploadQueue } from '../../../tests/support/uploadQueue.js';

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 300 };
const TEST_TIMEOUT_MS = 60_000;

const createStep = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const storageKey = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const durationMs = fc.constantFrom(0, 40, 400);

const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: createStep('enqueue', { storageKey }) },
    { weight: 2, arbitrary: createStep('advanceTime', { durationMs }) },
    createStep('cancel', { storageKey }),
    createStep('retry', { storageKey }),
    createStep('restart'),
    createStep('setOnline', { isOnline: fc.boolean() }),
    createStep('setBehavior', {
      durationMs,
      errorCode: fc.constantFrom(undefined, undefined, 'unavailable', 'network'),
      isResponseLost: fc.boolean(),
    }),
  ),
  { maxLength: 60, size: 'max' },
);

/**
 * Runs `steps`, calling `onStep` after each, and then lets the queue finish on a healthy network.
 * `expectedKeys` are the keys enqueued and not cancelled since, in order.
 */
async function runScenario(steps, { mediaStore = createFakeMediaStore(), onStep } = {}) {
  const app = startUploadQueue(mediaStore);
  const expectedKeys = new Set();
  const actions = {
    enqueue({ storageKey: key }) {
      expectedKeys.add(key);
      return app.queue.enqueue({ storageKey: key, file: createLocalFile(key), groupId: 'group' });
    },
    cancel({ storageKey: key }) {
      expectedKeys.delete(key);
      return app.queue.cancel(key);
    },
    retry: (step) => app.queue.retry(step.storageKey),
    setOnline: (step) => app.setOnline(step.isOnline),
    setBehavior: (step) => mediaStore.setBehavior(step),
    advanceTime: (step) => jest.advanceTimersByTimeAsync(step.durationMs),
    async restart() {
      // A request that already reached the server completes long before an app can relaunch.
      app.queue.stop();
      await jest.advanceTimersByTimeAsync(1000);
      app.restart();
    },
  };
  const listUploads = () => Object.values(app.queue.getState().uploads);

  for (const step of steps) {
    await actions[step.type](step);
    onStep?.(listUploads());
  }

  mediaStore.setBehavior({});
  await jest.advanceTimersByTimeAsync(1000);
  app.setOnline(true);
  await jest.advanceTimersByTimeAsync(1000);
  app.queue.stop();
  return { expectedKeys: [...expectedKeys], uploads: listUploads(), mediaStore };
}

function checkProperty(name, verifyScenario) {
  const property = fc.asyncProperty(stepsArbitrary, verifyScenario);
  test(name, () => fc.assert(property, RUN_OPTIONS), TEST_TIMEOUT_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

checkProperty('the server ends with exactly the files that were not cancelled', async (steps) => {
  const { expectedKeys, mediaStore } = await runScenario(steps);
  expect(new Set(mediaStore.files.keys())).toEqual(new Set(expectedKeys));
});

checkProperty('every entry ends uploaded, once, in the order of enqueue', async (steps) => {
  const { expectedKeys, uploads } = await runScenario(steps);
  expect(uploads.map((upload) => [upload.storageKey, upload.status])).toEqual(
    expectedKeys.map((key) => [key, 'uploaded']),
  );
});

checkProperty('an entry is never shown as uploaded while its file is missing', async (steps) => {
  const mediaStore = createFakeMediaStore();
  await runScenario(steps, {
    mediaStore,
    onStep(uploads) {
      const isMissing = (upload) => !mediaStore.files.has(upload.storageKey);
      expect(uploads.filter(({ status }) => status === 'uploaded').filter(isMissing)).toEqual([]);
    },
  });
});
