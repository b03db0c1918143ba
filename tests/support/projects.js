import { randomUUID } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from '../../dev/stack/addresses.js';
import { stackSettings } from './stack.js';

const PROJECT_LIST_PATH = path.join(stackSettings.dataDirectory, 'isolated-projects.txt');

/** An empty emulator project, in which no trigger fires. */
export function createProjectId() {
  return `demo-${randomUUID().slice(0, 13)}`;
}

/** Includes the queries of `projectId` in the index check. */
export function recordProjectId(projectId) {
  appendFileSync(PROJECT_LIST_PATH, `${projectId}\n`);
}

export function listProjectIds() {
  if (!existsSync(PROJECT_LIST_PATH)) return [PROJECT_ID];
  return [PROJECT_ID, ...readFileSync(PROJECT_LIST_PATH, 'utf8').trim().split('\n')];
}
