import { collection, doc, query, serverTimestamp, where } from 'firebase/firestore';

export function createMediaQuery(firestore, propertyId) {
  return query(collection(firestore, 'media'), where('propertyId', '==', propertyId));
}

/** Reads and changes properties that the server already has. */
export function createPropertyService({
  firestore,
  queryCache,
  commitWrites,
  callFunction,
  userId,
}) {
  return {
    observeProperties() {
      const ownProperties = query(
        collection(firestore, 'properties'),
        where('ownerId', '==', userId),
      );
      return queryCache.observeQuery('properties', ownProperties);
    },

    observeProperty(propertyId) {
      return queryCache.observeDocument(doc(firestore, 'properties', propertyId));
    },

    observeMedia(propertyId) {
      return queryCache.observeQuery(
        `propertyMedia:${propertyId}`,
        createMediaQuery(firestore, propertyId),
      );
    },

    setStatus(propertyId, status) {
      return commitWrites((transaction) => {
        const changes = { status, updatedAt: serverTimestamp() };
        transaction.update(doc(firestore, 'properties', propertyId), changes);
      });
    },

    deleteProperty(propertyId) {
      return callFunction('deleteProperty', { propertyId });
    },
  };
}
