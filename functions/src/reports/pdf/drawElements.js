import {
  appendBezierCurve,
  clip,
  closePath,
  endPath,
  fill,
  LineCapStyle,
  LineJoinStyle,
  lineTo,
  moveTo,
  popGraphicsState,
  pushGraphicsState,
  setFillingColor,
  setLineJoin,
} from 'pdf-lib';
import { parseColor } from './color.js';
import { drawText } from './drawText.js';
import { CORNER_RADIUS, PAGE } from './theme.js';

/** The distance from a corner to the control points of its quarter circle, per unit of radius. */
const CORNER_CONTROL_RATIO = 0.4477;

function createRectanglePath({ x: left, y, width, height }, radius) {
  const right = left + width;
  const top = PAGE.height - y;
  const bottom = top - height;
  const inset = radius * CORNER_CONTROL_RATIO;
  return [
    moveTo(left + radius, top),
    lineTo(right - radius, top),
    appendBezierCurve(right - inset, top, right, top - inset, right, top - radius),
    lineTo(right, bottom + radius),
    appendBezierCurve(right, bottom + inset, right - inset, bottom, right - radius, bottom),
    lineTo(left + radius, bottom),
    appendBezierCurve(left + inset, bottom, left, bottom + inset, left, bottom + radius),
    lineTo(left, top - radius),
    appendBezierCurve(left, top - inset, left + inset, top, left + radius, top),
    closePath(),
  ];
}

function drawRectangle(page, element) {
  const path = createRectanglePath(element, element.radius ?? 0);
  page.pushOperators(setFillingColor(parseColor(element.color)), ...path, fill());
}

function drawRule(page, { x, y, width, color }) {
  page.drawLine({
    start: { x, y: PAGE.height - y },
    end: { x: x + width, y: PAGE.height - y },
    thickness: 0.75,
    color: parseColor(color),
  });
}

/** Fills the element's rounded box with the image, cropping whatever overflows. */
function drawImage(page, element) {
  const { image, x, y, width, height } = element;
  const size = image.scale(Math.max(width / image.width, height / image.height));
  const clipPath = createRectanglePath(element, CORNER_RADIUS);
  page.pushOperators(pushGraphicsState(), ...clipPath, clip(), endPath());
  page.drawImage(image, {
    ...size,
    x: x + (width - size.width) / 2,
    y: PAGE.height - y - (height + size.height) / 2,
  });
  page.pushOperators(popGraphicsState());
}

function drawPath(page, { path, x, y, scale, fillColor, strokeColor, strokeWidth }) {
  page.pushOperators(setLineJoin(LineJoinStyle.Round));
  page.drawSvgPath(path, {
    x,
    y: PAGE.height - y,
    scale,
    color: fillColor && parseColor(fillColor),
    borderColor: strokeColor && parseColor(strokeColor),
    borderWidth: strokeWidth,
    borderLineCap: LineCapStyle.Round,
  });
}

const DRAW_FUNCTIONS = {
  text: drawText,
  rectangle: drawRectangle,
  rule: drawRule,
  image: drawImage,
  path: drawPath,
};

/** Draws layout elements, which have a `type` and page coordinates, on a pdf-lib page. */
export function drawElements(page, elements, getFontSubset) {
  for (const element of elements) DRAW_FUNCTIONS[element.type](page, element, getFontSubset);
}
