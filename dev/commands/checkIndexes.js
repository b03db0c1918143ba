import { checkIndexes } from '../checks/checkIndexes.js';
import { runCommand } from '../stack/runCommand.js';

await runCommand(async () => {
  const isCovered = await checkIndexes({ shouldWrite: process.argv.includes('--write') });
  if (!isCovered) process.exitCode = 1;
});
