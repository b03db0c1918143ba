import { ORPHAN_RETENTION_MS } from '../../domain/media.js';
import { parseStorageKey } from '../../domain/storageKeys.js';
import { getRecord, listRecords } from '../core/documents.js';
import { getUploadReference, removeObjects } from './storedFiles.js';

const SWEEP_BATCH_SIZE = 200;

async function isReferenced({ firestore }, transaction, storageKey) {
  const { kind, ownerId, fileId } = parseStorageKey(storageKey);
  if (kind === 'avatar') {
    const owner = await getRecord(firestore.doc(`users/${ownerId}`), transaction);
    return owner?.avatarKey === storageKey;
  }
  const collectionName = kind === 'screenshot' ? 'screenshots' : 'media';
  const record = await getRecord(firestore.doc(`${collectionName}/${fileId}`), transaction);
  return record?.storageKey === storageKey;
}

/**
 * Removes an upload unless a document references it, and returns whether it is gone. The objects
 * are removed while the transaction locks the record, so a concurrent repeat of the upload or a
 * concurrent save never relies on a file that is being removed.
 */
export function removeUnreferencedFile(context, storageKey, { isSweep = false } = {}) {
  const reference = getUploadReference(context, storageKey);
  return context.firestore.runTransaction(async (transaction) => {
    const now = context.getNow();
    const upload = await getRecord(reference, transaction);
    if (isSweep && !(upload?.orphanCheckAt <= now)) return false;

    if (await isReferenced(context, transaction, storageKey)) {
      // Checked again later, in case the removal that follows its document's deletion fails.
      const orphanCheckAt = new Date(now + ORPHAN_RETENTION_MS);
      if (isSweep) transaction.update(reference, { orphanCheckAt });
      return false;
    }

    await removeObjects(context, storageKey);
    if (upload?.storageKey === storageKey) transaction.delete(reference);
    return true;
  });
}

/** Sweep task: removes uploads that stayed unreferenced for `ORPHAN_RETENTION_MS`. */
export async function removeOrphanedUploads(context) {
  const dueUploads = await listRecords(
    context.firestore
      .collection('uploads')
      .where('orphanCheckAt', '<=', new Date(context.getNow()))
      .limit(SWEEP_BATCH_SIZE),
  );
  for (const { storageKey } of dueUploads) {
    await removeUnreferencedFile(context, storageKey, { isSweep: true });
  }
}
