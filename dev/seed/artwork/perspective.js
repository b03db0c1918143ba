import {
  drawEllipse,
  drawPath,
  drawStroke,
  drawTransformed,
  SHADOW_COLOR,
  shadeColor,
} from './svg.js';

// One-point perspective in centimetres: x runs right, y up, and z from the back wall to the camera.
// Parts are painted in call order, so a scene lists them from back to front.
const CAMERA = { x: 50, y: 140, z: 500 };
const FOCAL_LENGTH = 1150;
const VANISHING_POINT = [960, 450];

function getScale(z) {
  return FOCAL_LENGTH / (CAMERA.z - z);
}

function projectPoint([x, y, z]) {
  const scale = getScale(z);
  return [VANISHING_POINT[0] + (x - CAMERA.x) * scale, VANISHING_POINT[1] - (y - CAMERA.y) * scale];
}

function formatPoint([x, y]) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function moveTowards(from, to, distance) {
  const ratio = Math.min(0.5, distance / (Math.hypot(to[0] - from[0], to[1] - from[1]) || 1));
  return [from[0] + (to[0] - from[0]) * ratio, from[1] + (to[1] - from[1]) * ratio];
}

function getOutline(points, radius = 0) {
  if (radius === 0) return `M${points.map(formatPoint).join('L')}Z`;
  const corners = points.map((point, index) => {
    const start = moveTowards(point, points.at(index - 1), radius);
    const end = moveTowards(point, points[(index + 1) % points.length], radius);
    return `${formatPoint(start)}Q${formatPoint(point)} ${formatPoint(end)}`;
  });
  return `M${corners.join('L')}Z`;
}

function getHalfHull(sortedPoints) {
  const hull = [];
  for (const [x, y] of sortedPoints) {
    while (hull.length > 1) {
      const [[ax, ay], [bx, by]] = hull.slice(-2);
      if ((bx - ax) * (y - ay) - (by - ay) * (x - ax) > 0) break;
      hull.pop();
    }
    hull.push([x, y]);
  }
  return hull.slice(0, -1);
}

function getConvexHull(points) {
  const sortedPoints = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return [...getHalfHull(sortedPoints), ...getHalfHull(sortedPoints.reverse())];
}

/** The corners of an axis-aligned rectangle: one of `x`, `y` and `z` is a number, two are ranges. */
function getCorners({ x, y, z }) {
  const order = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ];
  if (!Array.isArray(x)) return order.map(([u, v]) => [x, y[u], z[v]]);
  if (!Array.isArray(y)) return order.map(([u, v]) => [x[u], y, z[v]]);
  return order.map(([u, v]) => [x[u], y[v], z]);
}

export function drawPolygon(points, fill, { radius = 0, ...attributes } = {}) {
  const outline = getOutline(points.map(projectPoint), radius * getScale(points[0][2]));
  return drawPath(outline, fill, attributes);
}

export function drawPlane(ranges, fill, attributes) {
  return drawPolygon(getCorners(ranges), fill, attributes);
}

export function drawRod(from, to, color, thickness, attributes) {
  const pathData = `M${formatPoint(projectPoint(from))}L${formatPoint(projectPoint(to))}`;
  return drawStroke(pathData, color, thickness * getScale(from[2]), attributes);
}

/** A box lit from the upper left. `radius` rounds its edges, for upholstery. */
export function drawBox({ x, y, z }, color, radius = 0.6) {
  const corners = z.flatMap((depth) => getCorners({ x, y, z: depth })).map(projectPoint);
  const silhouette = getOutline(getConvexHull(corners), radius * getScale(z[1]));
  const sideColor = shadeColor(color, x[0] > CAMERA.x ? -0.04 : -0.22);
  const topColors = [shadeColor(color, 0.06), shadeColor(color, 0.24)];
  const frontColors = [shadeColor(color, 0.02), shadeColor(color, radius > 2 ? -0.17 : -0.08)];
  return [
    drawPath(silhouette, [sideColor, shadeColor(sideColor, -0.1)]),
    y[1] < CAMERA.y && drawPlane({ x, y: y[1], z }, topColors, { radius }),
    drawPlane({ x, y, z: z[1] }, frontColors, { radius }),
  ];
}

/** A horizontal circle, such as a table top or a round rug. */
export function drawDisc([x, y, z], radius, fill, attributes) {
  const points = Array.from({ length: 48 }, (_, index) => {
    const angle = (index / 48) * 2 * Math.PI;
    return [x + radius * Math.cos(angle), y, z + radius * Math.sin(angle)];
  });
  return drawPolygon(points, fill, attributes);
}

export function drawFloorShadow({ x, z }, opacity = 0.45) {
  const ranges = { x: [x[0] - 2, x[1] + 10], y: 0, z: [z[0], z[1] + 5] };
  return drawPlane(ranges, SHADOW_COLOR, { opacity, filter: 'url(#blur)' });
}

/** Places flat artwork, drawn in centimetres with y pointing down, with its origin at `position`. */
export function drawUpright(position, ...children) {
  const origin = formatPoint(projectPoint(position));
  return drawTransformed(`translate(${origin}) scale(${getScale(position[2])})`, children);
}

/** As `drawUpright`, for an object that stands on a surface and casts a shadow on it. */
export function drawStanding(position, shadowRadius, ...children) {
  const shadow = [shadowRadius * 0.25, 0, shadowRadius * 1.5, shadowRadius * 0.4];
  return drawUpright(position, drawEllipse(shadow, 'url(#shadow)'), children);
}
