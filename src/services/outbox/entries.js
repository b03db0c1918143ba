/**
 * @typedef {object} OutboxWrite One change to one Firestore document.
 * @property {string} collectionName
 * @property {string} documentId
 * @property {'create'|'put'|'delete'} operation `create` is for a document that never changes.
 * @property {object} fields JSON-safe. For `delete`, only what identifies the parent record.
 * @property {'createdAt'|'updatedAt'} timestampField Receives the server's time.
 * @property {string} [groupId] Writes of one group are sent in order. Defaults to the document.
 * @property {boolean} [hasUpload] The upload queue holds its file, and counts it as unsent.
 * @property {number} [delayMs] Time in which a newer write may replace this one unsent.
 *
 * @typedef {OutboxWrite & {entryId: string, status: OutboxStatus, attemptCount: number,
 *   queuedAt: number, dueAt: number}} OutboxEntry
 * @typedef {'sending'|'sent'|'failed'|'refused'} OutboxStatus `failed` may be retried; `refused`
 *   was denied by the rules.
 */

/** The delays before the second and third attempts. Together they outlast a 10 s outage. */
export const RETRY_DELAYS_MS = [3000, 10_000];
const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;

/** A sent entry stays visible this long, which gives the query listener time to deliver it. */
const SENT_RETENTION_MS = 10_000;

export function isSameDocument(first, second) {
  return first.collectionName === second.collectionName && first.documentId === second.documentId;
}

export function createEntry(write, { entryId, now }) {
  return {
    ...write,
    groupId: write.groupId ?? `${write.collectionName}/${write.documentId}`,
    entryId,
    status: 'sending',
    attemptCount: 0,
    queuedAt: now,
    dueAt: now + (write.delayMs ?? 0),
  };
}

export function countUnsentEntries(entries) {
  return entries.filter((entry) => entry.status !== 'sent' && !entry.hasUpload).length;
}

/** The oldest `sending` entry of each group. A failed or refused entry does not block its group. */
export function getGroupHeads(entries) {
  const headsByGroupId = new Map();
  for (const entry of entries) {
    if (entry.status === 'sending' && !headsByGroupId.has(entry.groupId)) {
      headsByGroupId.set(entry.groupId, entry);
    }
  }
  return [...headsByGroupId.values()];
}

/** A deletion holds nothing to keep or to show: it is retried without limit, or dropped if denied. */
function applyDeletionError(entry, error, now) {
  if (error.code === 'permission-denied') return [];
  return { ...entry, dueAt: now + Math.max(...RETRY_DELAYS_MS) };
}

function applyWriteError(entry, error, now) {
  if (error.code === 'permission-denied') return { ...entry, status: 'refused' };
  const attemptCount = entry.attemptCount + 1;
  if (attemptCount === MAX_ATTEMPT_COUNT) return { ...entry, attemptCount, status: 'failed' };
  return { ...entry, attemptCount, dueAt: now + RETRY_DELAYS_MS[attemptCount - 1] };
}

/** `entries` after an attempt at `entryId`, which failed with `error` unless that is null. */
export function applyAttemptResult(entries, { entryId, error, now }) {
  return entries.flatMap((entry) => {
    if (entry.entryId !== entryId) return entry;
    if (error === null) return { ...entry, status: 'sent', dueAt: now + SENT_RETENTION_MS };
    const applyError = entry.operation === 'delete' ? applyDeletionError : applyWriteError;
    return applyError(entry, error, now);
  });
}

/** Attempts are counted per connection, so a new connection starts again without a delay. */
export function resetAttempts(entry) {
  return entry.status === 'sending' ? { ...entry, attemptCount: 0, dueAt: 0 } : entry;
}
