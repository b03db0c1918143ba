import { randomUUID } from 'node:crypto';
import { beforeAll, describe, test } from '@jest/globals';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { MESSAGE_MAX_LENGTH } from '../../functions/domain/messages.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';

const rules = setUpRules();
let thread;

/** Resolves to the thread's `id` and the user IDs `landlord`, `tenant` and `stranger`. */
async function seedThread(overrides) {
  const { landlord, tenant, stranger } = await rules.seedUsers({
    landlord: { role: 'landlord' },
    tenant: { role: 'tenant' },
    stranger: { role: 'tenant' },
  });
  const id = `${randomUUID()}_${tenant}`;
  await rules.seedDocuments({
    [`threads/${id}`]: {
      landlordId: landlord,
      tenantId: tenant,
      memberIds: [landlord, tenant],
      landlord: { isDeleted: false },
      tenant: { isDeleted: false },
      ...overrides,
    },
  });
  return { id, landlord, tenant, stranger };
}

const getReference = (userId, path) => doc(rules.getFirestore(userId), path);

async function sendMessage(threadId, senderId, overrides) {
  const reference = getReference(senderId, `messages/${randomUUID()}`);
  const fields = { threadId, senderId, body: 'Hello', createdAt: serverTimestamp() };
  await setDoc(reference, { ...fields, ...overrides });
  return reference;
}

function listMessages(userId) {
  const messages = collection(rules.getFirestore(userId), 'messages');
  return getDocs(query(messages, where('threadId', '==', thread.id)));
}

beforeAll(async () => {
  thread = await seedThread();
});

describe('threads', () => {
  test.each(['landlord', 'tenant'])('can be listed by the %s', (member) => {
    const threads = collection(rules.getFirestore(thread[member]), 'threads');

    return expectAllowed(
      getDocs(query(threads, where('memberIds', 'array-contains', thread[member]))),
    );
  });

  test('are hidden from other users', () =>
    expectDenied(getDoc(getReference(thread.stranger, `threads/${thread.id}`))));

  test('cannot be created by a client', () =>
    expectDenied(
      setDoc(getReference(thread.tenant, 'threads/new'), { memberIds: [thread.tenant] }),
    ));

  test('cannot be changed by a member', () =>
    expectDenied(
      updateDoc(getReference(thread.tenant, `threads/${thread.id}`), { lastMessage: null }),
    ));
});

describe('messages', () => {
  test.each(['landlord', 'tenant'])('can be sent by the %s', (member) =>
    expectAllowed(sendMessage(thread.id, thread[member])),
  );

  test.each(['landlord', 'tenant'])('can be listed by the %s', (member) =>
    expectAllowed(listMessages(thread[member])),
  );

  test('cannot be sent by another user', () =>
    expectDenied(sendMessage(thread.id, thread.stranger)));

  test('cannot be listed by another user', () => expectDenied(listMessages(thread.stranger)));

  test('cannot be sent in the other member’s name', () =>
    expectDenied(sendMessage(thread.id, thread.tenant, { senderId: thread.landlord })));

  test('cannot be sent without a thread', () =>
    expectDenied(sendMessage('missing', thread.tenant)));

  test('may have the longest body', () =>
    expectAllowed(sendMessage(thread.id, thread.tenant, { body: 'a'.repeat(MESSAGE_MAX_LENGTH) })));

  test.each([
    ['a blank body', { body: ' \n' }],
    ['a body that is too long', { body: 'a'.repeat(MESSAGE_MAX_LENGTH + 1) }],
    ['the device’s time', { createdAt: new Date(0) }],
    ['an extra field', { isUrgent: true }],
  ])('cannot have %s', (_, overrides) =>
    expectDenied(sendMessage(thread.id, thread.tenant, overrides)),
  );

  test('cannot be edited', async () => {
    await expectDenied(updateDoc(await sendMessage(thread.id, thread.tenant), { body: 'Edited' }));
  });

  test('cannot be deleted', async () => {
    await expectDenied(deleteDoc(await sendMessage(thread.id, thread.tenant)));
  });

  test.each([
    ['landlord', 'tenant'],
    ['tenant', 'landlord'],
  ])('cannot be sent to a deleted %s', async (deletedMember, sender) => {
    const closedThread = await seedThread({ [deletedMember]: { isDeleted: true } });

    await expectDenied(sendMessage(closedThread.id, closedThread[sender]));
  });

  test('cannot be sent by a user who has requested deletion', async () => {
    const { id, tenant } = await seedThread();
    await rules.seedDocuments({ [`users/${tenant}`]: { deletionRequestedAt: new Date() } });

    await expectDenied(sendMessage(id, tenant));
  });

  test.each([
    ['landlord', 'tenant', 'tenant'],
    ['landlord', 'tenant', 'landlord'],
    ['tenant', 'landlord', 'landlord'],
    ['tenant', 'landlord', 'tenant'],
  ])('once the %s blocks the %s, cannot be sent by the %s', async (blocker, blocked, sender) => {
    const members = await seedThread();
    await rules.seedDocuments({ [`users/${members[blocker]}/blocks/${members[blocked]}`]: {} });

    await expectDenied(sendMessage(members.id, members[sender]));
  });
});

describe('read markers', () => {
  const getMarker = (userId, ownerId = userId) =>
    getReference(userId, `users/${ownerId}/readMarkers/${thread.id}`);

  test('can be written by a member', () =>
    expectAllowed(setDoc(getMarker(thread.tenant), { readAt: new Date() })));

  test('cannot be written for another user', () =>
    expectDenied(setDoc(getMarker(thread.landlord, thread.tenant), { readAt: new Date() })));

  test('cannot be written for a thread of others', () =>
    expectDenied(setDoc(getMarker(thread.stranger), { readAt: new Date() })));

  test('must hold a time', () => expectDenied(setDoc(getMarker(thread.tenant), { readAt: 'now' })));

  test('cannot hold another field', () =>
    expectDenied(setDoc(getMarker(thread.tenant), { readAt: new Date(), note: 'text' })));

  test('are hidden from the other member', () =>
    expectDenied(getDoc(getMarker(thread.landlord, thread.tenant))));
});

describe('blocks', () => {
  const BLOCK_FIELDS = { createdAt: serverTimestamp() };
  const getBlock = (userId, blockedId = thread.stranger) =>
    getReference(userId, `users/${thread.tenant}/blocks/${blockedId}`);

  test('can be added by their owner', () =>
    expectAllowed(setDoc(getBlock(thread.tenant), BLOCK_FIELDS)));

  test('can be removed by their owner', () => expectAllowed(deleteDoc(getBlock(thread.tenant))));

  test('cannot be added by another user', () =>
    expectDenied(setDoc(getBlock(thread.landlord), BLOCK_FIELDS)));

  test('cannot be removed by the blocked user', () =>
    expectDenied(deleteDoc(getBlock(thread.stranger))));

  test('are hidden from the blocked user', () => expectDenied(getDoc(getBlock(thread.stranger))));

  test('cannot name their owner', () =>
    expectDenied(setDoc(getBlock(thread.tenant, thread.tenant), BLOCK_FIELDS)));

  test('cannot hold the device’s time', () =>
    expectDenied(setDoc(getBlock(thread.tenant), { createdAt: new Date(0) })));

  test('cannot hold a name', () =>
    expectDenied(setDoc(getBlock(thread.tenant), { ...BLOCK_FIELDS, displayName: 'Sam' })));
});
