import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getAddresses } from './addresses.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');

const DEFAULT_BASE_PORT = 4100;

const STACKS = {
  dev: { portOffset: 0, dataDirectory: path.join(ROOT_DIRECTORY, '.dev-data') },
  test: { portOffset: 20, dataDirectory: path.join(OUTPUT_DIRECTORY, 'test-stack') },
};

const localSettingsPath = path.join(ROOT_DIRECTORY, '.env.local');
if (existsSync(localSettingsPath)) process.loadEnvFile(localSettingsPath);

/**
 * The addresses and data directory of a stack. The two stacks share nothing, so tests can run
 * beside `npm run dev`.
 * @param {'dev'|'test'} name
 */
export function getStackSettings(name) {
  const { portOffset, dataDirectory } = STACKS[name];
  const basePort = Number(process.env.PORCHLIGHT_BASE_PORT ?? DEFAULT_BASE_PORT) + portOffset;
  const host = name === 'dev' ? process.env.PORCHLIGHT_HOST : undefined;
  return { name, dataDirectory, ...getAddresses({ basePort, host }) };
}
