import { z } from 'zod';
import { createTextSchema } from './schemas.js';

export const MESSAGE_MAX_LENGTH = 2000;
const MESSAGE_PREVIEW_LENGTH = 140;
export const RECENT_MESSAGE_COUNT = 10;
export const ABUSE_DETAILS_MAX_LENGTH = 1000;

export const ABUSE_REASON_LABELS = {
  scam: 'Scam or request for money',
  harassment: 'Harassment or threats',
  discrimination: 'Discrimination',
  spam: 'Spam',
  other: 'Something else',
};

export const abuseReportSchema = z.strictObject({
  reason: z.enum(Object.keys(ABUSE_REASON_LABELS), 'Choose a reason'),
  details: createTextSchema({ maxLength: ABUSE_DETAILS_MAX_LENGTH }),
});

export function getThreadId({ propertyId, tenantId }) {
  return `${propertyId}_${tenantId}`;
}

/** The member of `thread` who is not `userId`: a PersonSummary with `id` and `role`. */
export function getOtherMember(thread, userId) {
  return thread.landlordId === userId
    ? { ...thread.tenant, id: thread.tenantId, role: 'tenant' }
    : { ...thread.landlord, id: thread.landlordId, role: 'landlord' };
}

/** Messages from the other member after `readAt`, counted up to `RECENT_MESSAGE_COUNT`. */
export function countUnreadMessages(thread, userId, readAt = 0) {
  const otherMember = getOtherMember(thread, userId);
  if (otherMember.isDeleted) return 0;
  return (thread.recentMessageTimes[otherMember.id] ?? []).filter((time) => time > readAt).length;
}

/** One line of `body`, cut between code points so that no emoji is split. */
export function createMessagePreview(body) {
  return Array.from(body.replace(/\s+/g, ' ')).slice(0, MESSAGE_PREVIEW_LENGTH).join('');
}
