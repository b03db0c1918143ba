import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** Fails with `permission-denied` unless the user is the host or the verified invitee. */
export function useInvite(inviteId) {
  return useLiveQuery(useServices().invites.observeInvite(inviteId));
}
