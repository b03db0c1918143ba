import { drawEllipse, drawRect, drawRepeated, drawStroke } from './svg.js';

// Each symbol is drawn in centimetres from its top left corner, with its back at the top.
const LINE_COLOR = '#7f8da6';
const OUTLINE = { stroke: LINE_COLOR, 'stroke-width': 2.2 };

const drawOutline = (bounds, rx = 4) => drawRect(bounds, '#ffffff', { ...OUTLINE, rx });
const drawLine = (pathData) => drawStroke(pathData, LINE_COLOR, 2.2);

function drawBed(width) {
  const pillowCount = width > 110 ? 2 : 1;
  const pillowStep = (width - 10) / pillowCount;
  return [
    drawOutline([0, 0, width, 195], 6),
    drawRepeated(pillowCount, (index) =>
      drawOutline([10 + index * pillowStep, 10, pillowStep - 10, 34], 9),
    ),
    drawLine(`M0 58h${width}M0 76h${width}`),
  ];
}

export const FLOORPLAN_SYMBOLS = {
  doubleBed: () => [drawBed(150), drawOutline([-44, 0, 38, 38]), drawOutline([156, 0, 38, 38])],
  singleBed: () => drawBed(90),
  sofa: () => [
    drawOutline([0, 0, 210, 82], 10),
    drawRepeated(3, (index) => drawOutline([18 + index * 58, 20, 58, 62], 6)),
    drawOutline([60, 112, 90, 48], 20),
  ],
  diningTable: () => [
    drawRepeated(6, (index) =>
      drawOutline([12 + (index % 3) * 48, index < 3 ? -20 : 66, 38, 34], 10),
    ),
    drawOutline([0, 0, 158, 80], 8),
  ],
  kitchenUnits: () => [
    drawOutline([0, 0, 260, 58], 0),
    drawOutline([30, 10, 56, 38], 9),
    drawRepeated(4, (index) =>
      drawEllipse([170 + (index % 2) * 28, index < 2 ? 17 : 41, 9], '#ffffff', OUTLINE),
    ),
  ],
  bath: () => [
    drawOutline([0, 0, 168, 72]),
    drawOutline([8, 8, 152, 56], 26),
    drawEllipse([28, 36, 3], LINE_COLOR),
  ],
  toilet: () => [drawEllipse([20, 38, 17, 23], '#ffffff', OUTLINE), drawOutline([0, 0, 40, 18])],
  basin: () => [drawOutline([0, 0, 54, 40]), drawEllipse([27, 21, 19, 13], '#ffffff', OUTLINE)],
  wardrobe: () => [drawOutline([0, 0, 140, 52], 0), drawLine('M0 0l140 52M140 0L0 52')],
  stairs: () => [
    drawRepeated(10, (index) => drawOutline([0, index * 24, 76, 24], 0)),
    drawStroke('M38 222V20m-10 14 10-14 10 14', '#33415c', 2.6),
  ],
  shrub: () => drawEllipse([0, 0, 34], '#bfe3c9'),
};
