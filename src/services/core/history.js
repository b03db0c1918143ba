import { createStore } from 'zustand/vanilla';

/**
 * Joins the live latest page to the records loaded so far; both are newest first. If they do not
 * overlap, records may be missing between them, so the older ones are dropped and paged in again.
 */
function mergeLatestPage({ data: loadedRecords = [], hasOlder }, latestPage, pageSize) {
  // The records are immutable. Keeping their identity lets memoised rows skip rendering.
  const recordsById = new Map(loadedRecords.map((record) => [record.id, record]));
  const page = latestPage.map((record) => recordsById.get(record.id) ?? record);
  if (page.length < pageSize) return { data: page, hasOlder: false };

  const overlapIndex = loadedRecords.indexOf(page[pageSize - 1]);
  if (overlapIndex === -1) return { data: page, hasOlder: true };
  return { data: [...page, ...loadedRecords.slice(overlapIndex + 1)], hasOlder };
}

/**
 * A LiveQuery of immutable records, newest first, that grows backwards through `loadOlder()`.
 * Its state adds `hasOlder` and `olderStatus` (`idle`, `loading` or `error`).
 * @param {object} options
 * @param {import('./liveQuery.js').LiveQuery} options.latestPageQuery
 * @param {(oldestRecord: object) => Promise<object[]>} options.fetchOlderPage
 */
export function createHistory({ latestPageQuery, fetchOlderPage, pageSize }) {
  const store = createStore(() => ({ hasOlder: false, olderStatus: 'idle' }));

  function handleLatestPage(state) {
    const merged = state.data && mergeLatestPage(store.getState(), state.data, pageSize);
    store.setState({ ...state, ...merged });
  }

  function getOldestRecord() {
    const { data = [] } = store.getState();
    return data[data.length - 1];
  }

  handleLatestPage(latestPageQuery.getState());

  return {
    getState: store.getState,
    refresh: latestPageQuery.refresh,

    subscribe(listener) {
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromQuery = latestPageQuery.subscribe((state) => handleLatestPage(state));
      handleLatestPage(latestPageQuery.getState());
      return () => {
        unsubscribeFromStore();
        unsubscribeFromQuery();
      };
    },

    async loadOlder() {
      const { hasOlder, olderStatus } = store.getState();
      const cursor = getOldestRecord();
      if (!cursor || !hasOlder || olderStatus === 'loading') return;

      store.setState({ olderStatus: 'loading' });
      try {
        const page = await fetchOlderPage(cursor);
        const isCursorCurrent = getOldestRecord() === cursor;
        store.setState(({ data }) => ({
          olderStatus: 'idle',
          ...(isCursorCurrent && { data: [...data, ...page], hasOlder: page.length === pageSize }),
        }));
      } catch {
        store.setState({ olderStatus: 'error' });
      }
    },
  };
}
