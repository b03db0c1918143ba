import { setImmediate as flushPromises } from 'node:timers/promises';
import { afterEach, expect, test } from '@jest/globals';
import { createFakeWebRtc } from '../../../dev/fakes/fakeWebRtc.js';
import { createMesh } from './mesh.js';

const RELAY = { urls: ['turn:relay.example.com'] };
const createMember = (userId, fields) => ({ userId, sessionId: `${userId}-1`, ...fields });
let mesh;

afterEach(() => mesh.close());

async function setUpMesh(userId, members, iceServers = []) {
  const { adapters, device } = createFakeWebRtc();
  const [videoTrack] = (
    await adapters.getUserMedia({ video: { width: 1280, height: 720 } })
  ).getTracks();
  mesh = createMesh({
    adapters,
    userId,
    token: { sessionId: `${userId}-1`, hostId: 'host', iceServers },
    channel: { sendSignal() {} },
    getLocalTracks: () => ({ audioTrack: null, videoTrack }),
    onChange() {},
  });
  mesh.setMembers(members);
  await flushPromises();
  return device.connections;
}

async function receiveSignal(senderId, recipientId, fields) {
  const sessions = { senderSessionId: `${senderId}-1`, recipientSessionId: `${recipientId}-1` };
  const description = { revision: 1, sdp: 'audio,video', candidates: [], restartRequestCount: 0 };
  mesh.setSignals([{ senderId, ...sessions, ...description, ...fields }]);
  await flushPromises();
}

test('the host offers audio and video to a tenant', async () => {
  const [connection] = await setUpMesh('host', [createMember('anya')]);
  expect(connection.localDescription).toEqual({ type: 'offer', sdp: 'audio,video' });
});

test('a tenant offers only audio, and only to tenants with a higher ID', async () => {
  const connections = await setUpMesh(
    'ben',
    ['host', 'anya', 'cleo'].map((userId) => createMember(userId)),
  );
  const offers = connections.map((connection) => connection.localDescription?.sdp);
  expect(offers).toEqual([undefined, undefined, 'audio']);
});

test.each([
  ['with a relay', [RELAY], ['all', 'relay']],
  ['without a relay', [], ['all', 'all']],
])(
  'sets the transport policy of the host link and a tenant link %s',
  async (_, iceServers, expected) => {
    const connections = await setUpMesh(
      'ben',
      ['host', 'anya'].map((userId) => createMember(userId)),
      iceServers,
    );
    expect(connections.map(({ configuration }) => configuration.iceTransportPolicy)).toEqual(
      expected,
    );
  },
);

test('the host lowers the video of an existing link when more tenants join', async () => {
  const [connection] = await setUpMesh('host', [createMember('anya')]);
  await receiveSignal('anya', 'host');

  mesh.setMembers(['anya', 'ben', 'cleo', 'dev'].map((userId) => createMember(userId)));
  await flushPromises();

  expect(connection.getTransceivers()[1].sender.getParameters().encodings).toEqual([
    { maxBitrate: 600_000, maxFramerate: 24, scaleResolutionDownBy: 2 },
  ]);
});

test('a member who rejoins gets a new connection', async () => {
  const connections = await setUpMesh('host', [createMember('anya')]);
  mesh.setMembers([createMember('anya', { sessionId: 'anya-2' })]);
  expect(connections.map((connection) => connection.connectionState)).toEqual(['closed', 'new']);
});

test.each([
  ['from', { senderSessionId: 'host-0' }],
  ['to', { recipientSessionId: 'anya-0' }],
])('ignores a signal %s an earlier session', async (_, fields) => {
  const [connection] = await setUpMesh('anya', [createMember('host')]);
  await receiveSignal('host', 'anya', fields);
  expect(connection.remoteDescription).toBeUndefined();
});

test('answers an offer that arrived before the session of its sender', async () => {
  const connections = await setUpMesh('anya', []);
  await receiveSignal('host', 'anya');

  mesh.setMembers([createMember('host')]);
  await flushPromises();

  expect(connections[0].localDescription.type).toBe('answer');
});

test('the offerer restarts ICE when a link is interrupted', async () => {
  const [connection] = await setUpMesh('host', [createMember('anya')]);
  await receiveSignal('anya', 'host');

  connection.setConnectionState('disconnected');
  await flushPromises();

  expect(connection.iceRestartCount).toBe(1);
});
