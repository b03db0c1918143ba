import { getRecord, listRecords } from '../core/documents.js';
import { createFailureFields } from './reportRuns.js';

const BATCH_MAX_COUNT = 200;

export function recoverReport({ firestore, getNow }, reportId) {
  const reference = firestore.doc(`reports/${reportId}`);
  return firestore.runTransaction(async (transaction) => {
    const report = await getRecord(reference, transaction);
    const now = getNow();
    if (report === null || report.dueAt === null || report.dueAt >= now) return;
    transaction.update(
      reference,
      report.state === 'generating'
        ? createFailureFields(report, 'report-timed-out', now)
        : { dueAt: new Date(now) },
    );
  });
}

/**
 * Sweep task for overdue reports. A crashed run counts as a failed attempt, and a pending report
 * gets a new `dueAt`. Either write triggers generateReport, so no report can crash the sweep.
 */
export async function recoverReports(context) {
  const overdueReports = await listRecords(
    context.firestore
      .collection('reports')
      .where('dueAt', '<', new Date(context.getNow()))
      .limit(BATCH_MAX_COUNT),
  );
  await Promise.all(overdueReports.map((report) => recoverReport(context, report.id)));
}
