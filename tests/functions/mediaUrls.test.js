import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { createStorageKey, getThumbnailKey } from '../../functions/domain/storageKeys.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { createSignedUrl } from '../../functions/src/media/signedUrls.js';
import { storeFile } from '../fixtures/media.js';
import { createThread } from '../fixtures/notes.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { createViewing } from '../fixtures/viewings.js';
import { createTestContext } from '../support/context.js';
import { callHandler } from '../support/handlers.js';
import { createTestUser } from '../support/users.js';

const context = createTestContext();

let landlord;
let property;

beforeAll(async () => {
  landlord = await createTestUser(context);
  property = await createActiveProperty(context, { ownerId: landlord.userId, floorplanCount: 1 });
});

function createUrlAt(now, objectKey) {
  return createSignedUrl({ ...context, getNow: () => now }, objectKey);
}

describe('getMedia', () => {
  test.each([
    ['a photo', 'image/jpeg', () => property.coverKey],
    ['a PDF', 'application/pdf', () => property.floorplans[0].storageKey],
    ['a PDF’s thumbnail', 'image/jpeg', () => getThumbnailKey(property.floorplans[0].storageKey)],
  ])('serves %s as %s', async (_, mimeType, getObjectKey) => {
    const response = await fetch(createSignedUrl(context, getObjectKey()));

    expect(response.headers.get('Content-Type')).toBe(mimeType);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      await context.objectStore.get(getObjectKey()),
    );
  });

  test('lets only the device cache a file', async () => {
    const response = await fetch(createSignedUrl(context, property.coverKey));
    expect(response.headers.get('Cache-Control')).toMatch(/^private, max-age=\d{4}, immutable$/);
  });

  test.each([
    ['another key', 'key', () => property.photos[1].storageKey],
    ['a later expiry', 'expiresAt', () => Date.now() + 9 * HOUR_MS],
    ['no signature', 'signature', () => ''],
  ])('refuses a URL with %s', async (_, parameterName, getValue) => {
    const url = new URL(createSignedUrl(context, property.coverKey));
    url.searchParams.set(parameterName, getValue());
    expect((await fetch(url)).status).toBe(403);
  });

  test('refuses a URL issued two hours ago', async () => {
    expect((await fetch(createUrlAt(Date.now() - 2 * HOUR_MS, property.coverKey))).status).toBe(
      403,
    );
  });

  test('accepts a URL issued 59 minutes ago', async () => {
    expect((await fetch(createUrlAt(Date.now() - 59 * MINUTE_MS, property.coverKey))).status).toBe(
      200,
    );
  });

  test('responds with 404 for a removed file', async () => {
    const url = createSignedUrl(context, `users/${landlord.userId}/avatar/removed`);
    expect((await fetch(url)).status).toBe(404);
  });
});

test('a URL is the same throughout a clock hour', () => {
  expect(createUrlAt(Date.parse('2027-03-20T18:59:59Z'), property.coverKey)).toBe(
    createUrlAt(Date.parse('2027-03-20T18:00:00Z'), property.coverKey),
  );
});

describe('signMediaUrls', () => {
  /** Resolves to `signed` or the error code of each key. */
  async function signKeys(user, storageKeys) {
    const { files } = await callHandler(context, user, 'signMediaUrls', { storageKeys });
    return storageKeys.map((key) => (files[key].signature ? 'signed' : files[key].errorCode));
  }

  const createTenant = () => createTestUser(context, { role: 'tenant' });

  test('gives an invitee who has not answered only the cover', async () => {
    const tenant = await createTenant();
    const invites = [{ email: tenant.email }];
    await createViewing(context, { hostId: landlord.userId, property, invites });

    const storageKeys = property.photos.map((photo) => photo.storageKey);
    expect(await signKeys(tenant, storageKeys)).toEqual(['signed', 'permission-denied']);
  });

  test('gives nothing for an invite that a block suppressed', async () => {
    const tenant = await createTenant();
    const invites = [{ email: tenant.email, isSuppressed: true }];
    await createViewing(context, { hostId: landlord.userId, property, invites });

    expect(await signKeys(tenant, [property.coverKey])).toEqual(['permission-denied']);
  });

  test('gives a thread’s tenant its cover and the landlord’s avatar', async () => {
    const tenant = await createTenant();
    await createThread(context, {
      landlordId: landlord.userId,
      tenantId: tenant.userId,
      property: { coverKey: property.coverKey },
    });

    const storageKeys = [property.coverKey, `users/${landlord.userId}/avatar/a`];
    expect(await signKeys(tenant, storageKeys)).toEqual(['signed', 'signed']);
  });

  test('signs a screenshot only once its bytes have arrived', async () => {
    const storageKey = createStorageKey({
      kind: 'screenshot',
      ownerId: landlord.userId,
      viewingId: randomUUID(),
      fileId: randomUUID(),
    });
    expect(await signKeys(landlord, [storageKey])).toEqual(['not-found']);

    await storeFile(context, { storageKey });

    expect(await signKeys(landlord, [storageKey])).toEqual(['signed']);
  });

  test('refuses more than 500 keys', async () => {
    await expect(signKeys(landlord, Array(501).fill(property.coverKey))).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
