import { readdir } from 'node:fs/promises';
import { describe, expect, jest, test } from '@jest/globals';
import { insertItem } from '../../functions/domain/propertyDrafts.js';
import { createPdfBytes } from '../fixtures/media.js';
import { SAMPLE_DETAILS } from '../fixtures/propertyDocuments.js';
import { createPhotoFiles } from '../fixtures/propertyEditor.js';
import { createTestContext } from '../support/context.js';
import { uploadFile } from '../support/mediaRequests.js';
import { waitUntil } from '../support/waitUntil.js';
import { startEditorDevice } from './startEditorDevice.js';

const context = createTestContext();

describe('a new property', () => {
  test('becomes active with its photos and floorplan', async () => {
    const { editor, getListing } = await startEditorDevice(context);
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
    const { editor, getListing } = await startEditorDevice(context);

    await editor.save('draft');
    await editor.waitForSave();

    expect((await getListing()).property).toMatchObject({ status: 'draft', coverKey: null });
  });

  test('leaves no draft, upload or file on the device once it is saved', async () => {
    const { landlord, device, editor } = await startEditorDevice(context);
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
    const adapters = { uploadFile: jest.fn(uploadFile) };
    const { editor, getListing } = await startEditorDevice(context, { adapters });
    await editor.addFiles('photo', await createPhotoFiles(2));

    await Promise.all([editor.save('active'), editor.save('active')]);
    await editor.waitForSave();

    expect(adapters.uploadFile).toHaveBeenCalledTimes(2);
    expect((await getListing()).photos).toHaveLength(2);
  });

  test('keeps the draft and names the cause when the rules refuse it', async () => {
    const { landlord, editor } = await startEditorDevice(context);
    await context.firestore.doc(`users/${landlord.userId}`).update({ role: 'tenant' });

    await editor.save('draft');

    const error = await waitUntil(() => editor.getDraft().save.error);
    expect(error.code).toBe('property-save-refused');
  });
});

describe('a stored property', () => {
  test('takes the first photo as its cover after a reorder', async () => {
    const { device, editor, property, getListing } = await startEditorDevice(context, {
      storedProperty: {},
    });
    await device.services.propertyDrafts.updateDraft(property.id, (draft) =>
      insertItem(draft, draft.items[1], 0),
    );

    await editor.save('active');
    await editor.waitForSave();

    expect((await getListing()).property.coverMediaId).toBe(property.photos[1].id);
  });

  test('no longer stores the file of a removed photo', async () => {
    const { editor, property, getListing } = await startEditorDevice(context, {
      storedProperty: {},
    });
    await editor.removeItem(editor.getDraft().items[0]);

    await editor.save('active');

    await waitUntil(async () => (await getListing()).fileIds.length === 1);
    expect((await getListing()).fileIds).toEqual([property.photos[1].id]);
  });

  test('no longer stores the file of a photo that a crop replaced', async () => {
    const { device, editor, property, getListing } = await startEditorDevice(context, {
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
    const { editor, property, getListing } = await startEditorDevice(context, {
      storedProperty: {},
    });
    await context.firestore.doc(`properties/${property.id}`).delete();

    await editor.save('active');

    const error = await waitUntil(() => editor.getDraft().save.error);
    expect(error.code).toBe('property-deleted');
    expect((await getListing()).property).toBeNull();
  });
});
