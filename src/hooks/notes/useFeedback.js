import { applyEntries } from '../../utils/outboxRecords.js';
import { showErrorToast } from '../../utils/toast.js';
import { useDraft } from '../outbox/useDraft.js';
import { useOutboxEntries } from '../outbox/useOutboxEntries.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';
import { getRatingNoteDraftKey } from './useInterruptedDraft.js';

const NO_FEEDBACK = { rating: null, note: null };

/** The tenant's `{ rating, note }`, the `noteText` being edited, and the actions on both. */
export function useFeedback(viewing) {
  const { responses } = useServices();
  const { data } = useLiveQuery(responses.observeFeedback(viewing.id));
  const entries = useOutboxEntries('feedback', { viewingId: viewing.id });
  const [feedback = NO_FEEDBACK] = applyEntries(data ? [data] : [], entries);
  const [noteDraft, setNoteDraft] = useDraft(getRatingNoteDraftKey(viewing));
  const noteText = noteDraft?.text ?? feedback.note ?? '';
  const saveChanges = (changes) => responses.saveFeedback(viewing, { ...feedback, ...changes });

  return {
    feedback,
    noteText,
    saveRating: (rating) => saveChanges({ rating }).catch(showErrorToast),
    setNoteText: (text) => setNoteDraft({ text, rating: feedback.rating }),
    saveNote: () => saveChanges({ note: noteText }).then(() => setNoteDraft(null), showErrorToast),
  };
}
