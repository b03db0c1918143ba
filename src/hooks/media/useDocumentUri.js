import { useEffect, useState } from 'react';
import { AppError } from '../../../functions/domain/errors.js';
import { useServices } from '../useServices.js';

/**
 * A PDF's URI on this device: `localFile` while it exists, else `storageKey`, downloaded once.
 * Returns `{ uri, error, retry }`; both values are null while loading or without a file.
 */
export function useDocumentUri({ storageKey, localFile }) {
  const { documentCache, localFiles, network } = useServices();
  const { id: fileId, mimeType } = localFile ?? {};
  const [retryCount, setRetryCount] = useState(0);
  const [lastResult, setLastResult] = useState(null);
  const requestId = `${storageKey}:${fileId}:${retryCount}`;
  const { uri = null, error = null } = lastResult?.requestId === requestId ? lastResult : {};

  useEffect(() => {
    if (!storageKey && !fileId) return;
    let isCurrent = true;
    async function loadUri() {
      const localUri = fileId && (await localFiles.getUri({ id: fileId, mimeType }));
      if (localUri) return localUri;
      if (storageKey) return documentCache.getFileUri(storageKey);
      throw new AppError('local-file-missing', `File ${fileId} is not on this device`);
    }
    loadUri().then(
      (nextUri) => isCurrent && setLastResult({ requestId, uri: nextUri }),
      (nextError) => isCurrent && setLastResult({ requestId, error: nextError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [documentCache, localFiles, requestId, storageKey, fileId, mimeType]);

  useEffect(() => {
    if (!error) return;
    return network.subscribe(({ isOnline }) => isOnline && setRetryCount((count) => count + 1));
  }, [error, network]);

  return { uri, error, retry: () => setRetryCount((count) => count + 1) };
}
