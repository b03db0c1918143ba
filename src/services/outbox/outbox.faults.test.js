import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { advanceTime } from '../../../tests/support/fakeTimers.js';
import { buildMessageWrite, createOutboxHarness } from '../../../tests/support/outboxHarness.js';

let harness;

beforeEach(() => {
  jest.useFakeTimers();
  harness = createOutboxHarness();
});

afterEach(() => jest.restoreAllMocks());

test('makes no attempt while offline', async () => {
  harness.setOnline(false);
  await harness.outbox.enqueue(buildMessageWrite('a'));

  await advanceTime(600_000);

  expect(harness.requestCount).toBe(0);
  expect(harness.listStatuses()).toEqual(['sending']);
});

test.each(['fail', 'loseRequest'])(
  'sends an entry after a 10 s outage that the device does not detect (%s)',
  async (serverBehavior) => {
    harness.serverBehavior = serverBehavior;
    await harness.outbox.enqueue(buildMessageWrite('a'));
    await advanceTime(10_000);

    harness.serverBehavior = 'accept';
    await advanceTime(3000);

    expect(harness.listStatuses()).toEqual(['sent']);
  },
);

test.each(['fail', 'loseRequest'])(
  'does not mark an entry failed across ten short connections (%s)',
  async (serverBehavior) => {
    harness.serverBehavior = serverBehavior;
    await harness.outbox.enqueue(buildMessageWrite('a'));

    for (let connectionIndex = 0; connectionIndex < 10; connectionIndex += 1) {
      harness.setOnline(false);
      await advanceTime(1000);
      harness.setOnline(true);
      await advanceTime(4000);
    }

    expect(harness.listStatuses()).toEqual(['sending']);
  },
);

test('sends at once on reconnection, without waiting for a request that hangs', async () => {
  harness.serverBehavior = 'loseRequest';
  await harness.outbox.enqueue(buildMessageWrite('a'));
  harness.setOnline(false);
  harness.serverBehavior = 'accept';

  harness.setOnline(true);
  await advanceTime();

  expect(harness.listStatuses()).toEqual(['sent']);
});

test('reports a write as sent when its first response was lost', async () => {
  harness.serverBehavior = 'loseResponse';
  await harness.outbox.enqueue(buildMessageWrite('a'));
  harness.serverBehavior = 'accept';

  await advanceTime(11_000);

  expect(harness.listStatuses()).toEqual(['sent']);
});

test('sends an entry again after being killed during its request', async () => {
  harness.serverBehavior = 'loseRequest';
  await harness.outbox.enqueue(buildMessageWrite('a'));
  harness.serverBehavior = 'accept';

  harness.restart();
  await advanceTime();

  expect(harness.listDocumentIds()).toEqual(['a']);
});

test('keeps earlier entries after being killed during a storage write', async () => {
  harness.setOnline(false);
  await harness.outbox.enqueue(buildMessageWrite('a'));
  jest.spyOn(harness.asyncStorage, 'setItem').mockReturnValue(new Promise(() => {}));
  harness.outbox.enqueue(buildMessageWrite('b'));
  await advanceTime();

  harness.restart();
  harness.setOnline(true);
  await advanceTime();

  expect(harness.listDocumentIds()).toEqual(['a']);
});

test('queues a write made during start-up behind the restored entries', async () => {
  harness.setOnline(false);
  await harness.outbox.enqueue(buildMessageWrite('a'));

  harness.restart();
  harness.outbox.enqueue(buildMessageWrite('b'));
  harness.setOnline(true);
  await advanceTime();

  expect(harness.listDocumentIds()).toEqual(['a', 'b']);
});

test('rejects a write that cannot be stored, and does not send it', async () => {
  await advanceTime();
  jest.spyOn(harness.asyncStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await expect(harness.outbox.enqueue(buildMessageWrite('a'))).rejects.toThrow('Disk full');

  expect(harness.requestCount).toBe(0);
});

test('recovers when the result of an attempt cannot be stored', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  harness.setOnline(false);
  await harness.outbox.enqueue(buildMessageWrite('a'));
  jest
    .spyOn(harness.asyncStorage, 'setItem')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('Disk full'));

  harness.setOnline(true);
  await advanceTime(3000);

  expect(harness.listStatuses()).toEqual(['sent']);
});
