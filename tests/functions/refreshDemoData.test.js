import { expect, test } from '@jest/globals';
import { getDemoPropertyId } from '../../dev/seed/demoHomes.js';
import { refreshDemoData } from '../../dev/seed/index.js';
import { DEMO_LOGINS } from '../../dev/seed/logins.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { getJoinWindow } from '../../functions/domain/viewings.js';
import { listRecords } from '../../functions/src/core/documents.js';
import { buildPropertyFields } from '../fixtures/propertyDocuments.js';
import { createTestContext } from '../support/context.js';
import { createUserFields } from '../support/users.js';

const PROPERTY_PATH = `properties/${getDemoPropertyId('mews')}`;

async function createDemoContext({ status = 'active' } = {}) {
  const context = createTestContext({ isIsolated: true });
  for (const { userId, role, email, displayName } of DEMO_LOGINS) {
    await context.firestore
      .doc(`users/${userId}`)
      .set(createUserFields({ role, email, displayName }));
  }
  const ownerId = DEMO_LOGINS[0].userId;
  await context.firestore.doc(PROPERTY_PATH).set(buildPropertyFields({ ownerId, status }));
  return context;
}

async function listJoinWindows(context) {
  const viewings = await listRecords(context.firestore.collection('viewings'));
  return viewings.map((viewing) => getJoinWindow(viewing, context.getNow()));
}

test('provides one viewing that can be joined now, however often it runs', async () => {
  const context = await createDemoContext();

  await refreshDemoData({ context });
  await refreshDemoData({ context });

  expect(await listJoinWindows(context)).toEqual(['open']);
});

test('moves the viewing of data that is days old', async () => {
  const context = await createDemoContext();
  await refreshDemoData({ context });
  context.setNow(Date.now() + 5 * DAY_MS);

  await refreshDemoData({ context });

  expect(await listJoinWindows(context)).toEqual(['open']);
});

test('schedules nothing for an archived property', async () => {
  const context = await createDemoContext({ status: 'archived' });

  await refreshDemoData({ context });

  expect(await listJoinWindows(context)).toEqual([]);
});

test('still provides the viewing after a demo tenant has blocked the landlord', async () => {
  const context = await createDemoContext();
  const [landlord, tenant] = DEMO_LOGINS;
  await context.firestore.doc(`users/${tenant.userId}/blocks/${landlord.userId}`).set({});
  // The Auth emulator is shared between tests, so it cannot hold the demo's fixed addresses.
  const auth = { getUsers: async () => ({ users: [{ uid: tenant.userId, email: tenant.email }] }) };

  await refreshDemoData({ context: { ...context, auth } });

  expect(await listJoinWindows(context)).toEqual(['open']);
});
