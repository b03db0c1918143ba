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
import { PHOTO_MAX_COUNT } from '../../functions/domain/media.js';
import {
  ADDRESS_MAX_LENGTH,
  DESCRIPTION_MAX_LENGTH,
  MAX_ROOM_COUNT,
  TITLE_MAX_LENGTH,
  TITLE_MIN_LENGTH,
} from '../../functions/domain/properties.js';
import { MAX_RENT_AMOUNT } from '../../functions/domain/rent.js';
import {
  buildMediaRecord,
  buildPropertyFields,
  toMediaFields,
} from '../fixtures/propertyDocuments.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';
import { seedListing } from './seedListing.js';

const rules = setUpRules();
let listing;

beforeAll(async () => {
  listing = await seedListing(rules);
});

function getReference(userId, propertyId = listing.propertyId) {
  return doc(rules.getFirestore(userId), 'properties', propertyId);
}

function createProperty(userId, overrides) {
  const timestamps = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  const fields = buildPropertyFields({ ownerId: userId, ...timestamps, ...overrides });
  return setDoc(getReference(userId, randomUUID()), fields);
}

function updateProperty(userId, changes, propertyId) {
  return updateDoc(getReference(userId, propertyId), { updatedAt: serverTimestamp(), ...changes });
}

function listProperties(userId) {
  const properties = collection(rules.getFirestore(userId), 'properties');
  return getDocs(query(properties, where('ownerId', '==', listing.ownerId)));
}

describe('reading', () => {
  test.each(['owner', 'tenant'])('allows a get by the %s user', async (user) => {
    await expectAllowed(getDoc(getReference(listing.userIds[user])));
  });

  test.each(['otherLandlord', 'signedOut'])('denies a get by the %s user', async (user) => {
    await expectDenied(getDoc(getReference(listing.userIds[user])));
  });

  test('allows a get of a property that does not exist yet', async () => {
    await expectAllowed(getDoc(getReference(listing.ownerId, randomUUID())));
  });

  test('allows the owner to list their properties', async () => {
    await expectAllowed(listProperties(listing.ownerId));
  });

  test('denies an accepted tenant the list of the owner’s properties', async () => {
    await expectDenied(listProperties(listing.userIds.tenant));
  });
});

describe('creating', () => {
  test.each([
    ['the shortest title', { title: 'a'.repeat(TITLE_MIN_LENGTH) }],
    ['the longest title', { title: 'a'.repeat(TITLE_MAX_LENGTH) }],
    ['the longest title in emoji', { title: '🏠'.repeat(TITLE_MAX_LENGTH / 2) }],
    ['an empty address and description', { addressText: '', description: '' }],
    ['the longest address', { addressText: 'a'.repeat(ADDRESS_MAX_LENGTH) }],
    ['the longest description', { description: 'a'.repeat(DESCRIPTION_MAX_LENGTH) }],
    ['the lowest rent', { rentAmount: 0.01, rentPeriod: 'week' }],
    ['the highest rent', { rentAmount: MAX_RENT_AMOUNT }],
    ['the fewest rooms', { bedrooms: 0, bathrooms: 0 }],
    ['the most rooms', { bedrooms: MAX_ROOM_COUNT, bathrooms: MAX_ROOM_COUNT }],
  ])('allows %s', async (_, overrides) => {
    await expectAllowed(createProperty(listing.ownerId, overrides));
  });

  test.each([
    ['a title that is too short', { title: 'a'.repeat(TITLE_MIN_LENGTH - 1) }],
    ['a title of spaces', { title: '   ' }],
    ['a title that is too long', { title: 'a'.repeat(TITLE_MAX_LENGTH + 1) }],
    ['an emoji title that is too long', { title: `a${'🏠'.repeat(TITLE_MAX_LENGTH / 2)}` }],
    ['an address that is too long', { addressText: 'a'.repeat(ADDRESS_MAX_LENGTH + 1) }],
    ['a description that is too long', { description: 'a'.repeat(DESCRIPTION_MAX_LENGTH + 1) }],
    ['a rent of 0', { rentAmount: 0 }],
    ['a rent that is too high', { rentAmount: MAX_RENT_AMOUNT + 1 }],
    ['a rent as text', { rentAmount: '1850' }],
    ['an unknown rent period', { rentPeriod: 'year' }],
    ['a malformed currency', { currencyCode: 'GBPX' }],
    ['negative bedrooms', { bedrooms: -1 }],
    ['too many bedrooms', { bedrooms: MAX_ROOM_COUNT + 1 }],
    ['negative bathrooms', { bathrooms: -1 }],
    ['too many bathrooms', { bathrooms: MAX_ROOM_COUNT + 1 }],
    ['fractional bathrooms', { bathrooms: 1.5 }],
    ['an unknown status', { status: 'featured' }],
    ['the active status without a photo', { status: 'active' }],
    ['a photo count without a cover', { photoCount: 1 }],
    ['a cover key without a cover', { coverKey: 'users/other/avatar/file' }],
    ['a createdAt from the client', { createdAt: new Date(0) }],
    ['an unknown field', { isFeatured: true }],
  ])('denies %s', async (_, overrides) => {
    await expectDenied(createProperty(listing.ownerId, overrides));
  });

  test('denies a user with the tenant role', async () => {
    await expectDenied(createProperty(listing.userIds.tenant));
  });

  test.each(['otherLandlord', 'signedOut'])(
    'denies the %s user naming another owner',
    async (user) => {
      await expectDenied(createProperty(listing.userIds[user], { ownerId: listing.ownerId }));
    },
  );
});

describe('updating', () => {
  test.each([
    ['change the details', { title: 'Garden flat' }],
    ['archive', { status: 'archived' }],
  ])('allows the owner to %s', async (_, changes) => {
    await expectAllowed(updateProperty(listing.ownerId, changes));
  });

  test('allows the owner to relist an archived property', async () => {
    await updateProperty(listing.ownerId, { status: 'archived' });

    await expectAllowed(updateProperty(listing.ownerId, { status: 'active' }));
  });

  test.each(['tenant', 'otherLandlord', 'signedOut'])('denies the %s user', async (user) => {
    await expectDenied(updateProperty(listing.userIds[user], { title: 'Garden flat' }));
  });

  test.each([
    ['a changed createdAt', { createdAt: serverTimestamp() }],
    ['an updatedAt from the client', { updatedAt: new Date(0) }],
    ['an unknown field', { isFeatured: true }],
    ['a photo count above the limit', { photoCount: PHOTO_MAX_COUNT + 1 }],
    ['a cover key that is not the cover’s', { coverKey: 'users/other/avatar/file' }],
    [
      'active without a cover',
      { status: 'active', coverMediaId: null, coverKey: null, photoCount: 0 },
    ],
  ])('denies %s', async (_, changes) => {
    await expectDenied(updateProperty(listing.ownerId, changes));
  });

  test('denies a changed owner', async () => {
    await expectDenied(updateProperty(listing.ownerId, { ownerId: listing.userIds.otherLandlord }));
  });

  test('allows an owner who has switched to the tenant role', async () => {
    const { ownerId, propertyId } = await seedListing(rules, { role: 'tenant' });

    await expectAllowed(updateProperty(ownerId, { title: 'Garden flat' }, propertyId));
  });

  test('denies an owner who has requested deletion', async () => {
    const { ownerId, propertyId } = await seedListing(rules, { deletionRequestedAt: new Date() });

    await expectDenied(updateProperty(ownerId, { title: 'Garden flat' }, propertyId));
  });
});

describe('choosing the cover', () => {
  function setCover(record) {
    return updateProperty(listing.ownerId, {
      coverMediaId: record.id,
      coverKey: record.storageKey,
    });
  }

  test('allows another uploaded photo', async () => {
    await expectAllowed(setCover(listing.photos[1]));
  });

  test('denies a floorplan', async () => {
    await expectDenied(setCover(listing.floorplan));
  });

  test('denies a photo of another property', async () => {
    const otherListing = await seedListing(rules);

    await expectDenied(setCover(otherListing.photos[0]));
  });

  test('denies a photo whose upload the server has not confirmed', async () => {
    const photo = buildMediaRecord({ ownerId: listing.ownerId, propertyId: listing.propertyId });
    await rules.seedDocuments({ [`media/${photo.id}`]: toMediaFields(photo) });

    await expectDenied(setCover(photo));
  });

  test('denies a photo whose ID was uploaded under another key', async () => {
    const photo = buildMediaRecord({ ownerId: listing.ownerId, propertyId: listing.propertyId });
    await rules.seedDocuments({
      [`media/${photo.id}`]: toMediaFields(photo),
      [`uploads/${photo.id}`]: { storageKey: `users/${listing.ownerId}/avatar/${photo.id}` },
    });

    await expectDenied(setCover(photo));
  });
});

test('denies a direct delete, even by the owner', async () => {
  await expectDenied(deleteDoc(getReference(listing.ownerId)));
});
