import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';
import { useSession } from '../useSession.js';
import { usePagedQuery } from './usePagedQuery.js';

const OPEN_PAGE_SIZE = 10;

export function useOpenHostedViewings() {
  return usePagedQuery(useServices().viewings.observeOpenHostedViewings, OPEN_PAGE_SIZE);
}

export function usePastHostedViewings(pageSize) {
  return usePagedQuery(useServices().viewings.observePastHostedViewings, pageSize);
}

/** Empty until the user's address is verified, since the rules would deny the query. */
export function useOpenInvites() {
  const { invites } = useServices();
  const { isEmailVerified } = useSession();
  const query = usePagedQuery(
    (maxCount) => (isEmailVerified ? invites.observeOpenInvites(maxCount) : null),
    OPEN_PAGE_SIZE,
  );
  return isEmailVerified ? query : { ...query, status: 'ready', data: [] };
}

export function usePastInvites(pageSize) {
  return usePagedQuery(useServices().invites.observePastInvites, pageSize);
}

export function useViewingInvites(viewingId) {
  return useLiveQuery(useServices().invites.observeViewingInvites(viewingId));
}

/** The invites to the host's open viewings whose e-mail could not be delivered. */
export function useUndeliveredInvites() {
  const { data = [] } = useLiveQuery(useServices().invites.observeUndeliveredInvites());
  return data.filter((invite) => invite.status !== 'revoked');
}
