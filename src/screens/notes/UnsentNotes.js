import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_RATING } from '../../../functions/domain/notes.js';
import { ROOM_LABELS } from '../../../functions/domain/rooms.js';
import { formatVideoOffset } from '../../../functions/domain/time.js';
import { ListCard } from '../../components/common/Card.js';
import { Dialog } from '../../components/common/Dialog.js';
import { Notice } from '../../components/common/Notice.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { useScreenshotActions } from '../../hooks/notes/useScreenshots.js';
import { useUnsentNotes } from '../../hooks/notes/useUnsentNotes.js';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions.js';
import { radii } from '../../theme/index.js';
import { DELETE_PROMPT } from './ScreenshotActions.js';
import { UnsentComment } from './UnsentComment.js';
import { UnsentNoteRow } from './UnsentNoteRow.js';

function UnsentScreenshot({ screenshot }) {
  const { saveToPhotos, retryScreenshot, deleteScreenshot } = useScreenshotActions();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <UnsentNoteRow
        leading={<StoredImage storageKey={screenshot.storageKey} style={styles.thumbnail} />}
        caption={`Screenshot at ${formatVideoOffset(screenshot.videoOffsetSec)}`}
        text={ROOM_LABELS[screenshot.roomTag] ?? 'No room'}
        actions={[
          screenshot.sendState === 'failed' && {
            label: 'Retry',
            icon: 'refresh',
            onPress: () => retryScreenshot(screenshot),
          },
          {
            label: 'Save to Photos',
            icon: 'tray-arrow-down',
            isBusy: saveToPhotos.isPending,
            onPress: () => saveToPhotos.run(screenshot),
          },
        ]}
        onDelete={() => setIsDeleting(true)}
      />
      <Dialog
        {...DELETE_PROMPT}
        isVisible={isDeleting}
        icon="trash-can-outline"
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteScreenshot(screenshot)}
        onCancel={() => setIsDeleting(false)}
      />
    </>
  );
}

function UnsentAnswer({ answer: { questionId, value, sendState, entryId }, questions }) {
  const { retry, discard } = useOutboxActions();
  const retryAction = { label: 'Retry', icon: 'refresh', onPress: () => retry(entryId) };

  return (
    <UnsentNoteRow
      caption={questions.find(({ id }) => id === questionId)?.text ?? 'Answer'}
      text={value}
      actions={[sendState === 'failed' && retryAction]}
      onDelete={() => discard(entryId)}
    />
  );
}

function UnsentRating({ feedback: { rating, note, entryId } }) {
  const { discard } = useOutboxActions();

  return (
    <UnsentNoteRow
      caption={note ? 'Note on your rating' : 'Rating'}
      text={[`${rating} of ${MAX_RATING}`, note].filter(Boolean).join(' · ')}
      onDelete={() => discard(entryId)}
    />
  );
}

/** What did not reach the server before the viewing ended. Renders nothing when all was sent. */
export function UnsentNotes({ viewing }) {
  const { comments, answers, ratings, screenshots } = useUnsentNotes(viewing);
  if ([comments, answers, ratings, screenshots].flat().length === 0) return null;

  return (
    <ListCard>
      <Notice
        tone="amber"
        icon="alert-circle-outline"
        title="Not sent"
        message="This didn’t reach us in time, so it isn’t in the report. It’s kept on this phone."
        style={styles.notice}
      />
      {comments.map((comment) => (
        <UnsentComment key={comment.id} viewing={viewing} comment={comment} />
      ))}
      {screenshots.map((screenshot) => (
        <UnsentScreenshot key={screenshot.id} screenshot={screenshot} />
      ))}
      {answers.map((answer) => (
        <UnsentAnswer key={answer.id} answer={answer} questions={viewing.questions} />
      ))}
      {ratings.map((feedback) => (
        <UnsentRating key={feedback.id} feedback={feedback} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
});
