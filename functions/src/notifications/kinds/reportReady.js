import { getThumbnailKey } from '../../../domain/storageKeys.js';
import { formatCount } from '../../../domain/text.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { getRecord, listRecords } from '../../core/documents.js';

function formatRating({ rating }) {
  return rating === null ? 'Not rated' : `${rating} out of 5`;
}

function formatSentiments({ positives, concerns }) {
  return `${formatCount(positives, 'positive')}, ${formatCount(concerns, 'concern')}`;
}

export const tenantReport = {
  setting: 'reportReady',
  delayMs: 0,

  async composeMail(context, { documentId }) {
    const report = await getRecord(context.firestore.doc(`reports/${documentId}`));
    if (!report?.summaryJson) return null;

    const { property, summaryJson } = report;
    return {
      subject: `Your report on ${property.title} is ready`,
      heading: 'Your viewing report is ready',
      paragraphs: [
        'Your comments, screenshots and answers are in one PDF, ready to share or to compare with other homes. You’ll find it under Reports.',
      ],
      photo:
        property.coverKey && (await context.objectStore.get(getThumbnailKey(property.coverKey))),
      details: [
        { label: 'Home', value: property.title },
        { label: 'Your rating', value: formatRating(summaryJson) },
        { label: 'Comments', value: formatSentiments(summaryJson) },
        { label: 'Screenshots', value: String(summaryJson.screenshotCount) },
      ],
      actionLabel: 'Open Porchlight',
    };
  },
};

/** The delay gathers the reports of all of a viewing's tenants into one e-mail. */
export const hostReports = {
  setting: 'reportReady',
  delayMs: MINUTE_MS,

  async composeMail(context, { documentId: viewingId }) {
    const query = context.firestore.collection('reports').where('viewingId', '==', viewingId);
    const reports = (await listRecords(query)).filter((report) => report.summaryJson);
    if (reports.length === 0) return null;

    const { title } = reports[0].property;
    const countText = formatCount(reports.length, 'report');
    return {
      subject: `${countText} ready for ${title}`,
      heading: `${countText} from your viewing`,
      paragraphs: [`Here’s what people thought of ${title}. Open the viewing to read it all.`],
      details: reports.map(({ tenant, summaryJson }) => ({
        label: formatRating(summaryJson),
        value: `${tenant.displayName}: ${formatSentiments(summaryJson)}`,
      })),
      actionLabel: 'Open Porchlight',
    };
  },
};
