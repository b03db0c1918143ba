import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

function subscribeToNetwork(listener) {
  return NetInfo.addEventListener((state) =>
    listener({
      // `isConnected` is null until the first reading.
      isOnline: state.isConnected !== false,
      networkId: `${state.type}:${state.details?.ipAddress ?? ''}`,
    }),
  );
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` for permission prompts and the app switcher, which are not exits.
    if (state !== 'inactive') listener({ isForeground: state === 'active' });
  });
  return () => subscription.remove();
}

function subscribeToLinks(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export function createDeviceAdapters() {
  // The default probe polls a third-party host on iOS, and only `isConnected` is used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    asyncStorage: AsyncStorage,
    createId: randomUUID,
    subscribeToNetwork,
    subscribeToAppState,
    subscribeToLinks,
    getInitialLink: Linking.getInitialURL,
    openSystemSettings: Linking.openSettings,
    getDeviceCurrencyCode: () => getLocales()[0].currencyCode,
    getDeviceTimeZone: () => getCalendars()[0].timeZone,
    playHaptic: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  };
}
