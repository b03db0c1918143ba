import { beforeEach, describe, expect, test } from '@jest/globals';
import {
  cancelPropertyViewings,
  syncPropertyViewings,
} from '../../functions/src/viewings/propertyViewings.js';
import { createThread } from '../fixtures/notes.js';
import { createViewingTestbed } from '../fixtures/viewingTestbed.js';

let testbed;
beforeEach(async () => {
  testbed = await createViewingTestbed();
});

describe('cancelPropertyViewings', () => {
  test('cancels only the scheduled viewings', async () => {
    const scheduled = await testbed.addViewing();
    const ended = await testbed.addViewing({ status: 'ended' });

    await cancelPropertyViewings(testbed.context, testbed.property.id);

    expect(await testbed.getViewing(scheduled.id)).toMatchObject({
      cancelReason: 'propertyDeleted',
    });
    expect(await testbed.getViewing(ended.id)).toMatchObject({ status: 'ended' });
  });

  test('refuses during a live viewing', async () => {
    await testbed.addViewing({ status: 'live' });

    await expect(
      cancelPropertyViewings(testbed.context, testbed.property.id),
    ).rejects.toMatchObject({ code: 'viewing-live' });
  });
});

describe('syncPropertyViewings', () => {
  /** Applies `changes` to the property and delivers the trigger. */
  async function updateProperty(changes) {
    const { context, property } = testbed;
    await context.firestore.doc(`properties/${property.id}`).update(changes);
    await syncPropertyViewings.execute({
      context,
      before: property,
      after: { ...property, ...changes },
      params: { propertyId: property.id },
    });
  }

  test('copies a new title to the property’s threads', async () => {
    const { context, property, host, tenant } = testbed;
    const propertyId = property.id;
    await createThread(context, { propertyId, landlordId: host.userId, tenantId: tenant.userId });

    await updateProperty({ title: 'Mews cottage' });

    expect(await testbed.listCollection('threads')).toMatchObject([
      { property: { title: 'Mews cottage' } },
    ]);
  });

  test('copies a new rent to scheduled invites, and not to past ones', async () => {
    const scheduled = await testbed.addViewing();
    const ended = await testbed.addViewing({ status: 'ended' });

    await updateProperty({ rentAmount: 1900 });

    expect((await testbed.getInvite(scheduled.invites[0].id)).property.rentAmount).toBe(1900);
    expect((await testbed.getInvite(ended.invites[0].id)).property.rentAmount).toBe(1850);
  });
});
