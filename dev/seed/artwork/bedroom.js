import { drawBooks, drawCushion, drawLamp, drawPendant, drawPicture, drawRug } from './decor.js';
import { drawChair, drawShelves, drawSideboard, drawTable } from './furniture.js';
import { drawHousePlant } from './nature.js';
import { drawBox, drawFloorShadow, drawRod, drawStanding, drawUpright } from './perspective.js';
import {
  drawCurtains,
  drawOnBackWall,
  drawRoomShell,
  drawSideDoor,
  drawSideWindow,
  drawSunlight,
  drawWindow,
} from './room.js';
import { drawRect, drawRepeated, drawStroke, shadeColor } from './svg.js';

const LINEN_COLOR = '#f8f4ec';

function drawBed(style, { x: [left, right], headboardColor, throwColor }) {
  const width = right - left;
  const pillowXs = width > 120 ? [left + width * 0.26, right - width * 0.26] : [left + width / 2];
  const panelCount = Math.round(width / 22);
  const panelWidth = (width + 12) / panelCount;
  return [
    drawFloorShadow({ x: [left - 6, right], z: [0, 196] }, 0.62),
    drawRepeated(panelCount, (index) => {
      const x = left - 6 + index * panelWidth;
      return drawBox({ x: [x, x + panelWidth], y: [14, 122], z: [0, 9] }, headboardColor, 7);
    }),
    [left + 8, right - 8].map((x) =>
      drawRod([x, 14, 188], [x, 1, 188], shadeColor(style.woodColor, -0.2), 5),
    ),
    drawBox(
      { x: [left - 2, right + 2], y: [12, 32], z: [9, 196] },
      shadeColor(headboardColor, -0.08),
      4,
    ),
    drawBox({ x: [left, right], y: [32, 54], z: [9, 100] }, shadeColor(LINEN_COLOR, -0.06), 8),
    pillowXs.map((x) =>
      drawUpright([x, 54, 24], drawCushion(LINEN_COLOR, { width: 68, height: 42 })),
    ),
    pillowXs.map((x, index) =>
      drawUpright(
        [x + (index ? -7 : 7), 54, 44],
        drawCushion(style.accentColors[index + 1], { height: 33, angle: index ? 4 : -4 }),
      ),
    ),
    drawBox({ x: [left - 5, right + 5], y: [24, 58], z: [66, 198] }, LINEN_COLOR, 12),
    drawBox({ x: [left - 6, right + 6], y: [56, 61], z: [64, 92] }, '#ffffff', 5),
    drawBox({ x: [left - 6, right + 6], y: [34, 60], z: [138, 200] }, throwColor, 11),
    drawRepeated(Math.floor(width / 9), (index) => {
      const x = left + 6 + index * 9;
      const color = shadeColor(throwColor, -0.3);
      return [
        drawRod([x, 60, 141], [x, 60, 198], color, 0.5, { opacity: 0.3 }),
        drawRod([x, 59, 200], [x, 35, 200], color, 0.5, { opacity: 0.3 }),
      ];
    }),
  ];
}

function drawBedsideTable(style, left) {
  return [
    drawSideboard(
      style,
      { x: [left, left + 44], y: [18, 54], z: [2, 40] },
      { columnCount: 1, rowCount: 2 },
    ),
    drawStanding([left + 22, 54, 20], 8, drawLamp(style, 48)),
  ];
}

export function drawMainBedroom(style) {
  const opening = { x: [-208, -122], y: [66, 230] };
  return [
    drawRoomShell(style, { wallColor: style.bedroomWallColor }),
    drawWindow(style, opening),
    drawSideDoor(style),
    drawOnBackWall(
      drawPicture(style, [-2, -216, 54, 70], 'branch'),
      drawPicture(style, [64, -216, 54, 70], 'arches'),
    ),
    drawRug(style, { x: [-105, 200], z: [80, 245] }),
    drawSunlight(style, opening),
    drawCurtains(style, opening),
    drawBedsideTable(style, -84),
    drawBedsideTable(style, 156),
    drawBed(style, {
      x: [-24, 140],
      headboardColor: style.headboardColor,
      throwColor: style.accentColors[0],
    }),
    drawStanding([-196, 0, 104], 20, drawHousePlant(140, '#e8dccb')),
    drawPendant(style, [10, 234, 130], 19),
  ];
}

export function drawSecondBedroom(style) {
  const opening = { x: [30, 170], y: [96, 228] };
  return [
    drawRoomShell(style, { wallColor: shadeColor(style.accentColors[2], 0.62), wallFinish: null }),
    drawWindow(style, opening),
    drawSideWindow(style),
    drawShelves(style, [-168, -62], [156, 196]),
    drawRug(style, { x: [-40, 190], z: [105, 235] }),
    drawSunlight(style, { ...opening, x: [-20, 100] }),
    drawCurtains(style, opening),
    drawTable(style.woodColor, { x: [34, 176], z: [12, 72] }),
    drawStanding([156, 74, 30], 8, drawLamp(style, 46)),
    drawUpright([44, 74, 26], drawBooks(style, 5)),
    drawStanding(
      [104, 74, 40],
      14,
      drawRect([-16, -22, 32, 21], ['#dcecfb', '#8fb7e6'], {
        rx: 1,
        stroke: '#2d3340',
        'stroke-width': 1.4,
      }),
      drawStroke('M-18 0h36', '#aab1bb', 1.8),
    ),
    drawChair(style.chairColor, [96, 86], true),
    drawBedsideTable(style, -48),
    drawBed(style, {
      x: [-168, -62],
      headboardColor: style.armchairColor,
      throwColor: style.accentColors[1],
    }),
    drawStanding([206, 0, 120], 16, drawHousePlant(118, '#c9764f')),
  ];
}
