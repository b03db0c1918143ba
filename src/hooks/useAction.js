import { useRef, useState } from 'react';
import { showErrorToast } from '../utils/toast.js';

/**
 * Wraps an async action for a button. `run` ignores calls while one is pending, never rejects,
 * and passes a failure to `onError`, which shows a toast by default.
 */
export function useAction(action, onError = showErrorToast) {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function run(...parameters) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      onError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
