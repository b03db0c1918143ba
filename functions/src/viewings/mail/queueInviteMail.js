import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { consumeRateLimit } from '../../core/rateLimit.js';

export const DAILY_MAIL_QUOTA = 500;
/** Longer than the delivery function's timeout, so that two attempts never run together. */
export const MAIL_RETRY_DELAY_MS = 3 * MINUTE_MS;

/** Cancellations and revocations are not charged: each follows an invitation that was. */
export async function consumeMailQuota(context, userId, count) {
  const limit = { name: 'inviteMail', maxCount: DAILY_MAIL_QUOTA, windowMs: DAY_MS };
  try {
    await consumeRateLimit(context, { userId, count, ...limit });
  } catch (error) {
    if (error.code !== 'rate-limited') throw error;
    throw new AppError('invite-quota-exceeded', error.message, error.details);
  }
}

/**
 * Creates a mail job in `transaction` and returns the fields that attach an invite to it.
 * An invite belongs to its latest job only, so an outdated message is never sent.
 * @param {'invited'|'rescheduled'|'revoked'|'cancelled'} mailKind
 */
export function queueInviteMail(context, transaction, mailKind) {
  const now = context.getNow();
  const reference = context.firestore.collection('inviteMailJobs').doc();
  transaction.create(reference, { attemptCount: 0, retryAt: new Date(now + MAIL_RETRY_DELAY_MS) });
  return {
    mailJobId: reference.id,
    mailKind,
    deliveryState: 'pending',
    calendarSequence: FieldValue.increment(1),
    sentAt: new Date(now),
  };
}
