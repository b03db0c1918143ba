import { createAccountAdapters } from './account/index.js';
import { createCallAdapters } from './call/index.js';
import { createDeviceAdapters } from './device/index.js';
import { createMediaAdapters } from './media/index.js';
import { createNoteAdapters } from './notes/index.js';
import { createPdfAdapters } from './pdf/index.js';
import { createReportAdapters } from './reports/index.js';
import { createViewingAdapters } from './viewings/index.js';

/** The phone's implementation of every device capability that services and screens use. */
export function createPhoneAdapters() {
  return {
    ...createDeviceAdapters(),
    ...createMediaAdapters(),
    ...createPdfAdapters(),
    ...createViewingAdapters(),
    ...createCallAdapters(),
    ...createNoteAdapters(),
    ...createReportAdapters(),
    ...createAccountAdapters(),
  };
}
