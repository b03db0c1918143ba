import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { LOOPBACK_HOST } from './addresses.js';
import { startBackgroundProcess } from './backgroundProcess.js';
import { assertPortsFree } from './prerequisites.js';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './settings.js';
import { SetupError } from './SetupError.js';

export const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
export const EXPO_OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Requests the page's script, which makes Metro build it, and reports a build error. */
export async function buildPreviewBundle({ previewUrl }) {
  const page = await (await fetch(previewUrl)).text();
  const [, bundlePath] = page.match(/<script src="([^"]+\.bundle[^"]*)"/);
  // `fetch` gives up after five minutes, which a first build on a busy machine can exceed.
  const [response] = await once(get(new URL(bundlePath, previewUrl)), 'response');
  const body = await text(response);
  if (response.statusCode !== 200) {
    throw new SetupError(`The preview failed to build: ${JSON.parse(body).message}`);
  }
}

/**
 * Starts Metro on `dev/preview`.
 * @param {{isProduction?: boolean}} [options] A production bundle is minified and has no checks.
 */
export async function startPreview({ name, ports }, { isProduction = false } = {}) {
  await assertPortsFree({ preview: ports.preview }, 'localhost');
  return startBackgroundProcess({
    name: 'browser preview',
    command: process.execPath,
    args: [
      ...['--dns-result-order=ipv4first', EXPO_CLI_PATH],
      ...['start', 'dev/preview', '--web', '--localhost'],
      ...['--port', String(ports.preview)],
      ...(isProduction ? ['--no-dev', '--minify'] : []),
    ],
    env: {
      ...EXPO_OFFLINE_ENV,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_METRO_LAZY: '1',
      BROWSER: 'none',
      NODE_ENV: isProduction ? 'production' : 'development',
    },
    logPath: path.join(OUTPUT_DIRECTORY, `${name}-preview.log`),
    readyPattern: /waiting on/i,
  });
}

/** Runs Metro on `dev/device` in the terminal, where Expo prints the QR code for the phone. */
export function startDeviceServer({ host, ports }) {
  const child = spawn(
    process.execPath,
    [
      ...['--dns-result-order=ipv4first', EXPO_CLI_PATH, 'start', 'dev/device', '--dev-client'],
      ...['--scheme', 'exp+porchlight', '--port', String(ports.device)],
      ...(host === LOOPBACK_HOST ? ['--localhost'] : []),
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', REACT_NATIVE_PACKAGER_HOSTNAME: host },
      stdio: 'inherit',
    },
  );
  const exited = once(child, 'exit');
  return {
    exited,
    async stop() {
      child.kill('SIGINT');
      await exited;
    },
  };
}
