import { describe, expect, test } from '@jest/globals';
import { getErrorMessage } from '../../src/utils/errorMessages/index.js';
import { createPhotoFiles } from '../fixtures/propertyEditor.js';
import { createTestContext } from '../support/context.js';
import { waitUntil } from '../support/waitUntil.js';
import { startEditorDevice } from './startEditorDevice.js';

const context = createTestContext();

describe('a draft on the device', () => {
  test('returns after a restart with its values and files', async () => {
    const { device, editor } = await startEditorDevice(context);
    await editor.setValues({ rentAmount: '12.34.' });
    await editor.addFiles('photo', await createPhotoFiles(2));
    const draftBeforeRestart = editor.getDraft();

    await editor.restartApp();

    expect(editor.getDraft()).toEqual(draftBeforeRestart);
    const uri = await device.services.localFiles.getUri(editor.getDraft().items[1].localFile);
    expect(uri).toEqual(expect.any(String));
  });

  test('is dropped at the next start when nothing was changed', async () => {
    const { editor } = await startEditorDevice(context, { storedProperty: { photoCount: 1 } });

    await editor.restartApp();

    expect(editor.getDraft()).toBeUndefined();
  });

  test('counts as unsent, so that sign-out asks first', async () => {
    const { device } = await startEditorDevice(context);

    expect(device.services.propertyDrafts.unsent.getState().count).toBe(1);
  });

  test('withdraws its pending save when a value changes', async () => {
    const { device, editor } = await startEditorDevice(context);
    await device.setOnline(false);
    await editor.save('draft');

    await editor.setValues({ title: 'Me' });

    expect(editor.getDraft().save).toBeNull();
  });

  test('keeps its pending save when the form reports the same values', async () => {
    const { device, editor } = await startEditorDevice(context);
    await device.setOnline(false);
    await editor.save('draft');

    await editor.setValues({});

    expect(editor.getDraft().save).toEqual({ status: 'draft', error: null });
  });
});

describe('picking files', () => {
  test('adds the valid photos and names the empty one', async () => {
    const { editor } = await startEditorDevice(context);
    const emptyFile = { name: 'empty.jpg', bytes: Buffer.alloc(0) };

    await editor.addFiles('photo', [emptyFile, ...(await createPhotoFiles(3))]);

    expect(editor.getDraft().items).toHaveLength(3);
    expect(editor.getImport().errors.map(getErrorMessage)).toEqual([
      '“empty.jpg” is empty. Choose another file.',
    ]);
  });

  test('adds 2 of 5 photos to a draft with 18, and names the limit', async () => {
    const { editor } = await startEditorDevice(context);
    await editor.addFiles('photo', await createPhotoFiles(18));

    await editor.addFiles('photo', await createPhotoFiles(5));

    expect(editor.getDraft().items).toHaveLength(20);
    expect(editor.getImport().errors.map(getErrorMessage)).toEqual([
      'A property can have up to 20 photos, so 3 weren’t added.',
    ]);
  });

  test('adds the photos of a picker that was open when the app was killed', async () => {
    const [{ name, bytes }] = await createPhotoFiles(1);
    let isPickerOpen = false;
    let pendingFiles = [];
    const filePicker = {
      setSelection() {},
      pickFiles() {
        isPickerOpen = true;
        return new Promise(() => {});
      },
      getPendingFiles: async () => pendingFiles,
    };
    const { device, editor } = await startEditorDevice(context, { adapters: { filePicker } });
    editor.addFiles('photo', []);
    await waitUntil(() => isPickerOpen);
    const uri = await device.services.adapters.fileSystem.writeTemporaryFile(bytes);
    pendingFiles = [{ name, uri }];

    await editor.restartApp();

    await waitUntil(() => editor.getImport()?.isRunning === false);
    expect(editor.getDraft().items).toMatchObject([{ localFile: { name: 'IMG_1.jpg' } }]);
  });
});
