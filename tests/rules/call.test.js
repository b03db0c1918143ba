import { randomUUID } from 'node:crypto';
import { describe, test } from '@jest/globals';
import {
  arrayUnion,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { MAX_CANDIDATE_COUNT, SDP_MAX_LENGTH } from '../../functions/domain/call.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';

const rules = setUpRules();
const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

/** The host and `tenantId` hold sessions. `absentTenantId` has accepted but has no token. */
async function seedCall({ status = 'live', isTenantRevoked = false, tenantFields } = {}) {
  const [hostId, tenantId, absentTenantId, outsiderId] = await Promise.all([
    rules.createUser(),
    rules.createUser(tenantFields),
    rules.createUser(),
    rules.createUser(),
  ]);
  const path = `viewings/${randomUUID()}`;
  const participantIds = [hostId, absentTenantId, ...(isTenantRevoked ? [] : [tenantId])];
  await rules.seedDocuments({
    [path]: { hostId, status, participantIds },
    [`${path}/sessions/${hostId}`]: { sessionId: 'host-session' },
    [`${path}/sessions/${tenantId}`]: { sessionId: 'tenant-session' },
  });
  return { path, hostId, tenantId, absentTenantId, outsiderId };
}

function writeSignal(call, { writerId = call.tenantId, signalId, ...overrides } = {}) {
  const signal = {
    senderId: call.tenantId,
    senderSessionId: 'tenant-session',
    recipientId: call.hostId,
    recipientSessionId: 'host-session',
    revision: 1,
    sdp: 'v=0',
    candidates: [CANDIDATE],
    restartRequestCount: 0,
    ...overrides,
  };
  const documentId = signalId ?? `${signal.senderId}_${signal.recipientId}`;
  return setDoc(doc(rules.getFirestore(writerId), `${call.path}/signals/${documentId}`), signal);
}

function writePresence(call, userId, { writerId = userId, ...overrides } = {}) {
  const sessionId = userId === call.hostId ? 'host-session' : 'tenant-session';
  return setDoc(
    doc(rules.getFirestore(writerId), `${call.path}/presence/${userId}`),
    { sessionId, isInCall: true, isMuted: false, isCameraOn: true, ...overrides },
    { merge: true },
  );
}

function getRoomFields(roomTag) {
  return { currentRoomTag: roomTag, shownRooms: arrayUnion(roomTag) };
}

function listDocuments(call, userId, collectionName, ...constraints) {
  const reference = collection(rules.getFirestore(userId), `${call.path}/${collectionName}`);
  return getDocs(query(reference, ...constraints));
}

describe.each(['sessions', 'presence'])('reading %s', (collectionName) => {
  test('is allowed for a participant', async () => {
    const call = await seedCall();
    await expectAllowed(listDocuments(call, call.tenantId, collectionName));
  });

  test('is denied outside the viewing', async () => {
    const call = await seedCall();
    await expectDenied(listDocuments(call, call.outsiderId, collectionName));
  });
});

describe('sessions', () => {
  test('denies a participant writing their own session', async () => {
    const { path, absentTenantId: userId } = await seedCall();
    const reference = doc(rules.getFirestore(userId), `${path}/sessions/${userId}`);
    await expectDenied(setDoc(reference, { sessionId: 'own-session' }));
  });

  test('denies the host deleting the session of a tenant', async () => {
    const { path, hostId, tenantId } = await seedCall();
    await expectDenied(deleteDoc(doc(rules.getFirestore(hostId), `${path}/sessions/${tenantId}`)));
  });
});

describe('signals', () => {
  test('allows the sender to write at the size limits', async () => {
    const sdp = 'a'.repeat(SDP_MAX_LENGTH);
    const candidates = Array(MAX_CANDIDATE_COUNT).fill(CANDIDATE);
    await expectAllowed(writeSignal(await seedCall(), { sdp, candidates }));
  });

  test.each([
    ['from a replaced session', () => ({ senderSessionId: 'earlier-session' })],
    ['in the name of another participant', (call) => ({ writerId: call.hostId })],
    [
      'without a token',
      (call) => ({ writerId: call.absentTenantId, senderId: call.absentTenantId }),
    ],
    [
      'in the document of the other direction',
      (call) => ({ signalId: `${call.hostId}_${call.tenantId}` }),
    ],
    ['to someone outside the viewing', (call) => ({ recipientId: call.outsiderId })],
    ['with an oversized description', () => ({ sdp: 'a'.repeat(SDP_MAX_LENGTH + 1) })],
    [
      'with too many candidates',
      () => ({ candidates: Array(MAX_CANDIDATE_COUNT + 1).fill(CANDIDATE) }),
    ],
    ['with an unknown field', () => ({ note: 'text' })],
  ])('denies a signal %s', async (_, getOverrides) => {
    const call = await seedCall();
    await expectDenied(writeSignal(call, getOverrides(call)));
  });

  test.each([
    ['after the end', { status: 'ended' }],
    ['from a revoked tenant', { isTenantRevoked: true }],
    ['from a deleted account', { tenantFields: { deletionRequestedAt: new Date() } }],
  ])('denies a signal %s', async (_, callOptions) => {
    await expectDenied(writeSignal(await seedCall(callOptions)));
  });

  test('allows the recipient to list their signals', async () => {
    const call = await seedCall();
    await writeSignal(call);
    const constraint = where('recipientId', '==', call.hostId);
    await expectAllowed(listDocuments(call, call.hostId, 'signals', constraint));
  });

  test('denies another participant reading a signal', async () => {
    const call = await seedCall();
    await writeSignal(call);
    const signalPath = `${call.path}/signals/${call.tenantId}_${call.hostId}`;
    await expectDenied(getDoc(doc(rules.getFirestore(call.absentTenantId), signalPath)));
  });
});

describe('presence', () => {
  test('allows a participant to write their own', async () => {
    const call = await seedCall();
    await expectAllowed(writePresence(call, call.tenantId));
  });

  test.each([
    ['written by the host', (call) => ({ writerId: call.hostId })],
    ['from a replaced session', () => ({ sessionId: 'earlier-session' })],
    ['with a field of the wrong type', () => ({ isMuted: 'yes' })],
    ['with a current room', () => getRoomFields('kitchen')],
  ])('denies the presence of a tenant %s', async (_, getOverrides) => {
    const call = await seedCall();
    await expectDenied(writePresence(call, call.tenantId, getOverrides(call)));
  });

  test('allows the host to move from room to room', async () => {
    const call = await seedCall();
    await writePresence(call, call.hostId, getRoomFields('kitchen'));
    await expectAllowed(writePresence(call, call.hostId, getRoomFields('garden')));
  });

  test.each([
    ['an unknown room', getRoomFields('dungeon')],
    [
      'a shown room that was never current',
      { currentRoomTag: 'kitchen', shownRooms: ['kitchen', 'garden'] },
    ],
  ])('denies the host %s', async (_, fields) => {
    const call = await seedCall();
    await expectDenied(writePresence(call, call.hostId, fields));
  });
});
