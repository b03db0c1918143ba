import { createStore } from 'zustand/vanilla';
import { resetAttempts } from './entries.js';

const STORAGE_KEY = 'outbox';

/**
 * A store of `{ entries, isRestored }`, in queue order. Each change is written to `storage` as one
 * value before it is published, so the app can be killed at any moment without losing an entry.
 */
export function createEntryStore(storage) {
  const store = createStore(() => ({ entries: [], isRestored: false }));
  let isClosed = false;
  let previousUpdate = Promise.resolve();

  async function readEntries() {
    if (store.getState().isRestored) return store.getState().entries;
    return ((await storage.get(STORAGE_KEY)) ?? []).map(resetAttempts);
  }

  async function applyUpdate(getNextEntries) {
    const entries = getNextEntries(await readEntries());
    if (isClosed) return;
    await storage.set(
      STORAGE_KEY,
      entries.filter((entry) => entry.status !== 'sent'),
    );
    store.setState({ entries, isRestored: true });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Runs after every earlier update. If storage fails, it rejects and changes nothing. */
    update(getNextEntries) {
      const runUpdate = () => applyUpdate(getNextEntries);
      previousUpdate = previousUpdate.then(runUpdate, runUpdate);
      return previousUpdate;
    },

    /** Ignores later updates, since the user's next session owns the stored entries. */
    close() {
      isClosed = true;
    },
  };
}
