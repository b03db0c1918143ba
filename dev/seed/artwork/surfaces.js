import { drawPlane, drawRod } from './perspective.js';
import { createRandom, drawClipped, drawRect, drawRepeated, shadeColor } from './svg.js';

/** Bricks or wall tiles in a flat rectangle. `variation` is how much their colours differ. */
export function drawMasonry(bounds, { color, jointColor, size, variation = 0.14, offset = 0.5 }) {
  const [x, y, width, height] = bounds;
  const [unitWidth, unitHeight] = size;
  const getRandom = createRandom(width + height);
  const jointWidth = Math.min(unitHeight * 0.13, 1.6);
  const rows = drawRepeated(Math.ceil(height / unitHeight), (row) =>
    drawRepeated(Math.ceil(width / unitWidth) + 1, (column) => {
      const left = x + (column - (row % 2) * offset) * unitWidth;
      const unit = [left, y + row * unitHeight, unitWidth - jointWidth, unitHeight - jointWidth];
      return drawRect(unit, shadeColor(color, getRandom(-variation * 1.3, variation)));
    }),
  );
  return drawClipped(bounds, drawRect(bounds, jointColor), rows);
}

export function drawFloorboards({ x, z }, color) {
  const getRandom = createRandom(x[1]);
  const [boardWidth, boardLength] = [16, 130];
  return drawRepeated(Math.ceil((x[1] - x[0]) / boardWidth), (column) => {
    const left = x[0] + column * boardWidth;
    const firstJoint = z[0] - getRandom(0, boardLength);
    return drawRepeated(4, (row) => {
      const clampDepth = (depth) => Math.min(z[1], Math.max(z[0], depth));
      const depths = [row, row + 1].map((index) => clampDepth(firstJoint + index * boardLength));
      const boardColor = shadeColor(color, getRandom(-0.09, 0.09));
      const joint = { stroke: shadeColor(color, -0.3), 'stroke-width': 0.8 };
      return [
        drawPlane({ x: [left, left + boardWidth], y: 0, z: depths }, boardColor, joint),
        drawRepeated(4, () => {
          const grainX = left + getRandom(2, boardWidth - 2);
          const [from, to] = [
            [grainX, 0, depths[0]],
            [grainX + getRandom(-1, 1), 0, depths[1]],
          ];
          return drawRod(from, to, shadeColor(color, -0.4), 0.3, { opacity: 0.16 });
        }),
      ];
    });
  });
}

/** Square floor tiles that alternate between two `colors`. */
export function drawFloorTiles({ x, z }, colors, tileSize) {
  const getRandom = createRandom(tileSize);
  const joint = { stroke: shadeColor(colors[0], -0.2), 'stroke-width': 1.2 };
  return drawRepeated(Math.ceil((z[1] - z[0]) / tileSize), (row) =>
    drawRepeated(Math.ceil((x[1] - x[0]) / tileSize), (column) => {
      const [left, back] = [x[0] + column * tileSize, z[0] + row * tileSize];
      const color = shadeColor(colors[(row + column) % 2], getRandom(-0.04, 0.06));
      return drawPlane(
        { x: [left, left + tileSize], y: 0, z: [back, back + tileSize] },
        color,
        joint,
      );
    }),
  );
}
