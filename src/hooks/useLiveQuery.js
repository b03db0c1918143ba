import { useMemo, useSyncExternalStore } from 'react';

const IDLE_STATE = { status: 'loading', data: undefined, isFromCache: false, error: null };

const IDLE_QUERY = {
  getState: () => IDLE_STATE,
  subscribe: () => () => {},
  refresh: async () => {},
};

/**
 * Subscribes to a LiveQuery and returns `{ status, data, isFromCache, error, refresh }`.
 * Pass null while a parameter of the query is unknown: the status stays `loading`.
 */
export function useLiveQuery(liveQuery) {
  const { subscribe, getState, refresh } = liveQuery ?? IDLE_QUERY;
  const state = useSyncExternalStore(subscribe, getState);
  return useMemo(() => ({ ...state, refresh }), [state, refresh]);
}
