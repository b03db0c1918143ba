import { expect, test } from '@jest/globals';
import { addIndexes, findMissingIndexes } from './indexCoverage.js';

const EMPTY_FILE = { indexes: [], fieldOverrides: [] };
const hostField = { fieldPath: 'hostId', order: 'ASCENDING' };

function createIndex(fields, queryScope = 'COLLECTION') {
  return { collectionGroup: 'viewings', queryScope, fields };
}

const ascendingIndex = createIndex([hostField, { fieldPath: 'startsAt', order: 'ASCENDING' }]);
const descendingIndex = createIndex([hostField, { fieldPath: 'startsAt', order: 'DESCENDING' }]);
const collectionGroupIndex = createIndex([hostField], 'COLLECTION_GROUP');

test('reports an undeclared composite index once', () => {
  expect(findMissingIndexes([ascendingIndex, ascendingIndex], EMPTY_FILE)).toEqual([
    ascendingIndex,
  ]);
});

test('does not accept an index in the other direction', () => {
  const indexFile = { ...EMPTY_FILE, indexes: [ascendingIndex] };

  expect(findMissingIndexes([descendingIndex], indexFile)).toEqual([descendingIndex]);
});

test('needs no declaration for one field of one collection', () => {
  expect(findMissingIndexes([createIndex([hostField])], EMPTY_FILE)).toEqual([]);
});

test('needs a declaration for one field across a collection group', () => {
  expect(findMissingIndexes([collectionGroupIndex], EMPTY_FILE)).toEqual([collectionGroupIndex]);
});

test('reports nothing once the missing indexes are added', () => {
  const usedIndexes = [ascendingIndex, collectionGroupIndex];

  expect(findMissingIndexes(usedIndexes, addIndexes(EMPTY_FILE, usedIndexes))).toEqual([]);
});
