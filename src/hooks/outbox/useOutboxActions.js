import { useMemo } from 'react';
import { showErrorToast } from '../../utils/toast.js';
import { useServices } from '../useServices.js';

/** `retry(entryId)` and `discard(entryId)` for a record that was not sent. */
export function useOutboxActions() {
  const { outbox } = useServices();
  return useMemo(
    () => ({
      retry: (entryId) => outbox.retry(entryId).catch(showErrorToast),
      discard: (entryId) => outbox.discard(entryId).catch(showErrorToast),
    }),
    [outbox],
  );
}
