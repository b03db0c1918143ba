const BATCH_SIZE = 20;

export function queryByField({ firestore }, collectionName, field, value) {
  return firestore.collection(collectionName).where(field, '==', value);
}

/** The viewings that show the user's first name, as host or as tenant. */
export function queryNamedViewings(context, userId) {
  return queryByField(context, 'viewings', `participants.${userId}.isDeleted`, false);
}

/** Calls `processItem` for every item, a few at a time. */
export async function processInBatches(items, processItem) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await Promise.all(items.slice(start, start + BATCH_SIZE).map(processItem));
  }
}
