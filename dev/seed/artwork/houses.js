import {
  drawChimney,
  drawCornice,
  drawFacadeWindow,
  drawFrontDoor,
  drawPaving,
  drawRailing,
  drawRoof,
  drawTopiary,
  drawWall,
} from './facade.js';
import { drawFoliage, drawSky, drawTree } from './nature.js';
import {
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './svg.js';

const GROUND_SHADOW = ['#1d142066', '#1d142000'];

export function drawMews() {
  const houses = [
    [-160, '#e9b9ae', '#37474f'],
    [1110, '#b9d2dc', '#d9a441'],
    [470, '#f5eddc', '#1f5c8f'],
  ];
  return [
    drawSky(),
    drawTree([1330, 520, 470], '#5f9a56'),
    houses.map(([x, wallColor, doorColor]) => [
      drawChimney([x + 40, 170, 90], '#a9664a'),
      drawRoof([x, 220, 640, 90], '#626b7a', 0),
      drawWall([x, 310, 640, 610], wallColor),
      drawCornice([x, 302, 640]),
      [70, 270, 470].map((offset) =>
        drawFacadeWindow([x + offset, 380, 100, 150], { flowerColor: '#ee7f9b' }),
      ),
      drawFacadeWindow([x + 70, 670, 270, 170], { grid: [5, 3], frameColor: doorColor }),
      drawFrontDoor([x + 440, 690, 104, 216], doorColor),
      drawRect([x - 5, 318, 9, 602], '#3b4048'),
    ]),
    [
      [486, 760, 30, 165],
      [540, 604, 90, 34],
      [700, 608, 120, 26],
      [1130, 750, 34, 175],
    ].map((bounds) => drawFoliage(bounds, '#55904f', '#b9a0e6')),
    drawPaving(920, '#b3aaa0', 34),
    drawRect([0, 920, SCENE_WIDTH, 44], GROUND_SHADOW),
    [
      [220, 950],
      [864, 950],
      [1062, 950],
      [1500, 950],
    ].map(drawTopiary),
    drawFoliage([640, 900, 110, 44], '#47854d', '#fbf3e4'),
  ];
}

export function drawCottage() {
  const shrubs = [
    [110, 850, 170, '#fbf3e4'],
    [400, 850, 120, '#b9a0e6'],
    [610, 860, 80, '#ee7f9b'],
    [1010, 860, 90, '#f5c84c'],
    [1210, 850, 120, '#ee7f9b'],
    [1500, 840, 160, '#b9a0e6'],
  ];
  const windowOptions = { shutterColor: '#7fa08a', grid: [3, 3] };
  return [
    drawSky(),
    drawPath('M0 640q260-90 560 0t1040-30v260H0Z', ['#b3d3a4', '#7fae78']),
    drawTree([170, 860, 800], '#4a8a4c'),
    drawTree([1440, 860, 720], '#6ba35a'),
    drawRect([0, 830, SCENE_WIDTH, 290], ['#5d9345', '#93c25e']),
    drawChimney([1040, 190, 130], '#a9664a'),
    drawWall([340, 520, 920, 350], '#f7efdd'),
    drawRoof([300, 270, 1000, 260], '#b5603e', 110),
    [500, 990].map((x) => [
      drawPath(`M${x - 24} 490V390l79-62 79 62v100Z`, '#f7efdd'),
      drawStroke(`M${x - 38} 398l93-74 93 74`, '#6d3a28', 14),
      drawFacadeWindow([x + 8, 396, 94, 80], { grid: [2, 2] }),
    ]),
    [450, 1020].map((x) =>
      drawFacadeWindow([x, 620, 130, 130], { ...windowOptions, flowerColor: '#e9577a' }),
    ),
    drawFrontDoor([748, 664, 104, 194], '#4f7d66'),
    [
      [700, 720, 30, 130],
      [730, 596, 60, 32],
      [830, 584, 76, 28],
    ].map((bounds) => drawFoliage(bounds, '#4d8b4c', '#f6a9bb')),
    drawPath('M736 872h128q10 110 150 248H640q110-130 96-248Z', ['#cdbfa5', '#ecdfc6']),
    shrubs.map(([x, y, radius, flowerColor]) =>
      drawFoliage([x, y, radius, radius * 0.56], '#47854d', flowerColor),
    ),
    [-6, 1010].map((x) => [
      drawRect([x, 1070, 630, 40], GROUND_SHADOW),
      drawRailing([x, 960, 620, 120], '#fbf8f1', 15),
    ]),
    [
      [90, 1110, 190],
      [480, 1120, 130],
      [1150, 1120, 130],
      [1500, 1110, 180],
    ].map(([x, y, radius]) => drawFoliage([x, y, radius, 66], '#55904f', '#a98fe0')),
  ];
}

export function drawTownhouse() {
  const houses = [
    [-110, '#8f6a55', '#7d2b32'],
    [1090, '#9b7a5c', '#23443a'],
    [490, '#a5684c', '#17305e'],
  ];
  return [
    drawSky(['#1f3468', '#7f7fb5', '#f6c193'], 0.2),
    houses.map(([x, wallColor, doorColor], houseIndex) => [
      drawChimney([x + 20, 100, 70], '#7d5440'),
      drawWall([x, 170, 600, 480], wallColor, true),
      drawWall([x, 640, 600, 320], '#e6dcd0'),
      drawRepeated(8, (index) => drawRect([x, 680 + index * 36, 600, 2], '#bdb2a6')),
      drawCornice([x, 156, 600]),
      drawCornice([x, 628, 600]),
      drawRepeated(6, (index) => {
        const bounds = [
          x + 68 + (index % 3) * 184,
          index < 3 ? 226 : 424,
          96,
          index < 3 ? 130 : 186,
        ];
        return drawFacadeWindow(bounds, {
          grid: [3, 4],
          isLit: houseIndex === 2 ? index !== 2 : index % 3 === 1,
        });
      }),
      drawRailing([x + 44, 572, 512, 56], '#1c1e26'),
      [68, 252].map((offset) =>
        drawFacadeWindow([x + offset, 716, 96, 164], { grid: [3, 4], isLit: true }),
      ),
      drawFrontDoor([x + 424, 744, 100, 202], doorColor),
      drawFoliage([x + 200, 930, 170, 34], '#35684a'),
      drawRailing([x + 10, 880, 370, 84], '#1c1e26'),
    ]),
    drawPaving(960, '#8e8b98', 110),
    drawEllipse([960, 1010, 300, 60], 'url(#glow)', { opacity: 0.6 }),
    drawTree([130, 1080, 760], '#3d6e4c', '#f0b9cb'),
    drawRect([0, 0, SCENE_WIDTH, SCENE_HEIGHT], '#27306b', { opacity: 0.1 }),
  ];
}
