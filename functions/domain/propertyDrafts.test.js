import { describe, expect, test } from '@jest/globals';
import { buildDraft, buildLocalItem } from '../../tests/fixtures/propertyDrafts.js';
import {
  createEmptyDraft,
  hasUnsavedWork,
  insertItem,
  listItems,
  removeItem,
  replaceItem,
  updateItem,
} from './propertyDrafts.js';

const listPhotoIds = (draft) => listItems(draft, 'photo').map((item) => item.id);
const ACTIVE_SAVE = { status: 'active', error: null };

describe('insertItem', () => {
  test.each([
    [2, 0, ['c', 'a', 'b']],
    [0, 1, ['b', 'a', 'c']],
    [0, 2, ['b', 'c', 'a']],
  ])('moves the photo at %d to %d', (fromIndex, toIndex, expectedIds) => {
    const draft = buildDraft({ photoIds: ['a', 'b', 'c'] });

    expect(listPhotoIds(insertItem(draft, draft.items[fromIndex], toIndex))).toEqual(expectedIds);
  });

  test('counts the index among photos only', () => {
    const draft = insertItem(buildDraft({ photoIds: ['a'] }), buildLocalItem('plan', 'floorplan'));

    expect(listPhotoIds(insertItem(draft, buildLocalItem('b'), 1))).toEqual(['a', 'b']);
  });

  test('undoes a removal', () => {
    const draft = buildDraft({ photoIds: ['a', 'b', 'c'] });

    expect(insertItem(removeItem(draft, draft.items[1]), draft.items[1], 1)).toEqual(draft);
  });

  test('adds nothing to a full list', () => {
    const draft = buildDraft({ photoIds: [...'abcdefghijklmnopqrst'] });

    expect(insertItem(draft, buildLocalItem('u'))).toBe(draft);
  });

  test('reorders a full list', () => {
    const draft = buildDraft({ photoIds: [...'abcdefghijklmnopqrst'] });

    expect(listPhotoIds(insertItem(draft, draft.items[19], 0))[0]).toBe('t');
  });
});

describe('removeItem', () => {
  test('withdraws Save as active with the last photo', () => {
    const draft = { ...buildDraft({ photoIds: ['a'] }), save: ACTIVE_SAVE };

    expect(removeItem(draft, draft.items[0]).save).toBeNull();
  });

  test('keeps Save as active while a photo remains', () => {
    const draft = { ...buildDraft({ photoIds: ['a', 'b'] }), save: ACTIVE_SAVE };

    expect(removeItem(draft, draft.items[0]).save).toEqual(ACTIVE_SAVE);
  });
});

test('replaceItem keeps the index and room tag, and marks the old photo as removed', () => {
  const draft = updateItem(buildDraft({ photoIds: ['a', 'b'] }), 'a', { roomTag: 'kitchen' });

  expect(replaceItem(draft, draft.items[0], buildLocalItem('cropped'))).toMatchObject({
    items: [{ id: 'cropped', roomTag: 'kitchen' }, { id: 'b' }],
    removedItems: [{ id: 'a' }],
  });
});

describe('hasUnsavedWork', () => {
  const draft = buildDraft({ photoIds: ['a', 'b'] });

  test.each([
    ['an empty draft', createEmptyDraft({ propertyId: 'home', currencyCode: 'GBP' })],
    ['an untouched draft', draft],
    ['a removal that was undone', insertItem(removeItem(draft, draft.items[0]), draft.items[0], 0)],
  ])('is false for %s', (_, candidate) => {
    expect(hasUnsavedWork(candidate)).toBe(false);
  });

  test.each([
    ['a changed value', { ...draft, values: { ...draft.values, bedrooms: 3 } }],
    ['a changed order', insertItem(draft, draft.items[1], 0)],
    ['a changed room tag', updateItem(draft, 'a', { roomTag: 'study' })],
    ['a pending save', { ...draft, save: ACTIVE_SAVE }],
  ])('is true for %s', (_, candidate) => {
    expect(hasUnsavedWork(candidate)).toBe(true);
  });
});
