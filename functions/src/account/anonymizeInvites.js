import { anonymizePropertySummary } from '../../domain/account.js';
import { DELETED_PERSON_SUMMARY } from '../../domain/users.js';
import { getRecord, listRecords } from '../core/documents.js';
import { getInviteReference } from '../viewings/documents.js';
import { processInBatches, queryByField } from './queries.js';

async function isAwaitingMail({ firestore }, { mailJobId, deliveryState }) {
  if (!mailJobId || deliveryState === 'sent') return false;
  return (await getRecord(firestore.doc(`inviteMailJobs/${mailJobId}`))) !== null;
}

/**
 * Keeps the invites that are a tenant's record of a viewing, and deletes the host's others.
 * Resolves to false while one still waits for its cancellation e-mail, which has to name the home.
 */
export async function anonymizeSentInvites(context, userId) {
  const invites = await listRecords(queryByField(context, 'invites', 'hostId', userId));
  let isComplete = true;

  await processInBatches(invites, async (invite) => {
    const reference = getInviteReference(context, invite.id);
    const host = DELETED_PERSON_SUMMARY;
    if (await isAwaitingMail(context, invite)) {
      isComplete = false;
      await reference.update({ host });
    } else if (invite.tenant && !invite.tenant.isDeleted) {
      await reference.update({ host, property: anonymizePropertySummary(invite.property) });
    } else {
      await reference.delete();
    }
  });
  return isComplete;
}

/** Leaves the host a "Deleted user" in each invitee list. An invite has no tenantId until answered. */
export async function anonymizeReceivedInvites(context, { userId, email }) {
  const queries = [
    queryByField(context, 'invites', 'tenantId', userId),
    ...(email ? [queryByField(context, 'invites', 'email', email)] : []),
  ];
  for (const query of queries) {
    await processInBatches(await listRecords(query), (invite) => {
      const reference = getInviteReference(context, invite.id);
      return invite.host.isDeleted
        ? reference.delete()
        : reference.update({ email: null, tenant: DELETED_PERSON_SUMMARY });
    });
  }
}
