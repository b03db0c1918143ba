import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { OUTPUT_DIRECTORY } from '../../../dev/stack/settings.js';
import { DISPLAYS, emulateDisplay, SYSTEM_BARS_STYLE } from './displays.js';

const FAILING_IMPACTS = ['serious', 'critical'];

// A phone scrolls by touch and by screen reader gesture, with no keyboard focus on the container.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Resolves once images have loaded and no element has changed for a moment, or after a limit. */
function waitForStableScreen(page) {
  return page.evaluate(async () => {
    const QUIET_PERIOD_MS = 300;
    const deadline = performance.now() + 2500;
    let changedAt = performance.now();
    const observer = new MutationObserver(() => (changedAt = performance.now()));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });

    const isStable = () =>
      performance.now() - changedAt > QUIET_PERIOD_MS &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy');
    while (!isStable() && performance.now() < deadline) {
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    observer.disconnect();
  });
}

/** react-native-web drops the role of a modal that another one covers, but keeps `aria-modal`. */
function isCoveredModal(ruleId, { html }) {
  const [openingTag] = html.split('>');
  return (
    ruleId === 'aria-allowed-attr' && /aria-modal/.test(openingTag) && !/ role=/.test(openingTag)
  );
}

async function listAccessibilityFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter((violation) => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) =>
      nodes
        .filter((node) => !isCoveredModal(id, node))
        .map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/**
 * Saves the screen on each of `DISPLAYS` as `.output/screenshots/<display>/<name>.png`. A serious
 * axe-core finding fails the test, which still goes on to its other screens.
 * @param {{beforeCapture?: () => Promise<void>}} [options] Runs on each display, to scroll for example.
 */
export async function captureScreen(page, name, { beforeCapture } = {}) {
  const originalDisplay = { viewport: page.viewportSize(), insets: {}, fontScale: 1 };
  // Never detached: that would put an offline page back online, as a later reload does.
  const cdpSession = await page.context().newCDPSession(page);
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    await emulateDisplay(page, cdpSession, display);
    // The app learns of new insets only when a CSS transition ends.
    await waitForStableScreen(page);
    if (beforeCapture) {
      await beforeCapture();
      await waitForStableScreen(page);
    }
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'screenshots', displayName, `${name}.png`),
      animations: 'disabled',
      style: SYSTEM_BARS_STYLE,
    });
  }
  expect.soft(await listAccessibilityFindings(page), `axe-core on ${name}`).toEqual([]);
  await emulateDisplay(page, cdpSession, originalDisplay);
}

/** Waits for `text`, then captures the screen as `name`. */
export async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

/** The `captureScreen` options that bring `locator` into view on each display. */
export function scrollTo(locator) {
  return {
    beforeCapture: () => locator.evaluate((element) => element.scrollIntoView({ block: 'center' })),
  };
}
