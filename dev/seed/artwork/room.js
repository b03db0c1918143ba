import { drawWindowView } from './nature.js';
import { drawBox, drawPlane, drawPolygon, drawRod, drawUpright } from './perspective.js';
import { drawFloorboards, drawMasonry } from './surfaces.js';
import {
  drawClipped,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  SHADOW_COLOR,
  shadeColor,
} from './svg.js';

export const CEILING_HEIGHT = 270;
export const ROOM = { x: [-240, 240], y: [0, CEILING_HEIGHT], z: [0, 300] };
const BACK_WALL = [-240, -CEILING_HEIGHT, 480, CEILING_HEIGHT];
const TRIM_COLOR = '#f7f3ec';
const [SHADE, CLEAR] = ['#1d142040', '#1d142000'];

/** Places flat artwork on the back wall; the origin is the middle of its bottom edge. */
export function drawOnBackWall(...children) {
  return drawUpright([0, 0, 0], children);
}

function drawPanelling(color) {
  return drawRepeated(6, (index) =>
    [
      [-88, 68],
      [-246, 142],
    ].map(([top, height]) => {
      const left = -231 + index * 79;
      return [
        drawStroke(`M${left} ${top + height}V${top}h67`, shadeColor(color, -0.2), 1.2),
        drawStroke(`M${left} ${top + height}h67V${top}`, shadeColor(color, 0.22), 1.2),
      ];
    }),
  );
}

function drawBackWall(color, finish) {
  return drawOnBackWall(
    drawRect(BACK_WALL, [shadeColor(color, 0.08), shadeColor(color, -0.06)], {
      isHorizontal: true,
    }),
    finish === 'brick' &&
      drawMasonry(BACK_WALL, { color: '#b0603f', jointColor: '#c9a58c', size: [22, 7.5] }),
    finish === 'panelling' && drawPanelling(color),
    finish === 'slats' &&
      drawRepeated(40, (index) =>
        drawRect([40 + index * 5, -270, 5, 270], ['#d6ad7c', '#c3945f', '#6f4e30'], {
          isHorizontal: true,
        }),
      ),
    drawRect([-240, -270, 480, 46], [SHADE, CLEAR], { opacity: 0.6 }),
    drawRect([-240, -270, 36, 270], [SHADE, CLEAR], { isHorizontal: true, opacity: 0.5 }),
    drawRect([190, -270, 50, 270], [CLEAR, SHADE], { isHorizontal: true, opacity: 0.6 }),
  );
}

function drawTrim(y) {
  return [
    drawPlane({ x: ROOM.x, y, z: 0 }, [TRIM_COLOR, shadeColor(TRIM_COLOR, -0.12)]),
    ROOM.x.map((x) =>
      drawPlane({ x, y, z: ROOM.z }, shadeColor(TRIM_COLOR, x < 0 ? -0.14 : -0.03)),
    ),
  ];
}

/** The floor, ceiling and three walls. Each option replaces the style's own choice. */
export function drawRoomShell(style, options = {}) {
  const { wallColor, wallFinish, floor } = { ...style, ...options };
  const sideColor = style.sideWallColor;
  const horizontal = { isHorizontal: true };
  return [
    floor ?? drawFloorboards(ROOM, style.floorColor),
    drawPlane({ ...ROOM, y: 0, z: [0, 70] }, [SHADE, CLEAR]),
    drawPlane({ ...ROOM, y: CEILING_HEIGHT }, ['#ffffff', '#fbf8f2', '#e2dbd2']),
    drawPlane(
      { ...ROOM, x: -240 },
      [shadeColor(sideColor, 0.1), shadeColor(sideColor, -0.17)],
      horizontal,
    ),
    drawPlane(
      { ...ROOM, x: 240 },
      [shadeColor(sideColor, -0.08), shadeColor(sideColor, 0.4)],
      horizontal,
    ),
    drawBackWall(wallColor, wallFinish),
    drawTrim([0, 11]),
    !style.beamColor && drawTrim([263, CEILING_HEIGHT]),
    style.beamColor &&
      [0, 70, 128].map((z) =>
        drawBox({ x: ROOM.x, y: [260, 270], z: [z, z + 8] }, style.beamColor),
      ),
  ];
}

function splitRange([start, end], count, inset) {
  const step = (end - start) / count;
  return Array.from({ length: count }, (_, index) => [
    start + index * step + inset,
    start + (index + 1) * step - inset,
  ]);
}

function getPanes(style, { x, y }) {
  const [paneWidth, paneHeight] = style.paneSize;
  const columns = splitRange(x, Math.max(1, Math.round((x[1] - x[0]) / paneWidth)), 1.3);
  const rows = splitRange(y, Math.max(1, Math.round((y[1] - y[0]) / paneHeight)), 1.3);
  return columns.flatMap((paneX) => rows.map((paneY) => ({ x: paneX, y: paneY })));
}

/** The sunlight that a window in the back wall casts on the floor. */
export function drawSunlight(style, opening) {
  const castOnFloor = (x, y) => [x + y * 0.5, 0, y * 0.98];
  const patches = getPanes(style, opening).map(({ x, y }) => {
    const corners = [
      [x[0], y[0]],
      [x[1], y[0]],
      [x[1], y[1]],
      [x[0], y[1]],
    ];
    return drawPolygon(
      corners.map((corner) => castOnFloor(...corner)),
      '#fff3cf',
    );
  });
  return `<g opacity=".55" filter="url(#softEdge)">${patches.join('')}</g>`;
}

function getFrameStroke(style, strokeWidth) {
  return { stroke: style.frameColor, 'stroke-width': strokeWidth };
}

export function drawWindow(style, opening) {
  const { x, y } = opening;
  const [width, height] = [x[1] - x[0], y[1] - y[0]];
  const bounds = [x[0], -y[1], width, height];
  return [
    drawOnBackWall(
      drawEllipse(
        [x[0] + width / 2, -y[0] - height / 2, width * 0.5 + 90, height * 0.5 + 50],
        'url(#daylight)',
      ),
      drawClipped(
        bounds,
        drawWindowView(bounds, style.view),
        drawPath(
          `M${x[0]} ${-y[0]}l${height * 0.6} ${-height}h34l${-height * 0.6} ${height}Z`,
          '#ffffff',
          { opacity: 0.2 },
        ),
      ),
      drawRect([x[0] - 2, -y[1] - 2, width + 6, height + 5], 'none', {
        stroke: SHADOW_COLOR,
        'stroke-width': 6,
        opacity: 0.16,
      }),
      getPanes(style, opening).map((pane) =>
        drawRect(
          [
            pane.x[0] - 1.3,
            -pane.y[1] - 1.3,
            pane.x[1] - pane.x[0] + 2.6,
            pane.y[1] - pane.y[0] + 2.6,
          ],
          'none',
          getFrameStroke(style, 2.2),
        ),
      ),
      drawRect(bounds, 'none', getFrameStroke(style, 6)),
    ),
    y[0] > 20 &&
      drawBox({ x: [x[0] - 7, x[1] + 7], y: [y[0] - 6, y[0] - 2], z: [0, 9] }, TRIM_COLOR),
  ];
}

export function drawCurtains(style, { x, y }) {
  if (!style.curtainColor) return '';
  const top = y[1] + 12;
  const foldColors = [-0.2, 0.16, 0, -0.14].map((amount) => shadeColor(style.curtainColor, amount));
  const drawCurtain = (left) =>
    drawUpright(
      [left, top, 10],
      drawRepeated(5, (index) =>
        drawPath(`M${index * 6.4} 0h6.6L${index * 7.6 + 5} ${top - 3}q-4 3-8 0Z`, foldColors, {
          isHorizontal: true,
        }),
      ),
    );
  return [
    drawRod([x[0] - 28, top + 1, 10], [x[1] + 28, top + 1, 10], style.metalColor, 2),
    drawCurtain(x[0] - 22),
    drawCurtain(x[1] - 10),
  ];
}

/** A tall window in the left wall. */
export function drawSideWindow(style) {
  const opening = { x: -240, y: [70, 232], z: [45, 165] };
  return [
    drawPlane(
      opening,
      ['#b9def6', '#eef7fb', '#fffaea', style.view === 'city' ? '#c5d5e4' : '#b6d69b'],
      getFrameStroke(style, 16),
    ),
    splitRange(opening.z, 2, 0).map((z) =>
      splitRange(opening.y, Math.max(1, Math.round(162 / style.paneSize[1])), 0).map((y) =>
        drawPlane({ x: -240, y, z }, 'none', getFrameStroke(style, 6)),
      ),
    ),
  ];
}

/** A panelled door in the right wall. */
export function drawSideDoor(style) {
  const moulding = { stroke: shadeColor(TRIM_COLOR, -0.16), 'stroke-width': 2.5 };
  return [
    drawPlane({ x: 240, y: [0, 212], z: [62, 160] }, TRIM_COLOR, moulding),
    [
      [0, 205],
      [18, 88],
      [108, 190],
    ].map((y, index) =>
      drawPlane({ x: 240, y, z: index === 0 ? [68, 154] : [82, 142] }, 'none', moulding),
    ),
    drawRod([237, 100, 74], [237, 100, 86], style.metalColor, 2.4),
  ];
}
