import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** By thread ID, the time up to which the user has read. Null while the markers are loading. */
export function useReadTimes() {
  const { threads } = useServices();
  const { status, data: markers } = useLiveQuery(threads.observeReadMarkers());
  const localReadTimes = useStore(threads.localReadTimes);

  return useMemo(() => {
    if (status === 'loading') return null;
    const readTimes = { ...localReadTimes };
    for (const { id, readAt } of markers ?? []) {
      readTimes[id] = Math.max(readAt, readTimes[id] ?? 0);
    }
    return readTimes;
  }, [status, markers, localReadTimes]);
}
