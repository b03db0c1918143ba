import sharp from 'sharp';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { listRecords } from '../../functions/src/core/documents.js';
import { createCallViewing } from '../fixtures/call.js';
import {
  countAudibleParticipants,
  countOpenDevices,
  endViewing,
  failDevices,
  getJoinButton,
  joinCall,
  listStatistics,
  openLobby,
  paintCamera,
  recordConnections,
  waitForVideo,
} from '../support/browser/calls.js';
import { createMediaProxy } from '../support/browser/mediaProxy.js';
import { expect, test } from '../support/browser/test.js';
import { callHandler } from '../support/handlers.js';
import { waitUntil } from '../support/waitUntil.js';

const HOST_VIDEO = 'Imogen’s camera';

/** Opens the phones of the host and the tenants, in that order. */
function openPhones(openPhone, { host, tenants }, prepareNetwork) {
  async function preparePage(page) {
    await paintCamera(page);
    await recordConnections(page);
    await prepareNetwork?.(page);
  }
  return Promise.all([host, ...tenants].map((user) => openPhone(user, { preparePage })));
}

test(
  'Join is disabled 20 minutes before the start and enabled 5 minutes before',
  { tag: '@acceptance-5' },
  async ({ server, openPhone }) => {
    const startsAt = Date.now() + 20 * MINUTE_MS;
    const { tenants } = await createCallViewing(server, { status: 'scheduled', startsAt });
    const phone = await openPhone(tenants[0]);

    await openLobby(phone);
    await expect(
      phone.page.getByRole('status').getByText(/^Joining opens at \d\d:\d\d/),
    ).toBeVisible();
    await expect(getJoinButton(phone.page)).toBeDisabled();

    await phone.page.getByRole('button', { name: 'Back', exact: true }).click();
    await phone.page.clock.setSystemTime(startsAt - 5 * MINUTE_MS);
    await openLobby(phone);
    await expect(getJoinButton(phone.page)).toBeEnabled();
  },
);

test('a waiting tenant sees and hears the host from Start until End', async ({
  server,
  openPhone,
  allowFailedRequests,
}) => {
  allowFailedRequests(/getVideoToken/);
  const startsAt = Date.now() + 5 * MINUTE_MS;
  const call = await createCallViewing(server, { status: 'scheduled', startsAt });
  const [host, tenant] = await openPhones(openPhone, call);
  await openLobby(tenant);
  await getJoinButton(tenant.page).click();
  await expect(tenant.page.getByText('Waiting for the landlord')).toBeVisible();

  await joinCall(host);
  await waitForVideo(tenant.page, HOST_VIDEO);
  await expect.poll(() => countAudibleParticipants(tenant.page)).toBe(1);
  await host.page.getByRole('radio', { name: 'Kitchen' }).click();
  await expect(tenant.page.getByRole('status', { name: 'Now showing: Kitchen' })).toBeVisible();

  await endViewing(host.page);
  for (const [role, { page }] of Object.entries({ host, tenant })) {
    await test.step(`the ${role} sees the report, with no device left open`, async () => {
      await expect(page.getByRole('heading', { name: /report/i }).first()).toBeVisible();
      await expect.poll(() => countOpenDevices(page)).toBe(0);
    });
  }
});

test('a screenshot holds the picture of the host, not of the tenant', async ({
  server,
  openPhone,
}) => {
  const call = await createCallViewing(server);
  const [host, tenant] = await Promise.all([
    openPhone(call.host, { preparePage: (page) => paintCamera(page, 'red') }),
    openPhone(call.tenants[0], { preparePage: (page) => paintCamera(page, 'blue') }),
  ]);
  await Promise.all([joinCall(host), joinCall(tenant)]);
  await tenant.page.getByRole('button', { name: 'Turn camera on' }).click();
  await waitForVideo(host.page, 'Anya’s camera');
  await waitForVideo(tenant.page, HOST_VIDEO);

  await tenant.page.getByRole('button', { name: 'Screenshot' }).click();

  const query = server.firestore
    .collection('screenshots')
    .where('viewingId', '==', call.viewing.id);
  const { storageKey } = await waitUntil(async () => (await listRecords(query))[0]);
  const { dominant } = await sharp(
    await waitUntil(() => server.objectStore.get(storageKey)),
  ).stats();
  expect(dominant.r).toBeGreaterThan(200);
  expect(dominant.b).toBeLessThan(60);
});

test('three tenants see only the host and hear everyone', async ({ server, openPhone }) => {
  test.slow();
  const call = await createCallViewing(server, { tenantCount: 3 });
  const [host, ...tenants] = await openPhones(openPhone, call);

  await Promise.all([host, ...tenants].map(joinCall));
  await tenants[0].page.getByRole('button', { name: 'Turn camera on' }).click();

  await waitForVideo(host.page, 'Anya’s camera');
  await expect.poll(() => countAudibleParticipants(host.page)).toBe(3);
  for (const { page, user } of tenants) {
    await test.step(`${user.displayName} receives one video and three voices`, async () => {
      await waitForVideo(page, HOST_VIDEO);
      await expect.poll(() => countAudibleParticipants(page)).toBe(3);
      const streams = await listStatistics(page, 'inbound-rtp');
      expect(streams.filter((stream) => stream.kind === 'video')).toHaveLength(1);
    });
  }
});

test('video returns after an outage that ends on another network', async ({
  server,
  openPhone,
}) => {
  const call = await createCallViewing(server);
  const proxy = createMediaProxy();
  const [host, tenant] = await openPhones(openPhone, call, proxy.preparePage);
  await Promise.all([joinCall(host), joinCall(tenant)]);
  await waitForVideo(tenant.page, HOST_VIDEO);

  proxy.dropRoutes();
  await tenant.setOnline(false);
  await expect(tenant.page.getByText('Reconnecting…')).toBeVisible();
  await tenant.setOnline(true);

  await waitForVideo(tenant.page, HOST_VIDEO);
  await expect(tenant.page.getByText('Reconnecting…')).toBeHidden();
});

test('a tenant with neither permission watches muted', async ({ server, openPhone }) => {
  const call = await createCallViewing(server);
  const denial = { kinds: ['audio', 'video'], errorName: 'NotAllowedError' };
  const [host, tenant] = await Promise.all([
    openPhone(call.host, { preparePage: paintCamera }),
    openPhone(call.tenants[0], { preparePage: (page) => failDevices(page, denial) }),
  ]);

  await Promise.all([joinCall(host), joinCall(tenant)]);

  await waitForVideo(tenant.page, HOST_VIDEO);
  await expect(host.page.getByRole('img', { name: 'Anya, muted' })).toBeVisible();
});

test('a revoked tenant is removed from the call', async ({ server, openPhone }) => {
  const call = await createCallViewing(server);
  const [host, tenant] = await openPhones(openPhone, call);
  await Promise.all([joinCall(host), joinCall(tenant)]);
  await waitForVideo(tenant.page, HOST_VIDEO);

  await callHandler(server, call.host, 'revokeInvite', { inviteId: call.viewing.invites[0].id });

  await expect(tenant.page.getByText('You’re no longer in this viewing')).toBeVisible();
  await expect(host.page.getByText('Waiting for tenants to join')).toBeVisible();
});
