import { useEffect } from 'react';
import { useServices } from '../useServices.js';

/** Removes `localFile` from the device once it is replaced or the screen closes. */
export function useTemporaryFile(localFile) {
  const { localFiles } = useServices();

  useEffect(() => {
    if (!localFile) return;
    return () => {
      localFiles.remove(localFile);
    };
  }, [localFile, localFiles]);
}
