import { useStore } from 'zustand';
import { showErrorToast } from '../../utils/toast.js';
import { useServices } from '../useServices.js';

/**
 * The upload of one draft item. `status` is the upload queue's, or `unsaved` for a local file that
 * no save has queued yet. A file that the property already has is `uploaded`.
 */
export function useItemUpload(item) {
  const { uploadQueue } = useServices();
  const upload = useStore(uploadQueue, (state) => state.uploads[item.storageKey]);

  return {
    status: upload?.status ?? (item.localFile ? 'unsaved' : 'uploaded'),
    progress: upload?.progress ?? null,
    error: upload?.error ?? null,
    pageCount: upload?.result?.pageCount ?? item.pageCount,
    retry: () => uploadQueue.retry(item.storageKey).catch(showErrorToast),
  };
}
