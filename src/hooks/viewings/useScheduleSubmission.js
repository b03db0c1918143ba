import { useState } from 'react';
import { useAction } from '../useAction.js';
import { useDiscardGuard } from '../useDiscardGuard.js';

/** Saves a scheduling form, keeps its `error`, and asks before a dirty form is left unsaved. */
export function useScheduleSubmission({ isDirty, save, onSaved }) {
  const [error, setError] = useState(null);
  const { run: submit, isPending: isSubmitting } = useAction(saveForm, setError);
  const { allowExit, discardDialog } = useDiscardGuard({ isDirty, isSaving: isSubmitting });

  async function saveForm(values) {
    setError(null);
    await save(values);
    allowExit();
    onSaved(values);
  }

  return { submit, isSubmitting, error, discardDialog };
}
