import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST, PROJECT_ID } from './addresses.js';
import { startBackgroundProcess } from './backgroundProcess.js';
import { ROOT_DIRECTORY } from './settings.js';

const JAVA_OPTIONS = '-Xmx768m -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

/** The CLI takes ports only from a config file, which must be in the repository root. */
async function writeEmulatorConfig({ name, bindHost: host, ports }) {
  const config = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  Object.assign(config.emulators, {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
  });
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${name}.json`);
  await writeFile(configPath, JSON.stringify(config));
  return configPath;
}

/**
 * By default the emulator starts a process for every concurrent call, at a second and 150 MB each.
 * `--inspect-functions` runs all calls in one process, one at a time. It also opens a debugger on
 * the emulator's host, so it is used on loopback only.
 */
function getProcessModeArgs({ host, ports }) {
  const isConcurrent =
    process.env.PORCHLIGHT_CONCURRENT_FUNCTIONS === 'true' || host !== LOOPBACK_HOST;
  return isConcurrent ? [] : ['--inspect-functions', String(ports.inspector)];
}

function getExportDirectory(settings) {
  return path.join(settings.dataDirectory, 'emulators');
}

export function hasSavedData(settings) {
  return existsSync(getExportDirectory(settings));
}

function getPersistenceArgs(settings) {
  const exportDirectory = getExportDirectory(settings);
  const importArgs = hasSavedData(settings) ? ['--import', exportDirectory] : [];
  return [...importArgs, '--export-on-exit', exportDirectory];
}

/** Starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(settings, { savesOnStop }) {
  // The hub's locator file is named after the project, so each stack needs its own directory.
  const temporaryDirectory = path.join(tmpdir(), `porchlight-${settings.basePort}`);
  await mkdir(temporaryDirectory, { recursive: true });

  return startBackgroundProcess({
    name: 'Firebase emulators',
    command: 'firebase',
    args: [
      ...['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
      ...['--config', await writeEmulatorConfig(settings)],
      ...getProcessModeArgs(settings),
      ...(savesOnStop ? getPersistenceArgs(settings) : []),
    ],
    env: {
      PORCHLIGHT_STACK_NAME: settings.name,
      TMPDIR: temporaryDirectory,
      JAVA_TOOL_OPTIONS: JAVA_OPTIONS,
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Lists the functions through a file instead of a randomly chosen port.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      // The CLI would otherwise ask the npm registry for newer versions on every start.
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
    logPath: path.join(settings.dataDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
  });
}
