import { hasUnsavedWork, listItems } from './propertyDrafts.js';
import { parseRentAmount } from './rent.js';
import { searchItems } from './search.js';

export const PROPERTY_FILTERS = ['all', 'active', 'draft', 'archived'];

function createDraftPreview(draft) {
  return {
    ...draft.values,
    id: draft.propertyId,
    title: draft.values.title.trim() || 'Untitled property',
    rentAmount: parseRentAmount(draft.values.rentAmount).amount ?? null,
    status: 'draft',
    coverKey: null,
    photoCount: listItems(draft, 'photo').length,
  };
}

/**
 * The entries of the Properties tab: `{ property, draft, isStored, nextViewing }`. Drafts that
 * exist only on the device come first, previewed as properties whose `rentAmount` may be null.
 * @param {object[]} options.upcomingViewings Soonest first.
 */
export function createPropertyEntries({ properties, drafts, upcomingViewings }) {
  const storedIds = new Set(properties.map((property) => property.id));
  const unsavedDrafts = Object.values(drafts).filter(hasUnsavedWork);

  const deviceEntries = unsavedDrafts
    .filter((draft) => !storedIds.has(draft.propertyId))
    .map((draft) => ({
      property: createDraftPreview(draft),
      draft,
      isStored: false,
      nextViewing: null,
    }));
  const storedEntries = properties.map((property) => ({
    property,
    draft: unsavedDrafts.find((draft) => draft.propertyId === property.id) ?? null,
    isStored: true,
    nextViewing: upcomingViewings.find((viewing) => viewing.propertyId === property.id) ?? null,
  }));
  return [...deviceEntries, ...storedEntries];
}

export function searchEntries(entries, searchText) {
  return searchItems(
    entries,
    searchText,
    ({ property }) => `${property.title} ${property.addressText}`,
  );
}

export function filterEntries(entries, filter) {
  return filter === 'all' ? entries : entries.filter(({ property }) => property.status === filter);
}
