import { getCalendars } from 'expo-localization';

// A browser does not report the region's currency.
const CURRENCY_CODES = { GB: 'GBP', US: 'USD', CA: 'CAD', AU: 'AUD', DE: 'EUR', FR: 'EUR' };

/** Session storage belongs to one tab, which makes each tab a separate phone. */
const asyncStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

export function createDeviceAdapters() {
  return {
    asyncStorage,
    createId: () => crypto.randomUUID(),
    openSystemSettings: async () =>
      window.alert('A phone opens its settings here. In a browser, use the site permissions.'),
    getDeviceCurrencyCode: () => CURRENCY_CODES[new Intl.Locale(navigator.language).region] ?? null,
    getDeviceTimeZone: () => getCalendars()[0].timeZone,
  };
}
