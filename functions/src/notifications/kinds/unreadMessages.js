import { countUnreadMessages, getOtherMember } from '../../../domain/messages.js';
import { UNREAD_MESSAGE_DELAY_MS } from '../../../domain/notifications.js';
import { getRecord } from '../../core/documents.js';
import { hasBlocked } from '../../messages/blocks.js';

/** One e-mail for a thread, and no other until the message that it announced has been read. */
export const unreadMessages = {
  setting: 'unreadMessages',
  delayMs: UNREAD_MESSAGE_DELAY_MS,

  async composeMail(context, { recipientId, documentId: threadId }) {
    const { firestore } = context;
    const mailMarkerReference = firestore.doc(`users/${recipientId}/mailMarkers/${threadId}`);
    const [thread, readMarker, mailMarker] = await Promise.all([
      getRecord(firestore.doc(`threads/${threadId}`)),
      getRecord(firestore.doc(`users/${recipientId}/readMarkers/${threadId}`)),
      getRecord(mailMarkerReference),
    ]);
    const readAt = readMarker?.readAt ?? 0;
    if (!thread || countUnreadMessages(thread, recipientId, readAt) === 0) return null;
    if (mailMarker && readAt < mailMarker.messageAt) return null;

    const sender = getOtherMember(thread, recipientId);
    // Someone who has replied has seen the thread, even if their read marker is still queued.
    if (thread.lastMessage.senderId !== sender.id) return null;
    if (await hasBlocked(context, { blockerId: recipientId, blockedId: sender.id })) return null;

    return {
      subject: `New message from ${sender.displayName} about ${thread.property.title}`,
      heading: `${sender.displayName} sent you a message`,
      paragraphs: ['We won’t e-mail you about this conversation again until you’ve read it.'],
      details: [
        { label: 'Home', value: thread.property.title },
        { label: 'Message', value: thread.lastMessage.body },
      ],
      actionLabel: 'Reply in Porchlight',
      onSent: () => mailMarkerReference.set({ messageAt: new Date(thread.lastMessageAt) }),
    };
  },
};
