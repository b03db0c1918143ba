import { useNavigation, useRoute } from '@react-navigation/native';
import { useTemporaryFile } from '../media/useTemporaryFile.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

/**
 * The unsaved profile photo. `avatarFile` is undefined while unchanged and null once removed. It
 * is a route parameter, which the AvatarCrop screen sets.
 */
export function useAvatarDraft() {
  const navigation = useNavigation();
  const { mediaImporter, localFiles } = useServices();
  const avatarFile = useRoute().params?.avatarFile;
  useTemporaryFile(avatarFile);

  const pickAction = useAction(async (source) => {
    const { files, errors } = await mediaImporter.pickFiles({ source, kind: 'avatar' });
    if (errors.length > 0) throw errors[0];
    const [localFile] = files;
    if (!localFile) return;
    // The user can leave the screen while the image is being converted.
    if (navigation.isFocused()) navigation.navigate('AvatarCrop', { localFile });
    else await localFiles.remove(localFile);
  });

  return {
    avatarFile,
    isImporting: pickAction.isPending,
    pickPhoto: pickAction.run,
    removePhoto: () => navigation.setParams({ avatarFile: null }),
  };
}
