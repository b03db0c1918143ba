import { collection, doc, query, serverTimestamp, where } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { normalizeQuestions } from '../../../functions/domain/questionnaires.js';

const DRAFT_KEY_PREFIX = 'questionnaireDraft:';

export function createQuestionnaireServices({
  firestore,
  queryCache,
  commitWrites,
  storage,
  userId,
}) {
  const getReference = (propertyId) => doc(firestore, 'questionnaires', propertyId);
  const getDraftKey = (propertyId) => DRAFT_KEY_PREFIX + propertyId;
  const unsent = createStore(() => ({ count: 0 }));

  async function countDrafts() {
    unsent.setState({ count: (await storage.listKeys(DRAFT_KEY_PREFIX)).length });
  }

  const discardDraft = (propertyId) => storage.remove(getDraftKey(propertyId)).then(countDrafts);

  const questionnaires = {
    unsent,
    start: countDrafts,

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
    saveDraft: (propertyId, questions) =>
      storage.set(getDraftKey(propertyId), questions).then(countDrafts),
    discardDraft,
  };

  return { questionnaires };
}
