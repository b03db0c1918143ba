import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../useServices.js';

const RETRY_DELAYS_MS = [2000, 5000, 15_000, 60_000];

/**
 * Resolves a stored image, a local one or a `url` to an expo-image source. Returns `{ source, error,
 * reportError }`. A failure is retried with a delay, because a screenshot's bytes may arrive
 * after its document, and at once when the device reconnects.
 */
export function useImageSource({ storageKey, localFile, url, variant }) {
  // `imageCache` is absent while signed out.
  const { imageCache, network } = useServices();
  const { id: fileId, mimeType } = localFile ?? {};
  const imageId = `${storageKey}:${fileId}:${url}:${variant}`;
  const [lastResult, setLastResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  const { source = null, error = null } = lastResult?.imageId === imageId ? lastResult : {};

  useEffect(() => {
    if (!storageKey && !fileId && !url) return;
    let isCurrent = true;
    const file = fileId && { id: fileId, mimeType };
    const loading = url
      ? Promise.resolve({ uri: url })
      : imageCache?.getSource({ storageKey, variant, localFile: file });
    loading?.then(
      (nextSource) => isCurrent && setLastResult({ imageId, source: nextSource }),
      (nextError) => isCurrent && setLastResult({ imageId, error: nextError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [imageCache, imageId, storageKey, variant, fileId, mimeType, url, retryCount]);

  useEffect(() => {
    if (!error) return;
    const retryLoad = () => setRetryCount((count) => count + 1);
    const retryDelayMs = RETRY_DELAYS_MS[retryCount];
    const timeout = retryDelayMs && setTimeout(retryLoad, retryDelayMs);
    const unsubscribe = network.subscribe(({ isOnline }) => isOnline && retryLoad());
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [error, network, retryCount]);

  const reportError = useCallback(
    (loadError) => setLastResult({ imageId, error: loadError }),
    [imageId],
  );

  return { source, error, reportError };
}
