import { AppError } from './errors.js';
import { detectFormat, isTruncated } from './fileFormats.js';
import { IMAGE_MAX_BYTES, PDF_MAX_BYTES, UPLOAD_KINDS } from './media.js';

/** What the server decodes. */
export const UPLOAD_IMAGE_FORMATS = ['jpeg', 'png', 'webp'];
/** What a phone decodes, and converts before uploading. */
export const IMPORT_IMAGE_FORMATS = [...UPLOAD_IMAGE_FORMATS, 'heic', 'avif', 'gif'];

/** Checks the size of a file whose first kilobyte or more is `headerBytes`, and its format. */
export function validateFileHeader({ headerBytes, sizeBytes, kind, imageFormats }) {
  if (sizeBytes === 0) throw new AppError('file-empty', 'The file has 0 bytes');

  const format = detectFormat(headerBytes);
  const { acceptsPdf } = UPLOAD_KINDS[kind];
  const isAcceptedPdf = format === 'pdf' && acceptsPdf;
  const maxBytes = isAcceptedPdf ? PDF_MAX_BYTES : IMAGE_MAX_BYTES;
  if (sizeBytes > maxBytes) {
    const message = `sizeBytes must be at most ${maxBytes}, received ${sizeBytes}`;
    throw new AppError('file-too-large', message, { sizeBytes, maxBytes });
  }
  if (!isAcceptedPdf && !imageFormats.includes(format)) {
    const message = `A ${kind} cannot have the format ${format}`;
    throw new AppError('file-format-unsupported', message, { format, acceptsPdf });
  }
  return format;
}

export function validateFileEnd(bytes, format) {
  if (isTruncated(bytes, format)) {
    throw new AppError('file-unreadable', `The ${format} file is truncated`);
  }
}
