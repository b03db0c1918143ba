import { beforeEach, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';
import { advanceTime } from '../../../tests/support/fakeTimers.js';
import {
  buildMessageWrite,
  buildRatingWrite,
  createOutboxHarness,
} from '../../../tests/support/outboxHarness.js';

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 200 };
const GROUP_IDS = ['first', 'second'];
const TRANSIENT_BEHAVIORS = ['accept', 'loseResponse', 'commitThenFail', 'loseRequest', 'fail'];

const createStep = (type, value = fc.constant(null)) =>
  fc.record({ type: fc.constant(type), value });
const stepsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: createStep('sendMessage', fc.constantFrom(...GROUP_IDS)), weight: 3 },
    createStep('rate', fc.integer({ min: 1, max: 5 })),
    createStep('setServerBehavior', fc.constantFrom(...TRANSIENT_BEHAVIORS)),
    createStep('setOnline', fc.boolean()),
    createStep('advanceTime', fc.constantFrom(0, 500, 3000, 9000, 40_000)),
    createStep('restart'),
  ),
  { maxLength: 40, size: 'max' },
);

/** Runs `steps`, then restores the network and the server and lets the outbox finish. */
async function runScenario(steps) {
  const harness = createOutboxHarness();
  const messageIds = [];
  const ratings = [];
  const actions = {
    sendMessage(groupId) {
      const messageId = `${groupId}-${messageIds.length}`;
      messageIds.push(messageId);
      return harness.outbox.enqueue(buildMessageWrite(messageId, groupId));
    },
    rate(rating) {
      ratings.push(rating);
      return harness.outbox.enqueue(buildRatingWrite(rating));
    },
    setServerBehavior: (serverBehavior) => Object.assign(harness, { serverBehavior }),
    setOnline: harness.setOnline,
    advanceTime,
    restart: harness.restart,
  };
  for (const { type, value } of steps) await actions[type](value);

  harness.serverBehavior = 'accept';
  harness.setOnline(true);
  await jest.runAllTimersAsync();
  return { harness, messageIds, ratings };
}

async function retryFailedEntries({ outbox }) {
  for (const { entryId } of outbox.getState().entries) await outbox.retry(entryId);
  await jest.runAllTimersAsync();
}

function checkScenarios(checkResult) {
  const property = fc.asyncProperty(stepsArbitrary, (steps) =>
    runScenario(steps).then(checkResult),
  );
  return fc.assert(property, RUN_OPTIONS);
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('delivers every message as exactly one document, given a retry of those that failed', () =>
  checkScenarios(async ({ harness, messageIds }) => {
    await retryFailedEntries(harness);

    const deliveredIds = harness.listDocumentIds().filter((id) => id !== 'rating');
    expect(deliveredIds.sort()).toEqual(messageIds.sort());
    expect(harness.listStatuses()).toEqual([]);
  }));

test.each(GROUP_IDS)('delivers the messages of the %s group in the order queued', (groupId) =>
  checkScenarios(({ harness, messageIds }) => {
    const deliveredIds = harness.listDocumentIds().filter((id) => id.startsWith(groupId));

    expect(deliveredIds).toEqual(messageIds.filter((id) => deliveredIds.includes(id)));
  }),
);

test('ends with the latest rating on the server', () =>
  checkScenarios(async ({ harness, ratings }) => {
    await retryFailedEntries(harness);

    expect(harness.documents.get('rating')?.rating).toBe(ratings.at(-1));
  }));
