import sharp from 'sharp';
import { JPEG_QUALITY, PNG_MIME_TYPE } from '../../functions/domain/media.js';
import { createFileSystem } from './fileSystem.js';

/** Returns the `[{ name, bytes }]` last given to `setSelection`, once. */
function createFilePicker(fileSystem) {
  let selection = [];

  function takeSelection() {
    const files = selection;
    selection = [];
    return Promise.all(
      files.map(async ({ name, bytes }) => ({
        name,
        uri: await fileSystem.writeTemporaryFile(bytes),
      })),
    );
  }

  return {
    pickFiles: takeSelection,
    getPendingFiles: takeSelection,
    setSelection(files) {
      selection = files;
    },
  };
}

/** The media adapters for a device that runs in Node. `isOnline()` switches its transfers. */
export function createMediaAdapters({ directory, isOnline }) {
  const fileSystem = createFileSystem({ directory, isOnline });

  async function convertImage({ uri, rotation, cropRect, longEdgePx, mimeType }) {
    // Like a phone's decoder, this accepts a truncated image and does not flatten onto white.
    const image = sharp(await fileSystem.readBytes(uri), { autoOrient: true, failOn: 'none' });
    if (rotation) image.rotate(rotation);
    if (cropRect) {
      const { originX: left, originY: top, width, height } = cropRect;
      image.extract({ left, top, width, height });
    }
    image.resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true });
    if (mimeType === PNG_MIME_TYPE) image.png();
    else image.jpeg({ quality: JPEG_QUALITY });

    const { data, info } = await image.toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    return { uri: await fileSystem.writeTemporaryFile(data), width, height };
  }

  async function uploadFile({ url, uri, headers, onProgress, signal }) {
    const body = await fileSystem.readBytes(uri);
    if (!isOnline()) throw new Error('The device is offline');
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    onProgress({ bytesSent: body.length, totalBytes: body.length });
    return { status: response.status, body: await response.text() };
  }

  return {
    fileSystem,
    filePicker: createFilePicker(fileSystem),
    convertImage,
    uploadFile,
    imageDiskCache: { getUri: async () => null, clear: async () => {} },
  };
}
