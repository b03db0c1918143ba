import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import { toRecord } from '../../../functions/domain/records.js';
import { createHistory } from './history.js';

/** The history (see `history.js`) of the documents that `baseQuery` matches, by `createdAt`. */
export function createHistoryQuery({ queryCache, cacheKey, baseQuery, pageSize }) {
  const pageQuery = query(
    baseQuery,
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(pageSize),
  );

  async function fetchOlderPage({ createdAt, id }) {
    const cursor = startAfter(Timestamp.fromMillis(createdAt), id);
    const snapshot = await getDocsFromServer(query(pageQuery, cursor));
    return snapshot.docs.map(toRecord);
  }

  return createHistory({
    latestPageQuery: queryCache.observeQuery(cacheKey, pageQuery),
    fetchOlderPage,
    pageSize,
  });
}
