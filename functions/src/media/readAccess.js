import { parseStorageKey } from '../../domain/storageKeys.js';

async function hasPropertyAccess(reader, { propertyId, ownerId }) {
  if (!(await reader.getDocument(`propertyAccess/${propertyId}_${reader.userId}`))) return false;
  return (await reader.getDocument(`properties/${propertyId}`))?.ownerId === ownerId;
}

async function isSharedCover(reader, { storageKey, ownerId }) {
  const records = await reader.listLandlordRecords(ownerId);
  return records.some((record) => record.property?.coverKey === storageKey);
}

async function isViewingHost(reader, { viewingId }) {
  return (await reader.getDocument(`viewings/${viewingId}`))?.hostId === reader.userId;
}

async function isViewingParticipant(reader, { viewingId, ownerId }) {
  const viewing = await reader.getDocument(`viewings/${viewingId}`);
  return viewing?.hostId === ownerId && viewing.participantIds.includes(reader.userId);
}

async function isOwnersTenant(reader, { ownerId }) {
  return (await reader.listLandlordRecords(ownerId)).length > 0;
}

function isOwnersLandlord(reader, { ownerId }) {
  return reader.isLandlordOf(ownerId);
}

/** Who may read each kind of file besides its owner. One satisfied condition is enough. */
const READ_CONDITIONS = {
  photo: [hasPropertyAccess, isSharedCover],
  floorplan: [hasPropertyAccess],
  historyPhoto: [isViewingParticipant, isSharedCover],
  screenshot: [isViewingHost],
  report: [isViewingHost],
  avatar: [isOwnersTenant, isOwnersLandlord],
};

/** @param {ReturnType<import('./relationships.js').createRelationshipReader>} reader */
export async function canReadFile(reader, storageKey) {
  const keyFields = { storageKey, ...parseStorageKey(storageKey) };
  if (keyFields.ownerId === reader.userId) return true;
  for (const isSatisfied of READ_CONDITIONS[keyFields.kind]) {
    if (await isSatisfied(reader, keyFields)) return true;
  }
  return false;
}
