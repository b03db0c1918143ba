import {
  formatTimeZone,
  formatZonedDate,
  formatZonedTimeRange,
} from '../../../domain/timeZones.js';
import { getRecord } from '../../core/documents.js';
import { hasBlocked } from '../../messages/blocks.js';

const REPLY_PARAGRAPHS = {
  accepted: 'They can now see the photos and floorplans, and will join you from the lobby.',
  declined: 'They won’t be joining. You can message them or invite someone else.',
};

export function isReply({ status }) {
  return status in REPLY_PARAGRAPHS;
}

/** Tells the host that an invitee accepted or declined. */
export const inviteReply = {
  setting: 'inviteReplies',
  delayMs: 0,

  async composeMail(context, { recipientId, documentId }) {
    const invite = await getRecord(context.firestore.doc(`invites/${documentId}`));
    if (!invite || !isReply(invite) || invite.tenant.isDeleted) return null;
    if (await hasBlocked(context, { blockerId: recipientId, blockedId: invite.tenantId })) {
      return null;
    }

    const { tenant, status, property, startsAt, timeZone } = invite;
    const timeRange = formatZonedTimeRange(invite);
    return {
      subject: `${tenant.displayName} ${status} your invitation to ${property.title}`,
      heading: `${tenant.displayName} ${status} your invitation`,
      paragraphs: [REPLY_PARAGRAPHS[status]],
      details: [
        { label: 'Home', value: property.title },
        { label: 'Date', value: formatZonedDate(startsAt, timeZone) },
        { label: 'Time', value: `${timeRange}, ${formatTimeZone(startsAt, timeZone)}` },
      ],
      actionLabel: 'Open Porchlight',
    };
  },
};
