import { randomUUID } from 'node:crypto';

/**
 * Seeds a viewing with a host, two tenants, a tenant who has requested deletion and an uninvited
 * user. `userIds` and `clients` are keyed by the names below; `clients` also has `signedOut`.
 */
export async function seedViewingNotes(rules, viewingFields) {
  const userIds = await rules.seedUsers({
    host: { role: 'landlord' },
    tenant: { role: 'tenant' },
    otherTenant: { role: 'tenant' },
    deletedTenant: { role: 'tenant', deletionRequestedAt: new Date() },
    stranger: { role: 'tenant' },
  });
  const { host, tenant, otherTenant, deletedTenant } = userIds;
  const viewingId = randomUUID();
  await rules.seedDocuments({
    [`viewings/${viewingId}`]: {
      hostId: host,
      propertyId: 'property',
      participantIds: [host, tenant, otherTenant, deletedTenant],
      status: 'live',
      endedAt: null,
      ...viewingFields,
    },
  });
  const clients = Object.entries(userIds).map(([name, id]) => [name, rules.getFirestore(id)]);
  return {
    viewingId,
    userIds,
    clients: { ...Object.fromEntries(clients), signedOut: rules.getFirestore(null) },
  };
}

/** The fields of a viewing that ended `elapsedMs` ago. */
export function buildEndedFields(elapsedMs) {
  return { status: 'ended', endedAt: new Date(Date.now() - elapsedMs) };
}
