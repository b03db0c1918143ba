import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format } from 'prettier';
import { listProjectIds } from '../../tests/support/projects.js';
import { stackSettings } from '../../tests/support/stack.js';
import { ROOT_DIRECTORY } from '../stack/settings.js';
import { addIndexes, describeIndex, findMissingIndexes, toIndex } from './indexCoverage.js';

const INDEX_FILE_PATH = path.join(ROOT_DIRECTORY, 'firestore.indexes.json');

async function listUsedIndexes(projectId) {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `${stackSettings.firestoreUrl}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The index report of ${projectId} returned ${response.status}`);
  const { reports = [] } = await response.json();
  return reports.map((report) => toIndex(report.index));
}

/**
 * Compares the queries that the test stack has executed with `firestore.indexes.json`, because the
 * emulator enforces no index. Resolves to whether the file covers them all.
 */
export async function checkIndexes({ shouldWrite }) {
  const usedIndexes = (await Promise.all(listProjectIds().map(listUsedIndexes))).flat();
  const indexFile = JSON.parse(await readFile(INDEX_FILE_PATH, 'utf8'));
  const missingIndexes = findMissingIndexes(usedIndexes, indexFile);
  if (missingIndexes.length === 0) {
    console.log('Every executed query has its index.');
    return true;
  }

  console.log(`${shouldWrite ? 'Added to' : 'Missing from'} firestore.indexes.json:`);
  missingIndexes.forEach((index) => console.log(`  ${describeIndex(index)}`));
  if (!shouldWrite) {
    console.log('Add them with: npm test -- --write-indexes');
    return false;
  }
  const text = JSON.stringify(addIndexes(indexFile, missingIndexes), null, 2);
  await writeFile(INDEX_FILE_PATH, await format(text, { parser: 'json' }));
  return true;
}
