import { buildPreviewBundle, startPreview } from '../../dev/stack/metro.js';
import { isPortFree } from '../../dev/stack/prerequisites.js';
import { getStackSettings } from '../../dev/stack/settings.js';

export const stackSettings = getStackSettings('test');

const REUSED_SERVER = { stop: async () => {} };

async function isListening(portName) {
  return !(await isPortFree(stackSettings.ports[portName], stackSettings.host));
}

/** Starts the test stack unless `npm run stack` already runs it. Resolves to `{ stop }`. */
export async function ensureStack() {
  if (await isListening('inbox')) return REUSED_SERVER;
  const { startStack } = await import('../../dev/stack/startStack.js');
  return startStack(stackSettings, { startsEmpty: true, savesOnStop: false });
}

/** Starts and builds the preview unless it is already served. Resolves to `{ stop }`. */
export async function ensurePreview(options) {
  const isRunning = await isListening('preview');
  const preview = isRunning ? REUSED_SERVER : await startPreview(stackSettings, options);
  await buildPreviewBundle(stackSettings);
  return preview;
}
