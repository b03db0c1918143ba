import { beforeEach, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';
import { createFakeMediaStore } from '../../../dev/fakes/fakeMediaStore.js';
import { advanceTime } from '../../../tests/support/fakeTimers.js';
import { createLocalFile, startUploadQueue } from '../../../tests/support/uploadQueue.js';

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 300 };

jest.setTimeout(60_000);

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
 * Runs `steps`, calling `onStep(uploads, storedKeys)` after each, and then lets the queue finish on
 * a healthy network. `expectedKeys` are the keys enqueued and not cancelled since, in order.
 */
async function runScenario(steps, onStep) {
  const mediaStore = createFakeMediaStore();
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
    advanceTime: (step) => advanceTime(step.durationMs),
    async restart() {
      // A request that already reached the server completes long before an app can relaunch.
      app.queue.stop();
      await advanceTime(1000);
      app.restart();
    },
  };
  const listUploads = () => Object.values(app.queue.getState().uploads);

  for (const step of steps) {
    await actions[step.type](step);
    onStep?.(listUploads(), app.listStoredKeys());
  }

  mediaStore.setBehavior({});
  await advanceTime(1000);
  app.setOnline(true);
  await advanceTime(1000);
  app.queue.stop();
  return {
    expectedKeys: [...expectedKeys],
    uploads: listUploads(),
    storedKeys: app.listStoredKeys(),
  };
}

function checkScenarios(checkSteps) {
  return fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), RUN_OPTIONS);
}

beforeEach(() => jest.useFakeTimers());

test('the server ends with exactly the files that were not cancelled', () =>
  checkScenarios(async (steps) => {
    const { expectedKeys, storedKeys } = await runScenario(steps);

    expect(new Set(storedKeys)).toEqual(new Set(expectedKeys));
  }));

test('every entry ends uploaded, once, in the order of enqueue', () =>
  checkScenarios(async (steps) => {
    const { expectedKeys, uploads } = await runScenario(steps);

    expect(uploads.map((upload) => [upload.storageKey, upload.status])).toEqual(
      expectedKeys.map((key) => [key, 'uploaded']),
    );
  }));

test('an entry is never shown as uploaded while its file is missing', () =>
  checkScenarios(async (steps) => {
    await runScenario(steps, (uploads, storedKeys) => {
      const uploadedKeys = uploads
        .filter((upload) => upload.status === 'uploaded')
        .map((upload) => upload.storageKey);

      expect(storedKeys).toEqual(expect.arrayContaining(uploadedKeys));
    });
  }));
