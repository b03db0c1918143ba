import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { IMAGE_MAX_BYTES, PDF_MAX_BYTES } from '../../functions/domain/media.js';
import { createStorageKey } from '../../functions/domain/storageKeys.js';
import { getRecord } from '../../functions/src/core/documents.js';
import { getUploadReference } from '../../functions/src/media/storedFiles.js';
import { UPLOAD_RATE_LIMIT } from '../../functions/src/media/uploadMedia.js';
import {
  createImageBytes,
  createPdfBytes,
  listUserObjectKeys,
  storeFile,
} from '../fixtures/media.js';
import {
  createHeicHeaderBytes,
  createProtectedPdfBytes,
  padBytes,
  truncateBytes,
} from '../fixtures/mediaFormats.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { createViewing } from '../fixtures/viewings.js';
import { createTestContext } from '../support/context.js';
import { uploadBytes } from '../support/mediaRequests.js';
import { createTestUser, getIdToken } from '../support/users.js';

const context = createTestContext();
const jpegBytes = await createImageBytes();
const pdfBytes = await createPdfBytes({ pageCount: 2 });

let landlord;

function createKey(kind, fields) {
  const ids = { propertyId: randomUUID(), viewingId: randomUUID(), fileId: randomUUID() };
  return createStorageKey({ kind, ownerId: landlord.userId, ...ids, ...fields });
}

const updateUser = (fields) => context.firestore.doc(`users/${landlord.userId}`).update(fields);

function expectRefusal(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

beforeEach(async () => {
  landlord = await createTestUser(context);
});

describe('an accepted file', () => {
  test('is stored with a thumbnail before its property exists', async () => {
    const storageKey = createKey('photo');
    await uploadBytes(landlord, storageKey, jpegBytes);
    expect(await listUserObjectKeys(context, landlord)).toEqual([
      storageKey,
      `${storageKey}.thumbnail`,
    ]);
  });

  test('is described in the response and in its uploads record', async () => {
    const storageKey = createKey('floorplan');
    const fields = { mimeType: 'application/pdf', sizeBytes: pdfBytes.length, pageCount: 2 };

    expect(await uploadBytes(landlord, storageKey, pdfBytes)).toMatchObject(fields);
    expect(await getRecord(getUploadReference(context, storageKey))).toMatchObject({
      ...fields,
      ownerId: landlord.userId,
      storageKey,
    });
  });

  test('is unchanged by a repeat with other bytes', async () => {
    const storageKey = createKey('photo');
    const firstResult = await uploadBytes(landlord, storageKey, jpegBytes);
    const otherBytes = await createImageBytes({ width: 10, height: 10 });
    expect(await uploadBytes(landlord, storageKey, otherBytes)).toEqual(firstResult);
  });

  test('is stored when two calls upload it concurrently', async () => {
    const upload = { storageKey: createKey('photo'), bytes: jpegBytes };
    await Promise.all([storeFile(context, upload), storeFile(context, upload)]);
    expect(await listUserObjectKeys(context, landlord)).toHaveLength(2);
  });

  test('reserves its fileId against every other key', async () => {
    const fileId = randomUUID();
    await uploadBytes(landlord, createKey('photo', { fileId }), jpegBytes);
    const request = uploadBytes(landlord, createKey('avatar', { fileId }), jpegBytes);
    await expectRefusal(request, 'invalid-argument');
  });
});

describe.each([
  { kind: 'photo', bytes: jpegBytes, maxBytes: IMAGE_MAX_BYTES },
  { kind: 'floorplan', bytes: pdfBytes, maxBytes: PDF_MAX_BYTES },
])('a $kind', ({ kind, bytes, maxBytes }) => {
  test(`of ${maxBytes} bytes is accepted`, async () => {
    await uploadBytes(landlord, createKey(kind), padBytes(bytes, maxBytes));
    expect(await listUserObjectKeys(context, landlord)).toHaveLength(2);
  });

  test('one byte larger is refused with its size and the limit', async () => {
    await expect(
      uploadBytes(landlord, createKey(kind), padBytes(bytes, maxBytes + 1)),
    ).rejects.toMatchObject({
      code: 'file-too-large',
      details: { sizeBytes: maxBytes + 1, maxBytes },
    });
  });
});

describe('content', () => {
  test.each([
    ['an empty body', 'file-empty', Buffer.alloc(0)],
    ['a truncated JPEG', 'file-unreadable', truncateBytes(jpegBytes)],
    ['an SVG', 'file-format-unsupported', Buffer.from('<svg width="9" height="9"/>')],
    ['a PDF as a photo', 'file-format-unsupported', pdfBytes],
  ])('refuses %s with %s and stores nothing', async (_, expectedCode, bytes) => {
    await expectRefusal(uploadBytes(landlord, createKey('photo'), bytes), expectedCode);
    expect(await listUserObjectKeys(context, landlord)).toEqual([]);
  });

  test('refuses HEIC and names the format', async () => {
    await expect(
      uploadBytes(landlord, createKey('photo'), createHeicHeaderBytes()),
    ).rejects.toMatchObject({ code: 'file-format-unsupported', details: { format: 'heic' } });
  });

  test('refuses a PDF that needs a password', async () => {
    const bytes = await createProtectedPdfBytes({ userPassword: 'secret' });
    await expectRefusal(
      uploadBytes(landlord, createKey('floorplan'), bytes),
      'pdf-password-protected',
    );
  });
});

describe('authorisation', () => {
  test('refuses a malformed ID token', async () => {
    const request = uploadBytes({ idToken: 'malformed' }, createKey('avatar'), jpegBytes);
    await expectRefusal(request, 'unauthenticated');
  });

  test('refuses a key with a path traversal', async () => {
    const request = uploadBytes(landlord, `users/${landlord.userId}/avatar/../../x`, jpegBytes);
    await expectRefusal(request, 'invalid-argument');
  });

  test('refuses the caller’s own key for another landlord’s property', async () => {
    const { userId: ownerId } = await createTestUser(context);
    const { id: propertyId } = await createActiveProperty(context, { ownerId, photoCount: 1 });
    const request = uploadBytes(landlord, createKey('photo', { propertyId }), jpegBytes);
    await expectRefusal(request, 'permission-denied');
  });

  test('refuses a photo of a new property from a tenant', async () => {
    await updateUser({ role: 'tenant' });
    await expectRefusal(uploadBytes(landlord, createKey('photo'), jpegBytes), 'permission-denied');
  });

  test('accepts a photo of an existing property after its owner switches role', async () => {
    const property = await createActiveProperty(context, {
      ownerId: landlord.userId,
      photoCount: 1,
    });
    await updateUser({ role: 'tenant' });
    await expect(
      uploadBytes(landlord, createKey('photo', { propertyId: property.id }), jpegBytes),
    ).resolves.toMatchObject({ width: 640 });
  });

  test('accepts a screenshot after the viewing has ended', async () => {
    const viewing = await createViewing(context, { hostId: landlord.userId, status: 'ended' });
    await expect(
      uploadBytes(landlord, createKey('screenshot', { viewingId: viewing.id }), jpegBytes),
    ).resolves.toMatchObject({ width: 640 });
  });

  test('refuses a screenshot before the viewing is live', async () => {
    const { id: viewingId } = await createViewing(context, { hostId: landlord.userId });
    const request = uploadBytes(landlord, createKey('screenshot', { viewingId }), jpegBytes);
    await expectRefusal(request, 'permission-denied');
  });

  test('refuses an upload beyond the rate limit', async () => {
    await context.firestore
      .doc(`users/${landlord.userId}/rateLimits/uploadMedia`)
      .set({ usedCount: UPLOAD_RATE_LIMIT.maxCount, resetsAt: new Date('2100-01-01') });
    await expectRefusal(uploadBytes(landlord, createKey('photo'), jpegBytes), 'rate-limited');
  });

  test('refuses a deleted account', async () => {
    const idToken = await getIdToken(landlord);
    await updateUser({ deletionRequestedAt: new Date() });
    const request = uploadBytes({ idToken }, createKey('photo'), jpegBytes);
    await expectRefusal(request, 'account-deleted');
  });

  test('leaves nothing when the account is deleted after authorisation', async () => {
    await updateUser({ deletionRequestedAt: new Date() });
    await expectRefusal(storeFile(context, { storageKey: createKey('photo') }), 'account-deleted');
    expect(await listUserObjectKeys(context, landlord)).toEqual([]);
  });
});
