import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

/**
 * A store of `{ isOnline, connectionCount }`. `connectionCount` rises each time the device comes
 * online or changes network, after Firestore has reconnected: its listeners stall on a stale
 * connection otherwise.
 */
export function createNetworkStore({ firestore, subscribeToNetwork }) {
  const store = createStore(() => ({ isOnline: true, connectionCount: 0 }));
  let previousStatus = null;

  subscribeToNetwork(async (status) => {
    const hasReconnected =
      previousStatus !== null &&
      status.isOnline &&
      (!previousStatus.isOnline || previousStatus.networkId !== status.networkId);
    previousStatus = status;
    store.setState({ isOnline: status.isOnline });
    if (!hasReconnected) return;

    await disableNetwork(firestore);
    await enableNetwork(firestore);
    store.setState(({ connectionCount }) => ({ connectionCount: connectionCount + 1 }));
  });

  return store;
}
