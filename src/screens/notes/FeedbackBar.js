import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAX_RATING,
  THUMBS_DOWN_RATING,
  THUMBS_UP_RATING,
} from '../../../functions/domain/notes.js';
import { AppText } from '../../components/common/AppText.js';
import { IconButton } from '../../components/common/IconButton.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { StarRating } from '../../components/common/StarRating.js';
import { SendStatus } from '../../components/messages/SendStatus.js';
import { useFeedback } from '../../hooks/notes/useFeedback.js';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions.js';
import { colors, sizes, spacing } from '../../theme/index.js';
import { FeedbackNoteSheet } from './FeedbackNoteSheet.js';

function ThumbButton({ icon, label, isSelected, onPress }) {
  return (
    <IconButton
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? icon : `${icon}-outline`}
      label={label}
      variant={isSelected ? 'tint' : 'outline'}
      onPress={onPress}
      style={isSelected && styles.selectedThumb}
    />
  );
}

/** Thumbs, stars and a note. `isHidden` frees its height but keeps the note sheet mounted. */
export function FeedbackBar({ viewing, isHidden }) {
  const { feedback, noteText, saveRating, setNoteText, saveNote } = useFeedback(viewing);
  const { retry } = useOutboxActions();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { rating, sendState = 'sent' } = feedback;
  const isRated = rating !== null;

  return (
    <>
      <View style={[styles.bar, isHidden && styles.hidden]}>
        <View style={styles.heading}>
          <View style={styles.title}>
            {sendState === 'sent' ? (
              <AppText variant="caption">Your impression</AppText>
            ) : (
              <SendStatus sendState={sendState} onRetry={() => retry(feedback.entryId)} />
            )}
          </View>
          {isRated && (
            <PressableArea onPress={() => setIsNoteOpen(true)} style={styles.noteButton}>
              <AppText variant="caption" weight="semibold" color={colors.primary}>
                {feedback.note ? 'Edit note' : 'Add a note'}
              </AppText>
            </PressableArea>
          )}
          <AppText variant="caption">
            {isRated ? `${rating} of ${MAX_RATING}` : 'Not rated'}
          </AppText>
        </View>
        <View style={styles.controls}>
          <View role="radiogroup" aria-label="Quick feedback" style={styles.thumbs}>
            <ThumbButton
              icon="thumb-up"
              label="Thumbs up"
              isSelected={rating >= THUMBS_UP_RATING}
              onPress={() => saveRating(THUMBS_UP_RATING)}
            />
            <ThumbButton
              icon="thumb-down"
              label="Thumbs down"
              isSelected={isRated && rating <= THUMBS_DOWN_RATING}
              onPress={() => saveRating(THUMBS_DOWN_RATING)}
            />
          </View>
          <StarRating value={rating} onChange={saveRating} />
        </View>
      </View>
      <FeedbackNoteSheet
        isVisible={isNoteOpen}
        note={noteText}
        onChangeNote={setNoteText}
        onSave={saveNote}
        onClose={() => setIsNoteOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  hidden: { display: 'none' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  noteButton: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -13 },
  controls: { flexDirection: 'row', justifyContent: 'space-between', marginRight: -6 },
  thumbs: { flexDirection: 'row', gap: spacing.sm },
  selectedThumb: { borderColor: colors.primary },
});
