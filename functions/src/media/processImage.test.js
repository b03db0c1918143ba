import { expect, test } from '@jest/globals';
import sharp from 'sharp';
import { createImageBytes } from '../../../tests/fixtures/media.js';
import {
  createGeotaggedJpegBytes,
  createOrientedJpegBytes,
  createQuadrantImage,
  createTransparentImageBytes,
  readCornerColors,
  truncateBytes,
  UPRIGHT_CORNERS,
} from '../../../tests/fixtures/mediaFormats.js';
import { processImage } from './processImage.js';

const LONG_EDGE_PX = 2048;

test.each([1, 2, 3, 4, 5, 6, 7, 8])('stores EXIF orientation %i upright', async (orientation) => {
  const bytes = await createOrientedJpegBytes({ orientation, width: 1800, height: 1200 });

  const image = await processImage(bytes, LONG_EDGE_PX);

  expect(image).toMatchObject({ width: 1800, height: 1200 });
  expect(await readCornerColors(image.bytes)).toEqual(UPRIGHT_CORNERS);
  expect(await readCornerColors(image.thumbnailBytes)).toEqual(UPRIGHT_CORNERS);
});

test('stores no location in the image or its thumbnail', async () => {
  const bytes = await createGeotaggedJpegBytes();
  expect(await sharp(bytes).metadata()).toHaveProperty('exif');

  const image = await processImage(bytes, LONG_EDGE_PX);

  expect(await sharp(image.bytes).metadata()).not.toHaveProperty('exif');
  expect(await sharp(image.thumbnailBytes).metadata()).not.toHaveProperty('exif');
});

test.each([
  ['WebP', (image) => image.webp()],
  ['CMYK JPEG', (image) => image.withIccProfile('cmyk').toColourspace('cmyk').jpeg()],
  ['Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
])('converts a %s to an sRGB JPEG of the same colours', async (_, encodeImage) => {
  const bytes = await encodeImage(createQuadrantImage()).toBuffer();

  const image = await processImage(bytes, LONG_EDGE_PX);

  expect(await sharp(image.bytes).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb' });
  expect(await readCornerColors(image.bytes)).toEqual(UPRIGHT_CORNERS);
});

test('flattens transparency onto white', async () => {
  const image = await processImage(await createTransparentImageBytes(), LONG_EDGE_PX);

  expect(await readCornerColors(image.bytes)).toEqual(['black', 'white', 'white', 'white']);
});

test('scales a large image and its thumbnail down', async () => {
  const bytes = await createImageBytes({ width: 3000, height: 4000 });

  const image = await processImage(bytes, LONG_EDGE_PX);

  expect(image).toMatchObject({ width: 1536, height: 2048 });
  expect(await sharp(image.thumbnailBytes).metadata()).toMatchObject({ width: 600, height: 800 });
});

test('refuses an image whose pixel data stops early', async () => {
  const bytes = truncateBytes(await createQuadrantImage().jpeg().toBuffer());

  await expect(processImage(bytes, LONG_EDGE_PX)).rejects.toMatchObject({
    code: 'file-unreadable',
  });
});

test('refuses more than 64 megapixels', async () => {
  const bytes = await createImageBytes({ width: 8001, height: 8000, format: 'png' });

  await expect(processImage(bytes, LONG_EDGE_PX)).rejects.toThrow('exceeds pixel limit');
}, 60_000);
