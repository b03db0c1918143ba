import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { AppError } from '../../../functions/domain/errors.js';

const IS_WRITE_ONLY = true;
const ANDROID_11_API_LEVEL = 30;

async function requestSavePermission() {
  // Android 11 and 12 would prompt for storage access, which adding an image no longer needs.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return;
  const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY);
  if (!granted) throw new AppError('photos-permission-denied', 'Adding photos is not permitted');
}

async function saveRemoteImage(url) {
  // The photo library takes the image type from the file extension.
  const file = new File(Paths.cache, `Porchlight-${randomUUID()}.jpg`);
  try {
    await File.downloadFileAsync(url, file).catch((error) => {
      throw new AppError('network', `The image could not be downloaded: ${error.message}`);
    });
    await Asset.create(file.uri);
  } finally {
    if (file.exists) file.delete();
  }
}

/** Adds the JPEG at `uri`, a local file or an HTTPS URL, to the photo library. */
async function saveImageToPhotos(uri) {
  await requestSavePermission();
  await (uri.startsWith('file:') ? Asset.create(uri) : saveRemoteImage(uri));
}

export function createNoteAdapters() {
  return { saveImageToPhotos };
}
