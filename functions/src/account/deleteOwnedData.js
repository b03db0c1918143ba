import { getUserPrefix } from '../../domain/storageKeys.js';
import { deleteDocuments } from '../core/documents.js';
import { removeStoredFiles } from '../media/storedFiles.js';
import { queryByField } from './queries.js';

/** By collection, the field that names the owner. Reports go first, or answers would rebuild them. */
const OWNER_FIELDS = {
  reports: 'tenantId',
  properties: 'ownerId',
  media: 'ownerId',
  questionnaires: 'ownerId',
  propertyAccess: 'tenantId',
  comments: 'authorId',
  screenshots: 'authorId',
  answers: 'tenantId',
  feedback: 'tenantId',
  messages: 'senderId',
  notifications: 'recipientId',
};

/** Deletes every document and stored file that belongs to the user alone. */
export async function deleteOwnedData(context, userId) {
  for (const [collectionName, ownerField] of Object.entries(OWNER_FIELDS)) {
    await deleteDocuments(queryByField(context, collectionName, ownerField, userId));
  }
  const subcollections = await context.firestore.doc(`users/${userId}`).listCollections();
  await Promise.all(subcollections.map((subcollection) => deleteDocuments(subcollection)));
  await removeStoredFiles(context, getUserPrefix(userId));
}
