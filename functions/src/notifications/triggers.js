import { getOtherMember } from '../../domain/messages.js';
import { defineTrigger } from '../core/definitions.js';
import { isReply } from './kinds/inviteReply.js';
import { queueNotification } from './notificationQueue.js';

export const notifyInviteReply = defineTrigger({
  document: 'invites/{inviteId}',
  event: 'updated',

  async execute({ context, before, after }) {
    if (before.status === after.status || !isReply(after)) return;
    const job = { kind: 'inviteReply', recipientId: after.hostId, documentId: after.id };
    await queueNotification(context, job);
  },
});

/** Only a report's first PDF is announced: a regenerated report already has a summary. */
export const notifyReportReady = defineTrigger({
  document: 'reports/{reportId}',
  event: 'updated',

  async execute({ context, before, after }) {
    if (before.summaryJson || after.state !== 'ready') return;
    const { id, tenantId, hostId, viewingId } = after;
    await Promise.all([
      queueNotification(context, { kind: 'tenantReport', recipientId: tenantId, documentId: id }),
      queueNotification(context, {
        kind: 'hostReports',
        recipientId: hostId,
        documentId: viewingId,
      }),
    ]);
  },
});

export const notifyUnreadMessage = defineTrigger({
  document: 'threads/{threadId}',
  event: 'updated',

  async execute({ context, before, after }) {
    if (before.lastMessageAt === after.lastMessageAt || !after.lastMessage) return;
    const recipientId = getOtherMember(after, after.lastMessage.senderId).id;
    await queueNotification(context, { kind: 'unreadMessages', recipientId, documentId: after.id });
  },
});
