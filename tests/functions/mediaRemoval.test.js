import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { ORPHAN_RETENTION_MS } from '../../functions/domain/media.js';
import { createStorageKey, parseStorageKey } from '../../functions/domain/storageKeys.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { getUploadReference, removeStoredFile } from '../../functions/src/media/storedFiles.js';
import { removeOrphanedUploads } from '../../functions/src/media/unreferencedFiles.js';
import { storeFile } from '../fixtures/media.js';
import { createTestContext } from '../support/context.js';
import { callHandler } from '../support/handlers.js';
import { createTestUser } from '../support/users.js';

const UPLOADED_AT = Date.parse('2027-03-01T12:00:00Z');
const STORED = { objectCount: 2, hasRecord: true };
const REMOVED = { objectCount: 0, hasRecord: false };

let context;
let owner;

async function storeOwnerFile(kind = 'photo') {
  const ids = { ownerId: owner.userId, propertyId: 'p', viewingId: 'v', fileId: randomUUID() };
  return (await storeFile(context, { storageKey: createStorageKey({ kind, ...ids }) })).storageKey;
}

function addReference(storageKey) {
  const { kind, fileId } = parseStorageKey(storageKey);
  const { firestore } = context;
  if (kind === 'avatar') {
    return firestore.doc(`users/${owner.userId}`).update({ avatarKey: storageKey });
  }
  return firestore
    .doc(`${kind === 'photo' ? 'media' : 'screenshots'}/${fileId}`)
    .set({ storageKey });
}

async function getFileState(storageKey) {
  return {
    objectCount: (await context.objectStore.listKeys(storageKey)).length,
    hasRecord: (await getUploadReference(context, storageKey).get()).exists,
  };
}

/** `elapsedMs` counts from `UPLOADED_AT`. */
function runSweepAt(elapsedMs) {
  context.setNow(UPLOADED_AT + elapsedMs);
  return removeOrphanedUploads(context);
}

beforeEach(async () => {
  context = createTestContext({ isIsolated: true });
  context.setNow(UPLOADED_AT);
  owner = await createTestUser(context);
});

describe('removeMedia', () => {
  const removeMedia = (storageKey) => callHandler(context, owner, 'removeMedia', { storageKey });

  test('removes the file, its thumbnail and its record', async () => {
    const storageKey = await storeOwnerFile();
    await removeMedia(storageKey);
    expect(await getFileState(storageKey)).toEqual(REMOVED);
  });

  test('succeeds for a file that never arrived', async () => {
    await expect(removeMedia(`users/${owner.userId}/avatar/absent`)).resolves.toBeUndefined();
  });

  test('refuses a file that a document references', async () => {
    const storageKey = await storeOwnerFile();
    await addReference(storageKey);
    await expect(removeMedia(storageKey)).rejects.toMatchObject({ code: 'file-in-use' });
  });

  test('keeps the record of another key with the same fileId', async () => {
    const storageKey = await storeOwnerFile();
    await removeMedia(`users/${owner.userId}/avatar/${parseStorageKey(storageKey).fileId}`);
    expect(await getFileState(storageKey)).toEqual(STORED);
  });
});

describe('the sweep', () => {
  test.each([
    ['keeps an unreferenced upload for 30 days', 30 * DAY_MS - 1, STORED],
    ['removes an unreferenced upload after 30 days', 30 * DAY_MS, REMOVED],
  ])('%s', async (_, elapsedMs, expectedState) => {
    const storageKey = await storeOwnerFile();
    await runSweepAt(elapsedMs);
    expect(await getFileState(storageKey)).toEqual(expectedState);
  });

  test.each(['photo', 'screenshot', 'avatar'])('keeps a referenced %s', async (kind) => {
    const storageKey = await storeOwnerFile(kind);
    await addReference(storageKey);
    await runSweepAt(ORPHAN_RETENTION_MS);
    expect(await getFileState(storageKey)).toEqual(STORED);
  });

  test('keeps an upload that a pending save has renewed', async () => {
    const storageKey = await storeOwnerFile();
    context.setNow(UPLOADED_AT + ORPHAN_RETENTION_MS - 1);
    await storeFile(context, { storageKey });

    await runSweepAt(ORPHAN_RETENTION_MS);

    expect(await getFileState(storageKey)).toEqual(STORED);
  });

  test('removes a file that lost its reference after an earlier check', async () => {
    const storageKey = await storeOwnerFile('avatar');
    await addReference(storageKey);
    await runSweepAt(ORPHAN_RETENTION_MS);
    await addReference(await storeOwnerFile('avatar'));

    await runSweepAt(2 * ORPHAN_RETENTION_MS);

    expect(await getFileState(storageKey)).toEqual(REMOVED);
  });

  test('removes a file whose removal failed while the object store was down', async () => {
    const storageKey = await storeOwnerFile();
    const objectStore = { remove: () => Promise.reject(new Error('connect ECONNREFUSED')) };
    await expect(removeStoredFile({ ...context, objectStore }, storageKey)).rejects.toThrow(
      'ECONNREFUSED',
    );

    await runSweepAt(ORPHAN_RETENTION_MS);

    expect(await getFileState(storageKey)).toEqual(REMOVED);
  });
});
