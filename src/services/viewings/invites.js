import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import {
  CLOSED_VIEWING_STATUSES,
  OPEN_VIEWING_STATUSES,
} from '../../../functions/domain/viewings.js';

export function createInviteService({ auth, firestore, queryCache, callFunction, userId }) {
  const isHost = where('hostId', '==', userId);
  const isOpen = where('viewingStatus', 'in', OPEN_VIEWING_STATUSES);

  function observeInvites(cacheKey, ...constraints) {
    const inviteQuery = query(collection(firestore, 'invites'), ...constraints);
    return queryCache.observeQuery(`invites:${cacheKey}`, inviteQuery);
  }

  return {
    observeInvite: (inviteId) => queryCache.observeDocument(doc(firestore, 'invites', inviteId)),

    /** Invites to scheduled and live viewings. The rules require a verified address. */
    observeOpenInvites: (maxCount) =>
      observeInvites(
        `open:${maxCount}`,
        where('email', '==', auth.currentUser?.email.toLowerCase() ?? null),
        where('isSuppressed', '==', false),
        isOpen,
        orderBy('startsAt'),
        limit(maxCount),
      ),

    /** Invites that the user answered, to viewings that have ended or were cancelled. */
    observePastInvites: (maxCount) =>
      observeInvites(
        `past:${maxCount}`,
        where('tenantId', '==', userId),
        where('viewingStatus', 'in', CLOSED_VIEWING_STATUSES),
        orderBy('startsAt', 'desc'),
        limit(maxCount),
      ),

    observeViewingInvites: (viewingId) =>
      observeInvites(`viewing:${viewingId}`, isHost, where('viewingId', '==', viewingId)),

    observeUndeliveredInvites: () =>
      observeInvites('undelivered', isHost, isOpen, where('deliveryState', '==', 'failed')),

    sendInvites: (viewingId, emails) => callFunction('sendInvites', { viewingId, emails }),
    resendInvite: (inviteId) => callFunction('resendInvite', { inviteId }),
    revokeInvite: (inviteId) => callFunction('revokeInvite', { inviteId }),
    /** @param {'accepted'|'declined'} status */
    respondToInvite: (inviteId, status) => callFunction('respondToInvite', { inviteId, status }),
  };
}
