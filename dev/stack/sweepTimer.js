import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '../../functions/domain/time.js';

const SWEEP_SCRIPT_PATH = fileURLToPath(new URL('../commands/sweep.js', import.meta.url));

/** The emulator never fires a schedule. Each sweep is a new process, so it runs edited code. */
export function startSweepTimer() {
  let child;
  function startSweep() {
    child = execFile(process.execPath, [SWEEP_SCRIPT_PATH], (error, _stdout, stderr) => {
      if (error && stderr) console.error(`The sweep failed:\n${stderr}`);
    });
  }

  startSweep();
  const interval = setInterval(startSweep, MINUTE_MS);
  return {
    stop() {
      clearInterval(interval);
      child.kill();
    },
  };
}
