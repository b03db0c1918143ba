import { collection, query, where } from 'firebase/firestore';
import { getVideoOffsetSec } from '../../../functions/domain/notes.js';
import { createHistoryQuery } from '../core/historyQuery.js';

const COMMENT_PAGE_SIZE = 20;

export function createCommentService({ firestore, queryCache, outbox, adapters, userId }) {
  function createWrite(viewing, { category, sentiment, text }, time) {
    return {
      collectionName: 'comments',
      documentId: adapters.createId(),
      operation: 'create',
      groupId: `comments:${viewing.id}`,
      timestampField: 'createdAt',
      fields: {
        viewingId: viewing.id,
        authorId: userId,
        category,
        sentiment,
        text: text.trim(),
        videoOffsetSec: getVideoOffsetSec(viewing, time),
      },
    };
  }

  return {
    createCommentHistory(viewingId) {
      return createHistoryQuery({
        queryCache,
        cacheKey: `comments:${viewingId}`,
        baseQuery: query(collection(firestore, 'comments'), where('viewingId', '==', viewingId)),
        pageSize: COMMENT_PAGE_SIZE,
      });
    },

    /** Resolves once the comment is queued. */
    postComment: (viewing, draft) => outbox.enqueue(createWrite(viewing, draft, Date.now())),

    /** Keeps a draft that the end of `viewing` interrupted, as a comment that was not sent. */
    keepInterruptedDraft: (viewing, draft) =>
      outbox.addRefused(createWrite(viewing, draft, viewing.endedAt ?? Date.now())),
  };
}
