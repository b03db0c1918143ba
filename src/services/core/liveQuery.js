import { createStore } from 'zustand/vanilla';
import { toAppError } from './errors.js';

/**
 * @typedef {object} LiveQueryState
 * @property {'loading'|'ready'|'offline'|'error'} status `offline` means no connection and no
 *   cached result.
 * @property {*} data Undefined unless `status` is `ready`.
 * @property {boolean} isFromCache The server has not confirmed `data` on this connection.
 * @property {Error|null} error
 *
 * @typedef {object} LiveQuery
 * @property {() => LiveQueryState} getState
 * @property {(listener: (state: LiveQueryState) => void) => () => void} subscribe Firestore is
 *   listened to while there is a subscriber.
 * @property {() => Promise<void>} refresh Listens again, and resolves on the first result or error.
 */

const LOADING_STATE = { status: 'loading', data: undefined, isFromCache: false, error: null };
const REFRESH_TIMEOUT_MS = 10_000;

/** @returns {LiveQuery} */
export function createLiveQuery({ storage, network, storageKey, listen, readSnapshot }) {
  const store = createStore(() => LOADING_STATE);
  let subscriberCount = 0;
  let unsubscribeFromFirestore = null;
  let isStopped = false;

  function markOffline() {
    if (store.getState().status === 'loading') store.setState({ status: 'offline' });
  }

  async function loadCachedData() {
    const entry = await storage.get(storageKey);
    if (!['loading', 'offline'].includes(store.getState().status)) return;
    if (entry) store.setState({ status: 'ready', data: entry.data, isFromCache: true });
    else if (!network.getState().isOnline) markOffline();
  }

  function handleSnapshot(snapshot) {
    // The SDK's own cache is in memory and partial: offline it reports any query as empty.
    if (snapshot.metadata.fromCache) {
      if (store.getState().status === 'ready') store.setState({ isFromCache: true });
      else if (snapshot.empty ?? !snapshot.exists()) markOffline();
      return;
    }
    const data = readSnapshot(snapshot);
    store.setState({ status: 'ready', data, isFromCache: false, error: null });
    if (!snapshot.metadata.hasPendingWrites) storage.set(storageKey, { data });
  }

  function handleError(error) {
    store.setState({ ...LOADING_STATE, status: 'error', error: toAppError(error) });
    if (error.code === 'permission-denied') storage.remove(storageKey);
  }

  function stopListening() {
    unsubscribeFromFirestore?.();
    unsubscribeFromFirestore = null;
  }

  function startListening() {
    stopListening();
    if (isStopped) return;
    if (store.getState().status !== 'ready') {
      store.setState(LOADING_STATE);
      loadCachedData();
    }
    unsubscribeFromFirestore = listen(handleSnapshot, handleError);
  }

  function subscribe(listener) {
    const unsubscribeFromStore = store.subscribe(listener);
    subscriberCount += 1;
    if (subscriberCount === 1) startListening();

    return () => {
      unsubscribeFromStore();
      subscriberCount -= 1;
      if (subscriberCount > 0) return;
      stopListening();
      store.setState(store.getState().status === 'ready' ? { isFromCache: true } : LOADING_STATE);
    };
  }

  function refresh() {
    if (subscriberCount === 0) return Promise.resolve();
    startListening();
    if (!network.getState().isOnline) return Promise.resolve();

    return new Promise((resolve) => {
      const timeout = setTimeout(finishRefresh, REFRESH_TIMEOUT_MS);
      const unsubscribe = store.subscribe((state) => {
        if (state.status !== 'loading' && !state.isFromCache) finishRefresh();
      });
      function finishRefresh() {
        clearTimeout(timeout);
        unsubscribe();
        resolve();
      }
    });
  }

  return {
    getState: store.getState,
    subscribe,
    refresh,
    stop() {
      isStopped = true;
      stopListening();
    },
  };
}
