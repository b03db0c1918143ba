import { applyEntries } from '../../utils/outboxRecords.js';
import { showErrorToast } from '../../utils/toast.js';
import { useOutboxEntries } from '../outbox/useOutboxEntries.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** The tenant's answers by question ID, queued ones included, and `saveAnswer(question, value)`. */
export function useAnswers(viewingId) {
  const { responses } = useServices();
  const query = useLiveQuery(responses.observeAnswers(viewingId));
  const answers = applyEntries(query.data ?? [], useOutboxEntries('answers', { viewingId }));

  return {
    // Answering needs no connection, so a query that is offline counts as empty.
    query: query.status === 'offline' ? { ...query, status: 'ready', data: [] } : query,
    answersByQuestionId: Object.fromEntries(answers.map((answer) => [answer.questionId, answer])),
    saveAnswer: (question, value) =>
      responses.saveAnswer(viewingId, question, value).catch(showErrorToast),
  };
}
