import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { FRAME_SAMPLE_SIZE_PX } from '../../../functions/domain/call.js';
import { getVideoView } from './VideoView.js';

const FILE_SCHEME = 'file://';

/** No native module returns pixels on both platforms, so a tiny copy is decoded in JavaScript. */
async function readSamplePixels(uri) {
  const context = ImageManipulator.manipulate(uri);
  context.resize({ width: FRAME_SAMPLE_SIZE_PX, height: FRAME_SAMPLE_SIZE_PX });
  const image = await context.renderAsync();
  const sample = new File((await image.saveAsync({ format: SaveFormat.JPEG })).uri);
  image.release();
  context.release();
  const { data } = decode(await sample.bytes(), { useTArray: true });
  sample.delete();
  return data;
}

/** Copies the visible picture of `stream` to a JPEG. `samplePixels` is a small RGBA copy of it. */
export async function captureVideoFrame(stream) {
  const path = await captureRef(getVideoView(stream), {
    format: 'jpg',
    quality: 0.9,
    handleGLSurfaceViewOnAndroid: true,
  });
  // iOS resolves to a bare path and Android to a URI.
  const uri = path.startsWith(FILE_SCHEME) ? path : FILE_SCHEME + path;
  return { uri, samplePixels: await readSamplePixels(uri) };
}

export function releaseVideoFrame(uri) {
  releaseCapture(uri.replace(FILE_SCHEME, ''));
}
