import { z } from 'zod';
import { idSchema } from '../../domain/schemas.js';
import { getJoinWindow } from '../../domain/viewings.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';
import { assertViewingScheduled } from './assertions.js';
import {
  getHostedRecord,
  getInviteReference,
  getViewingReference,
  listViewingInvites,
} from './documents.js';
import { queueInviteMail } from './mail/queueInviteMail.js';
import { removePropertyAccess } from './participants.js';

async function writeCancellation(context, transaction, { viewing, cancelReason }) {
  const invites = await listViewingInvites(context, viewing.id, transaction);
  const tenantIds = viewing.participantIds.filter((userId) => userId !== viewing.hostId);
  await removePropertyAccess(context, transaction, { viewing, tenantIds });

  // participantIds stays, so that a tenant who is in the lobby can read the new status.
  transaction.update(getViewingReference(context, viewing.id), {
    status: 'cancelled',
    cancelReason,
  });
  const mailFields = queueInviteMail(context, transaction, 'cancelled');
  for (const invite of invites) {
    transaction.update(getInviteReference(context, invite.id), {
      status: 'revoked',
      viewingStatus: 'cancelled',
      cancelReason,
      ...(invite.status !== 'revoked' && mailFields),
    });
  }
}

/**
 * Cancels the viewing if it is still scheduled: revokes its invites and e-mails the invitees.
 * Resolves to the viewing's resulting status, or null when it does not exist.
 * @param {'hostCancelled'|'hostAbsent'|'propertyDeleted'|'accountDeleted'} cancelReason
 */
export function cancelScheduledViewing(context, viewingId, cancelReason) {
  return context.firestore.runTransaction(async (transaction) => {
    const viewing = await getRecord(getViewingReference(context, viewingId), transaction);
    if (viewing?.status !== 'scheduled') return viewing?.status ?? null;
    // The host may have rescheduled since the sweep found the viewing.
    if (cancelReason === 'hostAbsent' && getJoinWindow(viewing, context.getNow()) !== 'closed') {
      return viewing.status;
    }
    await writeCancellation(context, transaction, { viewing, cancelReason });
    return 'cancelled';
  });
}

export const cancelViewing = defineCallable({
  inputSchema: z.strictObject({ viewingId: idSchema }),

  async execute({ context, caller, input: { viewingId } }) {
    await getHostedRecord(getViewingReference(context, viewingId), caller.userId);
    const status = await cancelScheduledViewing(context, viewingId, 'hostCancelled');
    if (status !== 'cancelled') assertViewingScheduled({ id: viewingId, status });
  },
});
