import { FEEDBACK_NOTE_MAX_LENGTH } from '../../../functions/domain/notes.js';
import { Button } from '../../components/common/Button.js';
import { Sheet } from '../../components/common/Sheet.js';
import { TextField } from '../../components/common/TextField.js';

/** Closing the sheet in any way saves the note, unless it is too long to save. */
export function FeedbackNoteSheet({ isVisible, note, onChangeNote, onSave, onClose }) {
  const isTooLong = note.length > FEEDBACK_NOTE_MAX_LENGTH;

  function saveAndClose() {
    if (!isTooLong) onSave();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="A note on your rating"
      subtitle="It goes in your report. Only you and the landlord see it."
      onClose={saveAndClose}
      footer={<Button label="Save note" disabled={isTooLong} onPress={saveAndClose} />}
    >
      <TextField
        label="Note"
        placeholder="What made you feel that way?"
        multiline
        autoFocus
        value={note}
        onChangeText={onChangeNote}
        characterLimit={FEEDBACK_NOTE_MAX_LENGTH}
        error={isTooLong ? `Use ${FEEDBACK_NOTE_MAX_LENGTH} characters or fewer` : null}
      />
    </Sheet>
  );
}
