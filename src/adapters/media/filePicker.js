import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { AppError } from '../../../functions/domain/errors.js';
import { PDF_MIME_TYPE } from '../../../functions/domain/media.js';

// At quality 1 the picker copies the original instead of decoding every selected photo itself.
const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };

// iOS resolves before its picker has slid away, and meanwhile refuses to present the crop screen.
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 500 : 0;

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
  async pickFiles({ source, ...options }) {
    const result = await PICKERS[source](options).catch(throwPickerError);
    await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
    return toPickedFiles(result);
  },

  /** What the image picker returned after Android destroyed the activity that opened it. */
  getPendingFiles() {
    return getPendingResultAsync().then(toPickedFiles, throwPickerError);
  },
};
