import { randomUUID } from 'node:crypto';
import { beforeAll, describe, test } from '@jest/globals';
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
let liveCall;

/** The host and `tenantId` hold sessions. `absentTenantId` has accepted but has no token. */
async function seedCall({ status = 'live', isTenantRevoked = false, tenantFields } = {}) {
  const { hostId, tenantId, absentTenantId, strangerId } = await rules.seedUsers({
    hostId: { role: 'landlord' },
    tenantId: { role: 'tenant', ...tenantFields },
    absentTenantId: { role: 'tenant' },
    strangerId: { role: 'tenant' },
  });
  const path = `viewings/${randomUUID()}`;
  const participantIds = [hostId, absentTenantId, ...(isTenantRevoked ? [] : [tenantId])];
  await rules.seedDocuments({
    [path]: { hostId, status, participantIds },
    [`${path}/sessions/${hostId}`]: { sessionId: 'host-session' },
    [`${path}/sessions/${tenantId}`]: { sessionId: 'tenant-session' },
  });
  return { path, hostId, tenantId, absentTenantId, strangerId };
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

beforeAll(async () => {
  liveCall = await seedCall();
});

describe.each(['sessions', 'presence'])('reading %s', (collectionName) => {
  test('is allowed for a participant', async () => {
    await expectAllowed(listDocuments(liveCall, liveCall.tenantId, collectionName));
  });

  test('is denied outside the viewing', async () => {
    await expectDenied(listDocuments(liveCall, liveCall.strangerId, collectionName));
  });
});

describe('sessions', () => {
  test('denies a participant writing their own session', async () => {
    const { path, absentTenantId: userId } = liveCall;
    const reference = doc(rules.getFirestore(userId), `${path}/sessions/${userId}`);
    await expectDenied(setDoc(reference, { sessionId: 'own-session' }));
  });

  test('denies the host deleting the session of a tenant', async () => {
    const { path, hostId, tenantId } = liveCall;
    await expectDenied(deleteDoc(doc(rules.getFirestore(hostId), `${path}/sessions/${tenantId}`)));
  });
});

describe('signals', () => {
  test('allows the sender to write at the size limits', async () => {
    const sdp = 'a'.repeat(SDP_MAX_LENGTH);
    const candidates = Array(MAX_CANDIDATE_COUNT).fill(CANDIDATE);
    await expectAllowed(writeSignal(liveCall, { sdp, candidates }));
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
    ['to someone outside the viewing', (call) => ({ recipientId: call.strangerId })],
    ['with an oversized description', () => ({ sdp: 'a'.repeat(SDP_MAX_LENGTH + 1) })],
    [
      'with too many candidates',
      () => ({ candidates: Array(MAX_CANDIDATE_COUNT + 1).fill(CANDIDATE) }),
    ],
    ['with candidates that are not a list', () => ({ candidates: 'candidate:1' })],
    ['without the recipient’s session', () => ({ recipientSessionId: '' })],
    ['with a fractional revision', () => ({ revision: 1.5 })],
    ['with a fractional restart count', () => ({ restartRequestCount: 1.5 })],
    ['with an unknown field', () => ({ note: 'text' })],
  ])('denies a signal %s', async (_, getOverrides) => {
    await expectDenied(writeSignal(liveCall, getOverrides(liveCall)));
  });

  test.each([
    ['after the end', { status: 'ended' }],
    ['from a revoked tenant', { isTenantRevoked: true }],
    ['from a deleted account', { tenantFields: { deletionRequestedAt: new Date() } }],
  ])('denies a signal %s', async (_, callOptions) => {
    await expectDenied(writeSignal(await seedCall(callOptions)));
  });

  test('allows the recipient to list their signals', async () => {
    await writeSignal(liveCall);
    const constraint = where('recipientId', '==', liveCall.hostId);
    await expectAllowed(listDocuments(liveCall, liveCall.hostId, 'signals', constraint));
  });

  test('denies another participant reading a signal', async () => {
    await writeSignal(liveCall);
    const signalPath = `${liveCall.path}/signals/${liveCall.tenantId}_${liveCall.hostId}`;
    await expectDenied(getDoc(doc(rules.getFirestore(liveCall.absentTenantId), signalPath)));
  });
});

describe('presence', () => {
  test('allows a participant to write their own', async () => {
    await expectAllowed(writePresence(liveCall, liveCall.tenantId));
  });

  test.each([
    ['written by the host', (call) => ({ writerId: call.hostId })],
    ['from a replaced session', () => ({ sessionId: 'earlier-session' })],
    ['with isInCall as text', () => ({ isInCall: 'yes' })],
    ['with isMuted as text', () => ({ isMuted: 'yes' })],
    ['with isCameraOn as text', () => ({ isCameraOn: 'yes' })],
    ['with an unknown field', () => ({ note: 'text' })],
    ['with a current room', () => getRoomFields('kitchen')],
  ])('denies the presence of a tenant %s', async (_, getOverrides) => {
    await expectDenied(writePresence(liveCall, liveCall.tenantId, getOverrides(liveCall)));
  });

  test('allows the host to move from room to room', async () => {
    const call = await seedCall();
    await writePresence(call, call.hostId, getRoomFields('kitchen'));
    await expectAllowed(writePresence(call, call.hostId, getRoomFields('garden')));
  });

  test.each([
    ['an unknown room', getRoomFields('dungeon')],
    ['a null room', { currentRoomTag: null, shownRooms: [null] }],
    ['a repeated room', { currentRoomTag: 'kitchen', shownRooms: ['kitchen', 'kitchen'] }],
    [
      'a shown room that was never current',
      { currentRoomTag: 'kitchen', shownRooms: ['kitchen', 'garden'] },
    ],
  ])('denies the host %s', async (_, fields) => {
    await expectDenied(writePresence(liveCall, liveCall.hostId, fields));
  });
});
