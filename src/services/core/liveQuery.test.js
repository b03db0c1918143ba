import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, jest, test } from '@jest/globals';
import { createStore } from 'zustand/vanilla';
import { createLiveQuery } from './liveQuery.js';

function createFixture({ cachedData, isOnline = true } = {}) {
  const entries = new Map(cachedData ? [['list', { data: cachedData }]] : []);
  const unsubscribe = jest.fn();
  const listen = jest.fn(() => unsubscribe);
  const liveQuery = createLiveQuery({
    storageKey: 'list',
    storage: {
      get: async (key) => entries.get(key) ?? null,
      set: async (key, value) => entries.set(key, value),
      remove: async (key) => entries.delete(key),
    },
    network: createStore(() => ({ isOnline })),
    listen,
    readSnapshot: (snapshot) => snapshot.records,
  });

  return {
    liveQuery,
    entries,
    listen,
    unsubscribe,
    emitSnapshot: (records, metadata = {}) =>
      listen.mock.lastCall[0]({ records, empty: records.length === 0, metadata }),
    emitError: (error) => listen.mock.lastCall[1](error),
  };
}

async function subscribeToFixture(options) {
  const fixture = createFixture(options);
  fixture.liveQuery.subscribe(() => {});
  await flushPromises();
  return fixture;
}

test('shows the cached data before the first snapshot', async () => {
  const { liveQuery } = await subscribeToFixture({ cachedData: ['loft'] });
  expect(liveQuery.getState()).toMatchObject({
    status: 'ready',
    data: ['loft'],
    isFromCache: true,
  });
});

test('mirrors a server-confirmed snapshot', async () => {
  const { entries, emitSnapshot } = await subscribeToFixture();
  emitSnapshot(['cottage']);
  expect(entries.get('list')).toEqual({ data: ['cottage'] });
});

test('keeps the cached data when the SDK reports an empty offline snapshot', async () => {
  const { liveQuery, emitSnapshot } = await subscribeToFixture({ cachedData: ['loft'] });
  emitSnapshot([], { fromCache: true });
  expect(liveQuery.getState().data).toEqual(['loft']);
});

test('is offline, not empty, without a connection or a cache', async () => {
  const { liveQuery } = await subscribeToFixture({ isOnline: false });
  expect(liveQuery.getState().status).toBe('offline');
});

test('does not replace server data with a cache read that finishes later', async () => {
  const { liveQuery, emitSnapshot } = createFixture({ cachedData: ['loft'] });
  liveQuery.subscribe(() => {});
  emitSnapshot(['cottage']);
  await flushPromises();
  expect(liveQuery.getState().data).toEqual(['cottage']);
});

test('removes the cached data when access is denied', async () => {
  const { entries, emitError } = await subscribeToFixture({ cachedData: ['loft'] });
  emitError({ code: 'permission-denied', message: 'denied' });
  expect(entries.has('list')).toBe(false);
});

test('shares one listener between subscribers', async () => {
  const { liveQuery, listen } = await subscribeToFixture();
  liveQuery.subscribe(() => {});
  expect(listen).toHaveBeenCalledTimes(1);
});

test('keeps listening while one subscriber remains', async () => {
  const { liveQuery, unsubscribe } = await subscribeToFixture();
  const removeSecondSubscriber = liveQuery.subscribe(() => {});
  removeSecondSubscriber();
  expect(unsubscribe).not.toHaveBeenCalled();
});

test('stops listening when the last subscriber leaves', () => {
  const { liveQuery, unsubscribe } = createFixture();
  const removeSubscriber = liveQuery.subscribe(() => {});
  removeSubscriber();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
