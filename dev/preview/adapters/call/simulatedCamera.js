import { createSceneSvg, SCENE_ROOM_TAGS } from '../../../seed/artwork/scenes.js';
import { PORTRAIT_SVG } from './portrait.js';

const FRAME_WIDTH = 720;
const FRAME_HEIGHT = 1280;
const FRAME_RATE = 24;
const PAN_PERIOD_MS = 24_000;
const DEFAULT_ROOM_TAG = 'kitchen';
const PORTRAIT = 'portrait';

/** Rasterises once, at the frame's height: drawing an SVG for every frame is slow. */
async function loadPicture(pictureName) {
  const svg =
    pictureName === PORTRAIT
      ? PORTRAIT_SVG
      : createSceneSvg({ home: 'mews', roomTag: pictureName });
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas((image.width * FRAME_HEIGHT) / image.height, FRAME_HEIGHT);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.transferToImageBitmap();
}

function getPictureName(facingMode) {
  if (facingMode === 'user') return PORTRAIT;
  const { userServices } = window.porchlight.services.session.getState();
  const roomTag = userServices?.call.store.getState().currentRoomTag;
  return SCENE_ROOM_TAGS.includes(roomTag) ? roomTag : DEFAULT_ROOM_TAG;
}

/** A camera for a computer without one. The back camera pans over the room that the host taps. */
export async function createSimulatedCamera(initialConstraints) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
  });
  const context = canvas.getContext('2d', { alpha: false });
  const stream = canvas.captureStream();
  const [track] = stream.getTracks();
  const pictures = new Map();
  let { facingMode } = initialConstraints;

  async function drawFrame() {
    const pictureName = getPictureName(facingMode);
    if (!pictures.has(pictureName)) pictures.set(pictureName, loadPicture(pictureName));
    const picture = await pictures.get(pictureName);
    const panShare = 0.5 + 0.4 * Math.sin((2 * Math.PI * Date.now()) / PAN_PERIOD_MS);
    context.drawImage(picture, -Math.round((picture.width - FRAME_WIDTH) * panShare), 0);
  }

  track.applyConstraints = async (constraints) => {
    facingMode = constraints.facingMode;
  };
  await drawFrame();

  const interval = setInterval(() => {
    if (track.readyState === 'ended') clearInterval(interval);
    else drawFrame();
  }, 1000 / FRAME_RATE);
  return stream;
}
