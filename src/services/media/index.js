import { createDocumentCache } from './documentCache.js';
import { createImageCache } from './imageCache.js';
import { createLocalFiles } from './localFiles.js';
import { createMediaImporter } from './mediaImporter.js';
import { createMediaStore } from './mediaStore.js';
import { createUploadQueue } from './uploadQueue.js';
import { createUrlSigner } from './urlSigner.js';

export function createMediaServices(dependencies) {
  const localFiles = createLocalFiles(dependencies);
  const urlSigner = createUrlSigner(dependencies);
  const mediaStore = createMediaStore({ ...dependencies, localFiles, urlSigner });
  const uploadQueue = createUploadQueue({ ...dependencies, mediaStore });

  return {
    localFiles,
    mediaStore,
    uploadQueue,
    mediaImporter: createMediaImporter({ ...dependencies, localFiles }),
    imageCache: createImageCache({ ...dependencies, localFiles, mediaStore, uploadQueue }),
    documentCache: createDocumentCache({ ...dependencies, mediaStore }),
  };
}
