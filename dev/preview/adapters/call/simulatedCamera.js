import { createSceneSvg } from '../../../seed/artwork/scenes.js';
import { PORTRAIT_SVG } from './portrait.js';

const FRAME_WIDTH = 720;
const FRAME_HEIGHT = 1280;
const FRAME_RATE = 24;
const ROOM_DURATION_MS = 14_000;
const TOUR_ROOM_TAGS = ['kitchen', 'livingRoom', 'mainBedroom', 'bathroom', 'garden'];

/** Rasterises once, at the frame's height: drawing an SVG for every frame is slow. */
async function rasterizeSvg(svg) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas((image.width * FRAME_HEIGHT) / image.height, FRAME_HEIGHT);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.transferToImageBitmap();
}

function listPictureSvgs(facingMode) {
  if (facingMode === 'user') return [PORTRAIT_SVG];
  return TOUR_ROOM_TAGS.map((roomTag) => createSceneSvg({ home: 'mews', roomTag }));
}

/** A camera for a computer without one. The back camera pans over the demo's rooms in turn. */
export async function createSimulatedCamera({ facingMode }) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
  });
  const context = canvas.getContext('2d', { alpha: false });
  const stream = canvas.captureStream(FRAME_RATE);
  const [track] = stream.getTracks();
  const startTime = Date.now();
  let pictures = [];

  function drawFrame() {
    const tourPosition = (Date.now() - startTime) / ROOM_DURATION_MS;
    const picture = pictures[Math.floor(tourPosition) % pictures.length];
    const panShare = 0.5 + 0.45 * Math.sin(2 * Math.PI * tourPosition);
    context.drawImage(picture, -(picture.width - FRAME_WIDTH) * panShare, 0);
  }

  track.applyConstraints = async (constraints) => {
    pictures = await Promise.all(listPictureSvgs(constraints.facingMode).map(rasterizeSvg));
    drawFrame();
  };
  await track.applyConstraints({ facingMode });

  const interval = setInterval(() => {
    if (track.readyState === 'ended') clearInterval(interval);
    else drawFrame();
  }, 1000 / FRAME_RATE);
  return stream;
}
