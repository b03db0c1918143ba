import { randomUUID } from 'node:crypto';
import { beforeAll, describe, test } from '@jest/globals';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { ROOM_TAGS } from '../../functions/domain/rooms.js';
import { createStorageKey } from '../../functions/domain/storageKeys.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';
import { buildEndedFields, seedViewingNotes } from './seedViewingNotes.js';

const rules = setUpRules();
let liveViewing;
let endedViewing;

beforeAll(async () => {
  liveViewing = await seedViewingNotes(rules);
  endedViewing = await seedViewingNotes(rules, buildEndedFields(0));
});

function buildScreenshot({ viewingId, userIds }, author, fileId) {
  const ownerId = userIds[author];
  return {
    viewingId,
    authorId: ownerId,
    storageKey: createStorageKey({ kind: 'screenshot', ownerId, viewingId, fileId }),
    roomTag: null,
    videoOffsetSec: 60,
    createdAt: serverTimestamp(),
  };
}

function addScreenshot(viewing, author, overrides, fileId = randomUUID()) {
  const fields = { ...buildScreenshot(viewing, author, fileId), ...overrides };
  return setDoc(doc(viewing.clients[author], 'screenshots', fileId), fields);
}

/** Seeds a screenshot of the tenant's, and returns its reference on the client of `user`. */
async function seedScreenshot(viewing, user) {
  const fileId = randomUUID();
  await rules.seedDocuments({
    [`screenshots/${fileId}`]: buildScreenshot(viewing, 'tenant', fileId),
  });
  return doc(viewing.clients[user], 'screenshots', fileId);
}

describe('adding', () => {
  test.each(['host', 'tenant'])('allows the %s while the viewing is live', (author) =>
    expectAllowed(addScreenshot(liveViewing, author)),
  );

  test.each(ROOM_TAGS)('allows the room %s', (roomTag) =>
    expectAllowed(addScreenshot(liveViewing, 'tenant', { roomTag })),
  );

  test('denies a user who is not a participant', () =>
    expectDenied(addScreenshot(liveViewing, 'stranger')));

  test('denies a user who has requested deletion', () =>
    expectDenied(addScreenshot(liveViewing, 'deletedTenant')));

  test('denies a screenshot after the end', () =>
    expectDenied(addScreenshot(endedViewing, 'tenant')));

  test('denies a screenshot in another participant’s name', () => {
    const fileId = randomUUID();
    const fields = buildScreenshot(liveViewing, 'otherTenant', fileId);

    return expectDenied(addScreenshot(liveViewing, 'tenant', fields, fileId));
  });

  test('denies a reference to another user’s file', () => {
    const fileId = randomUUID();
    const { storageKey } = buildScreenshot(liveViewing, 'otherTenant', fileId);

    return expectDenied(addScreenshot(liveViewing, 'tenant', { storageKey }, fileId));
  });

  test.each([
    ['an unknown room', { roomTag: 'dungeon' }],
    ['a fractional offset', { videoOffsetSec: 1.5 }],
    ['the device’s time', { createdAt: new Date(0) }],
    ['an extra field', { caption: 'Nice' }],
  ])('denies %s', (_, overrides) => expectDenied(addScreenshot(liveViewing, 'tenant', overrides)));
});

test('allows a read of a screenshot that does not exist yet', () =>
  expectAllowed(getDoc(doc(liveViewing.clients.tenant, 'screenshots', randomUUID()))));

describe('a tenant’s screenshot', () => {
  test.each(['tenant', 'host'])('can be read by the %s', async (reader) => {
    await expectAllowed(getDoc(await seedScreenshot(liveViewing, reader)));
  });

  test.each(['otherTenant', 'stranger', 'signedOut'])(
    'is hidden from the %s user',
    async (reader) => {
      await expectDenied(getDoc(await seedScreenshot(liveViewing, reader)));
    },
  );

  test('can be retagged by its author', async () => {
    await expectAllowed(
      updateDoc(await seedScreenshot(liveViewing, 'tenant'), { roomTag: 'study' }),
    );
  });

  test('can be deleted by its author', async () => {
    await expectAllowed(deleteDoc(await seedScreenshot(liveViewing, 'tenant')));
  });

  test.each([
    ['another offset', { videoOffsetSec: 1 }],
    ['an unknown room', { roomTag: 'dungeon' }],
  ])('cannot be given %s', async (_, changes) => {
    await expectDenied(updateDoc(await seedScreenshot(liveViewing, 'tenant'), changes));
  });

  test('cannot be retagged by the host', async () => {
    await expectDenied(updateDoc(await seedScreenshot(liveViewing, 'host'), { roomTag: 'study' }));
  });

  test('cannot be deleted by the host', async () => {
    await expectDenied(deleteDoc(await seedScreenshot(liveViewing, 'host')));
  });

  test('cannot be retagged after the end', async () => {
    await expectDenied(
      updateDoc(await seedScreenshot(endedViewing, 'tenant'), { roomTag: 'study' }),
    );
  });

  test('cannot be deleted after the end', async () => {
    await expectDenied(deleteDoc(await seedScreenshot(endedViewing, 'tenant')));
  });
});
