import { expect, test } from '@jest/globals';
import { applyEntries, sortNewestFirst } from './outboxRecords.js';

function buildEntry(overrides) {
  return {
    entryId: 'entry',
    documentId: 'a',
    operation: 'create',
    status: 'sending',
    timestampField: 'createdAt',
    queuedAt: 50,
    fields: { text: 'queued' },
    ...overrides,
  };
}

const SERVER_RECORD = { id: 'a', text: 'stored', createdAt: 10 };

test('shows a queued document with its send state', () => {
  expect(applyEntries([], [buildEntry()])).toEqual([
    { id: 'a', text: 'queued', createdAt: 50, sendState: 'sending', entryId: 'entry' },
  ]);
});

test('shows a created document once, as sent, when the server already has it', () => {
  expect(applyEntries([SERVER_RECORD], [buildEntry()])).toEqual([SERVER_RECORD]);
});

test('shows a queued change in preference to the stored value', () => {
  const [record] = applyEntries([SERVER_RECORD], [buildEntry({ operation: 'put' })]);

  expect(record).toMatchObject({ text: 'queued', createdAt: 10, sendState: 'sending' });
});

test('hides a document whose deletion is queued', () => {
  expect(applyEntries([SERVER_RECORD], [buildEntry({ operation: 'delete' })])).toEqual([]);
});

test('sorts records in transit first even when the device clock is behind', () => {
  const records = [
    { id: 'stored', createdAt: 100 },
    { id: 'first queued', createdAt: 1, sendState: 'sending' },
    { id: 'second queued', createdAt: 2, sendState: 'sending' },
  ];

  expect(sortNewestFirst(records).map(({ id }) => id)).toEqual([
    'second queued',
    'first queued',
    'stored',
  ]);
});

test('keeps a failed record at the time it was written', () => {
  const records = [
    { id: 'newer', createdAt: 300 },
    { id: 'older', createdAt: 100 },
    { id: 'failed', createdAt: 200, sendState: 'failed' },
  ];

  expect(sortNewestFirst(records).map(({ id }) => id)).toEqual(['newer', 'failed', 'older']);
});
