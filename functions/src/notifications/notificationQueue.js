import { logger } from 'firebase-functions/logger';
import { NOTIFICATION_LABELS } from '../../domain/notifications.js';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { getRecord, listRecords } from '../core/documents.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { sendMail } from '../mail/sendMail.js';
import { inviteReply } from './kinds/inviteReply.js';
import { hostReports, tenantReport } from './kinds/reportReady.js';
import { unreadMessages } from './kinds/unreadMessages.js';

export const NOTIFICATION_RETRY_DELAY_MS = 3 * MINUTE_MS;
export const NOTIFICATION_RATE_LIMIT = {
  name: 'notificationMail',
  maxCount: 100,
  windowMs: DAY_MS,
};
const MAX_ATTEMPT_COUNT = 3;
const SWEEP_BATCH_SIZE = 50;

/**
 * @typedef {object} NotificationKind
 * @property {string} setting The key of the recipient's `notificationSettings` that allows it.
 * @property {number} delayMs How long after the last event it is sent.
 * @property {(context: object, job: {recipientId: string, documentId: string}) => Promise<object|null>} composeMail
 *   Resolves to `sendMail` content with an `actionLabel` and an optional `onSent`, or to null when
 *   there is no longer anything to say.
 */
const KINDS = { inviteReply, tenantReport, hostReports, unreadMessages };

async function sendNotification(context, job) {
  const { setting, composeMail } = KINDS[job.kind];
  const recipient = await getRecord(context.firestore.doc(`users/${job.recipientId}`));
  if (!recipient?.notificationSettings?.[setting]) return;
  const content = await composeMail(context, job);
  if (!content) return;

  const { actionLabel, onSent, ...mail } = content;
  await consumeRateLimit(context, { userId: recipient.id, ...NOTIFICATION_RATE_LIMIT });
  await sendMail(context, {
    ...mail,
    to: recipient.email,
    action: { label: actionLabel, url: `${context.config.linkOrigin}/open` },
    footer: `To stop these e-mails, turn off “${NOTIFICATION_LABELS[setting]}” in the app’s Settings.`,
  });
  await onSent?.();
}

/** Applies `write` unless the job has since been queued again or claimed by another attempt. */
function writeIfUnchanged(context, job, write) {
  const reference = context.firestore.doc(`notifications/${job.id}`);
  return context.firestore.runTransaction(async (transaction) => {
    const current = await getRecord(reference, transaction);
    const isUnchanged = current?.dueAt === job.dueAt && current.attemptCount === job.attemptCount;
    if (isUnchanged) write(transaction, reference);
    return isUnchanged;
  });
}

async function runJob(context, dueJob) {
  const attemptCount = dueJob.attemptCount + 1;
  const dueAt = context.getNow() + NOTIFICATION_RETRY_DELAY_MS;
  const isClaimed = await writeIfUnchanged(context, dueJob, (transaction, reference) =>
    transaction.update(reference, { attemptCount, dueAt: new Date(dueAt) }),
  );
  if (!isClaimed) return;

  const job = { ...dueJob, attemptCount, dueAt };
  try {
    await sendNotification(context, job);
  } catch (error) {
    logger.warn(`Attempt ${attemptCount} of ${job.id} failed: ${error.code ?? error.message}`);
    if (attemptCount < MAX_ATTEMPT_COUNT) return;
  }
  await writeIfUnchanged(context, job, (transaction, reference) => transaction.delete(reference));
}

/**
 * Queues an e-mail about `documentId`, replacing one that is still waiting. A job holds only IDs:
 * the settings and the content are read when it is sent.
 */
export async function queueNotification(context, { kind, recipientId, documentId }) {
  const { delayMs } = KINDS[kind];
  const id = `${kind}_${documentId}_${recipientId}`;
  const dueAt = context.getNow() + delayMs;
  const fields = { kind, recipientId, documentId, attemptCount: 0 };
  await context.firestore.doc(`notifications/${id}`).set({ ...fields, dueAt: new Date(dueAt) });
  if (delayMs === 0) await runJob(context, { id, ...fields, dueAt });
}

/** Sweep task: sends the delayed notifications that are due, and retries failed ones. */
export async function sendDueNotifications(context) {
  const dueJobs = await listRecords(
    context.firestore
      .collection('notifications')
      .where('dueAt', '<=', new Date(context.getNow()))
      .limit(SWEEP_BATCH_SIZE),
  );
  for (const job of dueJobs) await runJob(context, job);
}
