import { useEffect, useState } from 'react';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

/** State that holds a LocalFile, and removes the file once it is replaced or the screen closes. */
function useLocalFileState(initialValue) {
  const { localFiles } = useServices();
  const [file, setFile] = useState(initialValue);
  useEffect(() => {
    if (!file) return undefined;
    return () => {
      localFiles.remove(file);
    };
  }, [file, localFiles]);
  return [file, setFile];
}

/**
 * The unsaved profile photo. `avatarFile` is undefined while unchanged and null once removed.
 * `pickedFile` is the photo that is being cropped.
 */
export function useAvatarDraft() {
  const { mediaImporter } = useServices();
  const [pickedFile, setPickedFile] = useLocalFileState(null);
  const [avatarFile, setAvatarFile] = useLocalFileState(undefined);

  const pickAction = useAction(async (source) => {
    const { files, errors } = await mediaImporter.pickFiles({ source, kind: 'avatar' });
    if (errors.length > 0) throw errors[0];
    setPickedFile(files[0] ?? null);
  });

  return {
    avatarFile,
    pickedFile,
    isImporting: pickAction.isPending,
    pickPhoto: pickAction.run,
    removePhoto: () => setAvatarFile(null),
    cancelCrop: () => setPickedFile(null),
    finishCrop(croppedFile) {
      setAvatarFile(croppedFile);
      setPickedFile(null);
    },
  };
}
