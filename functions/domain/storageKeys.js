import { z } from 'zod';

const ID_PATTERN = '[\\w-]{1,128}';
const THUMBNAIL_SUFFIX = '.thumbnail';

/** A key names its owner and the property or viewing that decides who else may read the file. */
const KEY_TEMPLATES = {
  photo: 'users/{ownerId}/properties/{propertyId}/photos/{fileId}',
  floorplan: 'users/{ownerId}/properties/{propertyId}/floorplans/{fileId}',
  screenshot: 'users/{ownerId}/viewings/{viewingId}/screenshots/{fileId}',
  avatar: 'users/{ownerId}/avatar/{fileId}',
  historyPhoto: 'users/{ownerId}/viewings/{viewingId}/photos/{fileId}',
  report: 'users/{ownerId}/viewings/{viewingId}/reports/{fileId}',
};

export const STORAGE_KINDS = Object.keys(KEY_TEMPLATES);

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

const KEY_PARSERS = Object.entries(KEY_TEMPLATES).map(([kind, template]) => ({
  kind,
  fieldNames: template.match(PLACEHOLDER_PATTERN).map((placeholder) => placeholder.slice(1, -1)),
  pattern: new RegExp(`^${template.replace(PLACEHOLDER_PATTERN, `(${ID_PATTERN})`)}$`),
}));

/** Returns `{ kind, ownerId, fileId, propertyId?, viewingId? }`, or null for any other string. */
export function parseStorageKey(storageKey) {
  for (const { kind, fieldNames, pattern } of KEY_PARSERS) {
    const match = pattern.exec(storageKey);
    if (match) {
      const fields = fieldNames.map((fieldName, index) => [fieldName, match[index + 1]]);
      return { kind, ...Object.fromEntries(fields) };
    }
  }
  return null;
}

/** The inverse of `parseStorageKey`. Throws if a field that `kind` needs is missing or malformed. */
export function createStorageKey({ kind, ...fields }) {
  const storageKey = KEY_TEMPLATES[kind].replace(
    PLACEHOLDER_PATTERN,
    (placeholder, fieldName) => fields[fieldName] ?? placeholder,
  );
  if (parseStorageKey(storageKey)?.kind !== kind) {
    throw new Error(`Invalid ${kind} storage key: ${storageKey}`);
  }
  return storageKey;
}

export const storageKeySchema = z
  .string()
  .max(512)
  .refine((storageKey) => parseStorageKey(storageKey) !== null, 'Invalid storage key');

export function getThumbnailKey(storageKey) {
  return storageKey + THUMBNAIL_SUFFIX;
}

/** Returns the storage key that an object key (a file's or its thumbnail's) belongs to. */
export function getOriginalKey(objectKey) {
  return objectKey.endsWith(THUMBNAIL_SUFFIX)
    ? objectKey.slice(0, -THUMBNAIL_SUFFIX.length)
    : objectKey;
}

export function getUserPrefix(userId) {
  return `users/${userId}/`;
}

export function getPropertyPrefix({ ownerId, propertyId }) {
  return `${getUserPrefix(ownerId)}properties/${propertyId}/`;
}
