import { execFileSync } from 'node:child_process';
import { ROOT_DIRECTORY } from '../stack/settings.js';

/** Runs a command to completion with its output in the terminal, and throws if it fails. */
export function runTool(command, args, { cwd = ROOT_DIRECTORY, env } = {}) {
  execFileSync(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
}
