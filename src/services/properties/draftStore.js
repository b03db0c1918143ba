import { createStore } from 'zustand/vanilla';

const STORAGE_KEY_PREFIX = 'propertyDraft:';

/**
 * A store of `{ isRestored, drafts, imports, lastSave, storageError }`. `drafts` and `imports` are
 * by property ID, and only `drafts` is kept in device storage.
 */
export function createDraftStore(storage) {
  const store = createStore(() => ({
    isRestored: false,
    drafts: {},
    imports: {},
    lastSave: null,
    storageError: null,
  }));

  function getDraft(propertyId) {
    return store.getState().drafts[propertyId] ?? null;
  }

  /** A full disk must not stop the editing, so the failure becomes state for the editor to show. */
  function putDraft(draft) {
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.propertyId]: draft } }));
    return storage.set(STORAGE_KEY_PREFIX + draft.propertyId, getDraft(draft.propertyId)).then(
      () => store.getState().storageError && store.setState({ storageError: null }),
      (storageError) => store.setState({ storageError }),
    );
  }

  return {
    ...store,
    getDraft,
    putDraft,

    /** Does nothing once the draft has been saved or discarded. */
    async updateDraft(propertyId, update) {
      const draft = getDraft(propertyId);
      if (draft) await putDraft(update(draft));
    },

    deleteDraft(propertyId) {
      const drafts = { ...store.getState().drafts };
      const imports = { ...store.getState().imports };
      delete drafts[propertyId];
      delete imports[propertyId];
      store.setState({ drafts, imports });
      return storage.remove(STORAGE_KEY_PREFIX + propertyId);
    },

    async restoreDrafts() {
      const storageKeys = await storage.listKeys(STORAGE_KEY_PREFIX);
      const storedDrafts = await Promise.all(storageKeys.map((key) => storage.get(key)));
      const drafts = Object.fromEntries(storedDrafts.map((draft) => [draft.propertyId, draft]));
      store.setState((state) => ({ isRestored: true, drafts: { ...drafts, ...state.drafts } }));
    },
  };
}
