import { expect, jest, test } from '@jest/globals';
import { captureFrame, isBlankFrame } from './frameCapture.js';

const HOST_STREAM = {};
const createPixels = (...colors) => Uint8Array.from(colors.flatMap((color) => [...color, 255]));

function createAdapters(samplePixels) {
  return {
    captureVideoFrame: async () => ({ uri: 'file:///frame.jpg', samplePixels }),
    releaseVideoFrame: jest.fn(),
  };
}

test.each([
  ['black', createPixels([0, 0, 0], [0, 0, 0]), true],
  ['one colour with compression noise', createPixels([2, 8, 23], [4, 6, 25]), true],
  ['a dim room', createPixels([4, 4, 4], [18, 15, 12]), false],
  ['a white wall with a shadow', createPixels([240, 240, 238], [229, 229, 226]), false],
])('tells whether a frame of %s is blank', (_, pixels, expected) => {
  expect(isBlankFrame(pixels)).toBe(expected);
});

test('resolves to the URI of a frame with a picture', async () => {
  const adapters = createAdapters(createPixels([0, 0, 0], [200, 120, 40]));
  await expect(captureFrame(adapters, HOST_STREAM)).resolves.toBe('file:///frame.jpg');
});

test('rejects a blank frame and deletes its file', async () => {
  const adapters = createAdapters(createPixels([0, 0, 0]));

  await expect(captureFrame(adapters, HOST_STREAM)).rejects.toMatchObject({
    code: 'capture-blank',
  });
  expect(adapters.releaseVideoFrame).toHaveBeenCalledWith('file:///frame.jpg');
});

test('rejects when the host has no video', async () => {
  await expect(captureFrame({}, null)).rejects.toMatchObject({ code: 'capture-no-video' });
});

test('rejects when the view cannot be copied', async () => {
  const adapters = { captureVideoFrame: () => Promise.reject(new Error('No view')) };
  await expect(captureFrame(adapters, HOST_STREAM)).rejects.toMatchObject({
    code: 'capture-failed',
  });
});
