import { brandColors } from '../../../domain/brand.js';

/** A4, in points. Layout coordinates start at the top left of a page and grow downwards. */
export const PAGE = { width: 595.28, height: 841.89, margin: 36, headerHeight: 58 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_TOP = PAGE.headerHeight + 22;
export const FOOTER_TOP = PAGE.height - 46;
export const CONTENT_HEIGHT = FOOTER_TOP - 12 - CONTENT_TOP;

export const TILE_GAP = 10;
export const CORNER_RADIUS = 8;

export const colors = brandColors;

export const textStyles = {
  figure: { weight: 'semibold', size: 26, lineHeight: 32, color: colors.heading },
  title: { weight: 'semibold', size: 21, lineHeight: 28, color: colors.heading },
  brand: { weight: 'semibold', size: 16, lineHeight: 22, color: colors.onDark },
  heading: { weight: 'semibold', size: 14, lineHeight: 20, color: colors.heading },
  strong: { weight: 'semibold', size: 11, lineHeight: 16, color: colors.heading },
  body: { weight: 'regular', size: 11, lineHeight: 16, color: colors.body },
  secondary: { weight: 'regular', size: 11, lineHeight: 16, color: colors.secondary },
  caption: { weight: 'regular', size: 9.5, lineHeight: 14, color: colors.secondary },
};
