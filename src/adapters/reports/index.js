import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppError } from '../../../functions/domain/errors.js';
import { PDF_MIME_TYPE } from '../../../functions/domain/media.js';
import { getUnusedFileName } from '../../utils/reports/fileNames.js';

/** From Android and from iOS, which also reports a directory that denies access this way. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function getShareDirectory() {
  return new Directory(Paths.cache, 'sharedReports');
}

/** The share sheet shows a file's own name, so it gets a copy under the readable one. */
async function sharePdf({ uri, fileName }) {
  try {
    const directory = getShareDirectory();
    directory.create({ idempotent: true });
    // `new File(directory, fileName)` leaves `[` and `]` unencoded, which Android cannot parse.
    const copy = new File(directory.uri + encodeURIComponent(fileName));
    await new File(uri).copy(copy, { overwrite: true });
    await shareAsync(copy.uri, { mimeType: PDF_MIME_TYPE, UTI: 'com.adobe.pdf' });
  } catch (error) {
    throw new AppError('share-failed', error.message);
  }
}

async function savePdf({ uri, fileName }) {
  try {
    const bytes = await new File(uri).bytes();
    const directory = await Directory.pickDirectoryAsync();
    // Android renames a duplicate by itself, and iOS refuses to create one.
    const usedNames = directory.list().map((entry) => entry.name);
    directory.createFile(getUnusedFileName(fileName, usedNames), PDF_MIME_TYPE).write(bytes);
  } catch (error) {
    const isCancelled = PICKER_CANCELLED_CODES.includes(error.code);
    throw new AppError(isCancelled ? 'save-cancelled' : 'save-refused', error.message);
  }
}

function clearSharedPdfs() {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

export function createReportAdapters() {
  return { sharePdf, savePdf, clearSharedPdfs };
}
