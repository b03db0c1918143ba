import { MAX_FONT_SCALE } from '../../../src/theme/index.js';

const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
  fontScale: 1,
};
const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 24 },
  fontScale: 1,
};

/** Keyed by the name of the screenshot directory. */
export const DISPLAYS = {
  '430x932': LARGE_PHONE,
  '360x640': SMALL_PHONE,
  '360x640-large-text': { ...SMALL_PHONE, fontScale: MAX_FONT_SCALE },
};

/** A screenshot stylesheet that tints the status bar and the home bar, to show what lies under them. */
export const SYSTEM_BARS_STYLE = `html::after {
  content: '';
  position: fixed;
  inset: 0;
  z-index: 10000;
  border: solid rgb(128 128 128 / 15%);
  border-width: env(safe-area-inset-top) 0 env(safe-area-inset-bottom);
}`;

/**
 * `fontScale` needs a context with `isMobile`. Unlike a phone's setting, it scales all text but
 * icons, even with `allowFontScaling={false}`, and `useWindowDimensions` does not report it.
 */
export async function emulateDisplay(page, cdpSession, { viewport, insets, fontScale }) {
  await page.setViewportSize(viewport);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.addStyleTag({
    content: `html { text-size-adjust: ${fontScale * 100}% }
      [style*='MaterialDesignIcons'] { text-size-adjust: 100% }`,
  });
}
