import { createServer } from 'node:net';
import which from 'which';
import { SetupError } from './SetupError.js';

export function assertCommandExists(command, hint) {
  if (!which.sync(command, { nothrow: true })) {
    throw new SetupError(`"${command}" is not on PATH. ${hint}`);
  }
}

export function isPortFree(port, host) {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', (error) => (error.code === 'EADDRINUSE' ? resolve(false) : reject(error)));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

/** @param {Record<string, number>} ports By the name of what listens on each. */
export async function assertPortsFree(ports, host) {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port, host))) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop what holds it, or set PORCHLIGHT_BASE_PORT.`,
      );
    }
  }
}
