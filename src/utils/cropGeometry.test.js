import { expect, test } from '@jest/globals';
import { clampCropRect, getRotatedSize } from './cropGeometry.js';

test.each([
  [0, { width: 1200, height: 1800 }],
  [90, { width: 1800, height: 1200 }],
  [180, { width: 1200, height: 1800 }],
  [270, { width: 1800, height: 1200 }],
])('gives the size after a rotation of %i degrees', (rotation, expected) => {
  expect(getRotatedSize({ width: 1200, height: 1800 }, rotation)).toEqual(expected);
});

test('moves a fractional rectangle that overhangs back inside the image', () => {
  const rect = { originX: -0.6, originY: 600.7, width: 1200.6, height: 1200 };
  expect(clampCropRect(rect, { width: 1200, height: 1800 })).toEqual({
    originX: 0,
    originY: 600,
    width: 1200,
    height: 1200,
  });
});
