import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import sharp from 'sharp';
import { createMediaAdapters } from '../../../dev/node/mediaAdapters.js';
import { createMemoryStorage } from '../../../dev/node/memoryStorage.js';
import { IMAGE_MAX_BYTES, PDF_MAX_BYTES } from '../../../functions/domain/media.js';
import { createImageBytes, createPdfBytes } from '../../../tests/fixtures/media.js';
import {
  createHeicHeaderBytes,
  createOrientedJpegBytes,
  createTransparentImageBytes,
  padBytes,
  readCornerColors,
  truncateBytes,
  UPRIGHT_CORNERS,
} from '../../../tests/fixtures/mediaFormats.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { createScopedStorage } from '../core/scopedStorage.js';
import { createLocalFiles } from './localFiles.js';
import { createMediaImporter } from './mediaImporter.js';

jest.setTimeout(30_000);

const jpegBytes = await createImageBytes();
const pdfBytes = await createPdfBytes();

let directory;
let adapters;
let localFiles;
let storage;
let importer;

function launchImporter() {
  importer = createMediaImporter({ adapters, storage, localFiles });
}

function createPhotos(count) {
  return Array.from({ length: count }, (_, index) => ({ name: `${index}.jpg`, bytes: jpegBytes }));
}

async function pickFiles(selection, options) {
  adapters.filePicker.setSelection(selection);
  const request = { source: 'library', kind: 'photo', maxCount: 20, ...options };
  const { files, errors } = await importer.pickFiles(request);
  return { files, messages: errors.map(getErrorMessage) };
}

async function pickFile(bytes, { name = 'kitchen.jpg', ...options } = {}) {
  const { files, messages } = await pickFiles([{ name, bytes }], options);
  return { file: files[0], message: messages[0] };
}

const readLocalFile = async (file) => adapters.fileSystem.readBytes(await localFiles.getUri(file));
const listNames = (files) => files.map(({ name }) => name);

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'porchlight-import-'));
  adapters = { createId: randomUUID, ...createMediaAdapters({ directory, isOnline: () => true }) };
  localFiles = createLocalFiles({ adapters, userId: 'user' });
  storage = createScopedStorage(createMemoryStorage(), 'user');
  launchImporter();
});
afterEach(() => rm(directory, { recursive: true }));

describe('conversion', () => {
  test('makes a large rotated photo an upright JPEG of 2048 px', async () => {
    const bytes = await createOrientedJpegBytes({ orientation: 6, width: 3000, height: 4000 });
    const { file } = await pickFile(bytes);
    expect(file).toMatchObject({ mimeType: 'image/jpeg', width: 1536, height: 2048 });
    expect(await readCornerColors(await readLocalFile(file))).toEqual(UPRIGHT_CORNERS);
  });

  test('converts a HEIC photo that is named .jpg to a JPEG', async () => {
    const uri = await adapters.fileSystem.writeTemporaryFile(jpegBytes);
    adapters.convertImage = jest.fn(async () => ({ uri, width: 640, height: 480 }));
    launchImporter();

    const { file } = await pickFile(createHeicHeaderBytes());

    expect(adapters.convertImage.mock.lastCall[0].mimeType).toBe('image/jpeg');
    expect(await readLocalFile(file)).toEqual(jpegBytes);
  });

  test('names the format on a device without a HEIC decoder', async () => {
    const { message } = await pickFile(createHeicHeaderBytes());
    expect(message).toContain('“kitchen.jpg” is in HEIC format');
  });

  test.each(['png', 'webp'])('keeps the transparency of a %s floorplan', async (format) => {
    const { file } = await pickFile(await createTransparentImageBytes(format), {
      kind: 'floorplan',
    });
    expect(await sharp(await readLocalFile(file)).metadata()).toMatchObject({ hasAlpha: true });
  });

  test('converts twenty images one at a time', async () => {
    const events = [];
    const { convertImage } = adapters;
    adapters.convertImage = (options) => {
      events.push('start');
      return convertImage(options).finally(() => events.push('end'));
    };
    launchImporter();
    const uri = await adapters.fileSystem.writeTemporaryFile(jpegBytes);

    await Promise.all(Array.from({ length: 20 }, () => importer.importImage(uri)));

    expect(events).toEqual(Array(20).fill(['start', 'end']).flat());
  });

  test('keeps a PDF’s name for display only', async () => {
    const { file } = await pickFile(pdfBytes, { name: 'Plan été #2.PDF', kind: 'floorplan' });
    expect(file).toMatchObject({ name: 'Plan été #2.PDF', mimeType: 'application/pdf' });
    expect(await localFiles.getUri(file)).toMatch(/\/[\da-f-]{36}\.pdf$/);
  });

  test('leaves no temporary copy of the original', async () => {
    await pickFiles(createPhotos(2));
    expect(await readdir(path.join(directory, 'temporary'))).toEqual([]);
  });
});

describe('limits', () => {
  test.each([
    { kind: 'photo', bytes: jpegBytes, maxBytes: IMAGE_MAX_BYTES },
    { kind: 'floorplan', bytes: pdfBytes, maxBytes: PDF_MAX_BYTES },
  ])('accepts a $kind of exactly $maxBytes bytes', async ({ kind, bytes, maxBytes }) => {
    const { files } = await pickFiles([{ name: 'a', bytes: padBytes(bytes, maxBytes) }], { kind });
    expect(files).toHaveLength(1);
  });

  test('refuses a photo one byte over the limit', async () => {
    const { message } = await pickFile(padBytes(jpegBytes, IMAGE_MAX_BYTES + 1));
    expect(message).toBe('“kitchen.jpg” is 15.1 MB. The limit is 15 MB.');
  });

  test('refuses a PDF one byte over the limit', async () => {
    const bytes = padBytes(pdfBytes, PDF_MAX_BYTES + 1);
    const { message } = await pickFile(bytes, { name: 'plan.pdf', kind: 'floorplan' });
    expect(message).toBe('“plan.pdf” is 25.1 MB. The limit is 25 MB.');
  });

  test.each([
    ['“bad.jpg” is empty. Choose another file.', Buffer.alloc(0)],
    ['“bad.jpg” is damaged or incomplete. Choose another file.', truncateBytes(jpegBytes)],
    ['“bad.jpg” isn’t a kind of file we can use. Choose a JPEG or PNG photo.', Buffer.from('text')],
    ['“bad.jpg” is in PDF format, which we can’t use here. Choose a JPEG or PNG photo.', pdfBytes],
  ])('adds three valid photos and says %s', async (expectedMessage, bytes) => {
    const { files, messages } = await pickFiles([{ name: 'bad.jpg', bytes }, ...createPhotos(3)]);
    expect(listNames(files)).toEqual(['0.jpg', '1.jpg', '2.jpg']);
    expect(messages).toEqual([expectedMessage]);
  });

  test('adds two of five photos when two more fit', async () => {
    const { files, messages } = await pickFiles(createPhotos(5), { maxCount: 2 });
    expect(listNames(files)).toEqual(['0.jpg', '1.jpg']);
    expect(messages).toEqual(['A property can have up to 20 photos, so 3 weren’t added.']);
  });

  test('stores no file beyond the limit', async () => {
    await pickFiles(createPhotos(5), { maxCount: 2 });
    expect(await readdir(path.join(directory, 'persistent/user'))).toHaveLength(2);
  });

  test('fills the slot of a damaged photo with the next one', async () => {
    const [first, second, third] = createPhotos(3);
    const selection = [first, { ...second, bytes: truncateBytes(jpegBytes) }, third];

    const { files } = await pickFiles(selection, { maxCount: 2 });

    expect(listNames(files)).toEqual(['0.jpg', '2.jpg']);
  });
});

describe('cropImage', () => {
  async function pickPortrait() {
    const bytes = await createOrientedJpegBytes({ orientation: 6, width: 1200, height: 1800 });
    return (await pickFile(bytes)).file;
  }

  test('crops the centred square of a rotated portrait upright', async () => {
    const cropRect = { originX: 0, originY: 300, width: 1200, height: 1200 };
    const file = await importer.cropImage(await pickPortrait(), { cropRect });
    expect(file).toMatchObject({ width: 1200, height: 1200 });
    expect(await readCornerColors(await readLocalFile(file))).toEqual(UPRIGHT_CORNERS);
  });

  test('rotates clockwise before it crops', async () => {
    const cropRect = { originX: 0, originY: 0, width: 1800, height: 600 };
    const file = await importer.cropImage(await pickPortrait(), { rotation: 90, cropRect });
    expect(await readCornerColors(await readLocalFile(file))).toEqual([
      'blue',
      'red',
      'blue',
      'red',
    ]);
  });

  test('keeps a square crop square when rounding pushed it past the edge', async () => {
    const cropRect = { originX: -0.6, originY: 600.6, width: 1200.7, height: 1200 };
    const file = await importer.cropImage(await pickPortrait(), { cropRect });
    expect(file).toMatchObject({ width: 1200, height: 1200 });
  });
});

describe('after the app is killed', () => {
  const requestId = 'editor';
  const createPendingPromise = () => new Promise(() => {});

  function killWhilePickerIsOpen() {
    return new Promise((resolve) => {
      adapters.filePicker.pickFiles = () => {
        resolve();
        return createPendingPromise();
      };
      pickFiles(createPhotos(3), { requestId, maxCount: 2 });
    }).then(launchImporter);
  }

  /** Resolves to the files that `onFile` had received. */
  function killAtSecondFile() {
    const files = [];
    return new Promise((resolve) => {
      function onFile(file) {
        files.push(file);
        if (files.length === 1) return null;
        resolve(files);
        return createPendingPromise();
      }
      pickFiles(createPhotos(3), { requestId, onFile });
    }).finally(launchImporter);
  }

  test('names the request whose picker was open', async () => {
    await killWhilePickerIsOpen();
    expect(await importer.getPendingRequestId()).toBe('editor');
  });

  test('imports the picker’s pending result within the original limit', async () => {
    await killWhilePickerIsOpen();
    const { files } = await importer.resumeImport({ requestId });
    expect(listNames(files)).toEqual(['0.jpg', '1.jpg']);
  });

  test('continues with the interrupted file, under the same ID', async () => {
    const [, interruptedFile] = await killAtSecondFile();
    const { files } = await importer.resumeImport({ requestId });
    expect(files).toMatchObject([{ name: '1.jpg', id: interruptedFile.id }, { name: '2.jpg' }]);
  });

  test('imports each file once when resumed twice concurrently', async () => {
    await killAtSecondFile();
    const results = await Promise.all([1, 2].map(() => importer.resumeImport({ requestId })));
    expect(listNames(results.flatMap(({ files }) => files))).toEqual(['1.jpg', '2.jpg']);
  });

  test('has nothing pending after a finished import', async () => {
    await pickFiles(createPhotos(1), { requestId });
    launchImporter();
    expect(await importer.getPendingRequestId()).toBeNull();
  });
});
