import { logger } from 'firebase-functions/logger';
import { AppError } from '../../domain/errors.js';
import {
  ABUSE_REASON_LABELS,
  abuseReportSchema,
  getOtherMember,
  RECENT_MESSAGE_COUNT,
} from '../../domain/messages.js';
import { idSchema } from '../../domain/schemas.js';
import { DAY_MS } from '../../domain/time.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord, listRecords } from '../core/documents.js';
import { sendMail } from '../mail/sendMail.js';

export const MAX_ABUSE_REPORTS_PER_DAY = 5;

async function quoteRecentMessages(context, thread) {
  const messages = await listRecords(
    context.firestore
      .collection('messages')
      .where('threadId', '==', thread.id)
      .orderBy('createdAt', 'desc')
      .limit(RECENT_MESSAGE_COUNT),
  );
  return messages.reverse().map(({ senderId, createdAt, body }) => {
    const sender = senderId === thread.landlordId ? 'Landlord' : 'Tenant';
    return `${sender}, ${new Date(createdAt).toUTCString()}: ${body}`;
  });
}

/** Mails the operator a report about the other member of a thread, with its latest messages. */
export const reportUser = defineCallable({
  inputSchema: abuseReportSchema.extend({ threadId: idSchema }),
  rateLimit: { maxCount: MAX_ABUSE_REPORTS_PER_DAY, windowMs: DAY_MS },

  async execute({ context, caller, input: { threadId, reason, details } }) {
    const thread = await getRecord(context.firestore.doc(`threads/${threadId}`));
    if (!thread?.memberIds.includes(caller.userId)) {
      throw new AppError('permission-denied', `The caller is not a member of thread ${threadId}`);
    }
    const reported = getOtherMember(thread, caller.userId);
    const quotes = await quoteRecentMessages(context, thread);

    await sendMail(context, {
      to: context.config.supportEmail,
      subject: `Reported ${reported.role}: ${ABUSE_REASON_LABELS[reason]}`,
      heading: `${reported.displayName} was reported`,
      paragraphs: [
        details ? `The reporter wrote: ${details}` : 'The reporter gave no details.',
        quotes.length > 0 ? 'The latest messages between them:' : 'They have no messages.',
        ...quotes,
      ],
      details: [
        { label: 'Reason', value: ABUSE_REASON_LABELS[reason] },
        { label: 'Reported', value: `${reported.displayName} (${reported.role}, ${reported.id})` },
        { label: 'Reporter', value: `${caller.email} (${caller.userId})` },
        { label: 'Property', value: thread.property.title },
        { label: 'Thread', value: thread.id },
      ],
      footer: 'You get this because this is the support address of your Porchlight deployment.',
    }).catch((error) => {
      logger.error(`The abuse report about thread ${threadId} could not be mailed`, error);
      throw new AppError('unavailable', 'The mail server did not accept the report');
    });
  },
});
