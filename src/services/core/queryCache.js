import { onSnapshot } from 'firebase/firestore';
import { toRecord } from '../../../functions/domain/records.js';
import { createBoundedStorage } from './boundedStorage.js';
import { createLiveQuery } from './liveQuery.js';

// Android's AsyncStorage holds 6 MB and reads no row over 2 MB; drafts and queues need the rest.
const CACHE_LIMITS = { maxTotalLength: 3_000_000, maxValueLength: 1_000_000 };

/**
 * Live Firestore results, mirrored into device storage. One `cacheKey` has one LiveQuery and at
 * most one Firestore listener, so the key must name every parameter of its query.
 */
export function createQueryCache({ storage, network }) {
  const liveQueries = new Map();
  const cacheStorage = createBoundedStorage(storage, CACHE_LIMITS);

  function getLiveQuery(cacheKey, target, readSnapshot) {
    if (!liveQueries.has(cacheKey)) {
      const liveQuery = createLiveQuery({
        storage: cacheStorage,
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
