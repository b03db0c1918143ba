import { hasUnsavedWork, listItems } from './propertyDrafts.js';
import { parseRentAmount } from './rent.js';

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

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Keeps entries whose title or address contains every word, ignoring case and accents. */
export function searchEntries(entries, searchText) {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(({ property }) => {
    const text = normalizeText(`${property.title} ${property.addressText}`);
    return words.every((word) => text.includes(word));
  });
}

export function filterEntries(entries, filter) {
  return filter === 'all' ? entries : entries.filter(({ property }) => property.status === filter);
}
