import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectEntries } from '../../utils/outboxRecords.js';
import { useServices } from '../useServices.js';

/** The outbox entries of `collectionName` whose fields include `filter`, in queue order. */
export function useOutboxEntries(collectionName, filter = {}) {
  const { outbox } = useServices();
  return useStore(
    outbox,
    useShallow(({ entries }) => selectEntries(entries, collectionName, filter)),
  );
}
