import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { advanceTime } from '../../../tests/support/fakeTimers.js';
import {
  buildMessageWrite,
  buildRatingWrite,
  createOutboxHarness,
} from '../../../tests/support/outboxHarness.js';

let harness;

async function enqueueFailedMessage(documentId) {
  harness.serverBehavior = 'fail';
  await harness.outbox.enqueue(buildMessageWrite(documentId));
  await advanceTime(13_000);
  harness.serverBehavior = 'accept';
  return harness.outbox.getState().entries[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  harness = createOutboxHarness();
});

describe('sending', () => {
  test('keeps a sent entry until its listener has had time to deliver the document', async () => {
    await harness.outbox.enqueue(buildMessageWrite('a'));

    await advanceTime(9000);
    expect(harness.listStatuses()).toEqual(['sent']);
    await advanceTime(1000);
    expect(harness.listStatuses()).toEqual([]);
  });

  test('holds a write back until the one before it in its group is sent', async () => {
    harness.serverBehavior = 'fail';
    await harness.outbox.enqueue(buildMessageWrite('a'));
    harness.serverBehavior = 'accept';
    await harness.outbox.enqueue(buildMessageWrite('b'));

    await advanceTime(3000);

    expect(harness.listDocumentIds()).toEqual(['a', 'b']);
  });

  test('does not hold a write back for another group', async () => {
    harness.serverBehavior = 'loseRequest';
    await harness.outbox.enqueue(buildMessageWrite('a', 'first thread'));
    harness.serverBehavior = 'accept';

    await harness.outbox.enqueue(buildMessageWrite('b', 'second thread'));

    expect(harness.listDocumentIds()).toEqual(['b']);
  });

  test('sends only the newer of two ratings queued offline', async () => {
    harness.setOnline(false);
    await harness.outbox.enqueue(buildRatingWrite(2));
    await harness.outbox.enqueue(buildRatingWrite(4));

    harness.setOnline(true);
    await advanceTime();

    expect(harness.requestCount).toBe(1);
    expect(harness.documents.get('rating')).toEqual({ rating: 4 });
  });

  test('sends a rating that replaced one in flight', async () => {
    harness.serverBehavior = 'loseResponse';
    await harness.outbox.enqueue(buildRatingWrite(2));
    harness.serverBehavior = 'accept';
    await harness.outbox.enqueue(buildRatingWrite(4));

    await advanceTime(8000);

    expect(harness.documents.get('rating')).toEqual({ rating: 4 });
  });

  test('sends only the last of a burst of delayed writes', async () => {
    await harness.outbox.enqueue({ ...buildRatingWrite(1), delayMs: 800 });
    await advanceTime(500);
    await harness.outbox.enqueue({ ...buildRatingWrite(2), delayMs: 800 });

    await advanceTime(800);

    expect(harness.requestCount).toBe(1);
    expect(harness.documents.get('rating')).toEqual({ rating: 2 });
  });

  test('counts unsent entries, except those that the upload queue counts', async () => {
    harness.setOnline(false);

    await harness.outbox.enqueue(buildMessageWrite('a'));
    await harness.outbox.enqueue({ ...buildMessageWrite('b'), hasUpload: true });

    expect(harness.outbox.unsent.getState().count).toBe(1);
  });
});

describe('failing', () => {
  test('marks an entry failed after three attempts, and stops', async () => {
    await enqueueFailedMessage('a');

    await advanceTime(600_000);

    expect(harness.requestCount).toBe(3);
    expect(harness.listStatuses()).toEqual(['failed']);
  });

  test('sends a failed entry on retry', async () => {
    const { entryId } = await enqueueFailedMessage('a');

    await harness.outbox.retry(entryId);

    expect(harness.listDocumentIds()).toEqual(['a']);
  });

  test('sends later writes past a failed one', async () => {
    await enqueueFailedMessage('a');

    await harness.outbox.enqueue(buildMessageWrite('b'));

    expect(harness.listDocumentIds()).toEqual(['b']);
  });

  test('does not restore a discarded entry at a restart', async () => {
    const { entryId } = await enqueueFailedMessage('a');

    await harness.outbox.discard(entryId);
    harness.restart();
    await advanceTime();

    expect(harness.listStatuses()).toEqual([]);
  });

  test('undoes a discard without sending the entry', async () => {
    const entry = await enqueueFailedMessage('a');
    await harness.outbox.discard(entry.entryId);

    await harness.outbox.restore(entry);

    expect(harness.listStatuses()).toEqual(['failed']);
    expect(harness.listDocumentIds()).toEqual([]);
  });

  test('retries a deletion beyond three attempts', async () => {
    harness.serverBehavior = 'fail';
    await harness.outbox.enqueue({ ...buildMessageWrite('a'), operation: 'delete' });

    await advanceTime(60_000);

    expect(harness.requestCount).toBe(7);
    expect(harness.listStatuses()).toEqual(['sending']);
  });

  test('drops a denied deletion', async () => {
    harness.serverBehavior = 'deny';
    await harness.outbox.enqueue({ ...buildMessageWrite('a'), operation: 'delete' });

    await advanceTime();

    expect(harness.listStatuses()).toEqual([]);
  });

  test('keeps a denied entry across a restart and never retries it', async () => {
    harness.serverBehavior = 'deny';
    await harness.outbox.enqueue(buildMessageWrite('a'));
    await advanceTime();

    harness.restart();
    await advanceTime(600_000);
    await harness.outbox.retry(harness.outbox.getState().entries[0].entryId);

    expect(harness.requestCount).toBe(1);
    expect(harness.listStatuses()).toEqual(['refused']);
  });
});
