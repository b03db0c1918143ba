import { createAccountAdapters } from './account/index.js';
import { createCallAdapters } from './call/index.js';
import { createDeviceAdapters } from './device/index.js';
import { createMediaAdapters } from './media/index.js';
import { createNoteAdapters } from './notes/index.js';
import { createPdfAdapters } from './pdf/index.js';
import { createReportAdapters } from './reports/index.js';
import { createViewingAdapters } from './viewings/index.js';

/**
 * The browser's stand-ins for `src/adapters`.
 * @param {{addresses: object, isLoopbackOnly: boolean}} settings
 */
export function createPreviewAdapters(settings) {
  return {
    ...createDeviceAdapters(settings),
    ...createMediaAdapters(settings),
    ...createViewingAdapters(settings),
    ...createCallAdapters(settings),
    ...createNoteAdapters(settings),
    ...createPdfAdapters(settings),
    ...createReportAdapters(settings),
    ...createAccountAdapters(settings),
  };
}
