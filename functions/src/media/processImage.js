import sharp from 'sharp';
import { AppError } from '../../domain/errors.js';
import { JPEG_MIME_TYPE, JPEG_QUALITY, THUMBNAIL_LONG_EDGE_PX } from '../../domain/media.js';

// Bounds the memory of one decode. The app sends at most 9.5 megapixels.
const INPUT_MAX_PIXELS = 64_000_000;
const THUMBNAIL_QUALITY = 68;

/** sharp converts to sRGB and drops all metadata, including location, unless told otherwise. */
function decodeImage(bytes, longEdgePx) {
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: INPUT_MAX_PIXELS })
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

export function createThumbnail(bytes) {
  return decodeImage(bytes, THUMBNAIL_LONG_EDGE_PX)
    .jpeg({ quality: THUMBNAIL_QUALITY, mozjpeg: true })
    .toBuffer();
}

/** Decodes every pixel and re-encodes it, so nothing else of the uploaded bytes is stored. */
export async function processImage(bytes, longEdgePx) {
  const [{ data, info }, thumbnailBytes] = await Promise.all([
    decodeImage(bytes, longEdgePx)
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true }),
    createThumbnail(bytes),
  ]).catch((error) => {
    throw new AppError('file-unreadable', `The image does not decode: ${error.message}`);
  });

  return {
    bytes: data,
    thumbnailBytes,
    mimeType: JPEG_MIME_TYPE,
    width: info.width,
    height: info.height,
    pageCount: null,
  };
}
