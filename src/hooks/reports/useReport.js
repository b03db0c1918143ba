import { useConnectivity } from '../useConnectivity.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';
import { useSession } from '../useSession.js';

/**
 * The live query of one report, whose `data` is null when there is none. It selects from the list
 * that leads to the report, so whatever that list has cached opens offline.
 */
export function useReport({ viewingId, tenantId }) {
  const { reports } = useServices();
  const { userId } = useSession();
  const { isOnline } = useConnectivity();
  const query = useLiveQuery(
    tenantId === userId ? reports.observeReports() : reports.observeViewingReports(viewingId),
  );
  if (query.status !== 'ready') return query;

  const report = query.data.find(
    (record) => record.viewingId === viewingId && record.tenantId === tenantId,
  );
  if (report || !query.isFromCache) return { ...query, data: report ?? null };
  // The cached list may predate the end of this viewing.
  return { ...query, status: isOnline ? 'loading' : 'offline', data: undefined };
}
