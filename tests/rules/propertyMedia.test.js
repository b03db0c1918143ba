import { randomUUID } from 'node:crypto';
import { beforeAll, describe, test } from '@jest/globals';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import {
  FILE_NAME_MAX_LENGTH,
  FLOORPLAN_MAX_COUNT,
  IMAGE_MAX_BYTES,
  PDF_MAX_BYTES,
  PHOTO_MAX_COUNT,
} from '../../functions/domain/media.js';
import { ROOM_TAGS } from '../../functions/domain/rooms.js';
import {
  buildMediaRecord,
  buildPropertyFields,
  toMediaFields,
} from '../fixtures/propertyDocuments.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';
import { seedListing } from './seedListing.js';

const rules = setUpRules();
const FLOORPLAN = { kind: 'floorplan' };
let listing;

beforeAll(async () => {
  listing = await seedListing(rules);
});

function getReference(userId, record) {
  return doc(rules.getFirestore(userId), 'media', record.id);
}

function buildRecord(ownerId, overrides) {
  return buildMediaRecord({ ownerId, propertyId: listing.propertyId, ...overrides });
}

function writeRecord(userId, record) {
  return setDoc(getReference(userId, record), toMediaFields(record));
}

function createMedia(userId, overrides) {
  return writeRecord(userId, buildRecord(userId, overrides));
}

function listMedia(userId) {
  const media = collection(rules.getFirestore(userId), 'media');
  return getDocs(query(media, where('propertyId', '==', listing.propertyId)));
}

describe('reading', () => {
  test.each(['owner', 'tenant'])('allows the %s user', async (user) => {
    await expectAllowed(listMedia(listing.userIds[user]));
  });

  test.each(['otherLandlord', 'signedOut'])('denies the %s user', async (user) => {
    await expectDenied(listMedia(listing.userIds[user]));
  });
});

describe('creating', () => {
  test.each([
    ['the last photo index', { order: PHOTO_MAX_COUNT - 1 }],
    ['the largest photo', { sizeBytes: IMAGE_MAX_BYTES }],
    ['the last floorplan index', { ...FLOORPLAN, order: FLOORPLAN_MAX_COUNT - 1 }],
    ['the largest PDF', { ...FLOORPLAN, sizeBytes: PDF_MAX_BYTES }],
    ['an image as a floorplan', { ...FLOORPLAN, mimeType: 'image/jpeg', pageCount: null }],
    ['the longest floorplan name', { ...FLOORPLAN, name: 'a'.repeat(FILE_NAME_MAX_LENGTH) }],
  ])('allows %s', async (_, overrides) => {
    await expectAllowed(createMedia(listing.ownerId, overrides));
  });

  test.each(ROOM_TAGS)('allows the room tag %s', async (roomTag) => {
    await expectAllowed(createMedia(listing.ownerId, { roomTag }));
  });

  test.each([
    ['a negative index', { order: -1 }],
    ['a photo index above the limit', { order: PHOTO_MAX_COUNT }],
    ['a photo that is too large', { sizeBytes: IMAGE_MAX_BYTES + 1 }],
    ['an empty file', { sizeBytes: 0 }],
    ['a PDF as a photo', { mimeType: 'application/pdf', pageCount: 1 }],
    ['a photo with a page count', { pageCount: 1 }],
    ['a photo with a name', { name: 'Kitchen.jpg' }],
    ['an unknown room tag', { roomTag: 'dungeon' }],
    ['an unknown upload state', { uploadState: 'done' }],
    ['a floorplan index above the limit', { ...FLOORPLAN, order: FLOORPLAN_MAX_COUNT }],
    ['a PDF that is too large', { ...FLOORPLAN, sizeBytes: PDF_MAX_BYTES + 1 }],
    ['a PDF without pages', { ...FLOORPLAN, pageCount: 0 }],
    ['a fractional page count', { ...FLOORPLAN, pageCount: 1.5 }],
    ['a floorplan of an unknown type', { ...FLOORPLAN, mimeType: 'text/html' }],
    ['a floorplan with a room tag', { ...FLOORPLAN, roomTag: 'kitchen' }],
    ['a floorplan without a name', { ...FLOORPLAN, name: '' }],
    ['a name that is too long', { ...FLOORPLAN, name: 'a'.repeat(FILE_NAME_MAX_LENGTH + 1) }],
    ['a property that does not exist', { propertyId: 'missing' }],
    ['an unknown field', { caption: 'Sunny' }],
  ])('denies %s', async (_, overrides) => {
    await expectDenied(createMedia(listing.ownerId, overrides));
  });

  test('denies an unknown kind', async () => {
    const photo = buildRecord(listing.ownerId);

    await expectDenied(writeRecord(listing.ownerId, { ...photo, kind: 'video' }));
  });

  test.each(['photo', 'floorplan'])('denies a %s under another user’s prefix', async (kind) => {
    const record = buildRecord(listing.ownerId, { kind });
    const storageKey = record.storageKey.replace(listing.ownerId, listing.userIds.otherLandlord);

    await expectDenied(writeRecord(listing.ownerId, { ...record, storageKey }));
  });

  test.each(['tenant', 'otherLandlord', 'signedOut'])('denies the %s user', async (user) => {
    await expectDenied(createMedia(listing.userIds[user]));
  });

  test('allows a new active property with every photo and floorplan in one commit', async () => {
    const { ownerId } = listing;
    const propertyId = randomUUID();
    const buildRecords = (kind, length) =>
      Array.from({ length }, (_, order) => buildMediaRecord({ ownerId, propertyId, kind, order }));
    const photos = buildRecords('photo', PHOTO_MAX_COUNT);
    await rules.seedDocuments({
      [`uploads/${photos[0].id}`]: { storageKey: photos[0].storageKey },
    });
    const firestore = rules.getFirestore(ownerId);
    const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };

    const batch = writeBatch(firestore).set(
      doc(firestore, 'properties', propertyId),
      buildPropertyFields({ ownerId, photos, ...timestamps }),
    );
    for (const record of [...photos, ...buildRecords('floorplan', FLOORPLAN_MAX_COUNT)]) {
      batch.set(doc(firestore, 'media', record.id), toMediaFields(record));
    }

    await expectAllowed(batch.commit());
  });
});

describe('updating', () => {
  function updatePhoto(userId, changes) {
    return updateDoc(getReference(userId, listing.photos[1]), changes);
  }

  test('allows the owner to reorder and tag a photo', async () => {
    await expectAllowed(updatePhoto(listing.ownerId, { order: 2, roomTag: 'kitchen' }));
  });

  test.each(['tenant', 'otherLandlord', 'signedOut'])('denies the %s user', async (user) => {
    await expectDenied(updatePhoto(listing.userIds[user], { order: 3 }));
  });

  test('denies a changed owner', async () => {
    await expectDenied(updatePhoto(listing.ownerId, { ownerId: listing.userIds.otherLandlord }));
  });

  test.each([
    ['a changed size', { sizeBytes: 1 }],
    ['an index above the limit', { order: PHOTO_MAX_COUNT }],
    ['an unknown field', { caption: 'Sunny' }],
  ])('denies %s', async (_, changes) => {
    await expectDenied(updatePhoto(listing.ownerId, changes));
  });
});

describe('deleting', () => {
  test('allows the owner to delete a photo that is not the cover', async () => {
    const { ownerId, photos } = await seedListing(rules);

    await expectAllowed(deleteDoc(getReference(ownerId, photos[1])));
  });

  test('denies deleting the cover', async () => {
    await expectDenied(deleteDoc(getReference(listing.ownerId, listing.photos[0])));
  });

  test('allows deleting the cover in the commit that replaces it', async () => {
    const { ownerId, propertyId, photos } = await seedListing(rules);
    const firestore = rules.getFirestore(ownerId);

    const batch = writeBatch(firestore)
      .delete(doc(firestore, 'media', photos[0].id))
      .update(doc(firestore, 'properties', propertyId), {
        coverMediaId: photos[1].id,
        coverKey: photos[1].storageKey,
        photoCount: 1,
        updatedAt: serverTimestamp(),
      });

    await expectAllowed(batch.commit());
  });

  test.each(['tenant', 'otherLandlord', 'signedOut'])('denies the %s user', async (user) => {
    await expectDenied(deleteDoc(getReference(listing.userIds[user], listing.floorplan)));
  });
});
