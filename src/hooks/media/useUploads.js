import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

function sumBytes(uploads, getFraction) {
  return uploads.reduce((total, upload) => total + upload.file.sizeBytes * getFraction(upload), 0);
}

/** One group's uploads by storage key, with counts and an overall `progress` weighted by size. */
export function useUploads(groupId) {
  const { uploadQueue } = useServices();
  const allUploads = useStore(uploadQueue, (state) => state.uploads);
  const uploads = Object.values(allUploads).filter((upload) => upload.groupId === groupId);
  const totalBytes = sumBytes(uploads, () => 1);
  const sentBytes = sumBytes(uploads, ({ status, progress }) =>
    status === 'failed' ? 0 : (progress ?? 0),
  );

  return {
    uploads: Object.fromEntries(uploads.map((upload) => [upload.storageKey, upload])),
    progress: totalBytes > 0 ? sentBytes / totalBytes : 0,
    totalCount: uploads.length,
    uploadedCount: uploads.filter(({ status }) => status === 'uploaded').length,
    failedCount: uploads.filter(({ status }) => status === 'failed').length,
  };
}
