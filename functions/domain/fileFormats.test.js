import { describe, expect, test } from '@jest/globals';
import { createImageBytes, createPdfBytes } from '../../tests/fixtures/media.js';
import {
  createHeicHeaderBytes,
  createTransparentImageBytes,
  truncateBytes,
} from '../../tests/fixtures/mediaFormats.js';
import { canBeTransparent, detectFormat, isTruncated } from './fileFormats.js';

function createBytes(format) {
  if (format === 'heic') return createHeicHeaderBytes();
  return format === 'pdf' ? createPdfBytes() : createImageBytes({ format, width: 64, height: 48 });
}

describe('detectFormat', () => {
  test.each(['jpeg', 'png', 'webp', 'gif', 'avif', 'heic', 'pdf'])('detects %s', async (format) => {
    expect(detectFormat(await createBytes(format))).toBe(format);
  });

  test('detects a PDF after leading bytes', async () => {
    const bytes = Buffer.concat([Buffer.from('\r\n\r\n'), await createPdfBytes()]);
    expect(detectFormat(bytes)).toBe('pdf');
  });

  test('does not recognise SVG', () => {
    expect(detectFormat(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'))).toBeNull();
  });
});

describe('isTruncated', () => {
  const formats = ['jpeg', 'png', 'webp', 'pdf'];

  test.each(formats)('is false for a whole %s', async (format) => {
    expect(isTruncated(await createBytes(format), format)).toBe(false);
  });

  test.each(formats)('is true for part of a %s', async (format) => {
    expect(isTruncated(truncateBytes(await createBytes(format)), format)).toBe(true);
  });

  test('is false for a JPEG followed by a motion photo’s video', async () => {
    const bytes = Buffer.concat([await createImageBytes(), Buffer.alloc(5000, 0xff)]);
    expect(isTruncated(bytes, 'jpeg')).toBe(false);
  });

  test('ignores the end marker of an embedded thumbnail', async () => {
    const jpegBytes = await createImageBytes();
    const thumbnailSegment = Buffer.from([0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9]);
    const bytes = Buffer.concat([
      jpegBytes.subarray(0, 2),
      thumbnailSegment,
      jpegBytes.subarray(2),
    ]);
    expect(isTruncated(truncateBytes(bytes), 'jpeg')).toBe(true);
  });
});

describe('canBeTransparent', () => {
  test.each(['png', 'webp', 'gif'])('is true for a transparent %s', async (format) => {
    expect(canBeTransparent(await createTransparentImageBytes(format), format)).toBe(true);
  });

  test.each(['jpeg', 'webp'])('is false for an opaque %s', async (format) => {
    expect(canBeTransparent(await createBytes(format), format)).toBe(false);
  });
});
