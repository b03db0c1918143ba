import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithinLongEdge, JPEG_QUALITY, PNG_MIME_TYPE } from '../../../functions/domain/media.js';

/**
 * Decodes an image upright, rotates it clockwise, crops it, scales it down to `longEdgePx` and
 * writes it to a temporary file without metadata. Resolves to `{ uri, width, height }`.
 */
export async function convertImage({ uri, rotation, cropRect, longEdgePx, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  // The garbage collector does not see a bitmap's native size, so each is released explicitly.
  const nativeObjects = [context];
  try {
    if (rotation) context.rotate(rotation);
    if (cropRect) context.crop(cropRect);
    const fullImage = await context.renderAsync();
    nativeObjects.push(fullImage);

    const image = await context.resize(fitWithinLongEdge(fullImage, longEdgePx)).renderAsync();
    nativeObjects.push(image);
    return await image.saveAsync({
      format: mimeType === PNG_MIME_TYPE ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY / 100,
    });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
