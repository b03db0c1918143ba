import which from 'which';
import { SetupError } from '../../../dev/stack/SetupError.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  'WebRtcHideLocalIpsWithMdns',
  // A page reloaded offline is served by Playwright, so it would count as a public site.
  'LocalNetworkAccessChecks',
  // These start unused renderer processes for each browser context, at a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Chromium with a synthetic camera and microphone, and with calls allowed over loopback. */
export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--allow-loopback-in-peer-connection',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--disable-background-networking',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
