import { expect, test } from '@jest/globals';
import { createThreadRows, searchThreadRows } from './threadList.js';

function buildThread(id, overrides) {
  return {
    id,
    landlordId: 'landlord',
    tenantId: 'me',
    landlord: { displayName: 'Zoë Hale', isDeleted: false },
    property: { title: 'Mews house', addressText: '14 Tallow Mews' },
    lastMessage: { senderId: 'landlord', body: 'The fitter comes on Friday' },
    lastMessageAt: 30,
    recentMessageTimes: { landlord: [10, 20, 30], me: [25] },
    ...overrides,
  };
}

function createRows(threads, { entries = [], readTimes = {} } = {}) {
  return createThreadRows({ threads, entries, readTimes, userId: 'me' });
}

test('lists the thread with the latest message first', () => {
  const rows = createRows([buildThread('older'), buildThread('newer', { lastMessageAt: 40 })]);

  expect(rows.map((row) => row.thread.id)).toEqual(['newer', 'older']);
});

test('leaves out a thread without messages', () => {
  expect(createRows([buildThread('a', { lastMessage: null, lastMessageAt: null })])).toEqual([]);
});

test('previews a first message that is still queued', () => {
  const thread = buildThread('a', { lastMessage: null, lastMessageAt: null });
  const entries = [{ status: 'sending', queuedAt: 5, fields: { threadId: 'a', body: 'Hello' } }];

  expect(createRows([thread], { entries })[0].latestMessage.body).toBe('Hello');
});

test('flags a thread with a failed message behind newer ones', () => {
  const entries = [{ status: 'failed', queuedAt: 5, fields: { threadId: 'a', body: 'Hello' } }];

  expect(createRows([buildThread('a')], { entries })[0].hasUndelivered).toBe(true);
});

test.each([
  ['no read marker', {}, 3],
  ['a marker at the second message', { a: 20 }, 1],
  ['a marker at the last message', { a: 30 }, 0],
  ['markers still loading', null, 0],
])('counts only the other member’s unread messages with %s', (_, readTimes, expectedCount) => {
  expect(createRows([buildThread('a')], { readTimes })[0].unreadCount).toBe(expectedCount);
});

test('counts nothing as unread from a deleted member', () => {
  const thread = buildThread('a', { landlord: { displayName: 'Deleted user', isDeleted: true } });

  expect(createRows([thread])[0].unreadCount).toBe(0);
});

test.each([
  ['zoe', 1],
  ['MEWS hale', 1],
  ['fitter', 1],
  ['  ', 1],
  ['loft', 0],
])('searching for "%s" finds %i threads', (searchText, expectedCount) => {
  expect(searchThreadRows(createRows([buildThread('a')]), searchText)).toHaveLength(expectedCount);
});
