import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { convertImage } from './convertImage.js';
import { filePicker } from './filePicker.js';
import { fileSystem } from './fileSystem.js';

/** POSTs a file from disk. Resolves to `{ status, body }` for any HTTP response. */
async function uploadFile({ url, uri, headers, onProgress, signal }) {
  return new File(uri).createUploadTask(url, { headers, onProgress, signal }).uploadAsync();
}

const imageDiskCache = {
  async getUri(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    return path && `file://${path}`;
  },

  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

export function createMediaAdapters() {
  return { fileSystem, filePicker, convertImage, uploadFile, imageDiskCache };
}
