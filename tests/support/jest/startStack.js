import { exitOnStopSignal } from '../../../dev/stack/runCommand.js';
import { ensureStack } from '../stack.js';

export default async function startStack() {
  exitOnStopSignal();
  globalThis.testStack = await ensureStack();
}
