import { getDisplayedAvailability } from './viewingTimes.js';

/** Sorts a tenant's invites into the sections of their tab, dropping those that have closed. */
export function groupOpenInvites(invites, now) {
  const openInvites = invites.filter((invite) => getDisplayedAvailability(invite, now) === 'open');
  const listByStatus = (status) => openInvites.filter((invite) => invite.status === status);
  const [next, ...upcoming] = listByStatus('accepted');

  return {
    all: openInvites,
    next,
    upcoming,
    unanswered: listByStatus('sent'),
    declined: listByStatus('declined'),
  };
}
