function toQueuedRecord(entry) {
  return {
    id: entry.documentId,
    [entry.timestampField]: entry.queuedAt,
    ...entry.fields,
    sendState: entry.status,
    entryId: entry.entryId,
  };
}

/** The outbox entries of `collectionName` whose fields include `filter`. */
export function selectEntries(entries, collectionName, filter) {
  return entries.filter(
    (entry) =>
      entry.collectionName === collectionName &&
      Object.entries(filter).every(([field, value]) => entry.fields[field] === value),
  );
}

/**
 * Applies outbox entries to the server's `records`. A record that comes from an entry has
 * `sendState` and `entryId`; a record without `sendState` is the server's. New ones go last.
 */
export function applyEntries(records, entries) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const entry of entries) {
    const record = recordsById.get(entry.documentId);
    if (entry.operation === 'delete') {
      recordsById.delete(entry.documentId);
    } else if (!record) {
      recordsById.set(entry.documentId, toQueuedRecord(entry));
    } else if (entry.operation === 'put') {
      recordsById.set(record.id, { ...toQueuedRecord(entry), createdAt: record.createdAt });
    }
  }
  return [...recordsById.values()];
}

/** Whether the outbox has stopped trying to send `record`. */
export function isUndelivered(record) {
  return record.sendState === 'failed' || record.sendState === 'refused';
}

/**
 * Sorts by `createdAt`, newest first. Records on their way to the server lead in queue order,
 * because they carry the device's time, which may be behind the server's.
 */
export function sortNewestFirst(records) {
  const isInTransit = (record) => record.sendState !== undefined && !isUndelivered(record);
  return [
    ...records.filter(isInTransit).reverse(),
    ...records
      .filter((record) => !isInTransit(record))
      .sort((first, second) => second.createdAt - first.createdAt),
  ];
}
