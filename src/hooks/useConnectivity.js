import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices.js';

const NO_STORES = [];

/** Returns `{ isOnline, unsentCount }`. `unsentCount` totals every queue on the device. */
export function useConnectivity() {
  const { network, unsentStores = NO_STORES } = useServices();
  const isOnline = useStore(network, (state) => state.isOnline);

  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = unsentStores.map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [unsentStores],
  );
  const unsentCount = useSyncExternalStore(subscribe, () =>
    unsentStores.reduce((total, store) => total + store.getState().count, 0),
  );

  return { isOnline, unsentCount };
}
