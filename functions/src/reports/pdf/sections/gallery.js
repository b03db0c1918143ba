import { formatVideoOffset } from '../../../../domain/time.js';
import { CONTENT_WIDTH, textStyles, TILE_GAP } from '../theme.js';
import { createPicture } from './common.js';

const TARGET_ROW_HEIGHT = 164;
const MIN_ROW_HEIGHT = 132;
const MAX_ROW_HEIGHT = 210;
const MIN_ASPECT_RATIO = 0.45;
const MAX_ASPECT_RATIO = 2.2;
const PLACEHOLDER_ASPECT_RATIO = 0.75;

/** A gallery tile for a screenshot. `label` precedes its video time in the caption. */
export function createCaptureTile(screenshot, images, label = 'Capture') {
  return {
    image: images.get(screenshot.storageKey),
    caption: `${label} at ${formatVideoOffset(screenshot.videoOffsetSec)}`,
    missingText: images.has(screenshot.storageKey)
      ? 'Left out to limit file size'
      : 'Not uploaded yet',
  };
}

function getAspectRatio({ image }) {
  if (!image) return PLACEHOLDER_ASPECT_RATIO;
  return Math.min(Math.max(image.width / image.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The height at which `tiles` fill the content width. */
function getJustifiedHeight(tiles) {
  const totalAspectRatio = tiles.reduce((total, tile) => total + getAspectRatio(tile), 0);
  return (CONTENT_WIDTH - TILE_GAP * (tiles.length - 1)) / totalAspectRatio;
}

function splitRows(tiles) {
  const rows = [];
  for (const tile of tiles) {
    const row = rows.at(-1);
    // The first two tiles always share a row: they are the listing photo and its capture.
    const isFirstPair = rows.length === 1 && row.length === 1;
    const fitsInRow = row && getJustifiedHeight([...row, tile]) >= MIN_ROW_HEIGHT;
    if (isFirstPair || fitsInRow) row.push(tile);
    else rows.push([tile]);
  }
  return rows;
}

/** A row with too few tiles to fill the width is as high as the row above it. */
function getRowHeight(rows, rowIndex) {
  if (rowIndex < 0) return TARGET_ROW_HEIGHT;
  const justifiedHeight = getJustifiedHeight(rows[rowIndex]);
  return justifiedHeight > MAX_ROW_HEIGHT ? getRowHeight(rows, rowIndex - 1) : justifiedHeight;
}

function createRow(typesetter, tiles, height) {
  const elements = [];
  let captionHeight = 0;
  let x = 0;

  for (const tile of tiles) {
    const width = height * getAspectRatio(tile);
    const captionBox = { x, y: height + 5, maxWidth: width };
    const caption = typesetter.createText(tile.caption, textStyles.caption, captionBox);
    elements.push(...createPicture(typesetter, tile, { x, y: 0, width, height }), caption);
    captionHeight = Math.max(captionHeight, caption.height);
    x += width + TILE_GAP;
  }
  return { height: height + 5 + captionHeight, elements };
}

/**
 * Rows of uncropped, captioned images.
 * @param {{image?: object, caption: string, missingText?: string}[]} tiles
 */
export function createGallery(typesetter, tiles, continuationHeading) {
  return splitRows(tiles).map((rowTiles, rowIndex, rows) => ({
    ...createRow(typesetter, rowTiles, getRowHeight(rows, rowIndex)),
    spaceBefore: rowIndex === 0 ? 0 : TILE_GAP,
    continuationHeading,
  }));
}
