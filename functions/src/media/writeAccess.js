import { AppError } from '../../domain/errors.js';
import { parseStorageKey } from '../../domain/storageKeys.js';
import { getRecord } from '../core/documents.js';

/** A new property's files arrive before its document, which only a landlord can create. */
async function canUploadPropertyFile({ firestore }, caller, { propertyId }) {
  const property = await getRecord(firestore.doc(`properties/${propertyId}`));
  return property ? property.ownerId === caller.userId : caller.user.role === 'landlord';
}

/** A screenshot is captured while the viewing is live, but its bytes may arrive after the end. */
async function canUploadScreenshot({ firestore }, caller, { viewingId }) {
  const viewing = await getRecord(firestore.doc(`viewings/${viewingId}`));
  return (
    ['live', 'ended'].includes(viewing?.status) && viewing.participantIds.includes(caller.userId)
  );
}

/** Kinds that are absent here are written only by the server. */
const UPLOAD_RULES = {
  photo: canUploadPropertyFile,
  floorplan: canUploadPropertyFile,
  screenshot: canUploadScreenshot,
  avatar: () => true,
};

/** Throws unless `storageKey` is the caller's own and of a kind that the app uploads. */
export function assertOwnsUpload(caller, storageKey) {
  const { kind, ownerId } = parseStorageKey(storageKey);
  if (!caller.user || ownerId !== caller.userId || !(kind in UPLOAD_RULES)) {
    throw new AppError('permission-denied', `${caller.userId} cannot write ${storageKey}`);
  }
}

export async function assertCanUpload(context, caller, storageKey) {
  assertOwnsUpload(caller, storageKey);
  const keyFields = parseStorageKey(storageKey);
  if (!(await UPLOAD_RULES[keyFields.kind](context, caller, keyFields))) {
    throw new AppError('permission-denied', `${caller.userId} cannot upload ${storageKey}`);
  }
}
