import { useMemo } from 'react';
import { createThreadRows } from '../../utils/threadList.js';
import { useOutboxEntries } from '../outbox/useOutboxEntries.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';
import { useSession } from '../useSession.js';
import { useReadTimes } from './useReadTimes.js';

/** The live query of the user's threads, as the rows of the Messages tab. */
export function useThreadRows() {
  const { userId } = useSession();
  const query = useLiveQuery(useServices().threads.observeThreads());
  const entries = useOutboxEntries('messages');
  const readTimes = useReadTimes();

  return useMemo(() => {
    const threads = query.data;
    return { ...query, data: threads && createThreadRows({ threads, entries, readTimes, userId }) };
  }, [query, entries, readTimes, userId]);
}
