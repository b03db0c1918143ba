import { readdir } from 'node:fs/promises';
import { describe, expect, test } from '@jest/globals';
import { insertItem } from '../../functions/domain/propertyDrafts.js';
import { createPdfBytes } from '../fixtures/media.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { SAMPLE_DETAILS } from '../fixtures/propertyDocuments.js';
import { createPhotoFiles, openEditor, readListing } from '../fixtures/propertyEditor.js';
import { createTestContext } from '../support/context.js';
import { startTestDevice } from '../support/devices.js';
import { createTestUser } from '../support/users.js';
import { waitUntil } from '../support/waitUntil.js';

const context = createTestContext();

/** An `uploadFile` adapter. Requests after the first `allowedCount` hang, or fail with `status`. */
function createUplink({ allowedCount = Infinity, status = null } = {}) {
  const uplink = { allowedCount, requestCount: 0 };
  uplink.uploadFile = async ({ url, uri, headers, signal }) => {
    uplink.requestCount += 1;
    if (uplink.requestCount <= uplink.allowedCount) {
      const body = await uplink.readBytes(uri);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    }
    if (status) return { status, body: '' };
    return new Promise((_, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  };
  return uplink;
}

async function setUpEditor({ storedProperty, uplink = createUplink() } = {}) {
  const landlord = await createTestUser(context);
  const ownerId = landlord.userId;
  const device = await startTestDevice(landlord, { adapters: { uploadFile: uplink.uploadFile } });
  uplink.readBytes = device.services.adapters.fileSystem.readBytes;
  const property =
    storedProperty && (await createActiveProperty(context, { ownerId, ...storedProperty }));
  const editor = await openEditor(device, property);
  const getListing = () => readListing(context, { ownerId, propertyId: editor.propertyId });
  return { landlord, device, editor, property, getListing };
}

function waitForStatuses(editor, expectedStatuses) {
  return waitUntil(() => String(editor.listUploadStatuses().sort()) === String(expectedStatuses));
}

describe('a new property', () => {
  test('becomes active with its photos and floorplan', async () => {
    const { editor, getListing } = await setUpEditor();
    await editor.addFiles('photo', await createPhotoFiles(2));
    const bytes = await createPdfBytes({ pageCount: 2 });
    await editor.addFiles('floorplan', [{ name: 'Plan été #2.PDF', bytes }]);

    await editor.save('active');
    await editor.waitForSave();

    const { property, photos, floorplans, fileIds } = await getListing();
    expect(property).toMatchObject({
      ...SAMPLE_DETAILS,
      status: 'active',
      photoCount: 2,
      coverKey: photos[0].storageKey,
    });
    expect(floorplans).toMatchObject([{ name: 'Plan été #2.PDF', pageCount: 2 }]);
    expect(fileIds).toHaveLength(3);
  });

  test('is saved as a draft without a photo', async () => {
    const { editor, getListing } = await setUpEditor();

    await editor.save('draft');
    await editor.waitForSave();

    expect((await getListing()).property).toMatchObject({ status: 'draft', coverKey: null });
  });

  test('leaves no draft, upload or file on the device once it is saved', async () => {
    const { landlord, device, editor } = await setUpEditor();
    await editor.addFiles('photo', await createPhotoFiles(1));

    await editor.save('active');
    await editor.waitForSave();

    const filesDirectory = `${device.directory}/persistent/${landlord.userId}`;
    await waitUntil(async () => (await readdir(filesDirectory)).length === 0);
    await editor.restartApp();
    expect(editor.getDraft()).toBeUndefined();
    expect(device.services.uploadQueue.getState().uploads).toEqual({});
  });

  test('uploads each file once when Save is tapped twice', async () => {
    const uplink = createUplink();
    const { editor, getListing } = await setUpEditor({ uplink });
    await editor.addFiles('photo', await createPhotoFiles(2));

    await Promise.all([editor.save('active'), editor.save('active')]);
    await editor.waitForSave();

    expect(uplink.requestCount).toBe(2);
    expect((await getListing()).photos).toHaveLength(2);
  });

  test('keeps the draft and names the cause when the rules refuse it', async () => {
    const { landlord, editor } = await setUpEditor();
    await context.firestore.doc(`users/${landlord.userId}`).update({ role: 'tenant' });

    await editor.save('draft');

    const error = await waitUntil(() => editor.getDraft().save.error);
    expect(error.code).toBe('property-save-refused');
  });
});

describe('an interrupted save', () => {
  test('resumes after a restart and sends only the unfinished file again', async () => {
    const uplink = createUplink({ allowedCount: 1 });
    const { device, editor, getListing } = await setUpEditor({ uplink });
    await editor.addFiles('photo', await createPhotoFiles(2));
    await editor.save('active');
    await waitForStatuses(editor, ['uploaded', 'uploading']);
    await waitUntil(() => String([...device.storageEntries.values()]).includes('"uploaded"'));

    uplink.allowedCount = Infinity;
    await editor.restartApp();
    await editor.waitForSave();

    const { property, fileIds } = await getListing();
    expect(property).toMatchObject({ status: 'active', photoCount: 2 });
    expect(fileIds).toHaveLength(2);
    expect(uplink.requestCount).toBe(3);
  });

  test('duplicates nothing when the app was killed just after the commit', async () => {
    const { device, editor, getListing } = await setUpEditor();
    await editor.addFiles('photo', await createPhotoFiles(1));
    let entriesAtCommit;
    device.services.propertyDrafts.subscribe(() => {
      if (!editor.getDraft()) entriesAtCommit ??= new Map(device.storageEntries);
    });
    await editor.save('active');
    await editor.waitForSave();
    await waitUntil(() => !String([...device.storageEntries.values()]).includes('"uploadedAt"'));
    const firstListing = await getListing();

    entriesAtCommit.forEach((value, key) => device.storageEntries.set(key, value));
    await editor.restartApp();
    await editor.waitForSave();

    const { property, photos } = await getListing();
    expect(property.createdAt).toBe(firstListing.property.createdAt);
    expect(photos).toEqual(firstListing.photos);
  });

  test('waits offline, survives a restart, and commits on reconnection', async () => {
    const { device, editor, getListing } = await setUpEditor();
    await device.setOnline(false);
    await editor.addFiles('photo', await createPhotoFiles(1));
    await editor.save('active');
    await editor.restartApp();
    expect((await getListing()).property).toBeNull();

    await device.setOnline(true);
    await editor.waitForSave();

    expect((await getListing()).property).toMatchObject({ status: 'active', photoCount: 1 });
  });

  test('commits when the failed upload is retried', async () => {
    const uplink = createUplink({ allowedCount: 1, status: 500 });
    const { editor, getListing } = await setUpEditor({ uplink });
    await editor.addFiles('photo', await createPhotoFiles(2));
    await editor.save('active');
    await waitForStatuses(editor, ['failed', 'uploaded']);

    uplink.allowedCount = Infinity;
    await editor.save('active');
    await editor.waitForSave();

    expect((await getListing()).photos).toHaveLength(2);
  });

  test('commits without a file whose upload is cancelled', async () => {
    const { editor, getListing } = await setUpEditor({ uplink: createUplink({ allowedCount: 1 }) });
    await editor.addFiles('photo', await createPhotoFiles(2));
    await editor.save('active');
    await waitForStatuses(editor, ['uploaded', 'uploading']);

    const index = editor.listUploadStatuses().indexOf('uploading');
    await editor.removeItem(editor.getDraft().items[index]);
    await editor.waitForSave();

    expect((await getListing()).property.photoCount).toBe(1);
  });

  test('keeps finished uploads and drops the others when it is stopped', async () => {
    const { device, editor } = await setUpEditor({ uplink: createUplink({ allowedCount: 1 }) });
    await editor.addFiles('photo', await createPhotoFiles(2));
    await editor.save('active');
    await waitForStatuses(editor, ['uploaded', 'uploading']);

    await device.services.propertyDrafts.stopSave(editor.propertyId);

    expect(editor.getDraft().save).toBeNull();
    expect(editor.listUploadStatuses().sort()).toEqual(['uploaded', undefined]);
  });

  test('deletes the uploaded files when it is discarded', async () => {
    const uplink = createUplink({ allowedCount: 1 });
    const { device, editor, getListing } = await setUpEditor({ uplink });
    await editor.addFiles('photo', await createPhotoFiles(2));
    await editor.save('active');
    await waitForStatuses(editor, ['uploaded', 'uploading']);

    await device.services.propertyDrafts.discardDraft(editor.propertyId);

    await waitUntil(async () => (await getListing()).fileIds.length === 0);
    expect((await getListing()).property).toBeNull();
  });
});

describe('a stored property', () => {
  test('takes the first photo as its cover after a reorder', async () => {
    const { device, editor, property, getListing } = await setUpEditor({ storedProperty: {} });
    await device.services.propertyDrafts.updateDraft(property.id, (draft) =>
      insertItem(draft, draft.items[1], 0),
    );

    await editor.save('active');
    await editor.waitForSave();

    expect((await getListing()).property.coverMediaId).toBe(property.photos[1].id);
  });

  test('loses the file of a removed photo', async () => {
    const { editor, property, getListing } = await setUpEditor({ storedProperty: {} });
    await editor.removeItem(editor.getDraft().items[0]);

    await editor.save('active');

    await waitUntil(async () => (await getListing()).fileIds.length === 1);
    expect((await getListing()).fileIds).toEqual([property.photos[1].id]);
  });

  test('loses the file of a photo that a crop replaced', async () => {
    const { device, editor, property, getListing } = await setUpEditor({
      storedProperty: { photoCount: 1 },
    });
    const { documentCache, mediaImporter, propertyDrafts } = device.services;
    const uri = await documentCache.getFileUri(property.coverKey);
    const sourceFile = await mediaImporter.importImage(uri, { kind: 'photo' });
    const croppedFile = await mediaImporter.cropImage(sourceFile, { rotation: 90 });
    await propertyDrafts.replacePhoto(property.id, editor.getDraft().items[0], croppedFile);

    await editor.save('active');

    await waitUntil(async () => !(await getListing()).fileIds.includes(property.coverMediaId));
    expect((await getListing()).fileIds).toEqual([croppedFile.id]);
  });

  test('is not recreated after another device deleted it', async () => {
    const { editor, property, getListing } = await setUpEditor({ storedProperty: {} });
    await context.firestore.doc(`properties/${property.id}`).delete();

    await editor.save('active');

    const error = await waitUntil(() => editor.getDraft().save.error);
    expect(error.code).toBe('property-deleted');
    expect((await getListing()).property).toBeNull();
  });
});
