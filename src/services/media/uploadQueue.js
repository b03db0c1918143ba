import { createStore } from 'zustand/vanilla';
import { UPLOAD_RENEWAL_AGE_MS } from '../../../functions/domain/media.js';
import { createUploadState, QUEUED_FIELDS } from './uploadState.js';
import { createUploadWorker } from './uploadWorker.js';

/** True after a temporary failure, and before the server's sweep could remove a finished upload. */
function needsAnotherAttempt({ status, error, uploadedAt }) {
  if (status === 'uploaded') return Date.now() - uploadedAt > UPLOAD_RENEWAL_AGE_MS;
  return status === 'failed' && !error.isPermanent;
}

function prepareRestoredUpload(upload) {
  const isQueued = upload.status === 'uploading' || needsAnotherAttempt(upload);
  return isQueued ? { ...upload, ...QUEUED_FIELDS } : upload;
}

/**
 * Uploads files outside any screen and across restarts. It is a store of
 * `{ isRestored, uploads }`, where `uploads` holds an Upload by storage key until its caller
 * releases or cancels it. The queue never removes a LocalFile.
 */
export function createUploadQueue({ adapters, storage, network, mediaStore }) {
  const state = createUploadState(storage);
  const worker = createUploadWorker({ state, mediaStore, network });
  const unsent = createStore(() => ({ count: 0 }));
  let subscriptions = [];

  state.store.subscribe(() => {
    const count = state.listUploads().filter(({ status }) => status !== 'uploaded').length;
    if (count !== unsent.getState().count) unsent.setState({ count });
  });

  async function changeState(applyChange) {
    await state.restore(prepareRestoredUpload);
    applyChange();
    worker.startRequests();
    await state.save();
  }

  function requeueUploads(shouldRequeue) {
    for (const { storageKey } of state.listUploads().filter(shouldRequeue)) {
      worker.abortUpload(storageKey);
      state.updateUpload(storageKey, QUEUED_FIELDS);
    }
  }

  async function resumeUploads() {
    worker.recordInterruption();
    await state.restore(prepareRestoredUpload);
    requeueUploads(needsAnotherAttempt);
    worker.startRequests();
  }

  function handleNetworkChange({ isOnline }) {
    if (!isOnline) requeueUploads(({ status }) => status === 'uploading');
    resumeUploads();
  }

  return {
    getState: state.store.getState,
    getInitialState: state.store.getInitialState,
    subscribe: state.store.subscribe,
    unsent,

    start() {
      subscriptions = [
        network.subscribe(handleNetworkChange),
        adapters.subscribeToAppState(({ isForeground }) => isForeground && resumeUploads()),
      ];
      resumeUploads();
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      worker.stop();
    },

    /** Resolves once the entry is stored on the device. A key already in the queue is unchanged. */
    enqueue({ storageKey, file, groupId }) {
      return changeState(() => {
        if (state.getUpload(storageKey)) return;
        state.setRemovalPending(storageKey, false);
        state.updateUpload(storageKey, { storageKey, groupId, file, ...QUEUED_FIELDS });
      });
    },

    retry(storageKey) {
      return changeState(() =>
        requeueUploads((upload) => upload.storageKey === storageKey && upload.status === 'failed'),
      );
    },

    /** Forgets an entry and keeps its stored file, once a document references it. */
    release(storageKey) {
      return changeState(() => {
        worker.abortUpload(storageKey);
        state.removeUpload(storageKey);
      });
    },

    /** Forgets an entry and removes its stored file, now or when the server is next reachable. */
    cancel(storageKey) {
      return changeState(() => {
        worker.abortUpload(storageKey);
        state.setRemovalPending(storageKey, true);
        state.removeUpload(storageKey);
      });
    },
  };
}
