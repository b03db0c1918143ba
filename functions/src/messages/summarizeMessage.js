import { createMessagePreview, RECENT_MESSAGE_COUNT } from '../../domain/messages.js';
import { defineTrigger } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';

function addMessageTime(messageTimes = [], time) {
  return [...messageTimes, time]
    .sort((first, second) => first - second)
    .slice(-RECENT_MESSAGE_COUNT);
}

/** Updates the thread's preview and unread data. Repeated and out-of-order calls are harmless. */
export async function addMessageToThread(context, { threadId, senderId, body, createdAt }) {
  const reference = context.firestore.doc(`threads/${threadId}`);
  await context.firestore.runTransaction(async (transaction) => {
    const thread = await getRecord(reference, transaction);
    const sender = senderId === thread?.landlordId ? thread.landlord : thread?.tenant;
    if (!sender || sender.isDeleted) return;
    if (thread.recentMessageTimes[senderId]?.includes(createdAt)) return;

    const isLatest = thread.lastMessageAt === null || createdAt >= thread.lastMessageAt;
    transaction.update(reference, {
      recentMessageTimes: {
        ...thread.recentMessageTimes,
        [senderId]: addMessageTime(thread.recentMessageTimes[senderId], createdAt),
      },
      ...(isLatest && {
        lastMessage: { senderId, body: createMessagePreview(body) },
        lastMessageAt: new Date(createdAt),
      }),
    });
  });
}

export const summarizeMessage = defineTrigger({
  document: 'messages/{messageId}',
  event: 'created',
  runtimeOptions: { retry: true },
  execute: ({ context, after }) => addMessageToThread(context, after),
});
