import { randomUUID } from 'node:crypto';
import { createFakeLocalNotifications } from '../fakes/fakeLocalNotifications.js';
import { createMediaAdapters } from './mediaAdapters.js';

/**
 * The Node implementation of the adapters that services use.
 * @param {{directory: string, isOnline: () => boolean}} device `directory` is the app's storage.
 */
export function createNodeAdapters(device) {
  return {
    createId: randomUUID,
    clearSharedPdfs: () => {},
    localNotifications: createFakeLocalNotifications(),
    getDeviceCurrencyCode: () => 'GBP',
    getDeviceTimeZone: () => 'Europe/London',
    ...createMediaAdapters(device),
  };
}
