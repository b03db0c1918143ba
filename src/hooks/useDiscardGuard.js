import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before the screen is left while `isDirty`, and keeps it open while `isSaving`. Returns the
 * Dialog props `discardDialog`, and `allowExit`, which a successful save calls before navigating.
 */
export function useDiscardGuard({ isDirty, isSaving }) {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState(null);
  const isExitAllowedRef = useRef(false);

  usePreventRemove(isDirty || isSaving, ({ data }) => {
    if (isExitAllowedRef.current) navigation.dispatch(data.action);
    else if (!isSaving) setExitAction(data.action);
  });

  return {
    allowExit() {
      isExitAllowedRef.current = true;
    },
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
