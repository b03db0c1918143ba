import { defineTrigger } from '../core/definitions.js';
import { removeStoredFile } from '../media/storedFiles.js';

/** Removes the file of a photo or floorplan that a save removed or replaced. */
export const removeDeletedMediaFile = defineTrigger({
  document: 'media/{mediaId}',
  event: 'deleted',
  runtimeOptions: { retry: true },
  execute: ({ context, before }) => removeStoredFile(context, before.storageKey),
});
