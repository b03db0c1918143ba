import { AppError } from '../../../functions/domain/errors.js';

/** Downloads each stored PDF once. A storage key's content never changes, so no copy goes stale. */
export function createDocumentCache({ adapters: { fileSystem }, userId, network, mediaStore }) {
  const directory = `cache/${userId}`;
  const pendingLoads = new Map();
  let isCleared = false;

  function getPath(storageKey) {
    return `${directory}/${storageKey.replaceAll('/', '_')}.pdf`;
  }

  async function loadFile(storageKey) {
    const path = getPath(storageKey);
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
    getFileUri(storageKey) {
      if (!pendingLoads.has(storageKey)) {
        const load = loadFile(storageKey).finally(() => pendingLoads.delete(storageKey));
        pendingLoads.set(storageKey, load);
      }
      return pendingLoads.get(storageKey);
    },

    /** Removes the device's copy, if it has one. */
    removeFile(storageKey) {
      return fileSystem.removeFile(getPath(storageKey));
    },

    clearDeviceData() {
      isCleared = true;
      return fileSystem.removeDirectory(directory);
    },
  };
}
