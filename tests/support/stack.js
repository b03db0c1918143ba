import { isPortFree } from '../../dev/stack/prerequisites.js';
import { getStackSettings } from '../../dev/stack/settings.js';

export const stackSettings = getStackSettings('test');

/** Starts the test stack unless `npm run stack` already runs it. Resolves to a stop function. */
export async function ensureStack() {
  if (!(await isPortFree(stackSettings.ports.inbox, stackSettings.host))) return async () => {};
  const { startStack } = await import('../../dev/stack/startStack.js');
  const stack = await startStack(stackSettings, { keepsData: false });
  return stack.stop;
}
