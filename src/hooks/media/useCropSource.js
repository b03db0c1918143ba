import { useEffect, useState } from 'react';
import { JPEG_MIME_TYPE } from '../../../functions/domain/media.js';
import { useServices } from '../useServices.js';
import { useTemporaryFile } from './useTemporaryFile.js';

/**
 * The LocalFile to crop: a photo's own, or a temporary copy of one that is only on the server.
 * Returns `{ sourceFile, error, retry }`; both values are null during the download.
 */
export function useCropSource({ storageKey, localFile }) {
  const { documentCache, mediaImporter, localFiles } = useServices();
  const [downloadedFile, setDownloadedFile] = useState(null);
  const [error, setError] = useState(null);
  useTemporaryFile(downloadedFile);

  useEffect(() => {
    if (localFile || error) return;
    let isCurrent = true;
    async function downloadPhoto() {
      const uri = await documentCache.getFileUri(storageKey, JPEG_MIME_TYPE);
      const file = await mediaImporter.importImage(uri, { kind: 'photo' });
      if (isCurrent) setDownloadedFile(file);
      else await localFiles.remove(file);
    }
    downloadPhoto().catch(setError);
    return () => {
      isCurrent = false;
    };
  }, [documentCache, mediaImporter, localFiles, storageKey, localFile, error]);

  return { sourceFile: localFile ?? downloadedFile, error, retry: () => setError(null) };
}
