import { collection, query, where } from 'firebase/firestore';
import { getVideoOffsetSec } from '../../../functions/domain/notes.js';
import { createStorageKey } from '../../../functions/domain/storageKeys.js';

const UPLOAD_GROUP_ID = 'screenshots';

/**
 * A screenshot is a document in the outbox and a file in the upload queue. The local file is kept
 * until the server has both, so a screenshot that is refused stays on the device.
 */
export function createScreenshotService(dependencies) {
  const { firestore, queryCache, outbox, adapters, userId } = dependencies;
  const { uploadQueue, localFiles, mediaImporter, mediaStore } = dependencies;
  const releasedKeys = new Set();
  let unsubscribers = [];

  function findUnsentEntry(screenshotId) {
    const { entries } = outbox.getState();
    return entries.find((entry) => entry.documentId === screenshotId && entry.status !== 'sent');
  }

  function getUpload(storageKey) {
    return uploadQueue.getState().uploads[storageKey];
  }

  function queueDocument(screenshot, { operation, hasUpload }) {
    const { id, viewingId, storageKey, roomTag, videoOffsetSec } = screenshot;
    return outbox.enqueue({
      collectionName: 'screenshots',
      documentId: id,
      operation,
      hasUpload,
      timestampField: 'createdAt',
      fields: { viewingId, authorId: userId, storageKey, roomTag, videoOffsetSec },
    });
  }

  async function removeUpload({ storageKey, file, status }) {
    releasedKeys.add(storageKey);
    await (status === 'uploaded' ? uploadQueue.release : uploadQueue.cancel)(storageKey);
    await localFiles.remove(file);
  }

  function releaseDeliveredFiles() {
    if (!outbox.getState().isRestored) return;
    Object.values(uploadQueue.getState().uploads)
      .filter(({ groupId, status }) => groupId === UPLOAD_GROUP_ID && status === 'uploaded')
      .filter(({ storageKey, file }) => !releasedKeys.has(storageKey) && !findUnsentEntry(file.id))
      .forEach(removeUpload);
  }

  /** A retag that arrives after the end leaves the screenshot as the server has it. */
  function discardRefusedRetags({ entries }) {
    entries
      .filter(
        ({ collectionName, status }) => collectionName === 'screenshots' && status === 'refused',
      )
      .filter(({ hasUpload }) => !hasUpload)
      .forEach(({ entryId }) => outbox.discard(entryId));
  }

  return {
    observeScreenshots(viewingId) {
      return queryCache.observeQuery(
        `screenshots:${viewingId}`,
        query(
          collection(firestore, 'screenshots'),
          where('viewingId', '==', viewingId),
          where('authorId', '==', userId),
        ),
      );
    },

    /** Queues the image at `uri`, and resolves to the screenshot's record. */
    async addScreenshot(viewing, { uri, roomTag }) {
      const videoOffsetSec = getVideoOffsetSec(viewing, Date.now());
      const file = await mediaImporter.importImage(uri, { kind: 'screenshot' });
      const viewingId = viewing.id;
      const storageKey = createStorageKey({
        kind: 'screenshot',
        ownerId: userId,
        viewingId,
        fileId: file.id,
      });
      const screenshot = { id: file.id, viewingId, storageKey, roomTag, videoOffsetSec };
      // The file goes first: a restart between the two must not leave a document without an image.
      await uploadQueue.enqueue({ storageKey, file, groupId: UPLOAD_GROUP_ID });
      await queueDocument(screenshot, { operation: 'put', hasUpload: true });
      return screenshot;
    },

    async tagScreenshot(screenshot, roomTag) {
      if (roomTag === screenshot.roomTag) return;
      const hasUpload = findUnsentEntry(screenshot.id)?.hasUpload ?? false;
      await queueDocument({ ...screenshot, roomTag }, { operation: 'put', hasUpload });
    },

    async retryScreenshot({ id, storageKey }) {
      await outbox.retry(findUnsentEntry(id)?.entryId);
      if (getUpload(storageKey)?.status === 'failed') await uploadQueue.retry(storageKey);
    },

    async deleteScreenshot(screenshot) {
      await queueDocument(screenshot, { operation: 'delete', hasUpload: false });
      const upload = getUpload(screenshot.storageKey);
      if (upload) await removeUpload(upload);
    },

    async saveScreenshotToPhotos({ storageKey }) {
      const upload = getUpload(storageKey);
      const localUri = upload && (await localFiles.getUri(upload.file));
      await adapters.saveImageToPhotos(localUri ?? (await mediaStore.getUrl(storageKey)));
    },

    start() {
      unsubscribers = [
        uploadQueue.subscribe(releaseDeliveredFiles),
        outbox.subscribe(releaseDeliveredFiles),
        outbox.subscribe(discardRefusedRetags),
      ];
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
