import { anonymizePropertySummary, getAnonymousQuestionText } from '../../domain/account.js';
import { getUserPrefix } from '../../domain/storageKeys.js';
import { MINUTE_MS } from '../../domain/time.js';
import { DELETED_PERSON_SUMMARY } from '../../domain/users.js';
import { getRecord, listRecords } from '../core/documents.js';
import { createPendingFields, requestReportRegeneration } from '../reports/queueReports.js';
import { processInBatches, queryByField } from './queries.js';

/** Holds the next run back until the old PDFs are gone. */
const REGENERATION_DELAY_MS = 10 * MINUTE_MS;

function anonymizeSummary(summaryJson) {
  const answers = summaryJson.answers.map((answer) => ({
    ...answer,
    text: getAnonymousQuestionText(answer),
  }));
  return { ...summaryJson, answers };
}

function withdrawReport(context, reportId) {
  const reference = context.firestore.doc(`reports/${reportId}`);
  return context.firestore.runTransaction(async (transaction) => {
    const report = await getRecord(reference, transaction);
    if (!report) return;
    transaction.update(reference, {
      host: DELETED_PERSON_SUMMARY,
      property: anonymizePropertySummary(report.property),
      summaryJson: report.summaryJson && anonymizeSummary(report.summaryJson),
      pdfKey: null,
      ...createPendingFields(context.getNow() + REGENERATION_DELAY_MS),
    });
  });
}

/** Replaces the tenants' reports of the user's viewings with ones that show nothing of the user. */
export async function anonymizeReports(context, userId) {
  const reports = await listRecords(queryByField(context, 'reports', 'hostId', userId));
  // A withdrawn report without a PDF may be from an attempt that stopped before removing the old one.
  const outdatedReports = reports.filter((report) => !report.host.isDeleted || !report.pdfKey);

  await processInBatches(outdatedReports, async ({ id, tenantId, viewingId }) => {
    await withdrawReport(context, id);
    await context.objectStore.removePrefix(
      `${getUserPrefix(tenantId)}viewings/${viewingId}/reports/`,
    );
    await requestReportRegeneration(context, id);
  });
}
