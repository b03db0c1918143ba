import { useEffect, useState } from 'react';
import { QUESTION_MAX_COUNT } from '../../../functions/domain/questionnaires.js';
import { showErrorToast } from '../../utils/toast.js';
import { useServices } from '../useServices.js';
import { useQuestionnaire } from './useQuestionnaire.js';

/** Edits a property's questions. Unsaved changes stay on the device until saved or discarded. */
export function useQuestionnaireEditor(propertyId) {
  const { questionnaires, adapters } = useServices();
  const query = useQuestionnaire(propertyId);
  const [draft, setDraft] = useState(null);
  const questions = draft ?? query.data?.questions ?? [];

  useEffect(() => {
    questionnaires.loadDraft(propertyId).then(setDraft, showErrorToast);
  }, [questionnaires, propertyId]);

  useEffect(() => {
    if (draft) questionnaires.saveDraft(propertyId, draft).catch(showErrorToast);
  }, [questionnaires, propertyId, draft]);

  return {
    query,
    questions,
    hasChanges: draft !== null,
    isFull: questions.length >= QUESTION_MAX_COUNT,
    setQuestions: setDraft,

    /** Adds as many of `contents` as the limit allows, and returns how many that was. */
    addQuestions(contents) {
      const addedQuestions = contents
        .slice(0, QUESTION_MAX_COUNT - questions.length)
        .map((content) => ({ ...content, id: adapters.createId() }));
      if (addedQuestions.length > 0) setDraft([...questions, ...addedQuestions]);
      return addedQuestions.length;
    },

    updateQuestion(id, content) {
      setDraft(questions.map((question) => (question.id === id ? { ...content, id } : question)));
    },

    removeQuestion: (id) => setDraft(questions.filter((question) => question.id !== id)),

    /** Undoes a removal, keeping any edit made since. */
    restoreQuestion(question, index) {
      setDraft((current) =>
        current.length < QUESTION_MAX_COUNT
          ? [...current.slice(0, index), question, ...current.slice(index)]
          : current,
      );
    },

    saveQuestions: () => questionnaires.saveQuestions(propertyId, questions),
    discardChanges: () => questionnaires.discardDraft(propertyId),
  };
}
