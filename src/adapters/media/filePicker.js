import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../../../functions/domain/errors.js';
import { PDF_MIME_TYPE } from '../../../functions/domain/media.js';

// At quality 1 the picker copies the original instead of decoding every selected photo itself.
const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function pickFromLibrary({ maxCount }) {
  return launchImageLibraryAsync({
    ...IMAGE_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
}

async function pickFromCamera() {
  const { granted, canAskAgain } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new AppError('camera-permission-denied', 'Camera permission is denied', { canAskAgain });
  }
  return launchCameraAsync(IMAGE_OPTIONS);
}

function pickFromDocuments({ maxCount, acceptsPdf }) {
  return getDocumentAsync({
    type: acceptsPdf ? [PDF_MIME_TYPE, 'image/*'] : 'image/*',
    multiple: maxCount > 1,
    copyToCacheDirectory: true,
  });
}

const PICKERS = { library: pickFromLibrary, camera: pickFromCamera, documents: pickFromDocuments };

function toPickedFiles(result) {
  return (result?.assets ?? []).map(({ uri, name, fileName }) => ({ uri, name: name ?? fileName }));
}

function throwPickerError(error) {
  throw error instanceof AppError ? error : new AppError('picker-failed', error.message);
}

/** Both methods resolve to `[{ uri, name }]`, which is empty when nothing was picked. */
export const filePicker = {
  pickFiles({ source, ...options }) {
    return PICKERS[source](options).then(toPickedFiles, throwPickerError);
  },

  /** What the image picker returned after Android destroyed the activity that opened it. */
  getPendingFiles() {
    return getPendingResultAsync().then(toPickedFiles, throwPickerError);
  },
};
