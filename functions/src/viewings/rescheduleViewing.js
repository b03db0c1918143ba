import { z } from 'zod';
import { idSchema } from '../../domain/schemas.js';
import { timeZoneSchema } from '../../domain/timeZones.js';
import { durationSchema } from '../../domain/viewings.js';
import { defineCallable } from '../core/definitions.js';
import { assertValidStartTime, assertViewingScheduled } from './assertions.js';
import {
  createTimeFields,
  getHostedRecord,
  getInviteReference,
  getViewingReference,
  listViewingInvites,
} from './documents.js';
import { consumeMailQuota, queueInviteMail } from './mail/queueInviteMail.js';

/** Moves a scheduled viewing. Invitees keep their answers and get a calendar update. */
export const rescheduleViewing = defineCallable({
  access: 'verified',
  inputSchema: z.strictObject({
    viewingId: idSchema,
    startsAt: z.int(),
    durationMin: durationSchema,
    timeZone: timeZoneSchema,
  }),

  async execute({ context, caller, input: { viewingId, ...time } }) {
    const reference = getViewingReference(context, viewingId);
    const { inviteCount } = await getHostedRecord(reference, caller.userId);
    await consumeMailQuota(context, caller.userId, inviteCount);

    await context.firestore.runTransaction(async (transaction) => {
      const viewing = await getHostedRecord(reference, caller.userId, transaction);
      assertViewingScheduled(viewing);
      if (viewing.startsAt === time.startsAt && viewing.durationMin === time.durationMin) return;
      assertValidStartTime(time.startsAt, context.getNow());

      const invites = await listViewingInvites(context, viewingId, transaction);
      const timeFields = createTimeFields(time);
      const mailFields = queueInviteMail(context, transaction, 'rescheduled');
      transaction.update(reference, timeFields);
      for (const invite of invites) {
        const changes = invite.status === 'revoked' ? timeFields : { ...timeFields, ...mailFields };
        transaction.update(getInviteReference(context, invite.id), changes);
      }
    });
  },
});
