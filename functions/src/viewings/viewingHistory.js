import { logger } from 'firebase-functions';
import { createPropertySummary, groupMedia } from '../../domain/properties.js';
import { getValidQuestions } from '../../domain/questionnaires.js';
import { createStorageKey } from '../../domain/storageKeys.js';
import { getRecord, listRecords } from '../core/documents.js';
import { copyStoredFile } from '../media/storedFiles.js';

/** The photos that a report can use: the cover, then the first photo of each other room. */
function selectReportPhotos(photos, coverKey) {
  const selectedPhotos = photos.filter((photo) => photo.storageKey === coverKey);
  for (const photo of photos) {
    if (photo.roomTag && !selectedPhotos.some(({ roomTag }) => roomTag === photo.roomTag)) {
      selectedPhotos.push(photo);
    }
  }
  return selectedPhotos;
}

/** Resolves to null on failure: a missing report photo must not keep the host out of the call. */
async function copyPhoto(context, viewing, photo) {
  const storageKey = createStorageKey({
    kind: 'historyPhoto',
    ownerId: viewing.hostId,
    viewingId: viewing.id,
    fileId: photo.id,
  });
  try {
    await copyStoredFile(context, photo.storageKey, storageKey);
    return { storageKey, roomTag: photo.roomTag, sourceKey: photo.storageKey };
  } catch (error) {
    logger.error(`Copying ${photo.storageKey} to ${storageKey} failed`, error);
    return null;
  }
}

/**
 * Copies what the viewing's reports need, so that later edits to the property leave them intact.
 * Resolves to the viewing fields `{ property, questions, listingPhotos }`. Safe to repeat.
 */
export async function createViewingHistory(context, viewing) {
  const { firestore } = context;
  const { propertyId } = viewing;
  const [property, questionnaire, mediaRecords] = await Promise.all([
    getRecord(firestore.doc(`properties/${propertyId}`)),
    getRecord(firestore.doc(`questionnaires/${propertyId}`)),
    listRecords(firestore.collection('media').where('propertyId', '==', propertyId)),
  ]);

  const summary = property ? createPropertySummary(property) : viewing.property;
  const photos = selectReportPhotos(groupMedia(mediaRecords).photos, summary.coverKey);
  const results = await Promise.all(photos.map((photo) => copyPhoto(context, viewing, photo)));
  const copies = results.filter(Boolean);
  const coverCopy = copies.find((copy) => copy.sourceKey === summary.coverKey);

  return {
    property: { ...summary, coverKey: coverCopy?.storageKey ?? summary.coverKey },
    questions: getValidQuestions(questionnaire),
    listingPhotos: copies.map(({ storageKey, roomTag }) => ({ storageKey, roomTag })),
  };
}
