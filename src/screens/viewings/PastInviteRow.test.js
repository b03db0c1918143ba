import { expect, test } from '@jest/globals';
import { createFakeLiveQuery } from '../../../tests/support/fakeServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { pressButton } from '../../../tests/support/screenSteps.js';
import { ClosedInvite } from '../invites/ClosedInvite.js';
import { PastInviteRow } from './PastInviteRow.js';

const INVITE = {
  id: 'i1',
  viewingId: 'v1',
  tenantId: 'user-1',
  status: 'revoked',
  viewingStatus: 'ended',
  startsAt: 0,
  endsAt: 1,
  host: { displayName: 'Imogen Hale' },
  property: { title: 'Mews house', coverKey: null },
};

test.each([
  ['past viewing row', () => <PastInviteRow invite={INVITE} now={0} />],
  ['closed invite', () => <ClosedInvite invite={INVITE} availability="revoked" />],
])('the %s opens the report of a tenant who can no longer read the viewing', async (_, Content) => {
  const reportsQuery = createFakeLiveQuery([{ viewingId: 'v1', state: 'ready' }]);
  const { navigation } = await renderScreen(Content, {
    services: { reports: { observeReports: () => reportsQuery } },
    routeNames: ['Report'],
  });

  await pressButton(/report/i);

  expect(navigation.getCurrentRoute().params).toEqual({ viewingId: 'v1', tenantId: 'user-1' });
});
