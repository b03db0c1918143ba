import { logger } from 'firebase-functions/logger';
import { AppError } from '../../domain/errors.js';
import { getThumbnailKey, parseStorageKey } from '../../domain/storageKeys.js';
import { deleteDocuments } from '../core/documents.js';

/** For `objectStore.method().catch(throwStoreUnavailable)` where a client waits and can retry. */
export function throwStoreUnavailable(error) {
  logger.error('An object store request failed', error);
  throw new AppError('unavailable', 'The object store is unavailable');
}

/** The record that proves to rules and functions that the server has stored `storageKey`. */
export function getUploadReference(context, storageKey) {
  return context.firestore.doc(`uploads/${parseStorageKey(storageKey).fileId}`);
}

export async function removeObjects({ objectStore }, storageKey) {
  await Promise.all([
    objectStore.remove(storageKey),
    objectStore.remove(getThumbnailKey(storageKey)),
  ]);
}

/**
 * Removes a file, its thumbnail and its `uploads` record, whichever exist. The record goes last,
 * so the sweep still finds the file if the object store fails.
 */
export async function removeStoredFile(context, storageKey) {
  await removeObjects(context, storageKey);
  // A history copy may share its fileId with the original, so the record is matched by key.
  await deleteDocuments(
    context.firestore.collection('uploads').where('storageKey', '==', storageKey),
  );
}

/** Removes every file and `uploads` record under `prefix`, which ends in a slash. */
export async function removeStoredFiles(context, prefix) {
  await context.objectStore.removePrefix(prefix);
  await deleteDocuments(
    context.firestore
      .collection('uploads')
      .where('storageKey', '>=', prefix)
      .where('storageKey', '<', `${prefix}\uf8ff`),
  );
}

/** Copies an uploaded file and its thumbnail to a server-only key, which has no `uploads` record. */
export async function copyStoredFile({ objectStore }, fromKey, toKey) {
  await Promise.all([
    objectStore.copy(fromKey, toKey),
    objectStore.copy(getThumbnailKey(fromKey), getThumbnailKey(toKey)),
  ]);
}
