import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createFakeLocalNotifications } from '../../dev/fakes/fakeLocalNotifications.js';
import { createMemoryStorage } from '../../dev/node/memoryStorage.js';
import { createSimulatedDevice } from '../../dev/stack/simulatedDevice.js';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../functions/domain/users.js';

const DEFAULT_USER = {
  userId: 'user-1',
  email: 'laura@example.test',
  displayName: 'Laura Bennett',
  role: 'landlord',
  isEmailVerified: true,
};

/**
 * A LiveQuery that is `ready` with `data`, or in the state that `state` overrides.
 * Change it with `setState` inside `act`.
 */
export function createFakeLiveQuery(data, state) {
  const store = createStore(() => ({
    status: 'ready',
    data,
    isFromCache: false,
    error: null,
    ...state,
  }));
  return { ...store, refresh: async () => {} };
}

function createSessionState(user, services) {
  if (user === null) return { status: 'signedOut', account: null, userServices: null };

  const { userId, isEmailVerified, ...profileFields } = { ...DEFAULT_USER, ...user };
  const profileQuery = createFakeLiveQuery({
    id: userId,
    avatarKey: null,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    ...profileFields,
  });
  return {
    status: 'signedIn',
    account: { userId, email: profileFields.email, isEmailVerified },
    userServices: {
      unsentStores: [],
      ...services,
      profile: { observeProfile: () => profileQuery, ...services.profile },
    },
  };
}

/** The services that every screen needs, with `services` and `adapters` merged in. */
export function createFakeServices({ user, services = {}, adapters, isOnline = true }) {
  const session = createStore(() => createSessionState(user, services));
  return {
    config: { linkOrigin: 'https://links.example.test', appVersion: '1.0.0' },
    network: createStore(() => ({ isOnline, connectionCount: 0 })),
    session: { ...session, signOut: async () => session.setState(createSessionState(null)) },
    adapters: {
      ...createSimulatedDevice({ isOnline }).adapters,
      asyncStorage: createMemoryStorage(),
      createId: randomUUID,
      localNotifications: createFakeLocalNotifications(),
      getDeviceCurrencyCode: () => 'GBP',
      getDeviceTimeZone: () => 'Europe/London',
      ...adapters,
    },
    ...services,
  };
}
