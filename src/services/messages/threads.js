import { collection, doc, query, setDoc, Timestamp, where } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { createHistoryQuery } from '../core/historyQuery.js';

const MESSAGE_PAGE_SIZE = 20;

export function createThreadService(dependencies) {
  const { firestore, queryCache, outbox, adapters, userId, callFunction } = dependencies;
  const readMarkers = collection(firestore, 'users', userId, 'readMarkers');
  const localReadTimes = createStore(() => ({}));

  function openThread({ propertyId, landlordId, tenantId }) {
    return callFunction('openThread', { propertyId, landlordId, tenantId });
  }

  function queueMessage(threadId, messageId, body) {
    return outbox.enqueue({
      collectionName: 'messages',
      documentId: messageId,
      operation: 'create',
      groupId: `messages:${threadId}`,
      timestampField: 'createdAt',
      fields: { threadId, senderId: userId, body: body.trim() },
    });
  }

  return {
    /** By thread ID, what has been read since the app started. It also covers reading offline. */
    localReadTimes,

    /** Every thread of the user, unsorted, including those without a message. */
    observeThreads() {
      return queryCache.observeQuery(
        'threads',
        query(collection(firestore, 'threads'), where('memberIds', 'array-contains', userId)),
      );
    },

    observeReadMarkers: () => queryCache.observeQuery('readMarkers', readMarkers),

    createMessageHistory(threadId) {
      return createHistoryQuery({
        queryCache,
        cacheKey: `messages:${threadId}`,
        baseQuery: query(collection(firestore, 'messages'), where('threadId', '==', threadId)),
        pageSize: MESSAGE_PAGE_SIZE,
      });
    },

    openThread,

    /** Resolves once the message is queued. */
    sendMessage: (threadId, body) => queueMessage(threadId, adapters.createId(), body),

    /** The message takes the unsent comment's ID, so repeating an interrupted call adds nothing. */
    async sendCommentAsMessage(members, comment) {
      const { threadId } = await openThread(members);
      await queueMessage(threadId, comment.id, comment.text);
      await outbox.discard(comment.entryId);
    },

    /** `readAt` is the `createdAt` of the newest message seen, so the device clock plays no part. */
    markThreadRead(threadId, readAt) {
      localReadTimes.setState({ [threadId]: readAt });
      // Not the outbox: a marker is not the user's unsent work. Offline, the SDK holds the write.
      return setDoc(doc(readMarkers, threadId), { readAt: Timestamp.fromMillis(readAt) });
    },
  };
}
