import { collection, doc, query, where } from 'firebase/firestore';
import { getAnswerId, getFeedbackId } from '../../../functions/domain/notes.js';

/** Typed text is stored on the device at each keystroke, and sent after this pause. */
const TYPING_DELAY_MS = 800;

/** A tenant's questionnaire answers and rating. A newer value replaces one that is still queued. */
export function createResponseService({ firestore, queryCache, outbox, userId: tenantId }) {
  function createFeedbackWrite({ id: viewingId, propertyId }, { rating, note }) {
    return {
      collectionName: 'feedback',
      documentId: getFeedbackId({ viewingId, tenantId }),
      operation: 'put',
      timestampField: 'updatedAt',
      fields: { viewingId, tenantId, propertyId, rating, note: note?.trim() || null },
    };
  }

  return {
    observeAnswers(viewingId) {
      return queryCache.observeQuery(
        `answers:${viewingId}`,
        query(
          collection(firestore, 'answers'),
          where('viewingId', '==', viewingId),
          where('tenantId', '==', tenantId),
        ),
      );
    },

    observeFeedback(viewingId) {
      const feedbackId = getFeedbackId({ viewingId, tenantId });
      return queryCache.observeDocument(doc(firestore, 'feedback', feedbackId));
    },

    /** A null or blank `value` deletes the answer. */
    saveAnswer(viewingId, question, value) {
      const fields = { viewingId, tenantId, questionId: question.id, value: value?.trim() ?? '' };
      return outbox.enqueue({
        collectionName: 'answers',
        documentId: getAnswerId(fields),
        operation: fields.value === '' ? 'delete' : 'put',
        timestampField: 'updatedAt',
        delayMs: question.type === 'text' ? TYPING_DELAY_MS : 0,
        fields,
      });
    },

    saveFeedback: (viewing, feedback) => outbox.enqueue(createFeedbackWrite(viewing, feedback)),

    /** Keeps a note that the end of `viewing` interrupted, as feedback that was not sent. */
    keepInterruptedFeedback: (viewing, feedback) =>
      outbox.addRefused(createFeedbackWrite(viewing, feedback)),
  };
}
