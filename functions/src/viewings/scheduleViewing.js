import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { timeZoneSchema } from '../../domain/timeZones.js';
import { durationSchema, inviteeEmailsSchema } from '../../domain/viewings.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';
import { addInvites, prepareInvitees } from './addInvites.js';
import { assertValidStartTime } from './assertions.js';
import { createViewingDocument, getViewingReference, listViewingInvites } from './documents.js';

function assertSchedulable(property, { propertyId, hostId }) {
  if (property?.ownerId !== hostId) {
    throw new AppError('permission-denied', `User ${hostId} does not own property ${propertyId}`);
  }
  if (property.status !== 'active') {
    throw new AppError('property-inactive', `Property ${propertyId} is ${property.status}`);
  }
}

/** The host may have edited the form after a request whose response was lost. */
function assertSameRequest(viewing, invites, request) {
  const isSame =
    ['propertyId', 'startsAt', 'durationMin'].every((field) => viewing[field] === request[field]) &&
    invites.length === request.emails.length &&
    invites.every((invite) => request.emails.includes(invite.email));
  if (!isSame) {
    throw new AppError('viewing-exists', `Viewing ${viewing.id} exists with other details`);
  }
}

/** Creates a viewing with its invites. The client generates `viewingId`, so a repeat is a no-op. */
export const scheduleViewing = defineCallable({
  access: 'verified',
  inputSchema: z.strictObject({
    viewingId: z.uuid(),
    propertyId: idSchema,
    startsAt: z.int(),
    durationMin: durationSchema,
    timeZone: timeZoneSchema,
    emails: inviteeEmailsSchema,
  }),

  async execute({ context, caller, input: { viewingId, propertyId, emails, ...time } }) {
    const invitees = await prepareInvitees(context, caller, emails);
    const reference = getViewingReference(context, viewingId);

    await context.firestore.runTransaction(async (transaction) => {
      const [existingViewing, property] = await Promise.all([
        getRecord(reference, transaction),
        getRecord(context.firestore.doc(`properties/${propertyId}`), transaction),
      ]);
      if (existingViewing?.hostId === caller.userId) {
        const invites = await listViewingInvites(context, viewingId, transaction);
        assertSameRequest(existingViewing, invites, { propertyId, emails, ...time });
        return;
      }
      if (existingViewing) throw new AppError('permission-denied', `ID ${viewingId} is in use`);

      const now = context.getNow();
      assertSchedulable(property, { propertyId, hostId: caller.userId });
      assertValidStartTime(time.startsAt, now);

      const fields = createViewingDocument({ viewingId, host: caller.user, property, time, now });
      const viewing = { ...fields, ...time, id: viewingId };
      const inviteCount = addInvites(context, transaction, {
        viewing,
        existingInvites: [],
        invitees,
      });
      transaction.create(reference, { ...fields, inviteCount });
    });
    return { viewingId };
  },
});
