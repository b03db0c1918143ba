import { createLocalContext } from '../../dev/functions/createLocalContext.js';
import { PROJECT_ID } from '../../dev/stack/addresses.js';
import { createProjectId, recordProjectId } from './projects.js';
import { stackSettings } from './stack.js';

/**
 * The handlers' context on the test stack, plus `setNow(epochMs)`, which fixes its clock.
 * @param {object} [options]
 * @param {boolean} [options.isIsolated] Use an empty project without triggers or deployed
 *   functions. A sweep task needs one, since it would act on the data of other tests.
 */
export function createTestContext({ isIsolated = false } = {}) {
  const projectId = isIsolated ? createProjectId() : PROJECT_ID;
  if (isIsolated) recordProjectId(projectId);
  let fixedNow = null;

  return {
    ...createLocalContext(stackSettings, projectId),
    getNow: () => fixedNow ?? Date.now(),
    setNow(epochMs) {
      fixedNow = epochMs;
    },
  };
}
