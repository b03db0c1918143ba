import { readFile, rm } from 'node:fs/promises';
import { startInbox } from '../inbox/startInbox.js';
import { startEmulators } from './emulators.js';
import { assertCommandExists, assertPortsFree } from './prerequisites.js';
import { SetupError } from './SetupError.js';

async function assertFunctionsLoaded({ logPath }) {
  const log = await readFile(logPath, 'utf8');
  if (log.includes('Failed to load function definition')) {
    throw new SetupError(`The functions failed to load. See ${logPath}`);
  }
}

/**
 * Starts the emulators and the mail inbox.
 * @param {ReturnType<import('./settings.js').getStackSettings>} settings
 * @param {{startsEmpty: boolean, savesOnStop: boolean}} options
 */
export async function startStack(settings, { startsEmpty, savesOnStop }) {
  assertCommandExists('firebase', 'Install the Firebase CLI: npm install -g firebase-tools@14');
  assertCommandExists('java', 'The Firestore emulator needs Java 17 or later.');
  const { preview: _previewPort, device: _devicePort, ...stackPorts } = settings.ports;
  await assertPortsFree(stackPorts, settings.bindHost);
  if (startsEmpty) await rm(settings.dataDirectory, { recursive: true, force: true });

  const emulators = await startEmulators(settings, { savesOnStop });
  await assertFunctionsLoaded(emulators);
  const inbox = await startInbox(settings);

  return {
    exited: emulators.exited,
    logPath: emulators.logPath,
    async stop() {
      await emulators.stop();
      await inbox.stop();
    },
  };
}
