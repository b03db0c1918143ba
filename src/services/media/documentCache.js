import { AppError } from '../../../functions/domain/errors.js';
import { PDF_MIME_TYPE } from '../../../functions/domain/media.js';
import { FILE_EXTENSIONS } from './localFiles.js';

/** Downloads each stored file once. A storage key's content never changes, so no copy goes stale. */
export function createDocumentCache({ adapters: { fileSystem }, userId, network, mediaStore }) {
  const directory = `cache/${userId}`;
  const pendingLoads = new Map();
  let isCleared = false;

  function getPath(storageKey, mimeType) {
    return `${directory}/${storageKey.replaceAll('/', '_')}.${FILE_EXTENSIONS[mimeType]}`;
  }

  async function loadFile(storageKey, mimeType) {
    const path = getPath(storageKey, mimeType);
    const cachedUri = await fileSystem.getUri(path);
    if (cachedUri) return cachedUri;

    const url = await mediaStore.getUrl(storageKey);
    await fileSystem.downloadFile(url, path).catch((error) => {
      const code = network.getState().isOnline ? 'download-failed' : 'network';
      throw new AppError(code, `Cannot download ${storageKey}: ${error.message}`);
    });
    // A download can outlast the sign-out that emptied the directory.
    if (isCleared) await fileSystem.removeDirectory(directory);
    return fileSystem.getUri(path);
  }

  return {
    /** Resolves to a URI on this device. Concurrent calls for one key share a download. */
    getFileUri(storageKey, mimeType = PDF_MIME_TYPE) {
      if (!pendingLoads.has(storageKey)) {
        const load = loadFile(storageKey, mimeType).finally(() => pendingLoads.delete(storageKey));
        pendingLoads.set(storageKey, load);
      }
      return pendingLoads.get(storageKey);
    },

    /** Removes the device's copy of a PDF, if it has one. */
    removeFile(storageKey) {
      return fileSystem.removeFile(getPath(storageKey, PDF_MIME_TYPE));
    },

    clearDeviceData() {
      isCleared = true;
      return fileSystem.removeDirectory(directory);
    },
  };
}
