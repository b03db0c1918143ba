import { expect, jest, test } from '@jest/globals';
import { createStore } from 'zustand/vanilla';
import { createHistory } from './history.js';

const toRecords = (ids) => ids.map((id) => ({ id }));
const listIds = (history) => history.getState().data.map(({ id }) => id);

function subscribeToHistory(latestIds, fetchOlderPage = async () => []) {
  const latestPageQuery = createStore(() => ({ status: 'ready', data: toRecords(latestIds) }));
  const history = createHistory({ latestPageQuery, fetchOlderPage, pageSize: 2 });
  history.subscribe(() => {});
  return { history, setLatestPage: (ids) => latestPageQuery.setState({ data: toRecords(ids) }) };
}

test('has no older records when the latest page is not full', () => {
  const { history } = subscribeToHistory([1]);

  expect(history.getState().hasOlder).toBe(false);
});

test('appends older pages until a short one', async () => {
  const { history } = subscribeToHistory([3, 2], async ({ id }) => toRecords([id - 1]));

  await history.loadOlder();

  expect(listIds(history)).toEqual([3, 2, 1]);
  expect(history.getState().hasOlder).toBe(false);
});

test('keeps a record that a new one pushes out of the latest page', () => {
  const { history, setLatestPage } = subscribeToHistory([2, 1]);

  setLatestPage([3, 2]);

  expect(listIds(history)).toEqual([3, 2, 1]);
});

test('leaves no gap when more than a page arrives at once', () => {
  const { history, setLatestPage } = subscribeToHistory([2, 1]);

  setLatestPage([9, 8]);

  expect(listIds(history)).toEqual([9, 8]);
  expect(history.getState().hasOlder).toBe(true);
});

test('ignores an older page that no longer adjoins the loaded records', async () => {
  const { history, setLatestPage } = subscribeToHistory([4, 3], async () => toRecords([2, 1]));

  const loading = history.loadOlder();
  setLatestPage([9, 8]);
  await loading;

  expect(listIds(history)).toEqual([9, 8]);
});

test('requests an older page once while it is loading', async () => {
  const fetchOlderPage = jest.fn(async () => []);
  const { history } = subscribeToHistory([4, 3], fetchOlderPage);

  await Promise.all([history.loadOlder(), history.loadOlder()]);

  expect(fetchOlderPage).toHaveBeenCalledTimes(1);
});

test('keeps its records when an older page fails to load', async () => {
  const { history } = subscribeToHistory([4, 3], () => Promise.reject(new Error('Offline')));

  await history.loadOlder();

  expect(history.getState()).toMatchObject({ olderStatus: 'error', data: toRecords([4, 3]) });
});
