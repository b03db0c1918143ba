import { describe, expect, test } from '@jest/globals';
import { getFeedbackId } from '../../functions/domain/notes.js';
import { createWriteCommitter } from '../../src/services/core/commitWrites.js';
import { createEntryWriter } from '../../src/services/outbox/writeEntry.js';
import { createTestContext } from '../support/context.js';
import { waitForQueryData, waitUntil } from '../support/waitUntil.js';
import { startViewingDevice } from './startViewingDevice.js';

const COMMENT = { category: 'noise', sentiment: 'concern', text: 'Some traffic' };
const QUESTION = { id: 'storage', type: 'yesno' };
const context = createTestContext();

/** Lets the queued writes commit, then restarts with the storage as it was before they did. */
async function commitAndLoseResponses({ device, waitForOutbox }, beforeRestart) {
  const storedEntries = new Map(device.storageEntries);
  await device.setOnline(true);
  await waitForOutbox();
  await beforeRestart?.();
  device.services.outbox.stop();
  storedEntries.forEach((value, key) => device.storageEntries.set(key, value));
  await device.restart();
}

describe('a comment', () => {
  test('stays sending through an offline restart, then is stored exactly once', async () => {
    const { device, viewing, listEntries, listStored, waitForOutbox } =
      await startViewingDevice(context);
    await device.setOnline(false);
    await device.services.comments.postComment(viewing, COMMENT);

    await device.restart();
    await waitUntil(() => listEntries()[0]?.status === 'sending');
    await device.setOnline(true);

    expect(await waitForOutbox()).toEqual(['sent']);
    expect(await listStored('comments')).toMatchObject([COMMENT]);
  });

  test('is stored once, and shown as sent, when its response was lost', async () => {
    const fixture = await startViewingDevice(context);
    await fixture.device.setOnline(false);
    await fixture.device.services.comments.postComment(fixture.viewing, COMMENT);

    await commitAndLoseResponses(fixture);

    expect(await fixture.waitForOutbox()).toEqual(['sent']);
    expect(await fixture.listStored('comments')).toHaveLength(1);
  });

  test('can be sent as a message after being refused', async () => {
    const { device, viewing, tenant, endViewing, listEntries, waitForOutbox } =
      await startViewingDevice(context);
    await endViewing();
    await device.services.comments.postComment(viewing, COMMENT);
    expect(await waitForOutbox()).toEqual(['refused']);
    const [{ documentId, entryId }] = listEntries();

    await device.services.threads.sendCommentAsMessage(
      { propertyId: viewing.propertyId, landlordId: viewing.hostId, tenantId: tenant.userId },
      { id: documentId, entryId, text: COMMENT.text },
    );

    await waitForOutbox();
    expect(listEntries()).toMatchObject([
      { collectionName: 'messages', status: 'sent', fields: { body: 'Some traffic' } },
    ]);
  });
});

describe('ratings', () => {
  test('stores 4 after rating 2 and then 4 offline', async () => {
    const { device, viewing, listStored, waitForOutbox } = await startViewingDevice(context);
    await device.setOnline(false);
    await device.services.responses.saveFeedback(viewing, { rating: 2 });
    await device.services.responses.saveFeedback(viewing, { rating: 4 });

    await device.setOnline(true);
    await waitForOutbox();

    expect(await listStored('feedback')).toMatchObject([{ rating: 4, note: null }]);
  });

  test('does not let a delayed request overwrite a newer rating', async () => {
    const { device, viewing, tenant, listStored, waitForOutbox } =
      await startViewingDevice(context);
    const { firestore } = device.firebase;
    const commitWrites = createWriteCommitter({ firestore, network: device.services.network });
    const commitAfterNewerRating = (addWrites) =>
      commitWrites(async (transaction) => {
        await addWrites(transaction);
        await device.services.responses.saveFeedback(viewing, { rating: 4 });
        await waitForOutbox();
      });
    const writeEntry = createEntryWriter({ firestore, commitWrites: commitAfterNewerRating });
    const ids = { viewingId: viewing.id, tenantId: tenant.userId };
    const delayedEntry = {
      collectionName: 'feedback',
      documentId: getFeedbackId(ids),
      operation: 'put',
      timestampField: 'updatedAt',
      fields: { ...ids, propertyId: viewing.propertyId, rating: 2, note: null },
    };

    const write = writeEntry(delayedEntry, new AbortController().signal);

    await expect(write).rejects.toMatchObject({ code: 'already-exists' });
    expect(await listStored('feedback')).toMatchObject([{ rating: 4 }]);
  });
});

describe('answers', () => {
  test('replaces an earlier answer after the end', async () => {
    const { device, viewing, endViewing, waitForOutbox } = await startViewingDevice(context);
    const { responses } = device.services;
    await responses.saveAnswer(viewing.id, QUESTION, 'yes');
    await waitForOutbox();
    await endViewing();

    await responses.saveAnswer(viewing.id, QUESTION, 'no');
    await waitForOutbox();

    expect(await waitForQueryData(responses.observeAnswers(viewing.id))).toMatchObject([
      { value: 'no' },
    ]);
  });

  test('deletes an answer that is cleared', async () => {
    const { device, viewing, listStored, waitForOutbox } = await startViewingDevice(context);
    await device.services.responses.saveAnswer(viewing.id, QUESTION, 'yes');
    await waitForOutbox();

    await device.services.responses.saveAnswer(viewing.id, QUESTION, '');
    await waitForOutbox();

    expect(await listStored('answers')).toEqual([]);
  });
});

describe('at the end of the viewing', () => {
  async function queueCommentAndRating() {
    const fixture = await startViewingDevice(context);
    await fixture.device.setOnline(false);
    await fixture.device.services.comments.postComment(fixture.viewing, COMMENT);
    await fixture.device.services.responses.saveFeedback(fixture.viewing, { rating: 4 });
    return fixture;
  }

  test('keeps a late comment and rating on the device as not sent', async () => {
    const { device, endViewing, listEntries, waitForOutbox } = await queueCommentAndRating();
    await endViewing();

    await device.setOnline(true);
    await waitForOutbox();
    await device.restart();
    await waitForOutbox();

    expect(listEntries()).toMatchObject([
      { status: 'refused', fields: { text: 'Some traffic' } },
      { status: 'refused', fields: { rating: 4 } },
    ]);
  });

  test('shows as sent what committed in time but lost its response', async () => {
    const fixture = await queueCommentAndRating();

    await commitAndLoseResponses(fixture, fixture.endViewing);

    expect(await fixture.waitForOutbox()).toEqual(['sent', 'sent']);
  });
});
