import { collection, doc, serverTimestamp } from 'firebase/firestore';

/** Blocking and reporting people. */
export function createSafetyService({ firestore, queryCache, userId, callFunction, commitWrites }) {
  const blocks = collection(firestore, 'users', userId, 'blocks');

  return {
    /** Each record's `id` is the blocked user's ID. */
    observeBlocks: () => queryCache.observeQuery('blocks', blocks),

    async blockUser(blockedId) {
      await commitWrites((transaction) =>
        transaction.set(doc(blocks, blockedId), { createdAt: serverTimestamp() }),
      );
    },

    async unblockUser(blockedId) {
      await commitWrites((transaction) => transaction.delete(doc(blocks, blockedId)));
    },

    reportUser({ threadId, reason, details }) {
      return callFunction('reportUser', { threadId, reason, details });
    },
  };
}
