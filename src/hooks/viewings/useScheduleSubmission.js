import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAction } from '../useAction.js';

/** Saves a scheduling form, keeps its `error`, and asks before a dirty form is left unsaved. */
export function useScheduleSubmission({ isDirty, save, onSaved }) {
  const navigation = useNavigation();
  const [error, setError] = useState(null);
  const [exitAction, setExitAction] = useState(null);
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setExitAction(data.action);
  });

  const submission = useAction(async (values) => {
    setError(null);
    await save(values);
    isSavedRef.current = true;
    onSaved(values);
  }, setError);

  return {
    submit: submission.run,
    isSubmitting: submission.isPending,
    error,
    discardDialog: {
      isVisible: exitAction !== null,
      onCancel: () => setExitAction(null),
      onConfirm() {
        setExitAction(null);
        navigation.dispatch(exitAction);
      },
    },
  };
}
