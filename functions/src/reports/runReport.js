import { logger } from 'firebase-functions';
import { PDF_MIME_TYPE } from '../../domain/media.js';
import { createStorageKey, parseStorageKey } from '../../domain/storageKeys.js';
import { createSummary, loadReportContent } from './loadReportContent.js';
import { loadReportImages } from './loadReportImages.js';
import { createFailureFields, finishRun, startRun } from './reportRuns.js';

function getPdfKey({ tenantId, viewingId, runNumber }) {
  return createStorageKey({ kind: 'report', ownerId: tenantId, viewingId, fileId: runNumber });
}

/** Removes the PDFs of earlier runs, including any that a crashed run never published. */
async function removeOlderPdfs({ objectStore }, run) {
  const pdfKey = getPdfKey(run);
  const storedKeys = await objectStore.listKeys(pdfKey.slice(0, pdfKey.lastIndexOf('/') + 1));
  const olderKeys = storedKeys.filter(
    (key) => Number(parseStorageKey(key)?.fileId) < run.runNumber,
  );
  await Promise.all(olderKeys.map((key) => objectStore.remove(key)));
}

/** Renders and stores the PDF, and returns the report's new fields, for success or for failure. */
async function attemptRun(context, run) {
  let failureCode = 'report-data-unavailable';
  try {
    const content = await loadReportContent(context, run);
    failureCode = 'report-storage-unavailable';
    const imageBytes = await loadReportImages(context, content);

    failureCode = 'report-render-failed';
    const { renderReport } = await import('./pdf/renderReport.js');
    const pdfBytes = await renderReport(content, imageBytes);

    failureCode = 'report-storage-unavailable';
    const pdfKey = getPdfKey(run);
    await context.objectStore.put(pdfKey, pdfBytes, PDF_MIME_TYPE);
    return { state: 'ready', pdfKey, summaryJson: createSummary(content), dueAt: null };
  } catch (error) {
    logger.error(`Attempt ${run.attemptCount} of report ${run.id} failed`, error);
    return createFailureFields(run, failureCode, context.getNow());
  }
}

/** Makes one attempt at a pending report that is due. */
export async function runReport(context, reportId) {
  const run = await startRun(context, reportId);
  if (!run) return;

  const fields = await attemptRun(context, run);
  const isCurrent = await finishRun(context, run, fields);
  if (fields.state !== 'ready') return;
  if (isCurrent) await removeOlderPdfs(context, run);
  else await context.objectStore.remove(fields.pdfKey);
}
