import { parseStorageKey } from '../../domain/storageKeys.js';
import { defineTrigger } from '../core/definitions.js';
import { listRecords } from '../core/documents.js';
import { requestReportRegeneration } from './queueReports.js';

/** Regenerates the reports that print a screenshot whose file arrives after the end. */
export const regenerateAfterUpload = defineTrigger({
  document: 'uploads/{fileId}',
  event: 'created',

  async execute({ context, after: upload }) {
    const file = parseStorageKey(upload.storageKey);
    if (file?.kind !== 'screenshot') return;

    const reports = await listRecords(
      context.firestore.collection('reports').where('viewingId', '==', file.viewingId),
    );
    await Promise.all(
      reports
        .filter((report) => [report.tenantId, report.hostId].includes(file.ownerId))
        .map((report) => requestReportRegeneration(context, report.id)),
    );
  },
});
