import { useEffect, useMemo } from 'react';
import { applyEntries, sortNewestFirst } from '../../utils/outboxRecords.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/**
 * A history's state with its queued `entries` included in `data`, newest first, and `loadOlder`.
 * Queued records are shown even while the history itself cannot be loaded.
 */
export function useQueuedHistory(history, entries) {
  const query = useLiveQuery(history);
  const { outbox } = useServices();

  // A request can reach the server after the outbox has given up on it.
  useEffect(() => {
    entries
      .filter(({ status }) => status === 'failed')
      .filter(({ documentId }) => query.data?.some((record) => record.id === documentId))
      .forEach(({ entryId }) => outbox.discard(entryId));
  }, [entries, query.data, outbox]);

  return useMemo(() => {
    const data = sortNewestFirst(applyEntries(query.data ?? [], entries));
    const status = data.length > 0 ? 'ready' : query.status;
    return { ...query, status, data, loadOlder: history.loadOlder };
  }, [history, query, entries]);
}
