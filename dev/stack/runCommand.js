import { SetupError } from './SetupError.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Turns a signal into a normal exit, whose `exit` event stops the background processes. */
export function exitOnStopSignal() {
  STOP_SIGNALS.forEach((signal) => process.on(signal, () => process.exit(1)));
}

/** Replaces the immediate exit: the caller shuts down once the promise resolves. */
export function waitForStopSignal() {
  return new Promise((resolve) => {
    STOP_SIGNALS.forEach((signal) => process.removeAllListeners(signal).on(signal, resolve));
  });
}

/** Runs the body of a command-line script, then exits with `process.exitCode`. */
export async function runCommand(main) {
  exitOnStopSignal();
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
  process.exit();
}
