import { getReportId } from '../../domain/reports.js';
import { getRecord } from '../core/documents.js';

/**
 * The fields that request a new run. `dueAt` is when the report next needs the server: the start
 * of a pending run, or the timeout of a generating one. It is null once ready or failed.
 */
export function createPendingFields(dueAt) {
  return { state: 'pending', attemptCount: 0, failureCode: null, dueAt: new Date(dueAt) };
}

/**
 * Creates one pending report for each tenant who joined. Only writes, so call it after the reads
 * of the transaction that ends the viewing.
 * @param {object} viewing The viewing record, with `startedAt` and `endedAt` in epoch milliseconds.
 */
export function queueReports(context, transaction, viewing) {
  const now = context.getNow();
  const tenantIds = viewing.joinedTenantIds.filter(
    (tenantId) => viewing.participants[tenantId]?.isDeleted !== true,
  );

  for (const tenantId of tenantIds) {
    transaction.create(context.firestore.doc(`reports/${getReportId(viewing.id, tenantId)}`), {
      viewingId: viewing.id,
      tenantId,
      hostId: viewing.hostId,
      propertyId: viewing.propertyId,
      property: viewing.property,
      host: viewing.host,
      // A viewing holds first names only. The first run copies the full profile.
      tenant: {
        displayName: viewing.participants[tenantId]?.firstName ?? 'Tenant',
        avatarKey: null,
        isDeleted: false,
      },
      viewedAt: new Date(viewing.startedAt),
      endedAt: new Date(viewing.endedAt),
      pdfKey: null,
      summaryJson: null,
      runNumber: 0,
      createdAt: new Date(now),
      ...createPendingFields(now),
    });
  }
}

/**
 * Requests a new PDF and supersedes any run in flight. The current PDF stays readable meanwhile.
 * Does nothing when the report does not exist.
 */
export async function requestReportRegeneration(context, reportId, dueAt = context.getNow()) {
  const reference = context.firestore.doc(`reports/${reportId}`);
  await context.firestore.runTransaction(async (transaction) => {
    const report = await getRecord(reference, transaction);
    if (report) transaction.update(reference, createPendingFields(dueAt));
  });
}
