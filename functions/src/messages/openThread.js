import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { getThreadId } from '../../domain/messages.js';
import { idSchema } from '../../domain/schemas.js';
import { createPersonSummary } from '../../domain/users.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord, listRecords } from '../core/documents.js';

/** The latest invite to the property that the tenant can see, in any status. */
async function findInvite(context, caller, { propertyId, landlordId, tenantId }) {
  const propertyInvites = context.firestore
    .collection('invites')
    .where('propertyId', '==', propertyId)
    .where('hostId', '==', landlordId);
  const invites = await listRecords(propertyInvites.where('tenantId', '==', tenantId));
  // An invite has no tenantId until it is answered; until then the verified address identifies it.
  if (caller.userId === tenantId && caller.isEmailVerified) {
    invites.push(...(await listRecords(propertyInvites.where('email', '==', caller.email))));
  }
  const visibleInvites = invites.filter((invite) => !invite.isSuppressed);
  return visibleInvites.sort((first, second) => second.startsAt - first.startsAt)[0] ?? null;
}

async function getMemberSummary(context, transaction, userId) {
  const user = await getRecord(context.firestore.doc(`users/${userId}`), transaction);
  if (!user || user.deletionRequestedAt) {
    throw new AppError('member-deleted', `User ${userId} has no active account`);
  }
  return createPersonSummary(user);
}

/** Creates the thread of a landlord, a tenant and a property unless it exists. */
export const openThread = defineCallable({
  inputSchema: z.strictObject({ propertyId: idSchema, landlordId: idSchema, tenantId: idSchema }),

  async execute({ context, caller, input }) {
    const memberIds = [input.landlordId, input.tenantId];
    if (!memberIds.includes(caller.userId) || input.landlordId === input.tenantId) {
      throw new AppError('permission-denied', 'The caller must be one of two distinct members');
    }
    const invite = await findInvite(context, caller, input);
    if (!invite) {
      throw new AppError('not-connected', `No invite to ${input.propertyId} connects the members`);
    }

    const reference = context.firestore.doc(`threads/${getThreadId(input)}`);
    await context.firestore.runTransaction(async (transaction) => {
      if (await getRecord(reference, transaction)) return;
      transaction.create(reference, {
        ...input,
        memberIds,
        landlord: await getMemberSummary(context, transaction, input.landlordId),
        tenant: await getMemberSummary(context, transaction, input.tenantId),
        property: invite.property,
        lastMessage: null,
        lastMessageAt: null,
        recentMessageTimes: {},
        createdAt: new Date(context.getNow()),
      });
    });
    return { threadId: reference.id };
  },
});
