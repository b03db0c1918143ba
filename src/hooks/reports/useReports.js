import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** The live query of the user's reports as a tenant. */
export function useReports() {
  return useLiveQuery(useServices().reports.observeReports());
}
