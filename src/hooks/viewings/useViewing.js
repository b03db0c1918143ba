import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** Fails with `permission-denied` unless the user is the host or has accepted. */
export function useViewing(viewingId) {
  const { viewings } = useServices();
  return useLiveQuery(viewingId ? viewings.observeViewing(viewingId) : null);
}
