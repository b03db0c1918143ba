import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { DEMO_LOGINS } from '../seed/logins.js';
import { hasDemoData, prepareDemoData } from '../stack/demoData.js';
import { buildPreviewBundle, startDeviceServer, startPreview } from '../stack/metro.js';
import { assertPortsFree } from '../stack/prerequisites.js';
import { runCommand, waitForStopSignal } from '../stack/runCommand.js';
import { getStackSettings } from '../stack/settings.js';
import { SetupError } from '../stack/SetupError.js';
import { startStack } from '../stack/startStack.js';
import { startSweepTimer } from '../stack/sweepTimer.js';

function findLocalNetworkAddress() {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!networkInterface) {
    throw new SetupError(
      'No local network was found. Set PORCHLIGHT_HOST to an address that the phone can reach.',
    );
  }
  return networkInterface.address;
}

function printSummary({ previewUrl, inboxUrl }, { logPath }) {
  const loginLines = DEMO_LOGINS.map(
    ({ role, email, password }) => `  ${role.padEnd(10)}${email.padEnd(24)}${password}`,
  );
  console.log(`
Porchlight is running.

  App       ${previewUrl}   (each tab is a separate phone)
  Mail      ${inboxUrl}
  Log       ${logPath}

Demo logins:

${loginLines.join('\n')}

Press Ctrl-C to save the data and stop.`);
}

async function startSeededStack(settings, { reset }) {
  const startsEmpty = reset || !hasDemoData(settings);
  const stack = await startStack(settings, { startsEmpty, savesOnStop: true });
  if (startsEmpty) console.log('Creating the demo data…');
  await prepareDemoData(settings);
  return stack;
}

async function startBuiltPreview(settings) {
  const preview = await startPreview(settings);
  await buildPreviewBundle(settings);
  return preview;
}

await runCommand(async () => {
  const { values: options } = parseArgs({
    options: { device: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  if (options.device) process.env.PORCHLIGHT_HOST ??= findLocalNetworkAddress();
  const settings = getStackSettings('dev');
  await assertPortsFree(settings.ports, settings.bindHost);

  console.log('Starting the emulators and building the preview…');
  const [stack, preview] = await Promise.all([
    startSeededStack(settings, options),
    startBuiltPreview(settings),
  ]);
  const sweepTimer = startSweepTimer();
  printSummary(settings, stack);
  const servers = [stack, preview, ...(options.device ? [startDeviceServer(settings)] : [])];

  await Promise.race([waitForStopSignal(), ...servers.map((server) => server.exited)]);
  console.log('\nSaving the data and stopping…');
  sweepTimer.stop();
  await Promise.all(servers.map((server) => server.stop()));
});
