const PROBE_TIMEOUT_MS = 3000;

/**
 * Decides whether this device has lost its connection. A dead link alone does not say which end
 * is at fault, and Wi-Fi can report online while passing nothing, so the server is probed.
 * @param {object} options
 * @param {() => Promise<void>} options.probeServer Resolves when the server responds.
 * @param {(isReachable: boolean) => void} options.onChange
 */
export function createConnectionMonitor({ network, probeServer, onChange, onNetworkChange }) {
  let probeId = 0;
  let probeTimeout = null;
  let previousConnectedCount = 0;

  function cancelProbe() {
    probeId += 1;
    clearTimeout(probeTimeout);
  }

  function reportReachability(isReachable) {
    cancelProbe();
    onChange(isReachable && network.getState().isOnline);
  }

  async function startProbe() {
    cancelProbe();
    const currentProbeId = probeId;
    probeTimeout = setTimeout(() => onChange(false), PROBE_TIMEOUT_MS);
    await probeServer();
    if (currentProbeId === probeId) reportReachability(true);
  }

  const unsubscribeFromNetwork = network.subscribe((state, previousState) => {
    if (!state.isOnline) reportReachability(false);
    else if (state.connectionCount !== previousState.connectionCount) {
      onNetworkChange();
      startProbe();
    }
  });

  return {
    startProbe,

    setConnectedLinkCount(connectedCount) {
      const hasNewLink = connectedCount > previousConnectedCount;
      const hasLostLastLink = connectedCount === 0 && previousConnectedCount > 0;
      previousConnectedCount = connectedCount;
      if (hasNewLink) reportReachability(true);
      else if (hasLostLastLink) startProbe();
    },

    stop() {
      cancelProbe();
      unsubscribeFromNetwork();
    },
  };
}
