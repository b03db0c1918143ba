import { accountErrorMessages } from './account.js';
import { callErrorMessages } from './call.js';
import { commonErrorMessages } from './common.js';
import { mediaErrorMessages } from './media.js';
import { messageErrorMessages } from './messages.js';
import { noteErrorMessages } from './notes.js';
import { propertyErrorMessages } from './properties.js';
import { reportErrorMessages } from './reports.js';
import { viewingErrorMessages } from './viewings.js';

/** By error code: a string, or a function of the error's `details`. */
const ERROR_MESSAGES = {
  ...commonErrorMessages,
  ...accountErrorMessages,
  ...callErrorMessages,
  ...mediaErrorMessages,
  ...messageErrorMessages,
  ...noteErrorMessages,
  ...propertyErrorMessages,
  ...reportErrorMessages,
  ...viewingErrorMessages,
};

/** The text that users see for an AppError, or for a stored `{ code, details }`. */
export function getErrorMessage(error) {
  const message = ERROR_MESSAGES[error.code] ?? 'Something went wrong. Please try again.';
  return typeof message === 'function' ? message(error.details) : message;
}
