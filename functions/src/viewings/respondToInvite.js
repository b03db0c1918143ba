import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { HOUR_MS } from '../../domain/time.js';
import { createPersonSummary } from '../../domain/users.js';
import { deleteCallSession } from '../call/sessions.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';
import { assertInviteOpen } from './assertions.js';
import { getInviteReference, getViewingReference } from './documents.js';
import { addParticipant, removeParticipant } from './participants.js';

function isInvitee(invite, caller) {
  if (!invite || invite.isSuppressed || !caller.user) return false;
  return invite.tenantId ? invite.tenantId === caller.userId : invite.email === caller.email;
}

/** Accepts or declines. The answer can change until the viewing ends. */
export const respondToInvite = defineCallable({
  access: 'verified',
  // Each change of answer can e-mail the host.
  rateLimit: { maxCount: 60, windowMs: HOUR_MS },
  inputSchema: z.strictObject({ inviteId: idSchema, status: z.enum(['accepted', 'declined']) }),

  async execute({ context, caller, input: { inviteId, status } }) {
    const reference = getInviteReference(context, inviteId);
    const tenantId = caller.userId;

    const viewingId = await context.firestore.runTransaction(async (transaction) => {
      const invite = await getRecord(reference, transaction);
      if (!isInvitee(invite, caller)) {
        throw new AppError('invite-only', `Invite ${inviteId} is not for user ${tenantId}`);
      }
      assertInviteOpen(invite, context.getNow());
      if (invite.status === status) return invite.viewingId;

      const viewing = await getRecord(getViewingReference(context, invite.viewingId), transaction);
      if (status === 'accepted') {
        addParticipant(context, transaction, { viewing, tenant: caller.user });
      } else {
        await removeParticipant(context, transaction, { viewing, tenantId });
      }
      transaction.update(reference, { status, tenantId, tenant: createPersonSummary(caller.user) });
      return invite.viewingId;
    });

    if (status === 'declined') await deleteCallSession(context, { viewingId, userId: tenantId });
  },
});
