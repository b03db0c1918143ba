import { DAY_MS } from './time.js';

export const MEGABYTE = 1024 * 1024;

export const PHOTO_MAX_COUNT = 20;
export const FLOORPLAN_MAX_COUNT = 5;
export const IMAGE_MAX_BYTES = 15 * MEGABYTE;
export const PDF_MAX_BYTES = 25 * MEGABYTE;
export const FILE_NAME_MAX_LENGTH = 120;

export const JPEG_MIME_TYPE = 'image/jpeg';
export const PNG_MIME_TYPE = 'image/png';
export const PDF_MIME_TYPE = 'application/pdf';

export const JPEG_QUALITY = 80;
export const THUMBNAIL_LONG_EDGE_PX = 800;

/** The kinds of file that the app uploads. Floorplans keep more pixels for their small print. */
export const UPLOAD_KINDS = {
  photo: { longEdgePx: 2048, acceptsPdf: false },
  floorplan: { longEdgePx: 3072, acceptsPdf: true },
  screenshot: { longEdgePx: 2048, acceptsPdf: false },
  avatar: { longEdgePx: 720, acceptsPdf: false },
};

export const URL_BATCH_MAX_COUNT = 500;

/** The server keeps an upload that no document references for this long after its last arrival. */
export const ORPHAN_RETENTION_MS = 30 * DAY_MS;
/** The app sends an upload again when it is still unreleased at this age, renewing its retention. */
export const UPLOAD_RENEWAL_AGE_MS = 7 * DAY_MS;

/** Scales `{ width, height }` down, never up, so that neither side exceeds `longEdgePx`. */
export function fitWithinLongEdge({ width, height }, longEdgePx) {
  const scale = Math.min(1, longEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The address at which `getMedia` serves a file or its thumbnail. */
export function formatMediaUrl({ functionsUrl, objectKey, expiresAt, signature }) {
  return `${functionsUrl}/getMedia?key=${objectKey}&expiresAt=${expiresAt}&signature=${signature}`;
}
