function createEmitter() {
  const listeners = new Set();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * The network, app state and link events of a phone, for Node and the browser. `adapters` goes to
 * `createServices`, and `controls` raises the events.
 */
export function createSimulatedDevice({ isOnline: isInitiallyOnline, initialLink }) {
  const networkEvents = createEmitter();
  const appStateEvents = createEmitter();
  const linkEvents = createEmitter();
  let isOnline = isInitiallyOnline;
  let networkNumber = 1;
  const getNetworkStatus = () => ({ isOnline, networkId: `network-${networkNumber}` });

  return {
    adapters: {
      subscribeToNetwork(listener) {
        listener(getNetworkStatus());
        return networkEvents.subscribe(listener);
      },
      subscribeToAppState: appStateEvents.subscribe,
      subscribeToLinks: linkEvents.subscribe,
      getInitialLink: async () => initialLink ?? null,
      playHaptic: async () => {},
    },

    controls: {
      isOnline: () => isOnline,
      setOnline(value) {
        isOnline = value;
        networkEvents.emit(getNetworkStatus());
      },
      changeNetwork() {
        networkNumber += 1;
        networkEvents.emit(getNetworkStatus());
      },
      setForeground: (isForeground) => appStateEvents.emit({ isForeground }),
      openLink: linkEvents.emit,
    },
  };
}
