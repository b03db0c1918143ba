import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, updateCurrentUser } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { createServices } from '../../src/services/createServices.js';
import { connectFirebase } from '../stack/connectFirebase.js';
import { createSimulatedDevice } from '../stack/simulatedDevice.js';
import { createNodeAdapters } from './adapters.js';
import { createMemoryStorage } from './memoryStorage.js';
import { startStreamRecovery } from './streamRecovery.js';

function waitForSessionRestore(session) {
  return new Promise((resolve) => {
    if (session.getState().status !== 'restoring') resolve();
    else session.subscribe(resolve);
  });
}

/** One run of the app's services in Node, from launch to `kill()`. */
export async function launchApp({ addresses, adapters, directory, storageEntries, launchState }) {
  const { firebase, config } = connectFirebase({
    addresses,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  if (launchState.authUser) await updateCurrentUser(firebase.auth, launchState.authUser);
  if (!launchState.isOnline) await disableNetwork(firebase.firestore);

  const simulatedDevice = createSimulatedDevice(launchState);
  const { controls } = simulatedDevice;
  const stopStreamRecovery = startStreamRecovery({
    firestore: firebase.firestore,
    isOnline: controls.isOnline,
  });
  const asyncStorage = createMemoryStorage(storageEntries);
  const services = createServices({
    firebase,
    config,
    adapters: {
      asyncStorage,
      ...simulatedDevice.adapters,
      ...createNodeAdapters({ directory, isOnline: controls.isOnline }),
      ...adapters,
    },
  });
  await waitForSessionRestore(services.session);

  async function kill() {
    stopStreamRecovery();
    asyncStorage.close();
    services.session.getState().userServices?.stop();
    await deleteApp(firebase.app);
  }

  return { firebase, services, controls, kill };
}
