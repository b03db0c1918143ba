import { z } from 'zod';
import { emailSchema } from './schemas.js';
import { DAY_MS, MINUTE_MS } from './time.js';

const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 90;
export const MAX_INVITEE_COUNT = 10;
export const MAX_SCHEDULE_AHEAD_MS = 365 * DAY_MS;
export const LOBBY_LEAD_MS = 10 * MINUTE_MS;
export const OVERRUN_LIMIT_MS = 30 * MINUTE_MS;

export const OPEN_VIEWING_STATUSES = ['scheduled', 'live'];
export const CLOSED_VIEWING_STATUSES = ['ended', 'cancelled'];

export const durationSchema = z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN);

export const inviteeEmailsSchema = z
  .array(emailSchema)
  .min(1, 'Add at least one e-mail address')
  .max(MAX_INVITEE_COUNT, `Invite up to ${MAX_INVITEE_COUNT} people`)
  .transform((emails) => [...new Set(emails)]);

export function getEndsAt({ startsAt, durationMin }) {
  return startsAt + durationMin * MINUTE_MS;
}

export function getLobbyOpensAt({ startsAt }) {
  return startsAt - LOBBY_LEAD_MS;
}

/** A live viewing may overrun. One that the host never started closes at its scheduled end. */
function getClosesAt({ status, endsAt }) {
  return status === 'live' ? endsAt + OVERRUN_LIMIT_MS : endsAt;
}

/** @returns {'early'|'open'|'closed'} Whether a participant can join `viewing` at `now`. */
export function getJoinWindow(viewing, now) {
  if (!OPEN_VIEWING_STATUSES.includes(viewing.status)) return 'closed';
  if (now >= getClosesAt(viewing)) return 'closed';
  if (viewing.status === 'scheduled' && now < getLobbyOpensAt(viewing)) return 'early';
  return 'open';
}

/** Returns the error code for a start time that cannot be scheduled, or null. */
export function getStartTimeErrorCode(startsAt, now) {
  if (startsAt <= now) return 'start-in-past';
  if (startsAt > now + MAX_SCHEDULE_AHEAD_MS) return 'start-too-distant';
  return null;
}

/** Back-to-back viewings do not overlap. */
export function findOverlappingViewings(viewings, { id, startsAt, endsAt }) {
  return viewings.filter(
    (viewing) => viewing.id !== id && viewing.startsAt < endsAt && startsAt < viewing.endsAt,
  );
}
