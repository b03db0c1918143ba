import { drawPlane, drawRod, drawUpright } from './perspective.js';
import { CEILING_HEIGHT } from './room.js';
import {
  createRandom,
  drawClipped,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  drawTransformed,
  SHADOW_COLOR,
  shadeColor,
} from './svg.js';

// Unless a part takes a position, it is flat artwork that stands on its origin.

export function getRoundShading(color) {
  return [shadeColor(color, 0.2), color, shadeColor(color, -0.26)];
}

const MOTIFS = {
  hills: ([first, second, third]) => [
    drawEllipse([66, 32, 13], third),
    drawPath('M0 62q25-26 52-4t48-6v48H0Z', second),
    drawPath('M0 84q30-22 58-8t42-4v28H0Z', first),
  ],
  arches: (colors) =>
    colors.map((color, index) => {
      const radius = 34 - index * 11;
      return drawStroke(
        `M${50 - radius} 100V54a${radius} ${radius} 0 0 1 ${radius * 2} 0v46`,
        color,
        8,
      );
    }),
  branch: ([first, , third]) => [
    drawEllipse([40, 42, 26], third, { opacity: 0.6 }),
    drawStroke('M50 96Q46 50 56 14', first, 1.5),
    drawRepeated(8, (index) =>
      drawPath('M0 0q8-10 22-7q-7 11-22 7Z', first, {
        transform: `translate(${49 + index * 0.6} ${80 - index * 8}) scale(${index % 2 ? 1 : -1} 1)`,
      }),
    ),
  ],
};

/** A framed print; `motif` is `hills`, `arches` or `branch`. */
export function drawPicture(style, [x, y, width, height], motif) {
  const inner = [x + 6, y + 6, width - 12, height - 12];
  const motifTransform = `translate(${inner[0]} ${inner[1]}) scale(${inner[2] / 100} ${inner[3] / 100})`;
  return [
    drawRect([x + 1, y + 1.5, width + 1.5, height + 1.5], SHADOW_COLOR, { opacity: 0.18, rx: 1 }),
    drawRect([x, y, width, height], '#fdfaf4', { stroke: style.woodColor, 'stroke-width': 2 }),
    drawClipped(
      inner,
      drawRect(inner, '#f2e6d4'),
      drawTransformed(motifTransform, MOTIFS[motif](style.accentColors)),
    ),
  ];
}

export function drawRoundMirror(style, [x, y, radius]) {
  const frame = { stroke: style.metalColor, 'stroke-width': 2 };
  const glint = `M${x - radius * 0.6} ${y + radius * 0.1}l${radius * 0.7} ${-radius * 0.7}m${-radius * 0.5} ${radius * 0.95}l${radius * 0.9} ${-radius * 0.9}`;
  return [
    drawEllipse([x + 2, y + 3, radius + 1], SHADOW_COLOR, { opacity: 0.16 }),
    drawEllipse([x, y, radius], ['#f4f9fb', '#cfdde4', '#b7c6cf'], frame),
    drawStroke(glint, '#ffffff', radius * 0.09, { opacity: 0.6 }),
  ];
}

export function drawBooks(style, count, seed = count) {
  const getRandom = createRandom(seed);
  const colors = [...style.accentColors, '#efe6d6', '#39404d'];
  return drawRepeated(count, (index) => {
    const height = getRandom(17, 26);
    const color = colors[Math.floor(getRandom(0, colors.length))];
    return [
      drawRect([index * 4, -height, 3.8, height], getRoundShading(color), { isHorizontal: true }),
      drawRect([index * 4 + 0.6, 3 - height, 2.6, 1], '#fff6df', { opacity: 0.7 }),
    ];
  });
}

export function drawVase(color, flowerColor) {
  const stems = [
    [-13, -40],
    [-6, -48],
    [2, -43],
    [9, -50],
    [15, -38],
  ];
  return [
    flowerColor &&
      stems.map(([x, y]) => [
        drawStroke(`M0-18Q${x * 0.2} ${y * 0.7} ${x} ${y}`, '#55803f', 0.7),
        drawEllipse([x * 0.6 + 2, y * 0.74, 3.4, 1.4], '#6b9a4e'),
        drawEllipse([x, y, 3.8, 3.3], getRoundShading(flowerColor)),
      ]),
    drawPath('M-3-22h6q-1 5 4 10q3 8-3 12h-8q-6-4-3-12q5-5 4-10Z', getRoundShading(color), {
      isHorizontal: true,
    }),
  ];
}

export function drawLamp(style, height) {
  const shadeWidth = 12 + height * 0.06;
  const shade = `M${-shadeWidth * 0.7} ${-height}h${shadeWidth * 1.4}l${shadeWidth * 0.3} ${shadeWidth * 1.3}q${-shadeWidth} 3 ${-shadeWidth * 2} 0Z`;
  return [
    drawEllipse([0, 12 - height, shadeWidth * 4.2], 'url(#glow)'),
    drawStroke(`M0-1V${10 - height}`, style.metalColor, 1.8),
    height < 80 ? drawVase(style.accentColors[0]) : drawEllipse([0, -1, 13, 3], style.metalColor),
    drawPath(shade, ['#fff8e6', '#ffe3a8']),
  ];
}

export function drawPendant(style, position, radius) {
  const [x, , z] = position;
  const dome = `M${-radius} 0a${radius} ${radius * 0.92} 0 0 1 ${radius * 2} 0Z`;
  return [
    drawRod([x, CEILING_HEIGHT, z], position, '#2d2a2e', 0.7),
    drawUpright([x, CEILING_HEIGHT, z], drawEllipse([0, 0, 6, 2], style.metalColor)),
    drawUpright(
      position,
      drawEllipse([0, 8, radius * 2.8], 'url(#glow)'),
      drawPath(dome, getRoundShading(style.pendantColor), { isHorizontal: true }),
      drawEllipse([0, 0, radius, radius * 0.18], '#ffeab8'),
      drawEllipse([0, 1, radius * 0.24], '#fffdf4'),
    ),
  ];
}

export function drawCushion(color, { width = 42, height = 40, angle = 0 } = {}) {
  const outline = 'M-50-98Q0-90 50-100Q43-50 51-1Q0-5-51 0Q-43-50-50-98Z';
  return drawTransformed(
    `rotate(${angle}) scale(${width / 100} ${height / 100})`,
    drawPath(outline, SHADOW_COLOR, { opacity: 0.16, transform: 'translate(7 3)' }),
    drawPath(outline, getRoundShading(color), {
      stroke: color,
      'stroke-width': 3,
      'stroke-linejoin': 'round',
    }),
    drawEllipse([-6, -58, 40, 36], 'url(#daylight)', { opacity: 0.45 }),
    drawStroke('M-46-92l14 14M46-94l-13 15', shadeColor(color, -0.3), 1.6, { opacity: 0.4 }),
  );
}

export function drawRug(style, { x, z }) {
  const [baseColor, patternColor] = style.rugColors;
  const getInsetPlane = (margin) => ({
    x: [x[0] + margin, x[1] - margin],
    y: 0,
    z: [z[0] + margin, z[1] - margin],
  });
  const [columnStep, rowStep] = [(x[1] - x[0] - 40) / 7, (z[1] - z[0] - 40) / 4];
  return [
    drawPlane({ x: [x[0] - 1, x[1] + 2], y: -1.5, z }, shadeColor(baseColor, -0.4), { radius: 3 }),
    drawPlane(getInsetPlane(0), [shadeColor(baseColor, -0.08), baseColor], { radius: 3 }),
    drawPlane(getInsetPlane(9), 'none', { stroke: patternColor, 'stroke-width': 7 }),
    drawPlane(getInsetPlane(16), 'none', { stroke: patternColor, 'stroke-width': 2 }),
    drawRepeated(28, (index) => {
      const left = x[0] + 20 + (index % 7) * columnStep;
      const back = z[0] + 20 + Math.floor(index / 7) * rowStep;
      const [right, front] = [left + columnStep, back + rowStep];
      return [
        drawRod([left, 0, back], [right, 0, front], patternColor, 0.8, { opacity: 0.6 }),
        drawRod([right, 0, back], [left, 0, front], patternColor, 0.8, { opacity: 0.6 }),
      ];
    }),
  ];
}
