import { drawBooks, drawCushion, drawVase } from './decor.js';
import { drawHousePlant } from './nature.js';
import {
  drawBox,
  drawDisc,
  drawFloorShadow,
  drawPlane,
  drawRod,
  drawUpright,
} from './perspective.js';
import { drawEllipse, drawPath, drawRect, drawRepeated, drawStroke, shadeColor } from './svg.js';

function drawLegs({ x, z }, height, color, thickness = 3.4) {
  return z.map((depth, row) =>
    x.map((left, column) =>
      drawRod(
        [left, height, depth],
        [left + (column ? 2 : -2), 1, depth],
        shadeColor(color, row ? -0.1 : -0.35),
        thickness,
      ),
    ),
  );
}

/** A sofa that faces the camera. One seat makes an armchair. */
export function drawSofa(style, { x: [left, right], z: back, seatCount, color }) {
  const front = back + 88;
  const seatWidth = (right - left - 32) / seatCount;
  const drawArm = (x) => drawBox({ x: [x, x + 17], y: [13, 62], z: [back + 6, front] }, color, 7);
  const getSeatRange = (index) => [
    left + 16 + index * seatWidth,
    left + 16 + (index + 1) * seatWidth,
  ];
  // The camera sees the inner side of an arm only when that side faces it.
  const [isLeftArmBehind, isRightArmBehind] = [left < 50, right > 50];
  const [firstAccent, secondAccent, thirdAccent] = style.accentColors;
  return [
    drawFloorShadow({ x: [left, right], z: [back, front] }, 0.6),
    drawLegs({ x: [left + 10, right - 10], z: [back + 8, front - 6] }, 14, style.woodColor),
    drawBox(
      { x: [left + 4, right - 4], y: [13, 82], z: [back, back + 16] },
      shadeColor(color, -0.1),
      7,
    ),
    isLeftArmBehind && drawArm(left),
    isRightArmBehind && drawArm(right - 17),
    drawBox(
      { x: [left + 15, right - 15], y: [13, 30], z: [back + 16, front - 2] },
      shadeColor(color, -0.1),
      3,
    ),
    drawRepeated(seatCount, (index) =>
      drawBox({ x: getSeatRange(index), y: [29, 46], z: [back + 26, front + 1] }, color, 7),
    ),
    drawRepeated(seatCount, (index) =>
      drawBox(
        { x: getSeatRange(index), y: [45, 91], z: [back + 14, back + 32] },
        shadeColor(color, 0.04),
        10,
      ),
    ),
    seatCount === 1
      ? drawUpright([(left + right) / 2, 46, back + 44], drawCushion('#f3ead9', { height: 30 }))
      : [
          drawUpright([left + 40, 45, back + 42], drawCushion(firstAccent, { angle: -7 })),
          drawUpright(
            [left + 68, 45, back + 50],
            drawCushion(thirdAccent, { width: 36, height: 31, angle: 6 }),
          ),
          drawUpright([right - 42, 45, back + 44], drawCushion(secondAccent, { angle: 7 })),
        ],
    !isLeftArmBehind && drawArm(left),
    !isRightArmBehind && drawArm(right - 17),
  ];
}

export function drawRoundTable(color, [x, height, z], radius) {
  const spread = radius * 0.6;
  return [
    drawFloorShadow({ x: [x - spread, x + spread], z: [z - spread, z + spread] }, 0.34),
    drawLegs({ x: [x - spread, x + spread], z: [z - spread, z + spread] }, height - 3, color, 3),
    [3, 2, 1].map((depth) => drawDisc([x, height - depth, z], radius, shadeColor(color, -0.24))),
    drawDisc([x, height, z], radius, [color, shadeColor(color, 0.26)]),
  ];
}

export function drawTable(color, { x, z }) {
  const height = 74;
  return [
    drawFloorShadow({ x, z }, 0.3),
    drawLegs({ x: [x[0] + 9, x[1] - 9], z: [z[0] + 8, z[1] - 8] }, height - 5, color, 5),
    drawBox({ x, y: [height - 4.5, height], z }, color, 1.4),
  ];
}

/** A spindle-back chair, seen from the front or, with `isFacingAway`, from behind. */
export function drawChair(color, [x, z], isFacingAway = false) {
  const backZ = isFacingAway ? z + 19 : z - 19;
  const backrest = drawUpright(
    [x, 45, backZ],
    [-14, -7, 0, 7, 14].map((offset) =>
      drawStroke(`M${offset} 0L${offset * 1.22}-36`, shadeColor(color, -0.14), 1.6),
    ),
    drawPath('M-22-41q22-6 44 0v8q-22-5-44 0Z', [shadeColor(color, 0.12), shadeColor(color, -0.1)]),
  );
  return [
    drawFloorShadow({ x: [x - 16, x + 10], z: [z - 16, z + 10] }, 0.25),
    drawLegs({ x: [x - 16, x + 16], z: [z - 16, z + 16] }, 43, color, 2.6),
    drawBox({ x: [x - 20, x + 20], y: [42, 46], z: [z - 20, z + 20] }, color, 4),
    backrest,
  ];
}

/** A carcass with `columnCount` by `rowCount` framed fronts and handles. */
export function drawCabinet(style, ranges, { color, columnCount, rowCount = 1 }) {
  const { x, y, z } = ranges;
  const [width, height] = [(x[1] - x[0]) / columnCount, (y[1] - y[0]) / rowCount];
  const fronts = drawRepeated(columnCount * rowCount, (index) => {
    const [left, top] = [(index % columnCount) * width, Math.floor(index / columnCount) * height];
    const handleY = top + (rowCount > 1 ? height / 2 : y[0] > 100 ? height - 3.5 : 3.5);
    return [
      drawRect([left, top, width, height], 'none', {
        stroke: shadeColor(color, -0.36),
        'stroke-width': 0.6,
      }),
      height > 40 && [
        drawStroke(
          `M${left + 6} ${top + height - 7}V${top + 7}h${width - 12}`,
          shadeColor(color, -0.22),
          0.8,
        ),
        drawStroke(
          `M${left + 6} ${top + height - 7}h${width - 12}V${top + 7}`,
          shadeColor(color, 0.2),
          0.8,
        ),
      ],
      drawStroke(`M${left + width / 2 - 5} ${handleY}h10`, style.metalColor, 1.5),
    ];
  });
  return [drawBox(ranges, color), drawUpright([x[0], y[1], z[1]], fronts)];
}

export function drawSideboard(style, ranges, fronts) {
  const { x, y, z } = ranges;
  return [
    drawFloorShadow(ranges, 0.4),
    drawLegs({ x: [x[0] + 6, x[1] - 6], z: [z[0] + 5, z[1] - 4] }, y[0], style.woodColor, 2.8),
    drawCabinet(style, ranges, { color: style.woodColor, ...fronts }),
  ];
}

/** Shelves on the back wall with books, vases and plants, one shelf for each of `heights`. */
export function drawShelves(style, x, heights) {
  return heights.map((y, index) => {
    const isEven = index % 2 === 0;
    const bookCount = Math.floor((x[1] - x[0]) / 8);
    return [
      drawPlane({ x, y: [y - 16, y - 3], z: 0 }, ['#1d142038', '#1d142000']),
      drawBox({ x, y: [y - 3, y], z: [0, 22] }, style.woodColor),
      drawUpright(
        [isEven ? x[0] + 3 : x[1] - 3 - bookCount * 4, y, 20],
        drawBooks(style, bookCount, y + x[0]),
      ),
      drawUpright(
        [isEven ? x[1] - 16 : x[0] + 16, y, 20],
        isEven ? drawVase(style.accentColors[index % 3]) : drawHousePlant(30, '#f1ebe0'),
      ),
    ];
  });
}

export function drawFireplace(x) {
  const stoneColor = '#f1ebe0';
  return [
    drawFloorShadow({ x: [x - 66, x + 66], z: [0, 36] }),
    drawBox({ x: [x - 70, x + 70], y: [0, 4], z: [0, 48] }, '#5b5a60'),
    drawBox({ x: [x - 60, x + 60], y: [4, 108], z: [0, 20] }, stoneColor),
    drawUpright(
      [x, 4, 20],
      [-55, 43].map((left) =>
        drawRect([left, -94, 12, 88], 'none', { stroke: '#d5ccbd', 'stroke-width': 0.8 }),
      ),
      drawPath('M-38 0v-56q0-26 38-26t38 26V0Z', ['#17141a', '#3a2622']),
      drawEllipse([0, -20, 52], 'url(#glow)'),
      drawPath('M-19-8q-8-14 2-26q1 9 6 9q-4-16 9-29q0 16 10 21q4-4 4-10q16 18 6 35Z', [
        '#f6862b',
        '#ffc24a',
      ]),
      drawPath('M-9-8q-4-10 7-24q1 10 8 12q6 6 2 12Z', '#fff0b0'),
      drawStroke('M-24-4l44-5M-18-10l42 6', '#4a2f20', 6),
    ),
    drawBox({ x: [x - 68, x + 68], y: [108, 114], z: [0, 27] }, stoneColor),
  ];
}
