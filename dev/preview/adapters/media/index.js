import { filePicker } from '../../../../src/adapters/media/filePicker.js';
import { convertImage } from './convertImage.js';
import { fileSystem } from './fileSystem.js';
import { uploadFile } from './uploadFile.js';

// A page can neither query nor clear the HTTP cache, which holds its images.
const imageDiskCache = { getUri: async () => null, clear: async () => {} };

export function createMediaAdapters() {
  return { fileSystem, filePicker, convertImage, uploadFile, imageDiskCache };
}
