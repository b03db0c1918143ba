import { describe, expect, jest, test } from '@jest/globals';
import { createPhotoFiles } from '../fixtures/propertyEditor.js';
import { createTestContext } from '../support/context.js';
import { uploadFile } from '../support/mediaRequests.js';
import { waitUntil } from '../support/waitUntil.js';
import { serializeStorage } from './serializeStorage.js';
import { startEditorDevice } from './startEditorDevice.js';

const context = createTestContext();

/**
 * Saves a new property with two photos. The first upload succeeds, and the second hangs or fails
 * with the HTTP `status`. Later ones succeed.
 */
async function startInterruptedSave({ status } = {}) {
  const uploadFileMock = jest
    .fn(uploadFile)
    .mockImplementationOnce(uploadFile)
    .mockResolvedValueOnce(status ? { status, body: '' } : new Promise(() => {}));
  const fixture = await startEditorDevice(context, { adapters: { uploadFile: uploadFileMock } });
  const { editor } = fixture;
  await editor.addFiles('photo', await createPhotoFiles(2));
  await editor.save('active');
  await waitUntil(() => {
    const statuses = editor.listUploadStatuses();
    return statuses.includes('uploaded') && statuses.includes(status ? 'failed' : 'uploading');
  });
  return { ...fixture, uploadFileMock };
}

describe('an interrupted save', () => {
  test('resumes after a restart and sends only the unfinished file again', async () => {
    const { device, editor, getListing, uploadFileMock } = await startInterruptedSave();
    await waitUntil(() => serializeStorage(device).includes('"uploaded"'));

    await editor.restartApp();
    await editor.waitForSave();

    const { property, fileIds } = await getListing();
    expect(property).toMatchObject({ status: 'active', photoCount: 2 });
    expect(fileIds).toHaveLength(2);
    expect(uploadFileMock).toHaveBeenCalledTimes(3);
  });

  test('duplicates nothing when the app was killed just after the commit', async () => {
    const { device, editor, getListing } = await startEditorDevice(context);
    await editor.addFiles('photo', await createPhotoFiles(1));
    let entriesAtCommit;
    device.services.propertyDrafts.subscribe(() => {
      if (!editor.getDraft()) entriesAtCommit ??= new Map(device.storageEntries);
    });
    await editor.save('active');
    await editor.waitForSave();
    await waitUntil(() => !serializeStorage(device).includes('"uploadedAt"'));
    const firstListing = await getListing();

    entriesAtCommit.forEach((value, key) => device.storageEntries.set(key, value));
    await editor.restartApp();
    await editor.waitForSave();

    const { property, photos } = await getListing();
    expect(property.createdAt).toBe(firstListing.property.createdAt);
    expect(photos).toEqual(firstListing.photos);
  });

  test('waits offline, survives a restart, and commits on reconnection', async () => {
    const { device, editor, getListing } = await startEditorDevice(context);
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
    const { editor, getListing } = await startInterruptedSave({ status: 500 });

    await editor.save('active');
    await editor.waitForSave();

    expect((await getListing()).photos).toHaveLength(2);
  });

  test('commits without a file whose upload is cancelled', async () => {
    const { editor, getListing } = await startInterruptedSave();

    const index = editor.listUploadStatuses().indexOf('uploading');
    await editor.removeItem(editor.getDraft().items[index]);
    await editor.waitForSave();

    expect((await getListing()).property.photoCount).toBe(1);
  });

  test('keeps finished uploads and drops the others when it is stopped', async () => {
    const { device, editor } = await startInterruptedSave();

    await device.services.propertyDrafts.stopSave(editor.propertyId);

    expect(editor.getDraft().save).toBeNull();
    expect(editor.listUploadStatuses().sort()).toEqual(['uploaded', undefined]);
  });

  test('deletes the uploaded files when it is discarded', async () => {
    const { device, editor, getListing } = await startInterruptedSave();

    await device.services.propertyDrafts.discardDraft(editor.propertyId);

    await waitUntil(async () => (await getListing()).fileIds.length === 0);
    expect((await getListing()).property).toBeNull();
  });
});
