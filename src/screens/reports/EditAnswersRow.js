import { useNavigation } from '@react-navigation/native';
import { ANSWER_EDIT_WINDOW_MS, canEditAnswers } from '../../../functions/domain/notes.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { ListCard } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { useNow } from '../../hooks/useNow.js';
import { formatDay, formatTime } from '../../utils/dates.js';

/** Leads to the tenant's answers for as long as they can be edited. */
export function EditAnswersRow({ viewing }) {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  // A viewing from the cache may not have ended yet.
  const isEditable = viewing.status === 'ended' && canEditAnswers(viewing, now);
  if (!isEditable || viewing.questions.length === 0) return null;
  const closesAt = viewing.endedAt + ANSWER_EDIT_WINDOW_MS;

  return (
    <ListCard>
      <ListRow
        icon="pencil-outline"
        title="Edit your answers"
        subtitle={`Until ${formatTime(closesAt)} ${formatDay(closesAt, now).toLowerCase()}`}
        onPress={() => navigation.navigate('EditAnswers', { viewingId: viewing.id })}
      />
    </ListCard>
  );
}
