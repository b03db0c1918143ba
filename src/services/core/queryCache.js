import { onSnapshot } from 'firebase/firestore';
import { toRecord } from '../../../functions/domain/records.js';
import { createLiveQuery } from './liveQuery.js';

/**
 * Live Firestore results, mirrored into device storage. One `cacheKey` has one LiveQuery and at
 * most one Firestore listener, so the key must name every parameter of its query.
 */
export function createQueryCache({ storage, network }) {
  const liveQueries = new Map();

  function getLiveQuery(cacheKey, target, readSnapshot) {
    if (!liveQueries.has(cacheKey)) {
      const liveQuery = createLiveQuery({
        storage,
        network,
        storageKey: `query:${cacheKey}`,
        readSnapshot,
        listen: (onNext, onError) =>
          onSnapshot(target, { includeMetadataChanges: true }, onNext, onError),
      });
      liveQueries.set(cacheKey, liveQuery);
    }
    return liveQueries.get(cacheKey);
  }

  return {
    /** The LiveQuery's `data` is an array of records. */
    observeQuery(cacheKey, query) {
      return getLiveQuery(cacheKey, query, (snapshot) => snapshot.docs.map(toRecord));
    },

    /** The LiveQuery's `data` is a record, or null when the document does not exist. */
    observeDocument(reference) {
      return getLiveQuery(reference.path, reference, toRecord);
    },

    stop() {
      liveQueries.forEach((liveQuery) => liveQuery.stop());
    },
  };
}
