import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} Upload
 * @property {string} storageKey
 * @property {string} groupId What the file belongs to, such as a property or a viewing.
 * @property {import('./localFiles.js').LocalFile} file
 * @property {'queued'|'uploading'|'uploaded'|'failed'} status
 * @property {number|null} progress 0 to 1, or null while no progress is being reported.
 * @property {{code: string, details: object, isPermanent: boolean}|null} error
 * @property {import('./mediaStore.js').UploadResult|null} result
 * @property {number|null} uploadedAt Device time.
 */

const STORAGE_KEY = 'uploadQueue';

export const QUEUED_FIELDS = {
  status: 'queued',
  progress: 0,
  error: null,
  result: null,
  uploadedAt: null,
};

/** The upload queue's entries: a store of `{ isRestored, uploads, removalKeys }` and its stored copy. */
export function createUploadState(storage) {
  const store = createStore(() => ({ isRestored: false, uploads: {}, removalKeys: [] }));
  let restoration = null;

  async function loadState() {
    const { uploads = {}, removalKeys = [] } = (await storage.get(STORAGE_KEY)) ?? {};
    return { uploads, removalKeys };
  }

  function updateUpload(storageKey, fields) {
    store.setState(({ uploads }) => ({
      uploads: { ...uploads, [storageKey]: { ...uploads[storageKey], ...fields } },
    }));
  }

  return {
    store,
    updateUpload,

    getUpload: (storageKey) => store.getState().uploads[storageKey],

    /** In the order of `enqueue`. */
    listUploads: () => Object.values(store.getState().uploads),

    removeUpload(storageKey) {
      const uploads = { ...store.getState().uploads };
      delete uploads[storageKey];
      store.setState({ uploads });
    },

    setRemovalPending(storageKey, isPending) {
      const otherKeys = store.getState().removalKeys.filter((key) => key !== storageKey);
      store.setState({ removalKeys: isPending ? [...otherKeys, storageKey] : otherKeys });
    },

    /** Loads the stored entries once; `prepareUpload` maps each before any listener sees it. */
    restore(prepareUpload) {
      restoration ??= loadState().then(({ uploads, removalKeys }) => {
        const entries = Object.entries(uploads).map(([key, upload]) => [
          key,
          prepareUpload(upload),
        ]);
        store.setState({ isRestored: true, uploads: Object.fromEntries(entries), removalKeys });
      });
      return restoration;
    },

    save() {
      const { uploads, removalKeys } = store.getState();
      return storage.set(STORAGE_KEY, { uploads, removalKeys });
    },
  };
}
