import { randomUUID } from 'node:crypto';

/**
 * Seeds a viewing with a host, two tenants and an uninvited user.
 * `userIds` and `clients` are keyed `host`, `tenant`, `otherTenant` and `stranger`.
 */
export async function seedViewingNotes(rules, viewingFields) {
  const [host, tenant, otherTenant, stranger] = await Promise.all(
    ['landlord', 'tenant', 'tenant', 'tenant'].map((role) => rules.createUser({ role })),
  );
  const userIds = { host, tenant, otherTenant, stranger };
  const viewingId = randomUUID();
  await rules.seedDocuments({
    [`viewings/${viewingId}`]: {
      hostId: host,
      propertyId: 'property',
      participantIds: [host, tenant, otherTenant],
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

export function seedDeletedUser(rules, userId) {
  return rules.seedDocuments({ [`users/${userId}`]: { deletionRequestedAt: new Date() } });
}
