import { drawPendant, drawVase, getRoundShading } from './decor.js';
import { drawCabinet, drawChair, drawRoundTable, drawShelves, drawTable } from './furniture.js';
import { drawHousePlant } from './nature.js';
import { drawBox, drawFloorShadow, drawPlane, drawStanding, drawUpright } from './perspective.js';
import { drawOnBackWall, drawRoomShell, drawSideWindow, drawSunlight, drawWindow } from './room.js';
import { drawMasonry } from './surfaces.js';
import { drawEllipse, drawPath, drawRect, drawStroke, shadeColor } from './svg.js';

const WORKTOP_HEIGHT = 91;
const STEEL_COLOR = '#c4c9cf';
const WINDOW_OPENING = { x: [-172, -62], y: [116, 226] };

function drawFruitBowl() {
  const fruits = [
    [-8, -10, '#f0962c'],
    [7, -10, '#9dbb45'],
    [0, -13, '#e2572f'],
    [-1, -9, '#f6c445'],
  ];
  return [
    fruits.map(([x, y, color]) => drawEllipse([x, y, 4.6], getRoundShading(color))),
    drawPath('M-16-9h32q-3 9-11 9H-5q-8 0-11-9Z', getRoundShading('#f4efe6'), {
      isHorizontal: true,
    }),
  ];
}

function drawCooker(style, x) {
  const steelColors = getRoundShading(STEEL_COLOR);
  return [
    drawUpright(
      [x, 87, 60],
      drawRect([-30, 0, 60, 76], steelColors),
      drawRect([-25, 20, 50, 42], ['#20232b', '#454b57'], { rx: 2 }),
      drawPath('M-20 62l22-42h9l-22 42Z', '#ffffff', { opacity: 0.1 }),
      drawStroke('M-23 16h46', '#f3f4f6', 2),
      [-20, -10, 10, 20].map((offset) => drawEllipse([offset, 7, 2.4], '#30343c')),
    ),
    drawPlane({ x: [x - 29, x + 29], y: WORKTOP_HEIGHT, z: [8, 56] }, '#25272e'),
    drawUpright(
      [x - 10, WORKTOP_HEIGHT, 34],
      drawRect([-12, -13, 24, 13], getRoundShading(style.accentColors[1]), {
        rx: 3,
        isHorizontal: true,
      }),
      drawStroke('M-15-11h30M-2-17h4', shadeColor(style.accentColors[1], -0.3), 2),
      drawPath('M-12-13q12-6 24 0Z', style.accentColors[1]),
    ),
    drawBox({ x: [x - 14, x + 14], y: [180, 270], z: [0, 26] }, STEEL_COLOR),
    drawUpright(
      [x, 166, 40],
      drawEllipse([0, 16, 50, 30], 'url(#glow)'),
      drawPath('M-34 0v-5l20-20h28l20 20v5Z', steelColors, { isHorizontal: true }),
    ),
  ];
}

function drawUnits(style) {
  const color = style.cabinetColor;
  return [
    drawFloorShadow({ x: [-240, 230], z: [0, 60] }),
    drawBox({ x: [-240, 170], y: [0, 11], z: [0, 53] }, shadeColor(color, -0.45)),
    drawCabinet(style, { x: [-240, -60], y: [11, 87], z: [0, 60] }, { color, columnCount: 3 }),
    drawCabinet(
      style,
      { x: [-60, 20], y: [11, 87], z: [0, 60] },
      { color, columnCount: 1, rowCount: 3 },
    ),
    drawCabinet(style, { x: [80, 170], y: [11, 87], z: [0, 60] }, { color, columnCount: 2 }),
    drawBox({ x: [-240, 170], y: [87, WORKTOP_HEIGHT], z: [0, 62] }, style.worktopColor),
    drawPlane({ x: [-148, -88], y: WORKTOP_HEIGHT, z: [14, 52] }, ['#7d858f', STEEL_COLOR], {
      radius: 4,
    }),
    drawUpright(
      [-118, WORKTOP_HEIGHT, 9],
      drawStroke('M0 0v-26a8 8 0 0 1 16 0v4M-6-1v-6', style.metalColor, 2.2),
    ),
    drawCooker(style, 50),
    drawCabinet(style, { x: [94, 170], y: [150, 232], z: [0, 34] }, { color, columnCount: 2 }),
    drawStanding([-200, WORKTOP_HEIGHT, 26], 8, drawHousePlant(48, '#c9764f')),
    drawUpright(
      [-24, WORKTOP_HEIGHT, 8],
      drawPath('M-12 0v-28q0-4 8-4v-9h6v9q8 0 8 4V0Z', getRoundShading('#c8955c'), {
        isHorizontal: true,
      }),
      drawEllipse([12, -11, 11], getRoundShading('#a9713f')),
    ),
    [104, 118, 132].map((x, index) =>
      drawStanding(
        [x, WORKTOP_HEIGHT, 22],
        5,
        drawRect([-5, index * 3 - 20, 10, 20 - index * 3], getRoundShading('#f4efe6'), {
          rx: 1.5,
          isHorizontal: true,
        }),
        drawRect([-5.4, index * 3 - 22, 10.8, 2.6], style.woodColor, { rx: 1 }),
      ),
    ),
    drawCabinet(
      style,
      { x: [170, 240], y: [0, 232], z: [0, 63] },
      { color, columnCount: 1, rowCount: 2 },
    ),
  ];
}

function drawIsland(style) {
  return [
    drawFloorShadow({ x: [-132, 22], z: [122, 180] }, 0.55),
    drawCabinet(
      style,
      { x: [-130, 20], y: [0, 85], z: [124, 172] },
      { color: shadeColor(style.cabinetColor, -0.08), columnCount: 3 },
    ),
    drawBox({ x: [-136, 26], y: [85, 90], z: [118, 186] }, style.worktopColor),
    drawStanding([-20, 90, 154], 13, drawFruitBowl()),
    [-98, -22].map((x) => drawRoundTable(style.woodColor, [x, 62, 206], 17)),
  ];
}

function drawDiningTable(style) {
  return [
    [-92, -28].map((x) => drawChair(style.chairColor, [x, 122])),
    drawTable(style.woodColor, { x: [-138, 20], z: [124, 200] }),
    drawStanding([-66, 74, 156], 7, drawVase('#f6f1e7', style.accentColors[2])),
    drawStanding([-12, 74, 168], 13, drawFruitBowl()),
    [-98, -34].map((x) => drawChair(style.chairColor, [x, 202], true)),
  ];
}

export function drawKitchen(style) {
  const tiles = { color: style.tileColor, jointColor: '#f4f0e8', size: [16, 8], variation: 0.06 };
  return [
    drawRoomShell(style, {
      wallColor: style.sideWallColor,
      wallFinish: style.wallFinish === 'brick' ? 'brick' : null,
    }),
    drawOnBackWall(drawMasonry([-240, -152, 410, 62], tiles)),
    drawWindow(style, WINDOW_OPENING),
    drawSideWindow(style),
    drawSunlight(style, WINDOW_OPENING),
    drawShelves(style, [-46, 8], [166, 204]),
    drawUnits(style),
    style.hasIsland ? drawIsland(style) : drawDiningTable(style),
    [-96, -22].map((x) => drawPendant(style, [x, 204, 156], 14)),
    drawStanding([196, 0, 168], 16, drawHousePlant(112, '#e8dccb')),
  ];
}
