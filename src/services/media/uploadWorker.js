import { toAppError } from '../core/errors.js';
import { QUEUED_FIELDS } from './uploadState.js';

const CONCURRENT_REQUEST_COUNT = 3;
const PROGRESS_STALL_MS = 5000;

/** Refusals that a repeat of the same request cannot change. */
const PERMANENT_ERROR_CODES = [
  'account-deleted',
  'file-empty',
  'file-format-unsupported',
  'file-in-use',
  'file-too-large',
  'file-unreadable',
  'invalid-argument',
  'local-file-missing',
  'pdf-password-protected',
  'permission-denied',
];

function toUploadError(error) {
  const { code, details } = toAppError(error);
  return { code, details, isPermanent: PERMANENT_ERROR_CODES.includes(code) };
}

/** Performs the queue's uploads and removals, with at most one request per storage key. */
export function createUploadWorker({ state, mediaStore, network }) {
  /** An AbortController by storage key, until that key's request settles. */
  const activeRequests = new Map();
  const deferredRemovalKeys = new Set();
  let interruptionCount = 0;
  let isStopped = false;

  function getFailureFields(error, wasInterrupted) {
    const uploadError = toUploadError(error);
    if (wasInterrupted && !uploadError.isPermanent) return QUEUED_FIELDS;
    return { status: 'failed', error: uploadError };
  }

  async function uploadFile({ storageKey, file }, signal) {
    const initialInterruptionCount = interruptionCount;
    let stallTimeout;
    let isSettled = false;

    // A cancelled attempt must not touch the entry, which may already belong to a newer one.
    function updateUpload(fields) {
      if (!signal.aborted && !isSettled) state.updateUpload(storageKey, fields);
    }
    function setProgress(progress) {
      clearTimeout(stallTimeout);
      stallTimeout = setTimeout(() => updateUpload({ progress: null }), PROGRESS_STALL_MS);
      updateUpload({ status: 'uploading', progress });
    }
    // Android counts the bytes of a transparently repeated request twice.
    function handleProgress({ bytesSent, totalBytes }) {
      setProgress(totalBytes > 0 ? Math.min(bytesSent / totalBytes, 1) : null);
    }

    try {
      setProgress(0);
      const result = await mediaStore.put(storageKey, file, handleProgress, { signal });
      updateUpload({ status: 'uploaded', progress: 1, result, uploadedAt: Date.now() });
    } catch (error) {
      updateUpload(getFailureFields(error, interruptionCount !== initialInterruptionCount));
    } finally {
      isSettled = true;
      clearTimeout(stallTimeout);
    }
  }

  async function removeFile(storageKey) {
    const error = await mediaStore.remove(storageKey).then(() => null, toUploadError);
    if (error && !error.isPermanent) deferredRemovalKeys.add(storageKey);
    else state.setRemovalPending(storageKey, false);
  }

  async function runRequest(storageKey, sendRequest) {
    const controller = new AbortController();
    activeRequests.set(storageKey, controller);
    await sendRequest(controller.signal);
    activeRequests.delete(storageKey);
    if (isStopped) return;
    startRequests();
    // If this write is lost, the next start repeats an idempotent request.
    await state.save().catch((error) => console.warn('Cannot store the upload queue', error));
  }

  function canStartRequest(storageKey) {
    return activeRequests.size < CONCURRENT_REQUEST_COUNT && !activeRequests.has(storageKey);
  }

  function startRequests() {
    if (isStopped || !network.getState().isOnline) return;
    for (const upload of state.listUploads()) {
      if (upload.status === 'queued' && canStartRequest(upload.storageKey)) {
        runRequest(upload.storageKey, (signal) => uploadFile(upload, signal));
      }
    }
    for (const storageKey of state.store.getState().removalKeys) {
      if (!deferredRemovalKeys.has(storageKey) && canStartRequest(storageKey)) {
        runRequest(storageKey, () => removeFile(storageKey));
      }
    }
  }

  return {
    startRequests,

    abortUpload(storageKey) {
      activeRequests.get(storageKey)?.abort();
    },

    /**
     * Call after a network change or a suspension. If a transfer that spans one fails, it is queued
     * again instead of being shown as failed.
     */
    recordInterruption() {
      interruptionCount += 1;
      deferredRemovalKeys.clear();
    },

    stop() {
      isStopped = true;
      activeRequests.forEach((controller) => controller.abort());
    },
  };
}
