import { expect, jest, test } from '@jest/globals';
import { PDFDocument, rgb } from 'pdf-lib';
import { createPdfBytes } from '../../../tests/fixtures/media.js';
import { createProtectedPdfBytes, readCornerColors } from '../../../tests/fixtures/mediaFormats.js';
import { processPdf } from './processPdf.js';

jest.setTimeout(30_000);

test('counts the pages and keeps the bytes', async () => {
  const bytes = await createPdfBytes({ pageCount: 2 });

  const document = await processPdf(Buffer.from(bytes));

  expect(document.pageCount).toBe(2);
  expect(document.bytes.equals(bytes)).toBe(true);
});

test('renders the first page on white as the thumbnail', async () => {
  const source = await PDFDocument.create();
  source.addPage([400, 200]).drawRectangle({ width: 200, height: 100, color: rgb(0, 0, 0) });
  source.addPage([400, 200]);

  const { thumbnailBytes } = await processPdf(await source.save());

  expect(await readCornerColors(thumbnailBytes)).toEqual(['white', 'white', 'black', 'white']);
});

test('refuses a PDF that needs a password', async () => {
  const bytes = await createProtectedPdfBytes({ userPassword: 'secret' });

  await expect(processPdf(bytes)).rejects.toMatchObject({ code: 'pdf-password-protected' });
});

test('accepts a PDF that only restricts editing', async () => {
  const bytes = await createProtectedPdfBytes({ userPassword: '' });

  await expect(processPdf(bytes)).resolves.toMatchObject({ pageCount: 2 });
});

test('refuses a file that only has the markers of a PDF', async () => {
  const bytes = Buffer.from('%PDF-1.7\nnot a document\n%%EOF');

  await expect(processPdf(bytes)).rejects.toMatchObject({ code: 'file-unreadable' });
});
