import { listRecords } from '../../functions/src/core/documents.js';
import { createViewing } from '../fixtures/viewings.js';
import { startTestDevice } from '../support/devices.js';
import { createTestUser } from '../support/users.js';
import { waitUntil } from '../support/waitUntil.js';

/** A tenant's device in a live viewing, with helpers that are bound to both. */
export async function startViewingDevice(context, deviceOptions) {
  const host = await createTestUser(context, { role: 'landlord' });
  const tenant = await createTestUser(context, { role: 'tenant' });
  const viewing = await createViewing(context, {
    hostId: host.userId,
    tenantIds: [tenant.userId],
    status: 'live',
  });
  const device = await startTestDevice(tenant, deviceOptions);
  const listEntries = () => device.services.outbox.getState().entries;

  return {
    tenant,
    viewing,
    device,
    listEntries,

    listStored: (collectionName) =>
      listRecords(
        context.firestore.collection(collectionName).where('viewingId', '==', viewing.id),
      ),

    endViewing: () =>
      context.firestore
        .doc(`viewings/${viewing.id}`)
        .update({ status: 'ended', endedAt: new Date() }),

    /** Resolves to the statuses of the outbox's entries once none is sending. */
    async waitForOutbox() {
      await waitUntil(
        () =>
          device.services.outbox.getState().isRestored &&
          listEntries().every(({ status }) => status !== 'sending'),
      );
      return listEntries().map(({ status }) => status);
    },
  };
}
