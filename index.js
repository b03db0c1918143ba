import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createPhoneAdapters } from './src/adapters/index.js';
import { App } from './src/App.js';
import { parseAppSettings } from './src/config/appSettings.js';
import { createServices } from './src/services/createServices.js';

const { extra, version } = Constants.expoConfig;
const { firebaseOptions, functionsUrl, linkOrigin } = parseAppSettings(extra.settings);
const firebaseApp = initializeApp(firebaseOptions);

const services = createServices({
  firebase: {
    auth: initializeAuth(firebaseApp, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(firebaseApp),
    functions: getFunctions(firebaseApp, functionsUrl),
  },
  config: { functionsUrl, linkOrigin, appVersion: version },
  adapters: createPhoneAdapters(),
});

registerRootComponent(() => <App services={services} />);
