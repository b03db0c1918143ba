import { registerRootComponent } from 'expo';
import { browserSessionPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { App } from '../../src/App.js';
import { createServices } from '../../src/services/createServices.js';
import { connectFirebase } from '../stack/connectFirebase.js';
import { createSimulatedDevice } from '../stack/simulatedDevice.js';
import { createPreviewAdapters } from './adapters/index.js';
import { takeLaunchSettings } from './launchSettings.js';

/** The browser's offline mode leaves open streams running, so Firestore is cut off explicitly. */
function followBrowserNetwork({ controls, firestore }) {
  if (!navigator.onLine) disableNetwork(firestore);
  window.addEventListener('offline', () => {
    controls.setOnline(false);
    disableNetwork(firestore);
  });
  window.addEventListener('online', () => controls.setOnline(true));
}

async function launchPreview(settings) {
  const { addresses, initialLink, login } = settings;
  const { firebase, config } = connectFirebase({
    addresses,
    persistence: browserSessionPersistence,
  });
  if (login) await signInWithEmailAndPassword(firebase.auth, login.email, login.password);

  // A hidden tab does not count as the background, so two tabs can hold a call with each other.
  const device = createSimulatedDevice({ isOnline: navigator.onLine, initialLink });
  followBrowserNetwork({ controls: device.controls, firestore: firebase.firestore });
  const adapters = { ...device.adapters, ...createPreviewAdapters(settings) };
  // Tests and benchmarks set this hook before the page loads, to wrap or replace an adapter.
  window.customizePorchlightAdapters?.(adapters);

  const services = createServices({ firebase, config, adapters });
  registerRootComponent(() => <App services={services} />);

  window.porchlight = { services, ...device.controls };
  window.parent.postMessage({ inboxUrl: addresses.inboxUrl }, window.origin);
}

launchPreview(takeLaunchSettings());
