import { readdir, readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { createStorageKey } from '../../functions/domain/storageKeys.js';
import { createImageBytes, listUserObjectKeys } from '../fixtures/media.js';
import { createTransparentImageBytes, readCornerColors } from '../fixtures/mediaFormats.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { createTestContext } from '../support/context.js';
import { startTestDevice } from '../support/devices.js';
import { startObjectStoreOutage, uploadFile } from '../support/mediaRequests.js';
import { createTestUser } from '../support/users.js';
import { waitUntil } from '../support/waitUntil.js';

const context = createTestContext();
const jpegBytes = await createImageBytes();

let landlord;
let device;
/** Each replaces one transfer, in order. */
let transferFaults;

async function enqueueFile({ kind = 'photo', bytes = jpegBytes } = {}) {
  const { adapters, mediaImporter, uploadQueue } = device.services;
  adapters.filePicker.setSelection([{ name: 'picked', bytes }]);
  const [file] = (await mediaImporter.pickFiles({ source: 'library', kind })).files;
  const ids = { ownerId: landlord.userId, propertyId: landlord.userId, fileId: file.id };
  const storageKey = createStorageKey({ kind, ...ids });
  await uploadQueue.enqueue({ storageKey, file, groupId: 'group' });
  return storageKey;
}

function waitForStatus(storageKey, status) {
  return waitUntil(() => {
    const upload = device.services.uploadQueue.getState().uploads[storageKey];
    return upload?.status === status && upload;
  });
}

const waitForUpload = (storageKey) => waitForStatus(storageKey, 'uploaded');

async function expectStoredOnce(storageKey) {
  await waitForUpload(storageKey);
  expect(await listUserObjectKeys(context, landlord)).toEqual([
    storageKey,
    `${storageKey}.thumbnail`,
  ]);
}

beforeEach(async () => {
  landlord = await createTestUser(context);
  transferFaults = [];
  device = await startTestDevice(landlord, {
    adapters: { uploadFile: (request) => (transferFaults.shift() ?? uploadFile)(request) },
  });
});

test('a transparent floorplan is served as black on white', async () => {
  const bytes = await createTransparentImageBytes();
  const storageKey = await enqueueFile({ kind: 'floorplan', bytes });
  await waitForUpload(storageKey);

  const response = await fetch(await device.services.mediaStore.getUrl(storageKey));

  const colors = await readCornerColors(await response.arrayBuffer());
  expect(colors).toEqual(['black', 'white', 'white', 'white']);
});

test('cancelling a finished upload removes it from the server', async () => {
  const storageKey = await enqueueFile();
  await waitForUpload(storageKey);

  await device.services.uploadQueue.cancel(storageKey);

  await waitUntil(() => device.services.uploadQueue.getState().removalKeys.length === 0);
  expect(await listUserObjectKeys(context, landlord)).toEqual([]);
});

describe('a file is stored once', () => {
  test('when the object store is down, then back', async () => {
    const endOutage = await startObjectStoreOutage(context, landlord.userId);
    const storageKey = await enqueueFile();
    expect((await waitForStatus(storageKey, 'failed')).error.code).toBe('unavailable');

    await endOutage();
    await device.services.uploadQueue.retry(storageKey);

    await expectStoredOnce(storageKey);
  });

  test('when the response to its upload is lost', async () => {
    transferFaults.push(async (request) => {
      await uploadFile(request);
      throw new Error('socket hang up');
    });
    const storageKey = await enqueueFile();
    expect((await waitForStatus(storageKey, 'failed')).error.code).toBe('network');

    await device.services.uploadQueue.retry(storageKey);

    await expectStoredOnce(storageKey);
  });

  test.each([
    ['before', async () => {}],
    ['after', uploadFile],
  ])('when the app is killed %s the bytes reach the server', async (_, sendBytes) => {
    let isReadyForKill = false;
    transferFaults.push(async (request) => {
      await sendBytes(request);
      isReadyForKill = true;
      return new Promise(() => {});
    });
    const storageKey = await enqueueFile();
    await waitUntil(() => isReadyForKill);

    await device.restart();

    await expectStoredOnce(storageKey);
  });

  test('when it is queued offline, and the app restarts and reconnects three times', async () => {
    await device.setOnline(false);
    const storageKey = await enqueueFile();
    await device.restart();

    for (const isOnline of [true, false, true, false, true]) await device.setOnline(isOnline);

    await expectStoredOnce(storageKey);
  });
});

describe('documentCache', () => {
  let storageKey;

  beforeEach(async () => {
    const options = { ownerId: landlord.userId, photoCount: 1, floorplanCount: 1 };
    storageKey = (await createActiveProperty(context, options)).floorplans[0].storageKey;
  });

  test('opens a downloaded PDF offline after a restart', async () => {
    await device.services.documentCache.getFileUri(storageKey);
    await device.restart({ isOnline: false });

    const uri = await device.services.documentCache.getFileUri(storageKey);

    expect(await readFile(new URL(uri))).toEqual(await context.objectStore.get(storageKey));
  });

  test('rejects offline for a PDF whose copy was removed', async () => {
    await device.services.documentCache.getFileUri(storageKey);
    await device.services.documentCache.removeFile(storageKey);
    await device.setOnline(false);

    await expect(device.services.documentCache.getFileUri(storageKey)).rejects.toMatchObject({
      code: 'network',
    });
  });

  test('sign-out removes downloaded PDFs and imported files', async () => {
    await device.services.documentCache.getFileUri(storageKey);
    await waitForUpload(await enqueueFile());

    await device.services.session.signOut();

    const entries = await readdir(device.directory, { recursive: true, withFileTypes: true });
    expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  });
});
