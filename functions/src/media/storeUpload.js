import { AppError } from '../../domain/errors.js';
import {
  UPLOAD_IMAGE_FORMATS,
  validateFileEnd,
  validateFileHeader,
} from '../../domain/fileValidation.js';
import { JPEG_MIME_TYPE, ORPHAN_RETENTION_MS, UPLOAD_KINDS } from '../../domain/media.js';
import { getThumbnailKey, parseStorageKey } from '../../domain/storageKeys.js';
import { getRecord } from '../core/documents.js';
import { getUploadReference, removeObjects, throwStoreUnavailable } from './storedFiles.js';

async function processFile(bytes, kind) {
  const format = validateFileHeader({
    headerBytes: bytes,
    sizeBytes: bytes.length,
    kind,
    imageFormats: UPLOAD_IMAGE_FORMATS,
  });
  validateFileEnd(bytes, format);

  if (format === 'pdf') return (await import('./processPdf.js')).processPdf(bytes);
  return (await import('./processImage.js')).processImage(bytes, UPLOAD_KINDS[kind].longEdgePx);
}

async function putObjects({ objectStore }, storageKey, file) {
  await Promise.all([
    objectStore.put(storageKey, file.bytes, file.mimeType),
    objectStore.put(getThumbnailKey(storageKey), file.thumbnailBytes, JPEG_MIME_TYPE),
  ]).catch(throwStoreUnavailable);
}

function getOrphanCheckTime(context) {
  return new Date(context.getNow() + ORPHAN_RETENTION_MS);
}

/** Returns the record of an earlier upload of `storageKey` with its retention renewed, or null. */
function renewUpload(context, storageKey) {
  const reference = getUploadReference(context, storageKey);
  return context.firestore.runTransaction(async (transaction) => {
    const upload = await getRecord(reference, transaction);
    if (!upload) return null;
    if (upload.storageKey !== storageKey) {
      throw new AppError('invalid-argument', `fileId ${upload.id} belongs to another storage key`);
    }
    transaction.update(reference, { orphanCheckAt: getOrphanCheckTime(context) });
    return upload;
  });
}

/** Account deletion may have emptied the owner's prefix while this file was being processed. */
async function createUploadRecord(context, fields) {
  const { firestore } = context;
  const isRecorded = await firestore.runTransaction(async (transaction) => {
    const owner = await getRecord(firestore.doc(`users/${fields.ownerId}`), transaction);
    if (owner?.deletionRequestedAt) return false;
    transaction.set(getUploadReference(context, fields.storageKey), {
      ...fields,
      createdAt: new Date(context.getNow()),
      orphanCheckAt: getOrphanCheckTime(context),
    });
    return true;
  });
  if (isRecorded) return;

  await removeObjects(context, fields.storageKey);
  throw new AppError('account-deleted', `User ${fields.ownerId} has requested deletion`);
}

/**
 * Validates, converts and stores one authorised upload, and returns its `uploads` record.
 * A stored key never changes: a repeat returns the first upload's record.
 */
export async function storeUpload(context, { storageKey, bytes }) {
  const existingUpload = await renewUpload(context, storageKey);
  if (existingUpload) return existingUpload;

  const { kind, ownerId, fileId } = parseStorageKey(storageKey);
  const file = await processFile(bytes, kind);
  await putObjects(context, storageKey, file);

  const { mimeType, width, height, pageCount } = file;
  const sizeBytes = file.bytes.length;
  const fields = { ownerId, storageKey, mimeType, sizeBytes, width, height, pageCount };
  await createUploadRecord(context, fields);
  return { id: fileId, ...fields };
}
