import { isDeepStrictEqual } from 'node:util';
import { AppError } from '../../domain/errors.js';
import { createPropertySummary } from '../../domain/properties.js';
import { defineTrigger } from '../core/definitions.js';
import { deleteDocuments, getRecord, listRecords } from '../core/documents.js';
import { cancelScheduledViewing } from './cancelViewing.js';
import { getInviteReference, getViewingReference, listViewingInvites } from './documents.js';

function listPropertyViewings(context, propertyId, status) {
  const viewings = context.firestore.collection('viewings');
  return listRecords(viewings.where('propertyId', '==', propertyId).where('status', '==', status));
}

async function closeProperty(context, propertyId) {
  for (const viewing of await listPropertyViewings(context, propertyId, 'scheduled')) {
    await cancelScheduledViewing(context, viewing.id, 'propertyDeleted');
  }
  await deleteDocuments(
    context.firestore.collection('propertyAccess').where('propertyId', '==', propertyId),
  );
}

/** Before a property is deleted: cancels its scheduled viewings and ends all tenants' access. */
export async function cancelPropertyViewings(context, propertyId) {
  const [liveViewing] = await listPropertyViewings(context, propertyId, 'live');
  if (liveViewing) {
    throw new AppError('viewing-live', `Viewing ${liveViewing.id} of ${propertyId} is live`);
  }
  await closeProperty(context, propertyId);
}

// Reads the property again because triggers can arrive out of order.
function refreshSummary(context, { id, propertyId }) {
  return context.firestore.runTransaction(async (transaction) => {
    const reference = getViewingReference(context, id);
    const [viewing, property, invites] = await Promise.all([
      getRecord(reference, transaction),
      getRecord(context.firestore.doc(`properties/${propertyId}`), transaction),
      listViewingInvites(context, id, transaction),
    ]);
    if (!property || viewing?.status !== 'scheduled') return;

    const changes = { property: createPropertySummary(property) };
    transaction.update(reference, changes);
    invites.forEach((invite) =>
      transaction.update(getInviteReference(context, invite.id), changes),
    );
  });
}

function refreshThreads(context, propertyId) {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const [property, threads] = await Promise.all([
      getRecord(firestore.doc(`properties/${propertyId}`), transaction),
      listRecords(
        firestore.collection('threads').where('propertyId', '==', propertyId),
        transaction,
      ),
    ]);
    if (!property) return;

    const changes = { property: createPropertySummary(property) };
    for (const thread of threads.filter(({ landlord }) => !landlord.isDeleted)) {
      transaction.update(firestore.doc(`threads/${thread.id}`), changes);
    }
  });
}

/** Keeps the property summary current on scheduled viewings, their invites, and threads. */
export const syncPropertyViewings = defineTrigger({
  document: 'properties/{propertyId}',
  event: 'written',

  async execute({ context, before, after, params: { propertyId } }) {
    if (!before) return;
    // Covers a viewing that was scheduled while its property was being deleted.
    if (!after) return closeProperty(context, propertyId);
    if (isDeepStrictEqual(createPropertySummary(before), createPropertySummary(after))) return;

    for (const viewing of await listPropertyViewings(context, propertyId, 'scheduled')) {
      await refreshSummary(context, viewing);
    }
    await refreshThreads(context, propertyId);
  },
});
