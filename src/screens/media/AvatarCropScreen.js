import { useTemporaryFile } from '../../hooks/media/useTemporaryFile.js';
import { CropEditor } from './CropEditor.js';

/** Crops the picked `localFile` to a square, and returns the result to the profile editor. */
export function AvatarCropScreen({ navigation, route }) {
  const { localFile } = route.params;
  useTemporaryFile(localFile);

  return (
    <CropEditor
      localFile={localFile}
      fixedAspectRatio={1}
      onDone={(avatarFile) => navigation.popTo('EditProfile', { avatarFile })}
    />
  );
}
