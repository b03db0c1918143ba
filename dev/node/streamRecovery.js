import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

const CORRUPT_STREAM_MESSAGE = 'Received message larger than max';

/** The SDK has one log for all clients, and its entries do not identify the client. */
const reconnectCallbacks = new Set();

function handleLog({ message }) {
  if (!message.includes(CORRUPT_STREAM_MESSAGE)) return;
  reconnectCallbacks.forEach((reconnect) => reconnect());
}

/**
 * The Firestore emulator can interleave two gRPC frames when a commit coincides with a new
 * listener. The SDK then backs off for a minute, so `firestore` is reconnected instead.
 * @returns {() => void} Stops the recovery.
 */
export function startStreamRecovery({ firestore, isOnline }) {
  async function reconnect() {
    if (!isOnline()) return;
    await disableNetwork(firestore);
    // The app may have been killed meanwhile.
    if (reconnectCallbacks.has(reconnect)) await enableNetwork(firestore);
  }

  onLog(handleLog, { level: 'error' });
  reconnectCallbacks.add(reconnect);
  return () => reconnectCallbacks.delete(reconnect);
}
