import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createLocalContext } from '../functions/createLocalContext.js';
import { startNodeDevice } from '../node/startNodeDevice.js';
import { refreshDemoData, seedDemoData } from '../seed/index.js';
import { hasSavedData } from './emulators.js';

function getMarkerPath(settings) {
  return path.join(settings.dataDirectory, 'seeded');
}

/** False after an interrupted first start, whose partial data is then replaced. */
export function hasDemoData(settings) {
  return existsSync(getMarkerPath(settings)) && hasSavedData(settings);
}

/** Seeds an empty stack, or brings saved demo data up to date. */
export async function prepareDemoData(settings) {
  const stack = {
    context: createLocalContext(settings),
    startDevice: (login) => startNodeDevice({ addresses: settings, login }),
  };
  if (hasDemoData(settings)) return refreshDemoData(stack);

  await seedDemoData(stack);
  await writeFile(getMarkerPath(settings), '');
}
