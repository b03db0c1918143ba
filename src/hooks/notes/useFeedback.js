import { applyEntries } from '../../utils/outboxRecords.js';
import { showErrorToast } from '../../utils/toast.js';
import { useOutboxEntries } from '../outbox/useOutboxEntries.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

const NO_FEEDBACK = { rating: null, note: null };

/** The tenant's `{ rating, note }`, and `saveFeedback(changes)`. */
export function useFeedback(viewing) {
  const { responses } = useServices();
  const { data } = useLiveQuery(responses.observeFeedback(viewing.id));
  const entries = useOutboxEntries('feedback', { viewingId: viewing.id });
  const [feedback = NO_FEEDBACK] = applyEntries(data ? [data] : [], entries);

  return {
    feedback,
    saveFeedback: (changes) =>
      responses.saveFeedback(viewing, { ...feedback, ...changes }).catch(showErrorToast),
  };
}
