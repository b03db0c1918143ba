function convertTimestamps(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([field, fieldValue]) => [field, convertTimestamps(fieldValue)]),
  );
}

/**
 * Converts a client or admin document snapshot to a JSON-safe record: the fields plus `id`, with
 * each Timestamp as epoch milliseconds. Returns null for a document that does not exist.
 */
export function toRecord(snapshot) {
  const fields = snapshot.data({ serverTimestamps: 'estimate' });
  return fields ? { id: snapshot.id, ...convertTimestamps(fields) } : null;
}
