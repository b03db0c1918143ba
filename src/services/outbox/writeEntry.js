import { doc, getDocFromServer, serverTimestamp } from 'firebase/firestore';
import { AppError } from '../../../functions/domain/errors.js';
import { throwAppError } from '../core/errors.js';

function hasFields(snapshot, fields) {
  return (
    snapshot.exists() &&
    Object.entries(fields).every(([field, value]) => snapshot.get(field) === value)
  );
}

function addTimestamp({ fields, timestampField }) {
  return { ...fields, [timestampField]: serverTimestamp() };
}

function addChange(transaction, snapshot, entry) {
  if (entry.operation === 'delete') {
    if (snapshot.exists()) transaction.delete(snapshot.ref);
  } else if (!snapshot.exists()) {
    transaction.set(snapshot.ref, addTimestamp(entry));
  } else if (!hasFields(snapshot, entry.fields)) {
    const keepsTimestamp = entry.timestampField === 'createdAt';
    transaction.update(snapshot.ref, keepsTimestamp ? entry.fields : addTimestamp(entry));
  }
}

/** Returns the outbox's idempotent `writeEntry(entry, signal)` for Firestore. */
export function createEntryWriter({ firestore, commitWrites }) {
  /** One round trip. The rules deny a repeated create, so a denial is checked by reading back. */
  async function createDocument(reference, entry) {
    try {
      await commitWrites((transaction) => transaction.set(reference, addTimestamp(entry)));
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      const snapshot = await getDocFromServer(reference).catch(throwAppError);
      if (!hasFields(snapshot, entry.fields)) throw error;
    }
  }

  /**
   * Reads first. That recognises a change whose response was lost, and makes the commit
   * conditional, so a delayed request cannot overwrite the newer value that followed it.
   */
  function changeDocument(reference, entry, signal) {
    return commitWrites(async (transaction) => {
      const snapshot = await transaction.get(reference);
      if (signal.aborted) throw new AppError('network', `The read of ${reference.path} timed out`);
      addChange(transaction, snapshot, entry);
    });
  }

  return function writeEntry(entry, signal) {
    const reference = doc(firestore, entry.collectionName, entry.documentId);
    return entry.operation === 'create'
      ? createDocument(reference, entry)
      : changeDocument(reference, entry, signal);
  };
}
