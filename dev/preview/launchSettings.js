import { getAddresses, getBasePort } from '../stack/addresses.js';

/**
 * Reads `?link=` (the link that launches the app) and `?email=&password=` (a sign-in before the
 * first screen), then removes them so that a reload is a plain restart.
 */
export function takeLaunchSettings() {
  const { link, email, password } = Object.fromEntries(new URLSearchParams(window.location.search));
  window.history.replaceState(null, '', window.location.pathname);

  return {
    addresses: getAddresses({ basePort: getBasePort('preview', Number(window.location.port)) }),
    initialLink: link,
    login: email ? { email, password } : null,
    isLoopbackOnly: navigator.webdriver,
  };
}
