import { AppError } from '../../../functions/domain/errors.js';
import { FILE_NAME_MAX_LENGTH, UPLOAD_KINDS } from '../../../functions/domain/media.js';
import { createFileConverter } from './fileConverter.js';

/**
 * @typedef {object} ImportJob Stored until it finishes, so that a restart can resume it.
 * @property {string} id
 * @property {string|null} requestId
 * @property {'photo'|'floorplan'|'avatar'} kind
 * @property {number} maxCount How many more files may be accepted.
 * @property {{id: string, uri: string, name: string}[]|null} pickedFiles Those not yet converted;
 *   null while the picker is open.
 */

const JOB_KEY_PREFIX = 'mediaImport:';
const DEFAULT_FILE_NAME = 'Photo';

function toFileName(name) {
  // The cut can leave half of a surrogate pair.
  return (name || DEFAULT_FILE_NAME).slice(0, FILE_NAME_MAX_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

function toImportError(error, name) {
  if (!(error instanceof AppError)) return new AppError('import-failed', error.message, { name });
  return new AppError(error.code, error.message, { ...error.details, name });
}

/** Brings files from the library, the camera or the document picker into app storage. */
export function createMediaImporter({ adapters, storage, localFiles }) {
  const { filePicker, fileSystem, createId } = adapters;
  const converter = createFileConverter({ adapters, localFiles });
  const runningJobIds = new Set();

  async function saveJob(job) {
    if (job.requestId) await storage.set(JOB_KEY_PREFIX + job.id, job);
  }

  async function listInterruptedJobs() {
    const keys = await storage.listKeys(JOB_KEY_PREFIX);
    const jobs = await Promise.all(keys.map((key) => storage.get(key)));
    return jobs.filter((job) => job && !runningJobIds.has(job.id));
  }

  function assignIds(assets) {
    return assets.map(({ uri, name }) => ({ id: createId(), uri, name: toFileName(name) }));
  }

  function startConversion(pickedFile, kind) {
    const conversion = converter.importFile({ ...pickedFile, kind });
    // It can reject before it is awaited, which must not count as unhandled.
    conversion.catch(() => {});
    return conversion;
  }

  async function convertFiles(job, { onFile, onProgress }) {
    const { kind, maxCount, pickedFiles } = job;
    const files = [];
    const errors = [];
    let nextConversion = null;
    await saveJob(job);

    for (const [index, pickedFile] of pickedFiles.entries()) {
      if (files.length >= maxCount) {
        const details = { kind, skippedCount: pickedFiles.length - index };
        errors.push(new AppError('file-limit-reached', `maxCount is ${maxCount}`, details));
        break;
      }
      onProgress?.({ doneCount: index, totalCount: pickedFiles.length });
      const conversion = nextConversion ?? startConversion(pickedFile, kind);
      // Queued now, so that the next file converts while this one is stored and rendered.
      const isNextNeeded = index + 1 < pickedFiles.length && files.length + 1 < maxCount;
      nextConversion = isNextNeeded ? startConversion(pickedFiles[index + 1], kind) : null;
      try {
        const file = await conversion;
        await onFile?.(file);
        files.push(file);
      } catch (error) {
        errors.push(toImportError(error, pickedFile.name));
      }
      const remainingFiles = pickedFiles.slice(index + 1);
      await saveJob({ ...job, maxCount: maxCount - files.length, pickedFiles: remainingFiles });
    }

    // The picker's copies still carry the location at which each photo was taken.
    await Promise.all(pickedFiles.map(({ uri }) => fileSystem.removeTemporaryFile(uri)));
    return { files, errors };
  }

  async function runJob(job, getAssets, callbacks) {
    runningJobIds.add(job.id);
    try {
      await saveJob(job);
      const pickedFiles = job.pickedFiles ?? assignIds(await getAssets());
      return await convertFiles({ ...job, pickedFiles }, callbacks);
    } finally {
      await storage.remove(JOB_KEY_PREFIX + job.id);
      runningJobIds.delete(job.id);
    }
  }

  return {
    /**
     * Opens a picker and resolves to `{ files, errors }`; one bad file does not stop the others.
     * `onFile(file)` is awaited as each file is ready. With `requestId`, `resumeImport` can finish
     * the import after the app is killed.
     */
    pickFiles({ source, kind, maxCount = 1, requestId = null, ...callbacks }) {
      const job = { id: createId(), requestId, kind, maxCount, pickedFiles: null };
      const { acceptsPdf } = UPLOAD_KINDS[kind];
      return runJob(job, () => filePicker.pickFiles({ source, maxCount, acceptsPdf }), callbacks);
    },

    /** Resolves to the `requestId` of an import that a restart interrupted, or null. */
    async getPendingRequestId() {
      return (await listInterruptedJobs())[0]?.requestId ?? null;
    },

    /** The file that was being delivered at the interruption is delivered again, with its `id`. */
    async resumeImport({ requestId, ...callbacks }) {
      const jobs = (await listInterruptedJobs()).filter((job) => job.requestId === requestId);
      const results = await Promise.all(
        jobs.map((job) =>
          runningJobIds.has(job.id) ? null : runJob(job, filePicker.getPendingFiles, callbacks),
        ),
      );
      return {
        files: results.flatMap((result) => result?.files ?? []),
        errors: results.flatMap((result) => result?.errors ?? []),
      };
    },

    /** Imports an image that the app itself produced, such as a captured video frame. */
    importImage(uri, { kind = 'screenshot' } = {}) {
      return converter.importFile({ id: createId(), uri, name: DEFAULT_FILE_NAME, kind });
    },

    /** Rotates clockwise, then crops to `cropRect`. Resolves to a new LocalFile. */
    cropImage: converter.cropImage,
  };
}
