import { useEffect } from 'react';
import { useServices } from '../useServices.js';

/**
 * Requests the URLs of every image of a screen in one call, so that rows which a virtualised list
 * mounts later need no request. It downloads no image. Null keys are ignored.
 */
export function useMediaUrlPrefetch(storageKeys) {
  const { imageCache } = useServices();
  // A string, so that a new array of the same keys does not run the effect again.
  const joinedKeys = storageKeys.filter(Boolean).join(' ');

  useEffect(() => {
    if (joinedKeys) imageCache?.prefetchUrls(joinedKeys.split(' '));
  }, [imageCache, joinedKeys]);
}
