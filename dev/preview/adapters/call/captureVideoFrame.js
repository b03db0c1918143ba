import { FRAME_SAMPLE_SIZE_PX } from '../../../../functions/domain/call.js';

function drawScaled(source, width, height) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(source, 0, 0, width, height);
  return context;
}

/** Like the phone's adapter, this reads the view that shows `stream`. */
export async function captureVideoFrame(stream) {
  const video = [...document.querySelectorAll('video')].find(
    ({ srcObject }) => srcObject === stream,
  );
  const { canvas } = drawScaled(video, video.videoWidth, video.videoHeight);
  const sample = drawScaled(canvas, FRAME_SAMPLE_SIZE_PX, FRAME_SAMPLE_SIZE_PX);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return {
    uri: URL.createObjectURL(blob),
    samplePixels: sample.getImageData(0, 0, FRAME_SAMPLE_SIZE_PX, FRAME_SAMPLE_SIZE_PX).data,
  };
}
