import { setImmediate as flushPromises } from 'node:timers/promises';
import { afterEach, expect, test } from '@jest/globals';
import { createFakeWebRtc } from '../../../dev/fakes/fakeWebRtc.js';
import { MAX_INVITEE_COUNT } from '../../../functions/domain/viewings.js';
import { createMesh } from './mesh.js';

const TENANT_IDS = Array.from({ length: MAX_INVITEE_COUNT }, (_, index) => `tenant-${index}`);
const MEMBERS = ['host', ...TENANT_IDS].map((userId) => ({ userId, sessionId: `${userId}-1` }));
const meshesByUserId = new Map();

afterEach(() => meshesByUserId.forEach((mesh) => mesh.close()));

/** A mesh that delivers its signals straight to the recipient's mesh. */
function addMesh({ userId, sessionId }) {
  function sendSignal(recipient, signal) {
    const sessions = { senderSessionId: sessionId, recipientSessionId: recipient.sessionId };
    meshesByUserId.get(recipient.userId).setSignals([{ ...signal, ...sessions, senderId: userId }]);
  }
  const mesh = createMesh({
    adapters: createFakeWebRtc().adapters,
    userId,
    token: { sessionId, hostId: 'host', iceServers: [] },
    channel: { sendSignal },
    getLocalTracks: () => ({ audioTrack: null, videoTrack: null }),
    onChange() {},
  });
  meshesByUserId.set(userId, mesh);
  return mesh;
}

test('a host and ten tenants each connect to the ten others', async () => {
  const meshes = MEMBERS.map(addMesh);

  meshes.forEach((mesh) => mesh.setMembers(MEMBERS));
  await flushPromises();

  const linkStatuses = meshes.flatMap((mesh) =>
    mesh.listParticipants().map(({ linkStatus }) => linkStatus),
  );
  expect(linkStatuses).toEqual(Array(110).fill('connected'));
});
