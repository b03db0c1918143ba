import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** The live query of each tenant's report of a viewing that the user hosted. */
export function useViewingReports(viewingId) {
  return useLiveQuery(useServices().reports.observeViewingReports(viewingId));
}
