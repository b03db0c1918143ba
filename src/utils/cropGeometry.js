/** The size of an image after a clockwise `rotation` of 0, 90, 180 or 270 degrees. */
export function getRotatedSize({ width, height }, rotation) {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Rounds a crop rectangle to whole pixels inside `imageSize`; Android throws on any overhang. */
export function clampCropRect(rect, imageSize) {
  const width = Math.min(Math.round(rect.width), imageSize.width);
  const height = Math.min(Math.round(rect.height), imageSize.height);
  return {
    originX: Math.max(0, Math.min(Math.round(rect.originX), imageSize.width - width)),
    originY: Math.max(0, Math.min(Math.round(rect.originY), imageSize.height - height)),
    width,
    height,
  };
}
