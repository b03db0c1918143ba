import { getSamplePhoto } from '../../dev/seed/artwork/sampleMedia.js';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { createCallSession } from '../../functions/src/call/sessions.js';
import { createCallViewing } from '../fixtures/call.js';
import { createComment } from '../fixtures/notes.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { pressButton } from '../support/browser/buttons.js';
import {
  failDevices,
  getJoinButton,
  joinCall,
  openLobby,
  removeCamera,
  waitForVideo,
} from '../support/browser/calls.js';
import { captureWithText } from '../support/browser/captureScreen.js';
import { createMediaProxy } from '../support/browser/mediaProxy.js';
import { expect, test } from '../support/browser/test.js';
import { callHandler } from '../support/handlers.js';

const LONGEST_TITLE =
  'Exceptionally bright three-bedroom maisonette with a roof terrace and river view';
const LONGEST_NAME = 'Wolfeschlegelsteinhausen Bergerdorff-Featherstonehaugh Smyth';
const WITHOUT_CAMERA = { preparePage: removeCamera };
const WITHOUT_PERMISSIONS = {
  preparePage: (page) =>
    failDevices(page, { kinds: ['audio', 'video'], errorName: 'NotAllowedError' }),
};

function createMewsViewing(server, { title = 'Mews house with courtyard', ...options } = {}) {
  async function createProperty(ownerId) {
    const roomTag = 'kitchen';
    const photos = [{ roomTag, bytes: await getSamplePhoto({ home: 'mews', roomTag }) }];
    return createActiveProperty(server, { ownerId, title, photos });
  }
  return createCallViewing(server, { createProperty, ...options });
}

function getSchedule(leadMs) {
  return { status: 'scheduled', startsAt: Date.now() + leadMs };
}

test('lobby of a tenant', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(/getVideoToken/);
  const { host, tenants, viewing } = await createMewsViewing(server, getSchedule(5 * MINUTE_MS));
  const tenant = await openPhone(tenants[0], WITHOUT_CAMERA);
  await openLobby(tenant);
  await captureWithText(tenant.page, 'Microphone on', 'call-lobby-tenant');
  await pressButton(tenant.page, 'Turn camera on');
  await captureWithText(tenant.page, 'Only you can see this', 'call-lobby-tenant-camera');
  await pressButton(tenant.page, 'Mute');
  await tenant.setOnline(false);
  await captureWithText(tenant.page, 'Live video needs a connection.', 'call-lobby-offline');
  await tenant.setOnline(true);
  await getJoinButton(tenant.page).click();
  await captureWithText(tenant.page, 'Waiting for the landlord', 'call-lobby-waiting');
  await callHandler(server, host, 'cancelViewing', { viewingId: viewing.id });
  await captureWithText(tenant.page, 'This viewing was cancelled', 'call-lobby-cancelled');
});

test('lobby before it opens, with the longest text', async ({ server, openPhone }) => {
  const { tenants } = await createMewsViewing(server, {
    ...getSchedule(DAY_MS),
    title: LONGEST_TITLE,
    hostName: LONGEST_NAME,
  });
  const tenant = await openPhone(tenants[0], WITHOUT_CAMERA);
  await openLobby(tenant);
  await captureWithText(tenant.page, 'Joining opens at', 'call-lobby-early-longest');
});

test('denied permissions', async ({ server, openPhone }) => {
  const call = await createMewsViewing(server, { title: LONGEST_TITLE, hostName: LONGEST_NAME });
  const host = await openPhone(call.host, WITHOUT_PERMISSIONS);
  await openLobby(host);
  await captureWithText(host.page, 'Allow your camera and microphone', 'call-lobby-host-denied');
  const tenant = await openPhone(call.tenants[0], WITHOUT_PERMISSIONS);
  await openLobby(tenant);
  await captureWithText(tenant.page, 'Allow your microphone', 'call-lobby-tenant-denied');
  await getJoinButton(tenant.page).click();
  await captureWithText(tenant.page, 'has stepped away', 'call-live-host-absent-longest');
  await pressButton(tenant.page, 'Unmute');
  await captureWithText(tenant.page, 'Allow your microphone', 'call-live-permission');
});

test('a viewing from Start to End', async ({ server, openPhone }) => {
  const call = await createMewsViewing(server, { ...getSchedule(5 * MINUTE_MS), tenantCount: 2 });
  const [host, tenant, secondTenant] = await Promise.all(
    [call.host, ...call.tenants].map((user) => openPhone(user, WITHOUT_CAMERA)),
  );
  await openLobby(host);
  await captureWithText(host.page, 'Only you can see this', 'call-lobby-host');
  await getJoinButton(host.page).click();
  await captureWithText(host.page, 'Waiting for tenants to join', 'call-live-host-alone');

  await Promise.all([joinCall(tenant), joinCall(secondTenant)]);
  await pressButton(secondTenant.page, 'Mute');
  await pressButton(tenant.page, 'Turn camera on');
  await host.page.getByRole('radio', { name: 'Living room' }).click();
  await host.page.getByRole('radio', { name: 'Kitchen' }).click();
  await waitForVideo(tenant.page, 'Imogen’s camera');
  const viewingId = call.viewing.id;
  await createComment(server, { viewingId, authorId: tenant.user.userId });
  const reply = { sentiment: 'neutral', text: 'It’s being replaced this month' };
  await createComment(server, { viewingId, authorId: host.user.userId, ...reply });
  // Together, because comments leave the video after a while.
  await Promise.all([
    captureWithText(tenant.page, reply.text, 'call-live-tenant'),
    captureWithText(host.page, reply.text, 'call-live-host'),
  ]);
  await secondTenant.close();
  await pressButton(tenant.page, 'Comment');
  await captureWithText(tenant.page, 'Questions', 'call-live-tenant-panel');
  await pressButton(host.page, 'Comment');
  await captureWithText(host.page, 'Captures', 'call-live-host-panel');
  await pressButton(host.page, 'Close panel');

  await pressButton(host.page, 'Turn camera off');
  await captureWithText(host.page, 'Your camera is off', 'call-live-host-camera-off');
  await captureWithText(tenant.page, 'Imogen’s camera is off', 'call-live-tenant-panel-no-video');
  await pressButton(host.page, 'Leave');
  await captureWithText(host.page, 'Leave without ending?', 'call-live-host-leave');
  await pressButton(host.page, 'Stay');
  await pressButton(host.page, 'End');
  await captureWithText(host.page, 'End the viewing for everyone?', 'call-live-host-end');
});

test('interruptions', async ({ server, openPhone }) => {
  const call = await createMewsViewing(server);
  const session = { viewingId: call.viewing.id, userId: call.tenants[0].userId };
  const proxy = createMediaProxy();
  const preparePage = (page) => Promise.all([removeCamera(page), proxy.preparePage(page)]);
  const [host, tenant] = await Promise.all(
    [call.host, ...call.tenants].map((user) => openPhone(user, { preparePage })),
  );
  proxy.setBlocked(true);
  await Promise.all([joinCall(host), joinCall(tenant)]);
  await captureWithText(tenant.page, 'Connecting to Imogen…', 'call-live-connecting');
  proxy.setBlocked(false);
  await waitForVideo(tenant.page, 'Imogen’s camera');

  proxy.setBlocked(true);
  await host.setOnline(false);
  await captureWithText(host.page, 'Reconnecting…', 'call-live-host-reconnecting');
  await captureWithText(tenant.page, 'Imogen’s connection dropped', 'call-live-host-dropped');
  await tenant.setOnline(false);
  await captureWithText(tenant.page, 'Reconnecting…', 'call-live-tenant-reconnecting');
  await tenant.setOnline(true);
  await expect(host.page.getByRole('heading', { name: 'Lobby' })).toBeVisible();
  await host.setOnline(true);
  await captureWithText(host.page, 'Your connection dropped', 'call-lobby-rejoin');
  await host.close();

  await createCallSession(server, session);
  await captureWithText(tenant.page, 'You joined on another device', 'call-live-replaced');
  await callHandler(server, call.host, 'revokeInvite', { inviteId: call.viewing.invites[0].id });
  await captureWithText(tenant.page, 'You’re no longer in this viewing', 'call-live-revoked');
});
