import { runCommand, waitForStopSignal } from '../stack/runCommand.js';
import { getStackSettings } from '../stack/settings.js';
import { startStack } from '../stack/startStack.js';

await runCommand(async () => {
  const settings = getStackSettings('test');
  const stack = await startStack(settings, { startsEmpty: true, savesOnStop: false });
  console.log(`Test stack ready (process ${process.pid}). Test commands now reuse it.`);
  console.log(`Inbox: ${settings.inboxUrl}\nLog: ${stack.logPath}`);
  await Promise.race([waitForStopSignal(), stack.exited]);
  await stack.stop();
});
