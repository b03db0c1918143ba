import { collection, doc, query, serverTimestamp, where } from 'firebase/firestore';
import { normalizeQuestions } from '../../../functions/domain/questionnaires.js';

export function createQuestionnaireServices({
  firestore,
  queryCache,
  commitWrites,
  storage,
  userId,
}) {
  const getReference = (propertyId) => doc(firestore, 'questionnaires', propertyId);
  const getDraftKey = (propertyId) => `questionnaireDraft:${propertyId}`;
  const discardDraft = (propertyId) => storage.remove(getDraftKey(propertyId));

  const questionnaires = {
    observeQuestionnaire: (propertyId) => queryCache.observeDocument(getReference(propertyId)),

    observeOwnQuestionnaires: () =>
      queryCache.observeQuery(
        'ownQuestionnaires',
        query(collection(firestore, 'questionnaires'), where('ownerId', '==', userId)),
      ),

    async saveQuestions(propertyId, questions) {
      await commitWrites((transaction) => {
        transaction.set(getReference(propertyId), {
          ownerId: userId,
          propertyId,
          questions: normalizeQuestions(questions),
          updatedAt: serverTimestamp(),
        });
      });
      await discardDraft(propertyId);
    },

    /** Resolves to the unsaved questions of a property, or null. */
    loadDraft: (propertyId) => storage.get(getDraftKey(propertyId)),
    saveDraft: (propertyId, questions) => storage.set(getDraftKey(propertyId), questions),
    discardDraft,
  };

  return { questionnaires };
}
