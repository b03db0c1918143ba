import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './settings.js';
import { SetupError } from './SetupError.js';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

/**
 * Starts a server with its output in `logPath`, and resolves once that output matches
 * `readyPattern`. The server has its own process group, so Ctrl-C reaches it once, through `stop`:
 * a second SIGINT would make the emulators exit without saving.
 */
export async function startBackgroundProcess({ name, command, args, env, logPath, readyPattern }) {
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  closeSync(logDescriptor);

  const exited = once(child, 'exit');
  const interruptChild = () => child.killed || child.kill('SIGINT');
  process.once('exit', interruptChild);

  async function stop() {
    interruptChild();
    await exited;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!readyPattern.test(readFileSync(logPath, 'utf8'))) {
    if (child.exitCode !== null || child.signalCode !== null || Date.now() > deadline) {
      await stop();
      throw new SetupError(`The ${name} did not start. See ${logPath}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { stop, exited, logPath };
}
