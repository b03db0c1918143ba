import { z } from 'zod';
import { idSchema } from '../../domain/schemas.js';
import { inviteeEmailsSchema } from '../../domain/viewings.js';
import { defineCallable } from '../core/definitions.js';
import { addInvites, prepareInvitees } from './addInvites.js';
import { assertViewingOpen } from './assertions.js';
import { getHostedRecord, getViewingReference, listViewingInvites } from './documents.js';

/** Invites more people to a scheduled or live viewing. Current invitees are skipped. */
export const sendInvites = defineCallable({
  access: 'verified',
  inputSchema: z.strictObject({ viewingId: idSchema, emails: inviteeEmailsSchema }),

  async execute({ context, caller, input: { viewingId, emails } }) {
    const invitees = await prepareInvitees(context, caller, emails);
    const reference = getViewingReference(context, viewingId);

    await context.firestore.runTransaction(async (transaction) => {
      const viewing = await getHostedRecord(reference, caller.userId, transaction);
      assertViewingOpen(viewing, context.getNow());
      const existingInvites = await listViewingInvites(context, viewingId, transaction);
      const inviteCount = addInvites(context, transaction, { viewing, existingInvites, invitees });
      transaction.update(reference, { inviteCount });
    });
  },
});
