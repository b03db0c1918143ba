import { drawFoliage } from './nature.js';
import { drawMasonry } from './surfaces.js';
import {
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  SCENE_WIDTH,
  shadeColor,
} from './svg.js';

// Parts of a building's front, in scene pixels.
const STONE_COLOR = '#f6f1e7';
const SHADOW_COLORS = ['#1d142059', '#1d142000'];

export function drawWall(bounds, color, isBrick = false) {
  const [x, y, width] = bounds;
  return [
    isBrick
      ? drawMasonry(bounds, {
          color,
          jointColor: shadeColor(color, 0.3),
          size: [30, 11],
          variation: 0.11,
        })
      : drawRect(bounds, [shadeColor(color, 0.12), color, shadeColor(color, -0.07)]),
    drawRect([x, y, width, 54], SHADOW_COLORS),
  ];
}

export function drawCornice([x, y, width], color = STONE_COLOR) {
  return [
    drawRect([x, y + 14, width, 18], SHADOW_COLORS),
    drawRect([x - 6, y, width + 12, 16], [color, shadeColor(color, -0.14)]),
  ];
}

export function drawFacadeWindow(bounds, options = {}) {
  const {
    frameColor = STONE_COLOR,
    grid = [2, 3],
    isLit = false,
    shutterColor,
    flowerColor,
  } = options;
  const [x, y, width, height] = bounds;
  const [columnCount, rowCount] = grid;
  const getCurtainPath = (edge, direction) =>
    `M${edge} ${y}h${direction * width * 0.3}q0 ${height * 0.5} ${-direction * width * 0.2} ${height * 0.7}V${y + height}H${edge}Z`;
  return [
    isLit &&
      drawEllipse([x + width / 2, y + height / 2, width * 1.3, height], 'url(#glow)', {
        opacity: 0.6,
      }),
    shutterColor &&
      [x - width * 0.42 - 6, x + width + 6].map((left) => [
        drawRect([left, y - 3, width * 0.42, height + 6], shutterColor),
        drawRepeated(Math.floor(height / 11), (index) =>
          drawRect(
            [left + 5, y + 5 + index * 11, width * 0.42 - 10, 3],
            shadeColor(shutterColor, -0.25),
          ),
        ),
      ]),
    drawRect(bounds, isLit ? ['#ffe7ab', '#f5b65a'] : ['#a9cfe8', '#587c9c', '#33495f']),
    drawPath(getCurtainPath(x, 1) + getCurtainPath(x + width, -1), '#fffaf0', { opacity: 0.42 }),
    drawPath(
      `M${x} ${y + height * 0.8}L${x + width * 0.7} ${y}h${width * 0.3}L${x + width * 0.1} ${y + height}H${x}Z`,
      '#ffffff',
      { opacity: 0.13 },
    ),
    drawRect([x, y, width, 22], SHADOW_COLORS),
    drawRepeated(columnCount - 1, (index) =>
      drawStroke(`M${x + ((index + 1) * width) / columnCount} ${y}v${height}`, frameColor, 3.5),
    ),
    drawRepeated(rowCount - 1, (index) =>
      drawStroke(`M${x} ${y + ((index + 1) * height) / rowCount}h${width}`, frameColor, 3.5),
    ),
    drawRect(bounds, 'none', { stroke: frameColor, 'stroke-width': 8 }),
    drawRect([x - 6, y + height + 12, width + 18, 14], SHADOW_COLORS),
    drawRect([x - 11, y + height + 3, width + 22, 10], STONE_COLOR),
    flowerColor && [
      drawFoliage([x + width / 2, y + height - 6, width * 0.56, 20], '#4d8b4c', flowerColor),
      drawRect([x - 4, y + height + 4, width + 8, 22], ['#4a505a', '#30343c'], { rx: 3 }),
    ],
  ];
}

export function drawFrontDoor([x, y, width, height], color) {
  const radius = width / 2;
  const panel = { stroke: shadeColor(color, -0.32), 'stroke-width': 2.5 };
  const lanternX = x + width + 40;
  return [
    drawPath(
      `M${x - 13} ${y + height}V${y}a${radius + 13} ${radius + 13} 0 0 1 ${width + 26} 0v${height}Z`,
      STONE_COLOR,
    ),
    drawPath(`M${x} ${y - 5}a${radius} ${radius - 4} 0 0 1 ${width} 0Z`, ['#ffeab8', '#f2bd68']),
    [-0.7, 0, 0.7].map((angle) =>
      drawStroke(
        `M${x + radius} ${y - 4}l${Math.sin(angle) * radius} ${-Math.cos(angle) * radius}`,
        STONE_COLOR,
        3,
      ),
    ),
    drawRect(
      [x, y, width, height],
      [shadeColor(color, -0.2), color, shadeColor(color, 0.06), color],
    ),
    [0.13, 0.56].map((left) =>
      [0.07, 0.56].map((top) =>
        drawRect([x + width * left, y + height * top, width * 0.31, height * 0.36], 'none', panel),
      ),
    ),
    drawRect([x + width * 0.34, y + height * 0.47, width * 0.32, 8], '#e3b552', { rx: 2 }),
    drawEllipse([x + width * 0.89, y + height * 0.5, 5], '#e3b552'),
    drawRect([x - 22, y + height, width + 44, 14], ['#e6dfd2', '#b9b1a4']),
    drawEllipse([lanternX, y + 26, 62], 'url(#glow)'),
    drawPath(`M${lanternX - 11} ${y + 12}l11-9 11 9-4 30h-14Z`, '#ffe9a8', {
      stroke: '#2b2d35',
      'stroke-width': 3,
    }),
  ];
}

/** A pitched roof whose eaves are the bottom edge of `bounds`. */
export function drawRoof([x, y, width, height], color, inset) {
  const rowCount = Math.round(height / 17);
  return drawRepeated(rowCount, (row) => {
    const rowInset = inset * (1 - (row + 1) / rowCount);
    const size = [26, height / rowCount];
    const bounds = [x + rowInset, y + row * size[1], width - rowInset * 2, size[1] + 0.5];
    return drawMasonry(bounds, {
      color,
      jointColor: shadeColor(color, -0.35),
      size,
      variation: 0.09,
    });
  });
}

export function drawChimney([x, y, height], color) {
  return [
    [12, 42].map((offset) => drawRect([x + offset, y - 26, 18, 28], '#b8643f', { rx: 2 })),
    drawWall([x, y, 72, height], color, true),
    drawRect([x - 5, y - 4, 82, 10], '#d9d0c2'),
  ];
}

export function drawRailing([x, y, width, height], color, barWidth = 3.5) {
  const gap = barWidth * 2 + 9;
  return [
    drawRepeated(Math.floor(width / gap) + 1, (index) =>
      drawStroke(`M${x + index * gap} ${y}v${height}`, color, barWidth),
    ),
    drawStroke(
      `M${x} ${y + height * 0.2}h${width}M${x} ${y + height * 0.85}h${width}`,
      color,
      barWidth * 0.5 + 2,
    ),
  ];
}

export function drawTopiary([x, groundY]) {
  return [
    drawEllipse([x + 12, groundY, 48, 10], 'url(#shadow)'),
    drawStroke(`M${x} ${groundY - 40}v-50`, '#54402f', 5),
    drawFoliage([x, groundY - 112, 40], '#437f48'),
    drawPath(`M${x - 26} ${groundY - 48}h52l-7 48h-38Z`, ['#dc8f66', '#a95a38'], {
      isHorizontal: true,
    }),
  ];
}

/** Paving stones from `top` to the bottom of the scene that grow towards the viewer. */
export function drawPaving(top, color, stoneWidth) {
  let y = top;
  return drawRepeated(12, (row) => {
    const size = [stoneWidth * (1 + row * 0.16), 9 + row * 3];
    const left = -(row % 3) * size[0] * 0.37;
    const bounds = [left, y, SCENE_WIDTH - left, size[1] + 0.5];
    y += size[1];
    return drawMasonry(bounds, {
      color,
      jointColor: shadeColor(color, -0.28),
      size,
      variation: 0.09,
    });
  });
}
