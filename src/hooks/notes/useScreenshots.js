import { useStore } from 'zustand';
import { applyEntries, isUndelivered } from '../../utils/outboxRecords.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import { useOutboxEntries } from '../outbox/useOutboxEntries.js';
import { useAction } from '../useAction.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';

/** A screenshot is sent once both its document and its file are. */
function getSendState(screenshot, upload) {
  if (isUndelivered(screenshot)) return screenshot.sendState;
  if (upload?.status === 'failed') return upload.error.isPermanent ? 'refused' : 'failed';
  if (upload && upload.status !== 'uploaded') return 'sending';
  return screenshot.sendState ?? 'sent';
}

/** The user's own screenshots of a viewing, newest first, including those still queued. */
export function useScreenshots(viewingId) {
  const { screenshots, uploadQueue } = useServices();
  const query = useLiveQuery(screenshots.observeScreenshots(viewingId));
  const entries = useOutboxEntries('screenshots', { viewingId });
  const uploads = useStore(uploadQueue, (state) => state.uploads);

  const data = applyEntries(query.data ?? [], entries)
    .map((screenshot) => ({
      ...screenshot,
      sendState: getSendState(screenshot, uploads[screenshot.storageKey]),
    }))
    .sort((first, second) => second.videoOffsetSec - first.videoOffsetSec);
  return { ...query, status: data.length > 0 ? 'ready' : query.status, data };
}

export function useScreenshotActions() {
  const { screenshots } = useServices();

  return {
    tagScreenshot: (screenshot, roomTag) =>
      screenshots.tagScreenshot(screenshot, roomTag).catch(showErrorToast),
    retryScreenshot: (screenshot) => screenshots.retryScreenshot(screenshot).catch(showErrorToast),
    deleteScreenshot: (screenshot) =>
      screenshots.deleteScreenshot(screenshot).catch(showErrorToast),
    saveToPhotos: useAction(async (screenshot) => {
      await screenshots.saveScreenshotToPhotos(screenshot);
      showToast('Saved to Photos');
    }),
  };
}
