import { AppError } from '../../functions/domain/errors.js';
import { PDF_MIME_TYPE } from '../../functions/domain/media.js';
import { getOriginalKey } from '../../functions/domain/storageKeys.js';

const PROGRESS_STEP_COUNT = 4;

function delay(durationMs, signal) {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(resolve, durationMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timeout);
      reject(new AppError('upload-cancelled', 'The request was aborted'));
    });
  });
}

/**
 * A MediaStore in memory. `files` maps each stored key to its LocalFile. `setBehavior` applies to
 * requests that start after it:
 * - `durationMs`: how long a request takes, with progress events along the way.
 * - `errorCode`: requests reject with this code.
 * - `isResponseLost`: requests take effect, then reject with `network`.
 */
export function createFakeMediaStore(initialBehavior = {}) {
  const files = new Map();
  let behavior = initialBehavior;

  async function runRequest(applyRequest, { onStep, signal } = {}) {
    const { durationMs = 0, errorCode, isResponseLost } = behavior;
    for (let step = 1; step <= PROGRESS_STEP_COUNT; step += 1) {
      if (durationMs > 0) await delay(durationMs / PROGRESS_STEP_COUNT, signal);
      onStep?.(step / PROGRESS_STEP_COUNT);
    }
    if (errorCode) throw new AppError(errorCode, `errorCode is set to ${errorCode}`);
    const result = applyRequest();
    if (isResponseLost) throw new AppError('network', 'isResponseLost is set');
    return result;
  }

  function storeFile(storageKey, file) {
    if (!files.has(storageKey)) files.set(storageKey, file);
    const { mimeType, sizeBytes, width, height } = files.get(storageKey);
    return { mimeType, sizeBytes, width, height, pageCount: mimeType === PDF_MIME_TYPE ? 1 : null };
  }

  return {
    files,

    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },

    put(storageKey, file, onProgress, { signal } = {}) {
      const totalBytes = file.sizeBytes;
      const onStep = (fraction) => onProgress?.({ bytesSent: fraction * totalBytes, totalBytes });
      return runRequest(() => storeFile(storageKey, file), { onStep, signal });
    },

    getUrl(objectKey) {
      return runRequest(() => {
        if (files.has(getOriginalKey(objectKey))) return `https://media.invalid/${objectKey}`;
        throw new AppError('not-found', `No file is stored at ${objectKey}`);
      });
    },

    remove(storageKey) {
      return runRequest(() => {
        files.delete(storageKey);
      });
    },
  };
}
