import {
  createRandom,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  drawTransformed,
  mixColors,
  SCENE_WIDTH,
  shadeColor,
} from './svg.js';

const DAY_SKY = ['#6fb1e8', '#b5dcf5', '#fdf3dc'];

function drawCloud([x, y, width], opacity = 0.85) {
  const outline = 'M0 0q2-9 13-9q3-11 16-10q8-12 22-7q9 3 11 11q13-4 19 6q15-1 19 9Z';
  const cloud = drawPath(outline, ['#ffffff', '#ffffff99'], { opacity });
  return drawTransformed(`translate(${x} ${y}) scale(${width / 100})`, cloud);
}

export function drawSky(colors = DAY_SKY, cloudOpacity = 0.85) {
  const clouds = [
    [120, 170, 330],
    [760, 100, 220],
    [1240, 200, 300],
  ];
  return [
    drawRect([0, 0, SCENE_WIDTH, 900], colors),
    clouds.map((cloud) => drawCloud(cloud, cloudOpacity)),
  ];
}

/** A mass of leaves that is lighter towards its upper left, with optional flowers. */
export function drawFoliage([x, y, radiusX, radiusY = radiusX], color, flowerColor) {
  const getRandom = createRandom(x * 3 + y + radiusX);
  const leafSize = Math.sqrt(radiusX * radiusY) * 0.1;

  function drawLeaf(size, getColor) {
    const angle = getRandom(0, 2 * Math.PI);
    const distance = Math.sqrt(getRandom());
    const [offsetX, offsetY] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
    const light = 0.45 - offsetX * 0.2 - offsetY * 0.36 + getRandom(-0.16, 0.16);
    const [leafX, leafY] = [x + offsetX * radiusX, y + offsetY * radiusY];
    const transform = `rotate(${getRandom(-60, 60).toFixed()} ${leafX.toFixed()} ${leafY.toFixed()})`;
    const fill = getColor(Math.min(1, Math.max(0, light)));
    return drawEllipse([leafX, leafY, size, size * 0.62], fill, { transform });
  }
  const [darkColor, lightColor] = [shadeColor(color, -0.42), mixColors(color, '#e9f0a0', 0.42)];
  const getLeafColor = (light) => mixColors(darkColor, lightColor, light);

  return [
    drawEllipse([x, y, radiusX * 0.92, radiusY * 0.92], [color, darkColor]),
    drawRepeated(70, () => drawLeaf(leafSize * 1.9, getLeafColor)),
    drawRepeated(170, () => drawLeaf(leafSize * 0.85, getLeafColor)),
    flowerColor &&
      drawRepeated(60, () =>
        drawLeaf(leafSize * 0.75, (light) => shadeColor(flowerColor, light * 0.6 - 0.12)),
      ),
  ];
}

export function drawTree([x, groundY, height], color, flowerColor) {
  const unit = height / 100;
  const trunk = 'M-3 0q2-25-1-42l-11-18 2-1 11 14 2-24h2l1 26 11-14 2 1-12 20q-2 20 1 38Z';
  const crowns = [
    [-19, 58, 19],
    [20, 60, 19],
    [1, 79, 22],
    [-4, 60, 15],
  ];
  return [
    drawTransformed(`translate(${x} ${groundY}) scale(${unit})`, drawPath(trunk, '#54402f')),
    crowns.map(([offset, elevation, radius]) =>
      drawFoliage(
        [x + offset * unit, groundY - elevation * unit, radius * unit, radius * unit * 0.85],
        color,
        flowerColor,
      ),
    ),
  ];
}

export function drawSkyline([x, groundY, width, height], color) {
  const getRandom = createRandom(x + width + height);
  const towerWidth = height * 0.3;
  return drawRepeated(Math.ceil(width / towerWidth), (index) => {
    const [left, towerHeight] = [x + index * towerWidth, height * getRandom(0.3, 1)];
    const cell = towerWidth / 7;
    const top = groundY - towerHeight;
    return [
      drawRect(
        [left, top, towerWidth * 0.94, towerHeight],
        shadeColor(color, getRandom(-0.1, 0.2)),
      ),
      drawRepeated(Math.floor(towerHeight / cell / 2) * 3, (windowIndex) => {
        const windowX = left + cell * (0.8 + (windowIndex % 3) * 2);
        const windowY = top + cell * (1 + Math.floor(windowIndex / 3) * 2);
        return drawRect([windowX, windowY, cell, cell], '#ffffff', {
          opacity: getRandom(0.1, 0.5),
        });
      }),
    ];
  });
}

/** What a window shows: `view` is `garden` or `city`. */
export function drawWindowView([x, y, width, height], view) {
  const groundY = y + height;
  const sky = [
    drawRect([x, y, width, height], ['#9fd0f3', '#d9eefa', '#fff7e4']),
    drawCloud([x + width * 0.08, y + height * 0.24, height * 0.42]),
    drawCloud([x + width * 0.64, y + height * 0.15, height * 0.3]),
  ];
  if (view === 'city') {
    return [
      sky,
      drawSkyline([x - 10, groundY, width + 20, height * 0.68], '#bcd0e2'),
      drawSkyline([x - 22, groundY, width + 40, height * 0.44], '#9db2c9'),
      drawFoliage([x + width * 0.2, groundY, width * 0.3, height * 0.14], '#7fae78'),
    ];
  }
  return [
    sky,
    drawFoliage([x + width * 0.35, y + height * 0.72, width * 0.4, height * 0.2], '#a9cba0'),
    drawTree([x + width * 0.86, groundY, height * 0.95], '#7fb26d'),
    drawRect([x, y + height * 0.86, width, height * 0.14], ['#b5d487', '#8fbb68']),
    drawFoliage(
      [x + width * 0.12, y + height * 0.82, width * 0.22, height * 0.14],
      '#6da368',
      '#f6b6c6',
    ),
  ];
}

/** A potted plant with broad leaves, standing on its origin. */
export function drawHousePlant(height, potColor) {
  const getRandom = createRandom(height);
  const leaves = drawRepeated(17, (index) => {
    const side = index % 2 === 0 ? -1 : 1;
    const [tipX, tipY] = [side * getRandom(2, 15), -80 + index * 2.7];
    const color = mixColors('#1f5138', '#6aa85c', getRandom(0, 0.5) + (side < 0 ? 0.35 : 0));
    const angle = side * (12 + index * 5 + getRandom(-10, 10));
    return [
      drawStroke(`M0-20Q0 ${tipY + 12} ${tipX} ${tipY}`, '#3c6238', 0.7),
      drawTransformed(
        `translate(${tipX} ${tipY}) rotate(${angle})`,
        drawPath('M0 0C-9-3-8-15 0-22C8-15 9-3 0 0Z', color),
        drawPath('M0 0C9-3 8-15 0-22Z', shadeColor(color, -0.16)),
        drawStroke('M0 0V-19', shadeColor(color, 0.35), 0.3),
      ),
    ];
  });
  const potColors = [shadeColor(potColor, 0.15), potColor, shadeColor(potColor, -0.3)];
  return drawTransformed(
    `scale(${height / 100})`,
    drawEllipse([0, -23, 12, 2.4], shadeColor(potColor, -0.6)),
    leaves,
    drawPath('M-12-23q12 4 24 0l-2.5 21q-9.5 4-19 0Z', potColors, { isHorizontal: true }),
  );
}
