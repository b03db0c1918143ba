import { getReportId } from '../../domain/reports.js';
import { MINUTE_MS } from '../../domain/time.js';
import { defineTrigger } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { requestReportRegeneration } from './queueReports.js';

export const REGENERATION_RATE_LIMIT = { maxCount: 20, windowMs: MINUTE_MS };

/** Now, or the end of the rate limit's window: an edit over the limit is deferred, never lost. */
async function getDueAt(context, userId) {
  try {
    await consumeRateLimit(context, {
      userId,
      name: 'regenerateReport',
      ...REGENERATION_RATE_LIMIT,
    });
    return context.getNow();
  } catch (error) {
    if (error.code !== 'rate-limited') throw error;
    return error.details.resetsAt;
  }
}

/** Regenerates a tenant's report when they add, change or clear an answer after the end. */
export const regenerateAfterAnswer = defineTrigger({
  document: 'answers/{answerId}',
  event: 'written',

  async execute({ context, before, after }) {
    if (before?.value === after?.value) return;
    const { viewingId, tenantId } = after ?? before;
    const reportId = getReportId(viewingId, tenantId);
    const report = await getRecord(context.firestore.doc(`reports/${reportId}`));
    // A pending report has not read its answers yet, so its run will include this one.
    if (!report || report.state === 'pending') return;
    await requestReportRegeneration(context, reportId, await getDueAt(context, tenantId));
  },
});
