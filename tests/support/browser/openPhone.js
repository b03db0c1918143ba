import { stackSettings } from '../stack.js';

const DEFAULT_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  permissions: ['camera', 'microphone'],
  // Metro would otherwise compress the whole bundle again for each launch.
  extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
};
const LAUNCH_TIMEOUT_MS = 90_000;
const PREVIEW_FILES = `${stackSettings.previewUrl}/**`;

function getLaunchUrl({ user, link }) {
  const parameters = new URLSearchParams({
    ...(user && { email: user.email, password: user.password }),
    ...(link && { link }),
  });
  return `${stackSettings.previewUrl}/?${parameters}`;
}

function waitForLaunch(page) {
  return page.waitForFunction(() => window.porchlight && document.body.innerText !== '', null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** A phone has the app's files with it, so they are served even while the browser is offline. */
async function reloadOffline(page) {
  await page.route(PREVIEW_FILES, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
  await waitForLaunch(page);
  await page.evaluate(() => document.fonts.ready);
  await page.unrouteAll({ behavior: 'wait' });
}

/**
 * Opens the preview in a new browser context, as one phone.
 * @param {import('@playwright/test').Browser} browser
 * @param {object|null} user Signed in before the first screen, unless null.
 * @param {object} [options] Browser context options, such as `timezoneId`, plus:
 * @param {string} [options.link] The link that launches the app.
 * @param {(page: object) => Promise<void>} [options.preparePage] Runs before the app loads.
 */
export async function openPhone(browser, user, { link, preparePage, ...contextOptions } = {}) {
  const context = await browser.newContext({ ...DEFAULT_CONTEXT_OPTIONS, ...contextOptions });
  // Metro's sockets would reload the page when a file is saved during a test.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
  const page = await context.newPage();
  await preparePage?.(page);
  await page.goto(getLaunchUrl({ user, link }), { timeout: LAUNCH_TIMEOUT_MS });
  await waitForLaunch(page);

  return {
    page,
    user,
    close: () => context.close(),

    async setOnline(isOnline) {
      await context.setOffline(!isOnline);
      await page.waitForFunction((expected) => window.porchlight.isOnline() === expected, isOnline);
    },
    changeNetwork: () => page.evaluate(() => window.porchlight.changeNetwork()),
    setForeground: (isForeground) =>
      page.evaluate((value) => window.porchlight.setForeground(value), isForeground),
    openLink: (url) => page.evaluate((value) => window.porchlight.openLink(value), url),

    /** Kills the app and launches it with the same storage, sign-in and network state. */
    async restart() {
      if (!(await page.evaluate(() => navigator.onLine))) return reloadOffline(page);
      await page.reload();
      await waitForLaunch(page);
    },
  };
}
