import { AppError } from '../../../functions/domain/errors.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { throwAppError } from '../core/errors.js';

/**
 * @typedef {object} UploadResult What the server stored, after its own conversion.
 * @property {string} mimeType
 * @property {number} sizeBytes
 * @property {number} width
 * @property {number} height
 * @property {number|null} pageCount Null for an image.
 *
 * @typedef {object} MediaStore Every method rejects with an AppError.
 * @property {(storageKey: string, file: import('./localFiles.js').LocalFile,
 *   onProgress?: (progress: {bytesSent: number, totalBytes: number}) => void,
 *   options?: {signal?: AbortSignal}) => Promise<UploadResult>} put Safe to repeat.
 * @property {(objectKey: string) => Promise<string>} getUrl For a storage key or its thumbnail key.
 * @property {(storageKey: string) => Promise<void>} remove Refused while a document references it.
 */

const UPLOAD_INACTIVITY_TIMEOUT_MS = MINUTE_MS;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    // A gateway or a captive portal responds with HTML.
    return null;
  }
}

function readUploadResponse({ status, body }) {
  const { result, error } = parseJson(body) ?? {};
  if (status === 200 && result) return result;
  if (error?.details?.code) throw new AppError(error.details.code, error.message, error.details);
  throw new AppError('unavailable', `uploadMedia responded with HTTP ${status}`);
}

/** @returns {MediaStore} */
export function createMediaStore({ auth, config, adapters, callFunction, localFiles, urlSigner }) {
  async function sendFile({ storageKey, file, onProgress, signal }) {
    const uri = await localFiles.getUri(file);
    if (!uri) throw new AppError('local-file-missing', `File ${file.id} is not on this device`);
    const idToken = await auth.currentUser.getIdToken().catch(throwAppError);

    const response = await adapters
      .uploadFile({
        url: `${config.functionsUrl}/uploadMedia?key=${storageKey}`,
        uri,
        headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/octet-stream' },
        onProgress,
        signal,
      })
      .catch((error) => {
        throw new AppError('network', `The upload of ${storageKey} failed: ${error.message}`);
      });
    return readUploadResponse(response);
  }

  function put(storageKey, file, onProgress, { signal } = {}) {
    const controller = new AbortController();
    let timeout;

    return new Promise((resolve, reject) => {
      function abortUpload(code) {
        reject(new AppError(code, `The upload of ${storageKey} was aborted: ${code}`));
        controller.abort();
      }
      function restartTimeout() {
        clearTimeout(timeout);
        timeout = setTimeout(() => abortUpload('upload-timeout'), UPLOAD_INACTIVITY_TIMEOUT_MS);
      }
      function handleProgress(progress) {
        if (controller.signal.aborted) return;
        restartTimeout();
        onProgress?.(progress);
      }

      signal?.addEventListener('abort', () => abortUpload('upload-cancelled'));
      restartTimeout();
      sendFile({ storageKey, file, onProgress: handleProgress, signal: controller.signal }).then(
        resolve,
        reject,
      );
    }).finally(() => clearTimeout(timeout));
  }

  return {
    put,
    getUrl: urlSigner.getUrl,

    async remove(storageKey) {
      await callFunction('removeMedia', { storageKey });
    },
  };
}
