import { FieldValue } from 'firebase-admin/firestore';
import { getRecord } from '../core/documents.js';
import { createParticipant, getViewingReference } from './documents.js';

function getAccessReference(context, propertyId, tenantId) {
  return context.firestore.doc(`propertyAccess/${propertyId}_${tenantId}`);
}

/** Lets `tenant` into the viewing, and opens the property's gallery and floorplans to them. */
export function addParticipant(context, transaction, { viewing, tenant }) {
  transaction.update(getViewingReference(context, viewing.id), {
    participantIds: FieldValue.arrayUnion(tenant.id),
    [`participants.${tenant.id}`]: createParticipant(tenant),
  });
  transaction.set(
    getAccessReference(context, viewing.propertyId, tenant.id),
    {
      propertyId: viewing.propertyId,
      tenantId: tenant.id,
      viewingIds: FieldValue.arrayUnion(viewing.id),
    },
    { merge: true },
  );
}

/**
 * Removes the viewing from each tenant's property access, which ends with their last viewing.
 * Reads before it writes, so it must precede every other write of `transaction`.
 */
export async function removePropertyAccess(context, transaction, { viewing, tenantIds }) {
  const references = tenantIds.map((id) => getAccessReference(context, viewing.propertyId, id));
  const records = await Promise.all(references.map((item) => getRecord(item, transaction)));

  references.forEach((reference, index) => {
    const viewingIds = records[index]?.viewingIds.filter((id) => id !== viewing.id) ?? [];
    if (viewingIds.length > 0) transaction.update(reference, { viewingIds });
    else transaction.delete(reference);
  });
}

/** Reverses `addParticipant`. Must precede every other write of `transaction`. */
export async function removeParticipant(context, transaction, { viewing, tenantId }) {
  await removePropertyAccess(context, transaction, { viewing, tenantIds: [tenantId] });

  const changes = { participantIds: FieldValue.arrayRemove(tenantId) };
  // A tenant who took part keeps their report, and the name on their comments.
  if (!viewing.joinedTenantIds.includes(tenantId)) {
    changes[`participants.${tenantId}`] = FieldValue.delete();
  }
  transaction.update(getViewingReference(context, viewing.id), changes);
}
