import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { HOUR_MS } from '../../domain/time.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';
import { createPendingFields } from './queueReports.js';

/** Gives a failed report a new set of attempts. A report in any other state is left as it is. */
export const retryReport = defineCallable({
  inputSchema: z.strictObject({ reportId: idSchema }),
  rateLimit: { maxCount: 30, windowMs: HOUR_MS },

  async execute({ context, caller, input: { reportId } }) {
    const reference = context.firestore.doc(`reports/${reportId}`);
    await context.firestore.runTransaction(async (transaction) => {
      const report = await getRecord(reference, transaction);
      if (![report?.tenantId, report?.hostId].includes(caller.userId)) {
        throw new AppError('permission-denied', `User ${caller.userId} cannot read ${reportId}`);
      }
      if (report.state === 'failed') {
        transaction.update(reference, createPendingFields(context.getNow()));
      }
    });
  },
});
