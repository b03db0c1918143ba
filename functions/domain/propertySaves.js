import { AppError } from './errors.js';
import { groupMedia, propertyDetailsSchema } from './properties.js';
import { isPhotoMissing, listItems, listLocalItems, MAX_COUNT_BY_KIND } from './propertyDrafts.js';

/**
 * The draft's items of `kind`, reconciled with changes from another device: files deleted there
 * are left out, and files added there follow the draft's own.
 */
function mergeItems(draft, storedRecords, kind) {
  const storedIds = new Set(storedRecords.map((record) => record.id));
  const knownIds = new Set([...draft.items, ...draft.removedItems].map((item) => item.id));
  const items = [
    ...listItems(draft, kind).filter((item) => item.localFile || storedIds.has(item.id)),
    ...storedRecords.filter((record) => !knownIds.has(record.id)),
  ];

  const excessCount = items.length - MAX_COUNT_BY_KIND[kind];
  if (excessCount > 0) {
    const message = `The merged ${kind} list exceeds its limit by ${excessCount}`;
    throw new AppError('property-media-limit', message, { kind, excessCount });
  }
  return items;
}

/** The status changes only if the landlord chose a different one from the one they started with. */
function resolveStatus(draft, storedProperty) {
  return draft.save.status === draft.storedStatus ? storedProperty.status : draft.save.status;
}

/**
 * Plans the one commit that saves `draft`. Planning again after that commit gives the same
 * documents, so a retry duplicates nothing.
 * @param {object} options
 * @param {object|null} options.storedProperty
 * @param {object[]} options.storedMedia
 * @param {object} options.uploads The upload queue's entries, by storage key.
 */
export function planSave({ draft, ownerId, storedProperty, storedMedia, uploads }) {
  const { propertyId } = draft;
  if (draft.storedStatus !== null && storedProperty === null) {
    throw new AppError('property-deleted', `Property ${propertyId} no longer exists`);
  }
  const storedGroups = groupMedia(storedMedia);
  const photos = mergeItems(draft, storedGroups.photos, 'photo');
  const floorplans = mergeItems(draft, storedGroups.floorplans, 'floorplan');
  const status = resolveStatus(draft, storedProperty);
  if (isPhotoMissing({ items: photos }, status)) {
    throw new AppError('photo-required', `Active property ${propertyId} would have no photo`);
  }

  function toMediaRecord({ id, kind, storageKey, roomTag, name, ...item }, order) {
    const { mimeType, sizeBytes, pageCount } = item.localFile ? uploads[storageKey].result : item;
    const fileFields = { storageKey, mimeType, sizeBytes, pageCount, uploadState: 'uploaded' };
    return { id, ownerId, propertyId, kind, order, roomTag, name, ...fileFields };
  }

  const removedIds = new Set(draft.removedItems.map((item) => item.id));
  return {
    propertyFields: {
      ...propertyDetailsSchema.parse(draft.values),
      ownerId,
      status,
      coverMediaId: photos[0]?.id ?? null,
      coverKey: photos[0]?.storageKey ?? null,
      photoCount: photos.length,
    },
    mediaRecords: [...photos.map(toMediaRecord), ...floorplans.map(toMediaRecord)],
    deletedMediaIds: storedMedia.map((record) => record.id).filter((id) => removedIds.has(id)),
  };
}

function getUploadedFraction(upload) {
  if (upload?.status === 'uploaded') return 1;
  return upload?.status === 'uploading' ? (upload.progress ?? 0) : 0;
}

/**
 * Returns `{ phase, totalCount, uploadedCount, failedCount, progress, canRetry }`. `phase` is
 * `unsaved`, `failed`, `offline`, `uploading` or `committing`. `progress` is 0-1, weighted by bytes.
 */
export function getSaveState({ draft, uploads, isOnline }) {
  const files = listLocalItems(draft).map(({ sizeBytes, storageKey }) => ({
    sizeBytes,
    upload: uploads[storageKey],
  }));
  const countFiles = (status) => files.filter(({ upload }) => upload?.status === status).length;
  const sumBytes = (getFraction) =>
    files.reduce((sum, { sizeBytes, upload }) => sum + sizeBytes * getFraction(upload), 0);
  const totalCount = files.length;
  const uploadedCount = countFiles('uploaded');
  const failedCount = countFiles('failed');

  function getPhase() {
    if (draft.save === null) return 'unsaved';
    if (draft.save.error) return 'failed';
    if (!isOnline) return 'offline';
    if (uploadedCount === totalCount) return 'committing';
    return uploadedCount + failedCount === totalCount ? 'failed' : 'uploading';
  }

  const progress = totalCount === 0 ? 1 : sumBytes(getUploadedFraction) / sumBytes(() => 1);
  const canRetry =
    Boolean(draft.save?.error) ||
    files.some(({ upload }) => upload?.status === 'failed' && !upload.error.isPermanent);
  return { phase: getPhase(), totalCount, uploadedCount, failedCount, progress, canRetry };
}
