import { expect, test } from '@jest/globals';
import { buildReportContent } from '../../../tests/fixtures/reportContent.js';
import { MEGABYTE } from '../../domain/media.js';
import { loadReportImages } from './loadReportImages.js';

test('switches to thumbnails once the full-size images exceed their budget', async () => {
  const screenshots = Array.from({ length: 10 }, (_, index) => ({ storageKey: `capture${index}` }));
  const objectStore = {
    get: async (key) => Buffer.alloc(key.endsWith('thumbnail') ? 1 : MEGABYTE),
  };

  const imageBytes = await loadReportImages({ objectStore }, buildReportContent({ screenshots }));

  expect(imageBytes.get('capture0').length).toBe(MEGABYTE);
  expect(imageBytes.get('capture9').length).toBe(1);
});

test('leaves out the images that would make the PDF too large to download', async () => {
  const screenshots = Array.from({ length: 40 }, (_, index) => ({ storageKey: `capture${index}` }));
  const objectStore = { get: async () => Buffer.alloc(MEGABYTE) };

  const imageBytes = await loadReportImages({ objectStore }, buildReportContent({ screenshots }));

  expect(imageBytes.get('capture39')).toBeNull();
});
