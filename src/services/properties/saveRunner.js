import { listLocalItems } from '../../../functions/domain/propertyDrafts.js';

const COMMIT_RETRY_DELAY_MS = 3000;
// `aborted` and `failed-precondition` mean that another write to the property came first.
const TRANSIENT_ERROR_CODES = ['network', 'aborted', 'failed-precondition'];

/**
 * Carries out every requested save, outside any screen: queues the draft's local files, and commits
 * once all of them are uploaded. It keeps no progress of its own, but derives the next step from
 * the stored drafts and the upload queue, so a restart continues where the app stopped.
 */
export function createSaveRunner(
  { uploadQueue, network, commitDraft },
  { draftStore, onCommitted },
) {
  const commits = new Map();
  const enqueuingKeys = new Set();
  let unsubscribers = [];
  let retryTimeout = null;

  async function recordFailure(propertyId, { code, details }) {
    const error = { code: code === 'permission-denied' ? 'property-save-refused' : code, details };
    await draftStore.updateDraft(propertyId, (draft) => ({
      ...draft,
      save: draft.save && { ...draft.save, error },
    }));
  }

  async function runCommit(draft, uploads) {
    let nextStepDelayMs = 0;
    try {
      const propertyFields = await commitDraft(draft, uploads);
      // A draft that was edited during the commit still holds unsaved work.
      const isUnchanged = draftStore.getDraft(draft.propertyId) === draft;
      if (isUnchanged) await onCommitted(draft, propertyFields);
    } catch (error) {
      if (TRANSIENT_ERROR_CODES.includes(error.code)) nextStepDelayMs = COMMIT_RETRY_DELAY_MS;
      else await recordFailure(draft.propertyId, error);
    }
    commits.delete(draft.propertyId);
    if (unsubscribers.length === 0) return;
    clearTimeout(retryTimeout);
    retryTimeout = setTimeout(advanceSaves, nextStepDelayMs);
  }

  async function enqueueItem(propertyId, { storageKey, localFile }) {
    enqueuingKeys.add(storageKey);
    await uploadQueue
      .enqueue({ storageKey, file: localFile, groupId: propertyId })
      .catch((error) => recordFailure(propertyId, error));
    enqueuingKeys.delete(storageKey);
  }

  function advanceSave(draft) {
    const { propertyId } = draft;
    const { uploads } = uploadQueue.getState();
    const localItems = listLocalItems(draft);
    localItems
      .filter(({ storageKey }) => !uploads[storageKey] && !enqueuingKeys.has(storageKey))
      .forEach((item) => enqueueItem(propertyId, item));

    const canCommit =
      localItems.every(({ storageKey }) => uploads[storageKey]?.status === 'uploaded') &&
      !draftStore.getState().imports[propertyId]?.isRunning &&
      !commits.has(propertyId) &&
      network.getState().isOnline;
    if (canCommit) commits.set(propertyId, runCommit(draft, uploads));
  }

  function advanceSaves() {
    if (!uploadQueue.getState().isRestored) return;
    Object.values(draftStore.getState().drafts)
      .filter((draft) => draft.save && !draft.save.error)
      .forEach(advanceSave);
  }

  return {
    start() {
      unsubscribers = [draftStore, uploadQueue, network].map((store) =>
        store.subscribe(advanceSaves),
      );
      advanceSaves();
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
      clearTimeout(retryTimeout);
    },

    async waitForCommit(propertyId) {
      await commits.get(propertyId);
    },
  };
}
