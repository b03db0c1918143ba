import { fitWithinLongEdge, JPEG_QUALITY } from '../../../../functions/domain/media.js';
import { getRotatedSize } from '../../../../src/utils/cropGeometry.js';

/**
 * The phone adapter's interface on a canvas. expo-image-manipulator's browser build resamples in
 * JavaScript, which blocks the page for seconds with a large photo.
 */
export async function convertImage({ uri, rotation = 0, cropRect, longEdgePx, mimeType }) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const rotatedSize = getRotatedSize(bitmap, rotation);
  const rect = cropRect ?? { originX: 0, originY: 0, ...rotatedSize };
  const { width, height } = fitWithinLongEdge(rect, longEdgePx);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.scale(width / rect.width, height / rect.height);
  context.translate(rotatedSize.width / 2 - rect.originX, rotatedSize.height / 2 - rect.originY);
  context.rotate((rotation * Math.PI) / 180);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();

  const blob = await canvas.convertToBlob({ type: mimeType, quality: JPEG_QUALITY / 100 });
  return { uri: URL.createObjectURL(blob), width, height };
}
