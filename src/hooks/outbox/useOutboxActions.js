import { showErrorToast, showToast } from '../../utils/toast.js';
import { useServices } from '../useServices.js';

/** `retry(entryId)` and `discard(entryId)` for a record that was not sent. */
export function useOutboxActions() {
  const { outbox } = useServices();

  async function discardWithUndo(entryId) {
    const entry = outbox.getEntry(entryId);
    if (!entry) return;
    await outbox.discard(entryId);
    showToast('Deleted', {
      label: 'Undo',
      onPress: () => outbox.restore(entry).catch(showErrorToast),
    });
  }

  return {
    retry: (entryId) => outbox.retry(entryId).catch(showErrorToast),
    discard: (entryId) => discardWithUndo(entryId).catch(showErrorToast),
  };
}
