import { MEGABYTE } from '../../functions/domain/media.js';

const KILOBYTE = 1024;

/** `240 KB`, or `1.2 MB` from one megabyte. */
export function formatFileSize(sizeBytes) {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}
