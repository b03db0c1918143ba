import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { startNodeDevice } from '../../dev/node/startNodeDevice.js';
import { openDevices } from './openDevices.js';
import { stackSettings } from './stack.js';

const CORRUPT_STREAM_MESSAGE = 'Received message larger than max';

async function reconnectFirestore({ firebase, services }) {
  if (!services.network.getState().isOnline) return;
  await disableNetwork(firebase.firestore);
  await enableNetwork(firebase.firestore);
}

// The Firestore emulator can interleave two gRPC frames when a commit coincides with a new
// listener. The SDK then backs off for a minute, unless it is reconnected. Its log does not say
// which client was hit.
onLog(
  ({ message }) => {
    if (message.includes(CORRUPT_STREAM_MESSAGE)) openDevices.forEach(reconnectFirestore);
  },
  { level: 'error' },
);

/**
 * Starts the app's real services in Node, signed in as `user` unless it is null.
 * Jest closes the device after the test.
 * @param {{adapters?: object, initialLink?: string}} [options]
 */
export async function startTestDevice(user, options) {
  const device = await startNodeDevice({ addresses: stackSettings, login: user, ...options });
  openDevices.push(device);
  return device;
}
