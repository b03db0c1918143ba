import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'composerDrafts';

/** Text that has been typed but not sent; a store of `{ drafts, isRestored }` that is persisted. */
export function createComposerDrafts({ storage }) {
  const store = createStore(() => ({ drafts: {}, isRestored: false }));

  async function restoreDrafts() {
    const storedDrafts = await storage.get(STORAGE_KEY);
    store.setState(({ drafts }) => ({ drafts: { ...storedDrafts, ...drafts }, isRestored: true }));
  }

  store.subscribe(({ drafts, isRestored }) => {
    if (isRestored) storage.set(STORAGE_KEY, drafts);
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    start: restoreDrafts,

    /** A null `draft` removes it. */
    setDraft(draftKey, draft) {
      const drafts = { ...store.getState().drafts, [draftKey]: draft };
      if (draft === null) delete drafts[draftKey];
      store.setState({ drafts });
    },
  };
}
