import { useState } from 'react';
import { showErrorToast } from '../../utils/toast.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

/** Crops a photo of the draft. A photo that is only on the server is first copied to the device. */
export function usePhotoCrop(propertyId) {
  const { propertyDrafts, documentCache, mediaImporter, localFiles } = useServices();
  const [crop, setCrop] = useState(null);

  async function downloadPhoto(photo) {
    const uri = await documentCache.getFileUri(photo.storageKey);
    return mediaImporter.importImage(uri, { kind: 'photo' });
  }

  const opening = useAction(async (photo) => {
    setCrop({ photo, sourceFile: photo.localFile ?? (await downloadPhoto(photo)) });
  });

  function closeCrop() {
    setCrop(null);
    if (!crop.photo.localFile) localFiles.remove(crop.sourceFile).catch(showErrorToast);
  }

  return {
    sourceFile: crop?.sourceFile ?? null,
    isOpening: opening.isPending,
    openCrop: opening.run,
    closeCrop,

    applyCrop(croppedFile) {
      propertyDrafts.replacePhoto(propertyId, crop.photo, croppedFile).catch(showErrorToast);
      closeCrop();
    },
  };
}
