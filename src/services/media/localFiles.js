import { JPEG_MIME_TYPE, PDF_MIME_TYPE, PNG_MIME_TYPE } from '../../../functions/domain/media.js';

/**
 * @typedef {object} LocalFile A file in the app's own storage. It holds no URI, because iOS moves
 *   the app's directories at each update. Whoever imports a file removes it.
 * @property {string} id
 * @property {string} name The picked file's name, for display only.
 * @property {string} mimeType
 * @property {number} sizeBytes
 * @property {number|null} width Null for a PDF.
 * @property {number|null} height
 */

export const FILE_EXTENSIONS = {
  [JPEG_MIME_TYPE]: 'jpg',
  [PNG_MIME_TYPE]: 'png',
  [PDF_MIME_TYPE]: 'pdf',
};

export function createLocalFiles({ adapters: { fileSystem }, userId }) {
  const directory = `persistent/${userId}`;
  let isCleared = false;

  function getPath({ id, mimeType }) {
    return `${directory}/${id}.${FILE_EXTENSIONS[mimeType]}`;
  }

  return {
    /** Copies the file at `uri` into app storage and resolves to its LocalFile. */
    async add(uri, { id, name, mimeType, width = null, height = null }) {
      const sizeBytes = await fileSystem.getSize(uri);
      const file = { id, name, mimeType, sizeBytes, width, height };
      await fileSystem.copyFile(uri, getPath(file));
      // A conversion can outlast the sign-out that emptied the directory.
      if (isCleared) await fileSystem.removeDirectory(directory);
      return file;
    },

    /** Resolves to null once the file has been removed. */
    getUri(file) {
      return fileSystem.getUri(getPath(file));
    },

    remove(file) {
      return fileSystem.removeFile(getPath(file));
    },

    clearDeviceData() {
      isCleared = true;
      return fileSystem.removeDirectory(directory);
    },
  };
}
