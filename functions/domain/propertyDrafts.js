import { FLOORPLAN_MAX_COUNT, PHOTO_MAX_COUNT } from './media.js';
import { formatRentInput } from './rent.js';
import { createStorageKey } from './storageKeys.js';

/**
 * @typedef {object} DraftItem A photo or floorplan in the editor.
 * @property {string} id
 * @property {'photo'|'floorplan'} kind
 * @property {string} storageKey
 * @property {string} mimeType
 * @property {number} sizeBytes
 * @property {number|null} pageCount
 * @property {string|null} roomTag
 * @property {string|null} name
 * @property {object|null} localFile Null for a file that the stored property already has.
 *
 * @typedef {object} PropertyDraft The editor's work, kept on the device until it is saved.
 * @property {string} propertyId
 * @property {string|null} storedStatus The status when editing began; null for a new property.
 * @property {object} values The form's values, as typed.
 * @property {DraftItem[]} items The order within each kind is the display order.
 * @property {DraftItem[]} removedItems Kept for Undo, and for deletion when the draft ends.
 * @property {string} initialContent `values` and `items` when editing began, serialised.
 * @property {{status: string, error: object|null}|null} save The requested save, until it commits.
 */

export const MAX_COUNT_BY_KIND = { photo: PHOTO_MAX_COUNT, floorplan: FLOORPLAN_MAX_COUNT };

const EMPTY_VALUES = {
  title: '',
  addressText: '',
  rentAmount: '',
  currencyCode: '',
  rentPeriod: 'month',
  bedrooms: 1,
  bathrooms: 1,
  description: '',
};

function serializeContent({ values, items }) {
  const fieldValues = Object.keys(EMPTY_VALUES).map((field) => values[field]);
  const itemValues = Object.keys(MAX_COUNT_BY_KIND)
    .flatMap((kind) => listItems({ items }, kind))
    .map(({ id, roomTag, name }) => [id, roomTag, name]);
  return JSON.stringify([fieldValues, itemValues]);
}

function createDraft(fields) {
  return { ...fields, removedItems: [], initialContent: serializeContent(fields), save: null };
}

export function createEmptyDraft({ propertyId, currencyCode }) {
  const values = { ...EMPTY_VALUES, currencyCode };
  return createDraft({ propertyId, storedStatus: null, values, items: [] });
}

export function createDraftFromProperty(property, { photos, floorplans }) {
  const storedValues = Object.keys(EMPTY_VALUES).map((field) => [field, property[field]]);
  return createDraft({
    propertyId: property.id,
    storedStatus: property.status,
    values: {
      ...Object.fromEntries(storedValues),
      rentAmount: formatRentInput(property.rentAmount),
    },
    items: [...photos, ...floorplans].map((record) => ({ ...record, localFile: null })),
  });
}

export function createLocalItem({ ownerId, propertyId, kind, localFile }) {
  return {
    id: localFile.id,
    kind,
    storageKey: createStorageKey({ kind, ownerId, propertyId, fileId: localFile.id }),
    mimeType: localFile.mimeType,
    sizeBytes: localFile.sizeBytes,
    pageCount: null,
    roomTag: null,
    name: kind === 'floorplan' ? localFile.name : null,
    localFile,
  };
}

export function listItems(draft, kind) {
  return draft.items.filter((item) => item.kind === kind);
}

export function listLocalItems(draft) {
  return draft.items.filter((item) => item.localFile !== null);
}

export function getFreeSlotCount(draft, kind) {
  return MAX_COUNT_BY_KIND[kind] - listItems(draft, kind).length;
}

export function isPhotoMissing(draft, status) {
  return status === 'active' && listItems(draft, 'photo').length === 0;
}

/** Whether the draft holds anything that the server does not have. */
export function hasUnsavedWork(draft) {
  return draft.save !== null || serializeContent(draft) !== draft.initialContent;
}

function excludeItem(items, itemId) {
  return items.filter((item) => item.id !== itemId);
}

/**
 * Puts `item` at `index` among the items of its kind, whether it is new, removed or elsewhere in
 * the list. A full list stays as it is.
 */
export function insertItem(draft, item, index = Infinity) {
  const siblings = excludeItem(listItems(draft, item.kind), item.id);
  if (siblings.length >= MAX_COUNT_BY_KIND[item.kind]) return draft;
  const otherItems = draft.items.filter(({ kind }) => kind !== item.kind);
  return {
    ...draft,
    items: [...siblings.slice(0, index), item, ...siblings.slice(index), ...otherItems],
    removedItems: excludeItem(draft.removedItems, item.id),
  };
}

export function updateItem(draft, itemId, changes) {
  const items = draft.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
  return { ...draft, items };
}

/** Removing the last photo withdraws a pending "Save as active", which could no longer commit. */
export function removeItem(draft, item) {
  const nextDraft = {
    ...draft,
    items: excludeItem(draft.items, item.id),
    removedItems: [...excludeItem(draft.removedItems, item.id), item],
  };
  return isPhotoMissing(nextDraft, draft.save?.status) ? { ...nextDraft, save: null } : nextDraft;
}

/** `newItem` takes the index and the room tag of `oldItem`. */
export function replaceItem(draft, oldItem, newItem) {
  return {
    ...updateItem(draft, oldItem.id, { ...newItem, roomTag: oldItem.roomTag }),
    removedItems: [...draft.removedItems, oldItem],
  };
}
