import { expect, test } from '@jest/globals';
import { listRecords } from '../../functions/src/core/documents.js';
import { finishViewing } from '../../functions/src/viewings/endViewing.js';
import { createLiveViewing } from '../fixtures/reports.js';
import { createTestContext } from '../support/context.js';
import { callHandler } from '../support/handlers.js';
import { createTestUser } from '../support/users.js';

const context = createTestContext({ isIsolated: true });

async function createTwoTenantViewing() {
  const otherTenants = [await createTestUser(context, { role: 'tenant' })];
  return createLiveViewing(context, { otherTenants });
}

function listReports(viewing) {
  return listRecords(context.firestore.collection('reports').where('viewingId', '==', viewing.id));
}

test('creates one report per tenant when two Ends race the sweep', async () => {
  const { host, viewing } = await createTwoTenantViewing();
  const endViewing = () => callHandler(context, host, 'endViewing', { viewingId: viewing.id });

  await Promise.all([endViewing(), endViewing(), finishViewing(context, viewing.id)]);

  expect((await listReports(viewing)).map(({ state }) => state)).toEqual(['pending', 'pending']);
});

test('creates no report for a tenant who accepted but did not join', async () => {
  const { tenant, viewing, reportId } = await createTwoTenantViewing();
  const reference = context.firestore.doc(`viewings/${viewing.id}`);
  await reference.update({ joinedTenantIds: [tenant.userId] });

  await finishViewing(context, viewing.id);

  expect((await listReports(viewing)).map(({ id }) => id)).toEqual([reportId]);
});
