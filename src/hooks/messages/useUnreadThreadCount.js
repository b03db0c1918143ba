import { countUnreadMessages } from '../../../functions/domain/messages.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';
import { useSession } from '../useSession.js';
import { useReadTimes } from './useReadTimes.js';

/** The number of threads that have an unread message. */
export function useUnreadThreadCount() {
  const { userId } = useSession();
  const { data: threads } = useLiveQuery(useServices().threads.observeThreads());
  const readTimes = useReadTimes();
  if (!threads || !readTimes) return 0;
  return threads.filter((thread) => countUnreadMessages(thread, userId, readTimes[thread.id]) > 0)
    .length;
}
