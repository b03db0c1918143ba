import { drawPendant, drawRoundMirror, drawVase, getRoundShading } from './decor.js';
import { drawCabinet, drawRoundTable } from './furniture.js';
import { drawHousePlant } from './nature.js';
import {
  drawBox,
  drawDisc,
  drawFloorShadow,
  drawPlane,
  drawRod,
  drawStanding,
  drawUpright,
} from './perspective.js';
import { drawOnBackWall, drawRoomShell, drawSunlight, drawWindow, ROOM } from './room.js';
import { drawFloorTiles, drawMasonry } from './surfaces.js';
import { drawEllipse, drawPath, drawRect, drawStroke, shadeColor } from './svg.js';

const CERAMIC_COLORS = ['#ffffff', '#f3f2ef', '#c9cbd0'];
const WINDOW_OPENING = { x: [-186, -66], y: [112, 232] };

function drawBath(style) {
  return [
    drawFloorShadow({ x: [-196, -50], z: [50, 112] }, 0.55),
    drawUpright(
      [-120, 0, 100],
      drawStroke('M-10-60v-36a9 9 0 0 1 18 0v5M-17-80h14', style.metalColor, 2.6),
      [-56, 56].map((x) => drawStroke(`M${x}-12l${x * 0.08} 11`, style.metalColor, 6)),
      drawPath('M-88-62C-84-20-72-6-46-6h92C72-6 84-20 88-62Z', getRoundShading(style.bathColor), {
        isHorizontal: true,
      }),
      drawPath('M-88-62C-84-20-72-6-46-6h92C72-6 84-20 88-62Z', ['#1d142000', '#1d142030']),
      drawEllipse([0, -62, 91, 13], CERAMIC_COLORS),
      drawEllipse([0, -63, 83, 9.5], ['#bfc6cd', '#eef1f3']),
      drawEllipse([0, -59.5, 70, 5.6], ['#a9d6e2', '#d8f0f4']),
      drawPath('M26-54q14 0 28-2.5l1 36q-14 3-28 2Z', getRoundShading(style.accentColors[1])),
      drawStroke('M27-24q14 1 28-2', '#fdfaf4', 1.6),
    ),
  ];
}

function drawBasin(style) {
  const drawWallLight = (x) => [
    drawEllipse([x, -172, 34], 'url(#glow)'),
    drawRect([x - 2, -168, 4, 14], style.metalColor, { rx: 2 }),
    drawEllipse([x, -174, 7], '#fffbee'),
  ];
  return [
    drawOnBackWall(drawRoundMirror(style, [52, -170, 36]), drawWallLight(0), drawWallLight(104)),
    drawFloorShadow({ x: [0, 100], z: [0, 44] }, 0.35),
    drawCabinet(
      style,
      { x: [0, 104], y: [26, 78], z: [0, 48] },
      { color: style.woodColor, columnCount: 1, rowCount: 2 },
    ),
    drawBox({ x: [-2, 106], y: [78, 82], z: [0, 50] }, '#f4f1ea'),
    drawStanding(
      [52, 82, 30],
      18,
      drawStroke('M0-12v-17a5 5 0 0 1 10 0v2', style.metalColor, 2.2),
      drawPath('M-23-13q2 13 14 13H9q12 0 14-13Z', CERAMIC_COLORS, { isHorizontal: true }),
      drawEllipse([0, -13, 23, 3.6], ['#c9cfd5', '#ffffff']),
    ),
    drawStanding([12, 82, 24], 6, drawHousePlant(32, '#f1ebe0')),
    drawStanding(
      [92, 82, 26],
      4,
      drawRect([-3, -12, 6, 12], '#a5642c', { rx: 1.5 }),
      drawStroke('M0-12v-4h-3', '#2d2a2e', 1.2),
    ),
  ];
}

function drawShower(style) {
  const frame = { stroke: style.metalColor, 'stroke-width': 4 };
  return [
    drawBox({ x: [140, 240], y: [0, 5], z: [0, 100] }, '#f4f3f0'),
    drawUpright(
      [188, 0, 6],
      drawStroke('M0-108v-108q0-8-8-8M-10-108h20', style.metalColor, 2.4),
      drawEllipse([-8, -220, 14, 2.6], style.metalColor),
    ),
    drawPlane({ x: 140, y: [5, 214], z: [0, 100] }, ['#d9f0f577', '#d9f0f533'], frame),
    drawPlane({ x: [140, 240], y: [5, 214], z: 100 }, ['#e9f8fb55', '#d9f0f522'], frame),
    drawUpright([140, 214, 100], drawPath('M8 120L70 6h18L8 156Z', '#ffffff', { opacity: 0.16 })),
    drawRod([150, 96, 101], [150, 124, 101], style.metalColor, 2),
  ];
}

export function drawBathroom(style) {
  const floor = drawFloorTiles(ROOM, style.floorTileColors, 30);
  const tiles = {
    color: style.bathroomTileColor,
    jointColor: '#f1ede5',
    size: [8, 24],
    variation: 0.09,
    offset: 0,
  };
  return [
    drawRoomShell(style, { floor, wallColor: style.sideWallColor, wallFinish: null }),
    drawOnBackWall(
      drawMasonry([-240, -120, 380, 120], tiles),
      drawMasonry([140, -264, 100, 264], tiles),
    ),
    drawPlane({ x: 240, y: [0, 264], z: [0, 100] }, shadeColor(style.bathroomTileColor, 0.12)),
    drawWindow(style, WINDOW_OPENING),
    drawSunlight(style, WINDOW_OPENING),
    drawRod([-236, 140, 60], [-236, 140, 130], style.metalColor, 2),
    [
      [66, 92],
      [98, 124],
    ].map((z, index) =>
      drawBox(
        { x: [-240, -233], y: [72 + index * 10, 142], z },
        index ? '#f8f4ec' : style.accentColors[1],
        2,
      ),
    ),
    drawStanding([-214, 0, 30], 18, drawHousePlant(150, '#e8dccb')),
    drawBasin(style),
    drawShower(style),
    drawBath(style),
    [48, 42, 28].map((radius, index) =>
      drawDisc([52, 0, 130], radius, index === 1 ? '#e6d8bf' : '#d3bf9c'),
    ),
    drawRoundTable(style.woodColor, [-52, 42, 160], 17),
    drawStanding([-52, 42, 160], 6, drawVase('#f6f1e7', style.accentColors[2])),
    drawPendant(style, [-110, 226, 100], 15),
  ];
}
