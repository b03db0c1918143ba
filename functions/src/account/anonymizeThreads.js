import { FieldValue } from 'firebase-admin/firestore';
import { anonymizePropertySummary } from '../../domain/account.js';
import { createMessagePreview, getOtherMember } from '../../domain/messages.js';
import { DELETED_PERSON_SUMMARY } from '../../domain/users.js';
import { getRecord, listRecords } from '../core/documents.js';
import { processInBatches, queryByField } from './queries.js';

async function getLastMessageFrom(context, transaction, { threadId, senderId }) {
  const query = queryByField(context, 'messages', 'threadId', threadId)
    .where('senderId', '==', senderId)
    .orderBy('createdAt', 'desc')
    .limit(1);
  const [message] = await listRecords(query, transaction);
  return message ? { senderId, body: createMessagePreview(message.body) } : null;
}

function anonymizeThread(context, reference, userId) {
  return context.firestore.runTransaction(async (transaction) => {
    const thread = await getRecord(reference, transaction);
    if (!thread) return;
    const otherMember = getOtherMember(thread, userId);
    if (otherMember.isDeleted) {
      transaction.delete(reference);
      return;
    }

    const memberChanges =
      thread.landlordId === userId
        ? { landlord: DELETED_PERSON_SUMMARY, property: anonymizePropertySummary(thread.property) }
        : { tenant: DELETED_PERSON_SUMMARY };
    const lastMessage = await getLastMessageFrom(context, transaction, {
      threadId: thread.id,
      senderId: otherMember.id,
    });
    transaction.update(reference, {
      ...memberChanges,
      lastMessage,
      [`recentMessageTimes.${userId}`]: FieldValue.delete(),
    });
  });
}

/** Leaves each thread to its other member, read-only. A thread that nobody is left in is deleted. */
export async function anonymizeThreads(context, userId) {
  const query = context.firestore
    .collection('threads')
    .where('memberIds', 'array-contains', userId);
  const snapshot = await query.select().get();
  await processInBatches(snapshot.docs, ({ ref }) => anonymizeThread(context, ref, userId));
}
