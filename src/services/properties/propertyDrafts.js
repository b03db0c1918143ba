import { createStore } from 'zustand/vanilla';
import {
  createLocalItem,
  hasUnsavedWork,
  removeItem,
  replaceItem,
} from '../../../functions/domain/propertyDrafts.js';
import { createDraftImports } from './draftImports.js';
import { createDraftStore } from './draftStore.js';
import { createSaveRunner } from './saveRunner.js';

/** The editor's drafts and their saves. See `draftStore.js` for the state. */
export function createPropertyDraftService(dependencies) {
  const { storage, uploadQueue, localFiles, userId } = dependencies;
  const draftStore = createDraftStore(storage);
  const imports = createDraftImports(dependencies, draftStore);
  const saveRunner = createSaveRunner(dependencies, { draftStore, onCommitted: finishSave });
  const unsent = createStore(() => ({ count: 0 }));
  let isStopped = false;

  draftStore.subscribe(({ drafts }) => {
    const count = Object.values(drafts).filter(hasUnsavedWork).length;
    if (count !== unsent.getState().count) unsent.setState({ count });
  });

  /** The draft goes first: one that outlived its files could never be saved. */
  async function endDraft(draft, savedItems) {
    await draftStore.deleteDraft(draft.propertyId);
    for (const item of [...draft.items, ...draft.removedItems]) {
      if (!item.localFile) continue;
      if (savedItems.includes(item)) await uploadQueue.release(item.storageKey);
      else await uploadQueue.cancel(item.storageKey);
      await localFiles.remove(item.localFile);
    }
  }

  function finishSave(draft, { title, status }) {
    const { propertyId, storedStatus } = draft;
    const ending = endDraft(draft, draft.items);
    draftStore.setState({ lastSave: { propertyId, title, status, storedStatus } });
    return ending;
  }

  async function discardDraft(propertyId) {
    await saveRunner.waitForCommit(propertyId);
    const draft = draftStore.getDraft(propertyId);
    if (draft) await endDraft(draft, []);
  }

  async function discardIfUnchanged(propertyId) {
    const draft = draftStore.getDraft(propertyId);
    const isImporting = draftStore.getState().imports[propertyId]?.isRunning;
    if (draft && !isImporting && !hasUnsavedWork(draft)) await endDraft(draft, []);
  }

  function listUploads(propertyId) {
    return Object.values(uploadQueue.getState().uploads).filter(
      ({ groupId }) => groupId === propertyId,
    );
  }

  return {
    getState: draftStore.getState,
    getInitialState: draftStore.getInitialState,
    subscribe: draftStore.subscribe,
    unsent,
    updateDraft: draftStore.updateDraft,
    pickFiles: imports.pickFiles,
    dismissImportErrors: imports.dismissImportErrors,
    discardDraft,
    discardIfUnchanged,

    /** Stores `draft`, unless its property already has one. */
    async openDraft(draft) {
      if (!draftStore.getDraft(draft.propertyId)) await draftStore.putDraft(draft);
    },

    /** Typing withdraws a pending save, so that half a word is never committed. */
    async setValues(propertyId, values) {
      const draft = draftStore.getDraft(propertyId);
      const hasChanged = Object.keys(values).some(
        (field) => values[field] !== draft?.values[field],
      );
      if (draft && hasChanged) await draftStore.putDraft({ ...draft, values, save: null });
    },

    async removeItem(propertyId, item) {
      await draftStore.updateDraft(propertyId, (draft) => removeItem(draft, item));
      if (item.localFile) await uploadQueue.cancel(item.storageKey);
    },

    async replacePhoto(propertyId, photo, localFile) {
      const newPhoto = createLocalItem({ ownerId: userId, propertyId, kind: 'photo', localFile });
      await draftStore.updateDraft(propertyId, (draft) => replaceItem(draft, photo, newPhoto));
      if (photo.localFile) await uploadQueue.cancel(photo.storageKey);
    },

    /** Requests a save of the draft's valid values as `status`, and retries its failed uploads. */
    async saveDraft(propertyId, status) {
      const retries = listUploads(propertyId)
        .filter((upload) => upload.status === 'failed' && !upload.error.isPermanent)
        .map((upload) => uploadQueue.retry(upload.storageKey));
      const save = { status, error: null };
      await Promise.all([
        ...retries,
        draftStore.updateDraft(propertyId, (draft) => ({ ...draft, save })),
      ]);
    },

    /** Files that are already uploaded stay uploaded for the next save. */
    async stopSave(propertyId) {
      const unfinishedUploads = listUploads(propertyId).filter(
        ({ status }) => status !== 'uploaded',
      );
      await draftStore.updateDraft(propertyId, (draft) => ({ ...draft, save: null }));
      await Promise.all(unfinishedUploads.map((upload) => uploadQueue.cancel(upload.storageKey)));
    },

    async start() {
      const interruptedImport = await imports.getInterruptedImport();
      await draftStore.restoreDrafts();
      if (isStopped) return;
      // The import starts before the runner, which then waits for its files.
      const resuming = interruptedImport && imports.resumeImport(interruptedImport);
      saveRunner.start();
      await Promise.all(Object.keys(draftStore.getState().drafts).map(discardIfUnchanged));
      await resuming;
    },

    stop() {
      isStopped = true;
      saveRunner.stop();
    },
  };
}
