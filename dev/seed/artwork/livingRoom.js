import { drawLamp, drawPendant, drawPicture, drawRoundMirror, drawRug, drawVase } from './decor.js';
import {
  drawFireplace,
  drawRoundTable,
  drawShelves,
  drawSideboard,
  drawSofa,
} from './furniture.js';
import { drawHousePlant } from './nature.js';
import { drawBox, drawStanding, drawUpright } from './perspective.js';
import {
  drawCurtains,
  drawOnBackWall,
  drawRoomShell,
  drawSideDoor,
  drawSideWindow,
  drawSunlight,
  drawWindow,
} from './room.js';

function drawCoffeeTable(style, x, z) {
  const [firstAccent, , thirdAccent] = style.accentColors;
  return [
    drawRoundTable(style.woodColor, [x, 38, z], 42),
    drawStanding([x + 14, 38, z - 8], 7, drawVase('#f6f1e7', thirdAccent)),
    drawBox({ x: [x - 28, x - 2], y: [38, 41], z: [z - 4, z + 16] }, firstAccent),
    drawBox({ x: [x - 25, x - 4], y: [41, 43.5], z: [z - 2, z + 14] }, '#f3ead9'),
  ];
}

function drawGardenDoorLayout(style) {
  const opening = { x: [-205, -45], y: [6, 232] };
  return [
    drawWindow(style, opening),
    drawSideDoor(style),
    drawOnBackWall(
      drawPicture(style, [22, -208, 62, 82], 'arches'),
      drawPicture(style, [96, -208, 88, 82], 'hills'),
    ),
    drawRug(style, { x: [-120, 170], z: [80, 240] }),
    drawSunlight(style, opening),
    drawCurtains(style, opening),
    drawStanding([219, 0, 24], 13, drawLamp(style, 168)),
    drawSofa(style, { x: [-12, 204], z: 12, seatCount: 3, color: style.sofaColor }),
    drawStanding([-208, 0, 52], 22, drawHousePlant(172, '#e8dccb')),
    drawSofa(style, { x: [-178, -92], z: 92, seatCount: 1, color: style.armchairColor }),
    drawCoffeeTable(style, 52, 168),
    drawPendant(style, [-5, 226, 110], 24),
  ];
}

function drawWideWindowLayout(style) {
  const opening = { x: [-150, 110], y: [62, 240] };
  return [
    drawWindow(style, opening),
    drawSideWindow(style),
    drawOnBackWall(drawPicture(style, [-226, -238, 52, 66], 'arches')),
    drawShelves(style, [142, 230], [120, 160, 200]),
    drawRug(style, { x: [-160, 130], z: [85, 245] }),
    drawSunlight(style, opening),
    drawSideboard(style, { x: [140, 232], y: [16, 72], z: [0, 40] }, { columnCount: 2 }),
    drawStanding([208, 72, 22], 8, drawVase(style.accentColors[1])),
    drawStanding([-184, 0, 40], 13, drawLamp(style, 146)),
    drawSofa(style, { x: [-152, 78], z: 22, seatCount: 3, color: style.sofaColor }),
    drawStanding([110, 0, 56], 20, drawHousePlant(150, '#c9764f')),
    drawCoffeeTable(style, -38, 176),
    drawSofa(style, { x: [122, 206], z: 122, seatCount: 1, color: style.armchairColor }),
    drawStanding([-196, 0, 150], 16, drawHousePlant(104, '#efe7da')),
    [-80, 30].map((x) => drawPendant(style, [x, 222, 120], 15)),
  ];
}

function drawFireplaceLayout(style) {
  const opening = { x: [-196, -72], y: [84, 228] };
  return [
    drawWindow(style, opening),
    drawSideWindow(style),
    drawOnBackWall(drawRoundMirror(style, [62, -176, 38])),
    drawShelves(style, [150, 234], [116, 156, 196]),
    drawRug(style, { x: [-110, 170], z: [84, 240] }),
    drawSunlight(style, opening),
    drawCurtains(style, opening),
    drawFireplace(62),
    drawUpright([12, 114, 18], drawVase(style.accentColors[0], '#fbf3e4')),
    drawUpright([114, 114, 18], drawHousePlant(36, '#c9764f')),
    drawSideboard(style, { x: [148, 236], y: [10, 76], z: [0, 38] }, { columnCount: 2 }),
    drawSofa(style, { x: [-216, -26], z: 42, seatCount: 2, color: style.sofaColor }),
    drawStanding([214, 0, 92], 13, drawLamp(style, 156)),
    drawSofa(style, { x: [122, 206], z: 112, seatCount: 1, color: style.armchairColor }),
    drawCoffeeTable(style, -4, 184),
    drawPendant(style, [-20, 228, 120], 20),
  ];
}

const LAYOUTS = {
  gardenDoor: drawGardenDoorLayout,
  wideWindow: drawWideWindowLayout,
  fireplace: drawFireplaceLayout,
};

export function drawLivingRoom(style) {
  return [drawRoomShell(style), LAYOUTS[style.livingRoomLayout](style)];
}
