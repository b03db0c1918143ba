import { FLOORPLAN_SYMBOLS } from './floorplanSymbols.js';
import { createSvg, drawElement, drawRect, drawStroke, drawTransformed } from './svg.js';

/** The proportions of A4. */
const PAGE_SIZE = [1240, 1754];
const PLAN_SCALE = 1.5;
const WALL_COLOR = '#0e1c36';
const SECONDARY_COLOR = '#586a86';

const ROOM_COLORS = {
  living: '#eef5ff',
  kitchen: '#fff8ec',
  bedroom: '#f5f0ff',
  bathroom: '#e8f7f8',
  hall: '#f6f8fc',
  outdoor: '#e8f6ec',
};

function drawText([x, y], text, { size, isBold = false, anchor = 'middle' }) {
  const font = {
    'font-family': 'Inter, Helvetica, Arial, sans-serif',
    'font-size': size,
    'font-weight': isBold ? 700 : 400,
  };
  const fill = isBold ? WALL_COLOR : SECONDARY_COLOR;
  return drawElement('text', { x, y, fill, 'text-anchor': anchor, ...font }, text);
}

function drawPlaced([x, y, rotation = 0], ...children) {
  return drawTransformed(`translate(${x} ${y}) rotate(${rotation})`, children);
}

function drawRoom([, kind, bounds]) {
  const outline =
    kind === 'outdoor'
      ? { stroke: '#7f8da6', 'stroke-width': 2.2, 'stroke-dasharray': '8 7' }
      : { stroke: WALL_COLOR, 'stroke-width': 11 };
  return drawRect(bounds, ROOM_COLORS[kind], outline);
}

function drawRoomLabel([name, kind, [, , width, length], [x, y]]) {
  const dimensions = `${(width / 100).toFixed(1)} × ${(length / 100).toFixed(1)} m`;
  return [
    drawText([x, y], name, { size: 26, isBold: true }),
    kind !== 'hall' && drawText([x, y + 32], dimensions, { size: 23 }),
  ];
}

function drawWindow([x, y, rotation, length]) {
  return drawPlaced(
    [x, y, rotation],
    drawRect([0, -7, length, 14], '#ffffff', { stroke: WALL_COLOR, 'stroke-width': 2 }),
    drawStroke(`M0 0h${length}`, WALL_COLOR, 2),
  );
}

function drawDoor(placement) {
  return drawPlaced(
    placement,
    drawRect([0, -9, 76, 18], ROOM_COLORS.hall),
    drawStroke('M0 0v74A74 74 0 0 0 75 0', SECONDARY_COLOR, 2.2),
  );
}

/** Returns one floor of FLOOR_LAYOUTS as SVG text. */
export function createFloorplanSvg({
  title,
  size: [width, length],
  rooms,
  windows,
  doors,
  symbols,
}) {
  const [pageWidth, pageHeight] = PAGE_SIZE;
  const planTop = Math.min(...rooms.map(([, , bounds]) => bounds[1]));
  const left = (pageWidth - width * PLAN_SCALE) / 2;
  const top = (pageHeight + 50 - (length + planTop) * PLAN_SCALE) / 2;
  const area = `${Math.round((width * length) / 10_000)} m²`;
  return createSvg(
    PAGE_SIZE,
    drawRect([0, 0, ...PAGE_SIZE], '#ffffff'),
    drawText([left, 150], title, { size: 58, isBold: true, anchor: 'start' }),
    drawText([pageWidth - left, 150], area, { size: 46, anchor: 'end' }),
    drawTransformed(
      `translate(${left} ${top}) scale(${PLAN_SCALE})`,
      rooms.map(drawRoom),
      drawRect([0, 0, width, length], 'none', { stroke: WALL_COLOR, 'stroke-width': 16 }),
      windows.map(drawWindow),
      doors.map(drawDoor),
      symbols.map(([name, ...placement]) => drawPlaced(placement, FLOORPLAN_SYMBOLS[name]())),
      rooms.map(drawRoomLabel),
    ),
    drawText([pageWidth / 2, pageHeight - 76], 'Measurements are approximate', { size: 36 }),
  );
}
