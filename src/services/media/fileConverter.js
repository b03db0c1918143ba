import PQueue from 'p-queue';
import { AppError } from '../../../functions/domain/errors.js';
import { canBeTransparent, HEADER_BYTE_COUNT } from '../../../functions/domain/fileFormats.js';
import {
  IMPORT_IMAGE_FORMATS,
  validateFileEnd,
  validateFileHeader,
} from '../../../functions/domain/fileValidation.js';
import {
  JPEG_MIME_TYPE,
  PDF_MIME_TYPE,
  PNG_MIME_TYPE,
  UPLOAD_KINDS,
} from '../../../functions/domain/media.js';
import { clampCropRect, getRotatedSize } from '../../utils/cropGeometry.js';

// Older phones have no decoder for these, which says nothing about the file.
const OPTIONAL_FORMATS = ['heic', 'avif'];

/** Validates files and turns them into LocalFiles. */
export function createFileConverter({ adapters, localFiles }) {
  const { fileSystem, convertImage, createId } = adapters;
  // A decoded 48-megapixel photo takes 190 MB.
  const conversionQueue = new PQueue({ concurrency: 1 });

  async function addImage({ id, name, mimeType, format, ...options }) {
    const { uri, width, height } = await convertImage({ mimeType, ...options }).catch((error) => {
      const code = OPTIONAL_FORMATS.includes(format)
        ? 'file-format-unsupported'
        : 'file-unreadable';
      throw new AppError(code, `The image does not decode: ${error.message}`, { format });
    });
    try {
      return await localFiles.add(uri, { id, name, mimeType, width, height });
    } finally {
      await fileSystem.removeTemporaryFile(uri);
    }
  }

  async function importFile({ id, uri, name, kind }) {
    const headerBytes = await fileSystem.readBytes(uri, HEADER_BYTE_COUNT);
    const sizeBytes = await fileSystem.getSize(uri);
    const imageFormats = IMPORT_IMAGE_FORMATS;
    const format = validateFileHeader({ headerBytes, sizeBytes, kind, imageFormats });
    validateFileEnd(await fileSystem.readBytes(uri), format);
    if (format === 'pdf') return localFiles.add(uri, { id, name, mimeType: PDF_MIME_TYPE });

    // A phone's JPEG encoder turns transparency black, so the server flattens it onto white.
    const keepsAlpha = kind !== 'screenshot' && canBeTransparent(headerBytes, format);
    const mimeType = keepsAlpha ? PNG_MIME_TYPE : JPEG_MIME_TYPE;
    const { longEdgePx } = UPLOAD_KINDS[kind];
    return addImage({ id, name, mimeType, format, uri, longEdgePx });
  }

  async function cropImage(file, { rotation = 0, cropRect }) {
    const uri = await localFiles.getUri(file);
    if (!uri) throw new AppError('local-file-missing', `File ${file.id} is not on this device`);
    return addImage({
      id: createId(),
      name: file.name,
      mimeType: file.mimeType,
      uri,
      rotation,
      cropRect: cropRect && clampCropRect(cropRect, getRotatedSize(file, rotation)),
      longEdgePx: Math.max(file.width, file.height),
    });
  }

  return {
    importFile: (source) => conversionQueue.add(() => importFile(source)),
    cropImage: (file, edit) => conversionQueue.add(() => cropImage(file, edit)),
  };
}
