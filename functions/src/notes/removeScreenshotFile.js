import { defineTrigger } from '../core/definitions.js';
import { removeStoredFile } from '../media/storedFiles.js';

export const removeScreenshotFile = defineTrigger({
  document: 'screenshots/{fileId}',
  event: 'deleted',
  runtimeOptions: { retry: true },
  execute: ({ context, before }) => removeStoredFile(context, before.storageKey),
});
