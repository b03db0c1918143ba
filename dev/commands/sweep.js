import { sweepTasks } from '../../functions/src/registry.js';
import { runSweep } from '../../functions/src/sweep.js';
import { createLocalContext } from '../functions/createLocalContext.js';
import { runCommand } from '../stack/runCommand.js';
import { getStackSettings } from '../stack/settings.js';

await runCommand(() => runSweep(createLocalContext(getStackSettings('dev')), sweepTasks));
