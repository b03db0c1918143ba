import { AppError } from '../../../functions/domain/errors.js';

/** Out of 255. Compression noise on a flat image stays below it, and a lit plain wall above. */
const MIN_CHANNEL_RANGE = 6;
const RGBA_BYTE_COUNT = 4;

/** True for an image of one colour, which is what a failed copy or a covered lens gives. */
export function isBlankFrame(rgbaPixels) {
  return [0, 1, 2].every((channelIndex) => {
    const values = rgbaPixels.filter((_, index) => index % RGBA_BYTE_COUNT === channelIndex);
    return Math.max(...values) - Math.min(...values) < MIN_CHANNEL_RANGE;
  });
}

/** Resolves to the URI of a JPEG of the host's video, or rejects with an AppError. */
export async function captureFrame(adapters, hostStream) {
  if (!hostStream) throw new AppError('capture-no-video', 'The host has no live video stream');
  const { uri, samplePixels } = await adapters.captureVideoFrame(hostStream).catch((error) => {
    throw new AppError('capture-failed', `captureVideoFrame failed: ${error.message}`);
  });
  if (isBlankFrame(samplePixels)) {
    adapters.releaseVideoFrame(uri);
    throw new AppError('capture-blank', 'The captured frame has a single colour');
  }
  return uri;
}
