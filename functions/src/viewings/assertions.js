import { AppError } from '../../domain/errors.js';
import { getInviteAvailability } from '../../domain/invites.js';
import { getJoinWindow, getStartTimeErrorCode } from '../../domain/viewings.js';

export function assertValidStartTime(startsAt, now) {
  const code = getStartTimeErrorCode(startsAt, now);
  if (code) throw new AppError(code, `startsAt ${startsAt} cannot be scheduled at ${now}`);
}

export function assertViewingOpen(viewing, now) {
  if (getJoinWindow(viewing, now) !== 'closed') return;
  const code = viewing.status === 'cancelled' ? 'viewing-cancelled' : 'viewing-ended';
  throw new AppError(code, `Viewing ${viewing.id} is closed, with status ${viewing.status}`);
}

const CODES_BY_STATUS = {
  live: 'viewing-live',
  ended: 'viewing-ended',
  cancelled: 'viewing-cancelled',
};

export function assertViewingScheduled({ id, status }) {
  if (status === 'scheduled') return;
  throw new AppError(CODES_BY_STATUS[status], `Viewing ${id} must be scheduled, but is ${status}`);
}

const CODES_BY_AVAILABILITY = {
  cancelled: 'viewing-cancelled',
  revoked: 'invite-revoked',
  expired: 'invite-expired',
};

export function assertInviteOpen(invite, now) {
  const availability = getInviteAvailability(invite, now);
  if (availability === 'open') return;
  throw new AppError(CODES_BY_AVAILABILITY[availability], `Invite ${invite.id} is ${availability}`);
}
