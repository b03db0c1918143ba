import { expect, test } from '@jest/globals';
import { createFakeWebRtc } from '../../dev/fakes/fakeWebRtc.js';
import { createCallViewing } from '../fixtures/call.js';
import { createTestContext } from '../support/context.js';
import { startTestDevice } from '../support/devices.js';
import { callHandler } from '../support/handlers.js';
import { waitUntil } from '../support/waitUntil.js';

const context = createTestContext();

async function joinCall(user, viewing) {
  const { adapters, device: webRtc } = createFakeWebRtc();
  const device = await startTestDevice(user, { adapters });
  const { call, callAccess } = device.services;
  call.join(viewing.roomName, await callAccess.getVideoToken(viewing.id));

  async function waitForState(predicate) {
    await waitUntil(() => predicate(call.store.getState()));
    return call.store.getState();
  }
  await waitForState((state) => state.status === 'connected');
  return { user, device, call, webRtc, waitForState };
}

async function startCallWithTenant() {
  const { host: hostUser, tenants, viewing } = await createCallViewing(context);
  // In turn, because the emulator can lose a commit that coincides with a new listener.
  const host = await joinCall(hostUser, viewing);
  const tenant = await joinCall(tenants[0], viewing);
  await host.waitForState((state) => state.participants[0]?.linkStatus === 'connected');
  await tenant.waitForState((state) => state.participants[0]?.videoStream);
  return { viewing, host, tenant };
}

async function listCallDocumentPaths(viewing) {
  const collections = await context.firestore.doc(`viewings/${viewing.id}`).listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => `${ref.parent.id}/${ref.id}`));
}

test('muting shows on the other device', async () => {
  const { host, tenant } = await startCallWithTenant();

  await tenant.call.setMute(true);

  const { participants } = await host.waitForState((state) => state.participants[0].isMuted);
  expect(participants).toMatchObject([{ userId: tenant.user.userId, isMuted: true }]);
});

test('leaving closes the link at both ends', async () => {
  const { host, tenant } = await startCallWithTenant();

  host.call.leave();

  await tenant.waitForState((state) => state.participants.length === 0);
  expect(host.webRtc.connections).toMatchObject([{ connectionState: 'closed' }]);
  expect(tenant.webRtc.connections).toMatchObject([{ connectionState: 'closed' }]);
});

test('leaving releases the devices', async () => {
  const { host, viewing } = await createCallViewing(context);
  const { call, webRtc, waitForState } = await joinCall(host, viewing);
  await waitForState((state) => state.cameraStream && state.microphoneStream);

  call.leave();

  await waitForState((state) => !state.cameraStream && !state.microphoneStream);
  expect(webRtc.listOpenTracks()).toEqual([]);
  expect(webRtc).toMatchObject({ isAwake: false, isCallAudioActive: false });
});

test('a second device replaces the first', async () => {
  const { viewing, tenant } = await startCallWithTenant();

  await joinCall(tenant.user, viewing);

  const { dropReason } = await tenant.waitForState((state) => state.status === 'dropped');
  expect(dropReason).toBe('replaced');
});

test('the host closes the link to a revoked tenant, whose documents are deleted', async () => {
  const { viewing, host, tenant } = await startCallWithTenant();

  await callHandler(context, host.user, 'revokeInvite', { inviteId: viewing.invites[0].id });

  await host.waitForState((state) => state.participants.length === 0);
  await tenant.waitForState((state) => state.dropReason === 'closed');
  expect(await listCallDocumentPaths(viewing)).toEqual([
    `presence/${host.user.userId}`,
    `sessions/${host.user.userId}`,
  ]);
});

test('ending the viewing disconnects everyone and deletes the call documents', async () => {
  const { viewing, host, tenant } = await startCallWithTenant();

  await host.device.services.viewings.endViewing(viewing.id);

  await host.waitForState((state) => state.dropReason === 'closed');
  await tenant.waitForState((state) => state.dropReason === 'closed');
  expect(await listCallDocumentPaths(viewing)).toEqual([]);
});

test('the rooms that were shown survive a rejoin of the host', async () => {
  const { viewing, host, tenant } = await startCallWithTenant();
  await host.call.setCurrentRoom('kitchen');

  const secondHost = await joinCall(host.user, viewing);
  await secondHost.call.setCurrentRoom('garden');

  const { shownRooms } = await tenant.waitForState((state) => state.currentRoomTag === 'garden');
  expect(shownRooms).toEqual(['kitchen', 'garden']);
});

test('a tenant who comes back online reconnects with an ICE restart', async () => {
  const { host, tenant } = await startCallWithTenant();
  tenant.device.setOnline(false);
  await tenant.waitForState((state) => state.status === 'reconnecting');

  tenant.device.setOnline(true);

  await tenant.waitForState((state) => state.status === 'connected');
  expect(await waitUntil(() => host.webRtc.connections[0].iceRestartCount)).toBe(1);
});
