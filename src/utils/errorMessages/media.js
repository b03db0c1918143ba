import { FLOORPLAN_MAX_COUNT, MEGABYTE, PHOTO_MAX_COUNT } from '../../../functions/domain/media.js';
import { formatCount } from '../../../functions/domain/text.js';

const LIMIT_DESCRIPTIONS = {
  photo: `A property can have up to ${PHOTO_MAX_COUNT} photos`,
  floorplan: `A property can have up to ${FLOORPLAN_MAX_COUNT} floorplans`,
  avatar: 'A profile has one photo',
};

/** The server's refusals carry no name, because they appear beside the file. */
function formatSubject(details) {
  return details?.name ? `“${details.name}”` : 'This file';
}

/** Rounds up, so that a file just over a limit never reads as equal to it. */
function formatMegabytes(sizeBytes) {
  return `${Math.ceil((sizeBytes / MEGABYTE) * 10) / 10} MB`;
}

function formatUnsupportedFormat(details) {
  const subject = formatSubject(details);
  const cause = details.format
    ? `${subject} is in ${details.format.toUpperCase()} format, which we can’t use here.`
    : `${subject} isn’t a kind of file we can use.`;
  return `${cause} Choose ${details.acceptsPdf ? 'a PDF, JPEG or PNG' : 'a JPEG or PNG photo'}.`;
}

export const mediaErrorMessages = {
  'file-empty': (details) => `${formatSubject(details)} is empty. Choose another file.`,
  'file-unreadable': (details) =>
    `${formatSubject(details)} is damaged or incomplete. Choose another file.`,
  'file-too-large': (details) =>
    `${formatSubject(details)} is ${formatMegabytes(details.sizeBytes)}. The limit is ${formatMegabytes(details.maxBytes)}.`,
  'file-format-unsupported': formatUnsupportedFormat,
  'file-limit-reached': ({ kind, skippedCount }) =>
    `${LIMIT_DESCRIPTIONS[kind]}, so ${formatCount(skippedCount, 'wasn’t', 'weren’t')} added.`,
  'file-in-use': 'This file is still in use.',
  'pdf-password-protected': 'This PDF needs a password to open. Add a copy without one.',
  'import-failed': (details) =>
    `${formatSubject(details)} couldn’t be added. Check that your phone has free space and try again.`,
  'local-file-missing': 'This file is no longer on your phone. Remove it and add it again.',
  'picker-failed': 'We couldn’t open what you picked. Try again, or choose something else.',
  'camera-permission-denied': 'Allow Porchlight to use the camera in your phone’s Settings.',
  'upload-timeout': 'The upload stopped responding. Check your connection and try again.',
  'upload-cancelled': 'The upload was cancelled.',
  'download-failed': 'We couldn’t download this file. Check your connection and try again.',
  'image-unavailable': 'We couldn’t load this picture. Check your connection and try again.',
};
