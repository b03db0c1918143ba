import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { LOCAL_API_KEY, PROJECT_ID } from './addresses.js';

/** Returns the `firebase` and `config` parameters of `createServices` for a local stack. */
export function connectFirebase({ addresses, persistence, appName }) {
  const { host, ports, authUrl, functionsUrl, linkOrigin } = addresses;
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: LOCAL_API_KEY }, appName);

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);

  return {
    firebase: { app, auth, firestore, functions },
    config: { functionsUrl, linkOrigin, appVersion: 'development' },
  };
}
