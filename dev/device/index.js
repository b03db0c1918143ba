import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createPhoneAdapters } from '../../src/adapters/index.js';
import { App } from '../../src/App.js';
import { createServices } from '../../src/services/createServices.js';
import { getAddresses, getBasePort } from '../stack/addresses.js';
import { connectFirebase } from '../stack/connectFirebase.js';

// The emulators run on the computer that served this bundle.
const [host, port] = Constants.expoConfig.hostUri.split(':');

const { firebase, config } = connectFirebase({
  addresses: getAddresses({ host, basePort: getBasePort('device', Number(port)) }),
  persistence: getReactNativePersistence(AsyncStorage),
});
const services = createServices({ firebase, config, adapters: createPhoneAdapters() });

registerRootComponent(() => <App services={services} />);
