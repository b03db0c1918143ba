import { useState } from 'react';
import { useLiveQuery } from '../useLiveQuery.js';

/**
 * A live query that grows by `pageSize`. `observePage(maxCount)` returns a LiveQuery, or null
 * while the query cannot run. Adds `hasMore`, `isLoadingMore` and `loadMore` to its state.
 */
export function usePagedQuery(observePage, pageSize) {
  const [pageCount, setPageCount] = useState(1);
  const maxCount = pageCount * pageSize;
  // One record more than is shown tells whether another page exists.
  const current = useLiveQuery(observePage(maxCount + 1));
  const isWaiting = pageCount > 1 && current.status !== 'ready';
  // The previous page stays on screen until the longer one arrives.
  const previous = useLiveQuery(isWaiting ? observePage(maxCount - pageSize + 1) : null);

  const query = isWaiting ? previous : current;
  const visibleCount = isWaiting ? maxCount - pageSize : maxCount;
  const hasMore = query.data?.length > visibleCount;

  return {
    ...query,
    data: query.data?.slice(0, visibleCount),
    hasMore,
    isLoadingMore: isWaiting && current.status === 'loading',
    loadMore() {
      if (isWaiting) current.refresh();
      else if (hasMore) setPageCount(pageCount + 1);
    },
  };
}
