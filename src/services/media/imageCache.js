import { AppError } from '../../../functions/domain/errors.js';
import { PDF_MIME_TYPE } from '../../../functions/domain/media.js';
import { getThumbnailKey } from '../../../functions/domain/storageKeys.js';

/** Finds the nearest copy of an image: a local file, then the disk cache, then the server. */
export function createImageCache({ adapters, localFiles, mediaStore, uploadQueue }) {
  async function getLocalUri({ storageKey, localFile }) {
    const file = localFile ?? uploadQueue.getState().uploads[storageKey]?.file;
    return file && file.mimeType !== PDF_MIME_TYPE ? localFiles.getUri(file) : null;
  }

  return {
    /** Resolves to an expo-image source. A remote one is cached by its key, not its expiring URL. */
    async getSource({ storageKey, localFile, variant }) {
      const localUri = await getLocalUri({ storageKey, localFile });
      if (localUri) return { uri: localUri };
      if (!storageKey) {
        throw new AppError('local-file-missing', `File ${localFile.id} is not on this device`);
      }

      const cacheKey = variant === 'thumbnail' ? getThumbnailKey(storageKey) : storageKey;
      const cachedUri = await adapters.imageDiskCache.getUri(cacheKey);
      return cachedUri ? { uri: cachedUri } : { uri: await mediaStore.getUrl(cacheKey), cacheKey };
    },

    /** Never rejects: each image reports its own failure when it is displayed. */
    prefetchUrls(storageKeys) {
      return Promise.allSettled(storageKeys.map((storageKey) => mediaStore.getUrl(storageKey)));
    },

    clearDeviceData() {
      return adapters.imageDiskCache.clear();
    },
  };
}
