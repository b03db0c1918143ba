import { drawCornice, drawFacadeWindow, drawRailing, drawWall } from './facade.js';
import { drawFoliage, drawSky, drawSkyline, drawTree } from './nature.js';
import {
  createRandom,
  drawElement,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  shadeColor,
} from './svg.js';

function drawWater(top, colors, reflection) {
  const getRandom = createRandom(top);
  return [
    drawRect([0, top, SCENE_WIDTH, SCENE_HEIGHT - top], colors),
    drawElement(
      'g',
      { opacity: 0.3, transform: `translate(0 ${top * 1.5 - 20}) scale(1 -0.5)` },
      reflection,
    ),
    drawRepeated(150, () =>
      drawStroke(
        `M${getRandom(-40, SCENE_WIDTH)} ${getRandom(top + 8, SCENE_HEIGHT)}h${getRandom(24, 130)}`,
        colors[0],
        getRandom(2, 5),
        { opacity: 0.55 },
      ),
    ),
  ];
}

export function drawWarehouse() {
  const building = [
    drawWall([250, 170, 1060, 660], '#a85a3c', true),
    drawCornice([250, 156, 1060], '#d9cbb6'),
    drawRepeated(15, (index) => {
      const [x, y] = [305 + (index % 5) * 204, 235 + Math.floor(index / 5) * 196];
      return [
        drawPath(`M${x - 10} ${y}q77-48 154 0Z`, '#7d3d29'),
        drawFacadeWindow([x, y, 134, 128], {
          frameColor: '#262a31',
          grid: [4, 3],
          isLit: index % 4 === 2,
        }),
        index % 5 === 2 && drawRailing([x - 21, y + 84, 176, 58], '#262a31'),
      ];
    }),
  ];
  return [
    drawSky(['#7db4e2', '#cfe3ee', '#ffe3b8']),
    drawSkyline([-20, 830, 1640, 470], '#aebfd0'),
    drawWater(870, ['#8db8c4', '#2f6274'], building),
    building,
    drawTree([130, 840, 520], '#5f9a56'),
    drawTree([1470, 840, 470], '#c9953d'),
    drawWall([0, 828, SCENE_WIDTH, 54], '#8d877f', true),
    drawRect([0, 822, SCENE_WIDTH, 12], '#d9d0c2'),
    drawEllipse([1010, 1004, 400, 26], 'url(#shadow)'),
    drawRect([760, 880, 500, 76], ['#2b7a66', '#1d5747'], { rx: 10 }),
    drawRect([750, 872, 520, 12], '#f1e6cf', { rx: 6 }),
    drawRepeated(5, (index) =>
      drawEllipse([826 + index * 92, 916, 15], '#cfe6ee', { stroke: '#e3b552', 'stroke-width': 5 }),
    ),
    drawPath('M650 940q50 12 110 10h590q0 44-34 52H730q-60-10-80-62Z', ['#2d3340', '#171a21']),
    drawStroke('M668 954q40 9 92 8h584', '#c8452f', 6),
    drawFoliage([900, 862, 60, 16], '#4d8b4c', '#ee7f9b'),
  ];
}

function drawApartmentBlock([x, top, width], color) {
  const columnCount = Math.round(width / 190);
  const bayWidth = width / columnCount;
  return [
    drawPath(`M${x + width} ${top}l70 44V850h-70Z`, shadeColor(color, -0.3)),
    drawWall([x, top, width, 850 - top], color),
    drawRepeated(Math.floor((850 - top) / 140), (floor) => {
      const y = top + 34 + floor * 140;
      return [
        drawRepeated(columnCount, (column) => [
          drawFacadeWindow([x + 26 + column * bayWidth, y, bayWidth - 52, 98], {
            frameColor: '#39414d',
            grid: [3, 1],
            isLit: (floor + column * 2) % 5 === 1,
          }),
          (floor + column) % 2 === 0 &&
            drawFoliage([x + 56 + column * bayWidth, y + 76, 32, 24], '#55904f'),
        ]),
        drawRect([x - 14, y + 62, width + 28, 44], '#cfeaf2', {
          opacity: 0.42,
          stroke: '#ffffff',
          'stroke-width': 2,
        }),
        drawCornice([x - 12, y + 102, width + 24], '#ffffff'),
      ];
    }),
  ];
}

export function drawApartments() {
  const blocks = [
    drawApartmentBlock([960, 280, 380], '#c99a6b'),
    drawApartmentBlock([300, 140, 570], '#ece7de'),
  ];
  return [
    drawSky(),
    drawSkyline([-30, 850, 1660, 440], '#b4c9dc'),
    drawWater(900, ['#a5d0e4', '#3b7fa8'], blocks),
    blocks,
    [
      [140, 400],
      [930, 250],
      [1480, 360],
    ].map(([x, height]) => drawTree([x, 866, height], '#5f9a56')),
    [380, 600, 1180].map((x) => drawFoliage([x, 842, 110, 26], '#47854d', '#fbf3e4')),
    drawRailing([0, 826, SCENE_WIDTH, 40], '#39414d', 2),
    drawRect([0, 862, SCENE_WIDTH, 46], ['#e2dbcf', '#9d988f']),
  ];
}
