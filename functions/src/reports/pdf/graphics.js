import { colors } from './theme.js';

const ICON_GRID_SIZE = 24;
const LOGO_GRID_SIZE = 48;

const FACE_PATH = 'M3 12A9 9 0 0 1 21 12A9 9 0 0 1 3 12ZM9 9.2V10.2M15 9.2V10.2';
const ICON_PATHS = {
  positive: `${FACE_PATH}M8.4 14.2C10 16.8 14 16.8 15.6 14.2`,
  neutral: `${FACE_PATH}M9 15H15`,
  concern: 'M12 3.8L21.6 20H2.4ZM12 10.2V13.6M12 16.8V16.9',
  hidden:
    'M2.5 12C6.5 4.7 17.5 4.7 21.5 12C17.5 19.3 6.5 19.3 2.5 12Z' +
    'M9.5 12A2.5 2.5 0 0 1 14.5 12A2.5 2.5 0 0 1 9.5 12ZM4.5 4L19.5 20',
  image: 'M3 5H21V19H3ZM3 17L9 11L14 16L17 13.5L21 17M16 9V9.1',
  star: 'M12 3L14.7 9.1L21.3 9.7L16.3 14.1L17.8 20.6L12 17.2L6.2 20.6L7.7 14.1L2.7 9.7L9.3 9.1Z',
};

/** The door and lantern of the app icon. */
const LOGO_SHAPES = [
  {
    path: 'M10 37.5V19A8.5 8.5 0 0 1 27 19V37.5Z',
    fillColor: colors.primary,
    strokeColor: colors.onDark,
    strokeWidth: 2.5,
  },
  { path: 'M22.5 26.5V26.51', strokeColor: colors.onDark, strokeWidth: 2.8 },
  {
    path: 'M36.5 13.1V11.3M36.5 27.4V28.7M34.2 27.4H38.8',
    strokeColor: colors.onDark,
    strokeWidth: 1.3,
  },
  {
    path: 'M31.4 16.3L36.5 13.1L41.6 16.3Z',
    fillColor: colors.onDark,
    strokeColor: colors.onDark,
    strokeWidth: 0.9,
  },
  {
    path: 'M32.6 18.2H40.4L38.8 25.5H34.2Z',
    fillColor: colors.gold,
    strokeColor: colors.gold,
    strokeWidth: 0.9,
  },
];

export function createIcon(name, { x, y, size, color, isFilled = false }) {
  return {
    type: 'path',
    path: ICON_PATHS[name],
    x,
    y,
    scale: size / ICON_GRID_SIZE,
    fillColor: isFilled ? color : undefined,
    strokeColor: color,
    strokeWidth: 1.9,
  };
}

export function createLogo({ x, y, size }) {
  const scale = size / LOGO_GRID_SIZE;
  return [
    {
      type: 'rectangle',
      x,
      y,
      width: size,
      height: size,
      radius: size / 4,
      color: colors.navyRaised,
    },
    ...LOGO_SHAPES.map((shape) => ({ type: 'path', x, y, scale, ...shape })),
  ];
}
