import { startPreview } from '../stack/metro.js';
import { runCommand, waitForStopSignal } from '../stack/runCommand.js';
import { getStackSettings } from '../stack/settings.js';

await runCommand(async () => {
  const settings = getStackSettings('test');
  const preview = await startPreview(settings);
  console.log(`Test preview at ${settings.previewUrl} (process ${process.pid}).`);
  console.log(`Browser tests now reuse it.\nLog: ${preview.logPath}`);
  await Promise.race([waitForStopSignal(), preview.exited]);
  await preview.stop();
});
