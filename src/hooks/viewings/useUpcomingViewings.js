import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** Scheduled and live viewings that the user hosts or has accepted, soonest first. */
export function useUpcomingViewings() {
  return useLiveQuery(useServices().viewings.observeUpcomingViewings());
}
