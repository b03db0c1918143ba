import { MEGABYTE } from '../../domain/media.js';
import { getThumbnailKey } from '../../domain/storageKeys.js';

const BATCH_SIZE = 8;
/** Later images use their thumbnails, so that the PDF stays small enough to serve and to mail. */
const FULL_SIZE_BUDGET_BYTES = 6 * MEGABYTE;
/** Later images are left out, because a function's response is limited to 32 MB. */
const TOTAL_BUDGET_BYTES = 26 * MEGABYTE;

/** The keys of the printed images, starting with those that readers most need to zoom into. */
function listImageKeys({ property, listingPhotos, screenshots, hostScreenshots, shownRooms }) {
  const captures = [...screenshots, ...hostScreenshots];
  const printedRooms = new Set([...shownRooms, ...captures.map(({ roomTag }) => roomTag)]);
  const roomPhotos = listingPhotos.filter(({ roomTag }) => roomTag && printedRooms.has(roomTag));
  const storageKeys = [...captures, ...roomPhotos].map(({ storageKey }) => storageKey);
  return [...new Set([property.coverKey, ...storageKeys])].filter(Boolean);
}

/**
 * Returns a Map of JPEG files by storage key. It omits screenshots that are still uploading, and
 * holds null for an image that exceeds the budget.
 */
export async function loadReportImages({ objectStore }, content) {
  const pendingKeys = listImageKeys(content);
  const imageBytes = new Map();
  let totalBytes = 0;

  async function loadImage(storageKey, isFullSize) {
    const bytes = await objectStore.get(isFullSize ? storageKey : getThumbnailKey(storageKey));
    if (bytes === null) return;
    imageBytes.set(storageKey, bytes);
    totalBytes += bytes.length;
  }

  while (pendingKeys.length > 0 && totalBytes < TOTAL_BUDGET_BYTES) {
    const isFullSize = totalBytes < FULL_SIZE_BUDGET_BYTES;
    const batchKeys = pendingKeys.splice(0, BATCH_SIZE);
    await Promise.all(batchKeys.map((storageKey) => loadImage(storageKey, isFullSize)));
  }
  for (const storageKey of pendingKeys) imageBytes.set(storageKey, null);
  return imageBytes;
}
