import { SECOND_MS } from '../../domain/time.js';
import { createPersonSummary } from '../../domain/users.js';
import { getRecord } from '../core/documents.js';

/** The delay before each automatic retry. */
export const RETRY_DELAYS_MS = [1 * SECOND_MS, 3 * SECOND_MS, 9 * SECOND_MS];
/** Longer than generateReport's own timeout, so a run that exceeds it has crashed. */
export const RUN_TIMEOUT_MS = 150 * SECOND_MS;

/** The fields that follow a failed attempt of `report`: another attempt, or `failed`. */
export function createFailureFields(report, failureCode, now) {
  const retryDelayMs = RETRY_DELAYS_MS[report.attemptCount - 1];
  if (retryDelayMs === undefined) return { state: 'failed', failureCode, dueAt: null };
  return { state: 'pending', dueAt: new Date(now + retryDelayMs) };
}

/**
 * Moves a pending report that is due to `generating`, and returns its record, which identifies the
 * run. Returns null when there is nothing to do, such as for a trigger that is delivered twice.
 */
export function startRun({ firestore, getNow }, reportId) {
  const reference = firestore.doc(`reports/${reportId}`);
  return firestore.runTransaction(async (transaction) => {
    const report = await getRecord(reference, transaction);
    if (report?.state !== 'pending' || report.dueAt > getNow()) return null;

    const tenant = await getRecord(firestore.doc(`users/${report.tenantId}`), transaction);
    if (!tenant || tenant.deletionRequestedAt) {
      transaction.delete(reference);
      return null;
    }
    const fields = {
      state: 'generating',
      runNumber: report.runNumber + 1,
      attemptCount: report.attemptCount + 1,
      tenant: createPersonSummary(tenant),
    };
    transaction.update(reference, { ...fields, dueAt: new Date(getNow() + RUN_TIMEOUT_MS) });
    return { ...report, ...fields };
  });
}

/**
 * Writes `fields` and returns true, unless `run` has been superseded: by a request to regenerate,
 * by its timeout, or by the deletion of the report or of the host's account.
 */
export function finishRun({ firestore }, run, fields) {
  const reference = firestore.doc(`reports/${run.id}`);
  return firestore.runTransaction(async (transaction) => {
    const report = await getRecord(reference, transaction);
    const isCurrent =
      report?.state === 'generating' &&
      report.runNumber === run.runNumber &&
      report.host.isDeleted === run.host.isDeleted;
    if (isCurrent) transaction.update(reference, fields);
    return isCurrent;
  });
}
