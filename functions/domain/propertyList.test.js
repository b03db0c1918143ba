import { describe, expect, test } from '@jest/globals';
import { buildDraft, buildPropertyRecord } from '../../tests/fixtures/propertyDrafts.js';
import { createEmptyDraft } from './propertyDrafts.js';
import { createPropertyEntries } from './propertyList.js';

const properties = [buildPropertyRecord()];
const changeValues = (draft, values) => ({ ...draft, values: { ...draft.values, ...values } });

function listEntries({ drafts = {}, upcomingViewings = [] }) {
  return createPropertyEntries({ properties, drafts, upcomingViewings });
}

describe('createPropertyEntries', () => {
  const emptyDraft = createEmptyDraft({ propertyId: 'new', currencyCode: 'GBP' });

  test('puts a draft that only the device has first, with what was typed so far', () => {
    const [entry] = listEntries({
      drafts: { new: changeValues(emptyDraft, { rentAmount: '1.2.' }) },
    });

    expect(entry).toMatchObject({
      isStored: false,
      property: { id: 'new', title: 'Untitled property', rentAmount: null, status: 'draft' },
    });
  });

  test('leaves out a draft with nothing in it', () => {
    expect(listEntries({ drafts: { new: emptyDraft } })).toHaveLength(1);
  });

  test('attaches a draft to its stored property instead of listing it twice', () => {
    const draft = changeValues(buildDraft(), { title: 'Renamed' });

    expect(listEntries({ drafts: { home: draft } })).toMatchObject([{ isStored: true, draft }]);
  });

  test('names the property’s soonest viewing', () => {
    const upcomingViewings = [
      { id: 'first', propertyId: 'other' },
      { id: 'second', propertyId: 'home' },
      { id: 'third', propertyId: 'home' },
    ];

    expect(listEntries({ upcomingViewings })[0].nextViewing.id).toBe('second');
  });
});
