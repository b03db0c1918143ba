export const SCENE_WIDTH = 1600;
export const SCENE_HEIGHT = 1120;

const SHARED_DEFINITIONS = `
  <filter id="blur" x="-60%" y="-150%" width="220%" height="400%"><feGaussianBlur stdDeviation="11"/></filter>
  <filter id="softEdge" x="-10%" y="-20%" width="120%" height="140%"><feGaussianBlur stdDeviation="3"/></filter>
  <radialGradient id="glow"><stop stop-color="#ffe9b0" stop-opacity=".9"/><stop offset=".4" stop-color="#ffd98a" stop-opacity=".3"/><stop offset="1" stop-color="#ffd98a" stop-opacity="0"/></radialGradient>
  <radialGradient id="daylight"><stop stop-color="#fffaf0" stop-opacity=".55"/><stop offset="1" stop-color="#fffaf0" stop-opacity="0"/></radialGradient>
  <radialGradient id="shadow"><stop offset=".3" stop-color="#1d1420" stop-opacity=".42"/><stop offset="1" stop-color="#1d1420" stop-opacity="0"/></radialGradient>
  <radialGradient id="vignette" r=".75"><stop offset=".6" stop-color="#1d1420" stop-opacity="0"/><stop offset="1" stop-color="#1d1420" stop-opacity=".12"/></radialGradient>`;

export const SHADOW_COLOR = '#1d1420';

/** Blends two `#rrggbb` colours; `ratio` 0 gives the first and 1 the second. */
export function mixColors(firstColor, secondColor, ratio) {
  const channels = [1, 3, 5].map((offset) => {
    const first = parseInt(firstColor.slice(offset, offset + 2), 16);
    const second = parseInt(secondColor.slice(offset, offset + 2), 16);
    return Math.round(first + (second - first) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** A positive `amount` adds warm light and a negative one cool shadow. */
export function shadeColor(color, amount) {
  return mixColors(color, amount > 0 ? '#fffaf0' : SHADOW_COLOR, Math.abs(amount));
}

/** A seeded generator of numbers in a range, so that a picture is the same on every run. */
export function createRandom(seed) {
  let state = (Math.abs(Math.round(seed * 7919)) % 2147483646) + 104729;
  return function getRandom(minimum = 0, maximum = 1) {
    state = (state * 48271) % 2147483647;
    return minimum + (state / 2147483647) * (maximum - minimum);
  };
}

export function drawRepeated(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}

/** Joins nested arrays of markup, skipping `false` and `undefined`. */
function joinMarkup(...parts) {
  return parts.flat(Infinity).filter(Boolean).join('');
}

function defineGradient(id, colors, isHorizontal) {
  const stops = colors.map((color, index) =>
    drawElement('stop', {
      offset: index / (colors.length - 1),
      'stop-color': color.slice(0, 7),
      'stop-opacity': color.length > 7 ? parseInt(color.slice(7), 16) / 255 : 1,
    }),
  );
  const direction = isHorizontal ? { x2: 1, y2: 0 } : { x2: 0, y2: 1 };
  return drawElement('linearGradient', { id, ...direction }, stops);
}

/** An array of colours as `fill` is a gradient: top to bottom, or left to right if `isHorizontal`. */
export function drawElement(tag, { isHorizontal = false, ...attributes }, ...children) {
  if (Array.isArray(attributes.fill)) {
    const id = `${isHorizontal ? 'h' : 'v'}${attributes.fill.join('').replaceAll('#', '-')}`;
    const shape = drawElement(tag, { ...attributes, fill: `url(#${id})` }, children);
    return defineGradient(id, attributes.fill, isHorizontal) + shape;
  }
  const attributeList = Object.entries(attributes).map(
    ([name, value]) => ` ${name}="${typeof value === 'number' ? +value.toFixed(2) : value}"`,
  );
  return `<${tag}${attributeList.join('')}>${joinMarkup(children)}</${tag}>`;
}

export function drawRect([x, y, width, height], fill, attributes) {
  return drawElement('rect', { x, y, width, height, fill, ...attributes });
}

export function drawEllipse([cx, cy, rx, ry = rx], fill, attributes) {
  return drawElement('ellipse', { cx, cy, rx, ry, fill, ...attributes });
}

export function drawPath(pathData, fill, attributes) {
  return drawElement('path', { d: pathData, fill, ...attributes });
}

export function drawStroke(pathData, color, width, attributes) {
  const stroke = { stroke: color, 'stroke-width': width, 'stroke-linecap': 'round' };
  return drawPath(pathData, 'none', { ...stroke, ...attributes });
}

export function drawTransformed(transform, ...children) {
  return drawElement('g', { transform }, children);
}

/** Clips `children` to a rectangle without changing their coordinates. */
export function drawClipped([x, y, width, height], ...children) {
  const id = `clip${[x, y, width, height].map(Math.round).join('_')}`;
  return [
    drawElement('clipPath', { id }, drawRect([x, y, width, height], '#000')),
    drawElement('g', { 'clip-path': `url(#${id})` }, children),
  ];
}

export function createSvg([width, height], ...children) {
  const xmlns = 'http://www.w3.org/2000/svg';
  return drawElement(
    'svg',
    { xmlns, width, height, viewBox: `0 0 ${width} ${height}` },
    drawElement('defs', {}, SHARED_DEFINITIONS),
    children,
  );
}
