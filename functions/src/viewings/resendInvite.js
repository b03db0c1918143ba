import { z } from 'zod';
import { idSchema } from '../../domain/schemas.js';
import { MINUTE_MS } from '../../domain/time.js';
import { defineCallable } from '../core/definitions.js';
import { assertInviteOpen } from './assertions.js';
import { getHostedRecord, getInviteReference } from './documents.js';
import { consumeMailQuota, queueInviteMail } from './mail/queueInviteMail.js';
import { listSuppressedEmails } from './suppression.js';

const RESEND_INTERVAL_MS = MINUTE_MS;

/** The invitee may have unblocked the host since the invite was created. */
async function isStillSuppressed(context, { isSuppressed, hostId, email }) {
  if (!isSuppressed || !email) return isSuppressed;
  const suppressedEmails = await listSuppressedEmails(context, { hostId, emails: [email] });
  return suppressedEmails.length > 0;
}

/** Sends the invite's latest e-mail again, unless it was queued in the last minute and not failed. */
export const resendInvite = defineCallable({
  access: 'verified',
  inputSchema: z.strictObject({ inviteId: idSchema }),

  async execute({ context, caller, input: { inviteId } }) {
    await consumeMailQuota(context, caller.userId, 1);
    const reference = getInviteReference(context, inviteId);

    await context.firestore.runTransaction(async (transaction) => {
      const invite = await getHostedRecord(reference, caller.userId, transaction);
      const now = context.getNow();
      const hasFailed = invite.deliveryState === 'failed';
      const isUndeliveredCancellation = hasFailed && invite.status === 'revoked';
      if (!isUndeliveredCancellation) assertInviteOpen(invite, now);
      if (!hasFailed && now < invite.sentAt + RESEND_INTERVAL_MS) return;

      const isSuppressed = await isStillSuppressed(context, invite);
      const mailFields = queueInviteMail(context, transaction, invite.mailKind);
      transaction.update(reference, { isSuppressed, ...mailFields });
    });
  },
});
