import { drawVase } from './decor.js';
import { drawChair, drawRoundTable, drawSofa } from './furniture.js';
import { drawFoliage, drawHousePlant, drawSky, drawTree } from './nature.js';
import { drawBox, drawFloorShadow, drawPlane, drawStanding, drawUpright } from './perspective.js';
import { drawFloorTiles, drawMasonry } from './surfaces.js';
import { drawEllipse, drawRect, drawRepeated, drawStroke } from './svg.js';

function drawStringLights() {
  return drawUpright(
    [0, 250, 60],
    drawStroke('M-360 0Q0 90 360 0', '#33302f', 0.7),
    drawRepeated(17, (index) => {
      const ratio = (index + 0.5) / 17;
      const position = [-360 + ratio * 720, 180 * ratio * (1 - ratio) + 4];
      return [
        drawEllipse([...position, 14], 'url(#glow)'),
        drawEllipse([...position, 2.8, 3.6], '#fff6d6'),
      ];
    }),
  );
}

export function drawGarden(style) {
  const bricks = {
    color: style.gardenWallColor,
    jointColor: '#dccab4',
    size: [24, 8.5],
    variation: 0.1,
  };
  const shrubs = [
    [-400, 70, '#f6f1e7'],
    [-280, 52, '#c9a2e0'],
    [-170, 66],
    [-50, 48, '#f29db2'],
    [80, 60, '#f6f1e7'],
    [200, 50, '#f5c84c'],
    [330, 72, '#f29db2'],
  ];
  return [
    drawSky(),
    drawTree([230, 620, 640], '#4f8f4f'),
    drawTree([760, 600, 380], '#79ab6c'),
    drawTree([1400, 620, 600], '#5f9a56', '#f9d3dd'),
    drawUpright(
      [0, 0, -140],
      drawMasonry([-520, -165, 960, 165], bricks),
      drawRect([-520, -171, 960, 7], '#d9d0c2'),
    ),
    drawPlane({ x: [-520, 440], y: 0, z: [-140, 290] }, ['#4f8440', '#86b957', '#79b04f']),
    drawUpright(
      [0, 0, -130],
      drawFoliage([-250, -140, 90, 46], '#4f8f4f', '#b9a0e6'),
      drawFoliage([230, -130, 70, 56], '#4f8f4f', '#fbf3e4'),
    ),
    shrubs.map(([x, radius, flowerColor]) =>
      drawUpright(
        [0, 0, -100],
        drawFoliage([x, -radius * 0.7, radius * 1.3, radius * 0.85], '#47854d', flowerColor),
      ),
    ),
    drawFloorTiles({ x: [-250, 250], z: [0, 290] }, ['#e0d5c3', '#d6cab6'], 50),
    drawSofa(style, { x: [-222, -40], z: 14, seatCount: 2, color: '#e9e1d2' }),
    drawFloorShadow({ x: [190, 250], z: [10, 50] }),
    drawUpright([222, 40, 30], drawTree([0, 4, 130], '#7d9c6a')),
    drawBox({ x: [196, 248], y: [0, 44], z: [8, 54] }, '#4c535c'),
    [52, 132].map((x) => drawChair(style.accentColors[0], [x, 96])),
    drawRoundTable('#f1ebe0', [92, 72, 138], 48),
    drawStanding([92, 72, 136], 7, drawVase(style.accentColors[1], '#f5c84c')),
    drawStanding([-186, 0, 170], 18, drawHousePlant(104, '#c9764f')),
    drawStringLights(),
  ];
}
