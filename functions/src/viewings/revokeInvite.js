import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { idSchema } from '../../domain/schemas.js';
import { OPEN_VIEWING_STATUSES } from '../../domain/viewings.js';
import { deleteCallSession } from '../call/sessions.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord, listRecords } from '../core/documents.js';
import { assertInviteOpen } from './assertions.js';
import { getHostedRecord, getInviteReference, getViewingReference } from './documents.js';
import { queueInviteMail } from './mail/queueInviteMail.js';
import { removeParticipant } from './participants.js';

async function markRevoked(context, { id, viewingId }, { shouldNotify }) {
  const reference = getInviteReference(context, id);
  const viewingReference = getViewingReference(context, viewingId);

  const tenantId = await context.firestore.runTransaction(async (transaction) => {
    const viewing = await getRecord(viewingReference, transaction);
    const invite = await getRecord(reference, transaction);
    if (invite.status === 'revoked') return invite.tenantId;

    if (invite.status === 'accepted') {
      await removeParticipant(context, transaction, { viewing, tenantId: invite.tenantId });
    }
    const mailFields = shouldNotify
      ? queueInviteMail(context, transaction, 'revoked')
      : { mailJobId: null };
    transaction.update(reference, { status: 'revoked', ...mailFields });
    transaction.update(viewingReference, { inviteCount: FieldValue.increment(-1) });
    return invite.tenantId;
  });

  if (tenantId) await deleteCallSession(context, { viewingId, userId: tenantId });
}

/** Withdraws one invite, removes its tenant from the call, and tells them by e-mail. */
export const revokeInvite = defineCallable({
  inputSchema: z.strictObject({ inviteId: idSchema }),

  async execute({ context, caller, input: { inviteId } }) {
    const invite = await getHostedRecord(getInviteReference(context, inviteId), caller.userId);
    if (invite.status !== 'revoked') assertInviteOpen(invite, context.getNow());
    await markRevoked(context, invite, { shouldNotify: true });
  },
});

/** For account deletion: revokes, without e-mail, every invite of `email` to an open viewing. */
export async function revokeOpenInvites(context, email) {
  const invites = await listRecords(
    context.firestore
      .collection('invites')
      .where('email', '==', email)
      .where('viewingStatus', 'in', OPEN_VIEWING_STATUSES),
  );
  for (const invite of invites) await markRevoked(context, invite, { shouldNotify: false });
}
