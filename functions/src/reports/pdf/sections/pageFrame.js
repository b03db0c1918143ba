import { createLogo } from '../graphics.js';
import { colors, CONTENT_WIDTH, FOOTER_TOP, PAGE, textStyles } from '../theme.js';
import { createRule } from './common.js';

const LOGO_SIZE = 32;
const PAGE_NUMBER_WIDTH = 90;
const DOCUMENT_TYPE_STYLE = { ...textStyles.strong, color: colors.gold };

/** The brand header and the footer of one page, in page coordinates. */
export function createPageFrame({ createText }, { title, pageNumber, pageCount }) {
  const { width, margin, headerHeight } = PAGE;
  const rightEdge = width - margin;
  const footerY = FOOTER_TOP + 9;

  return [
    { type: 'rectangle', x: 0, y: 0, width, height: headerHeight, color: colors.navy },
    ...createLogo({ x: margin, y: (headerHeight - LOGO_SIZE) / 2, size: LOGO_SIZE }),
    createText('Porchlight', textStyles.brand, {
      x: margin + LOGO_SIZE + 9,
      y: (headerHeight - textStyles.brand.lineHeight) / 2,
    }),
    createText('VIEWING REPORT', DOCUMENT_TYPE_STYLE, {
      x: rightEdge,
      y: (headerHeight - DOCUMENT_TYPE_STYLE.lineHeight) / 2,
      align: 'right',
    }),
    createRule(FOOTER_TOP, { x: margin }),
    createText(title, textStyles.caption, {
      x: margin,
      y: footerY,
      maxWidth: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
      maxLineCount: 1,
    }),
    createText(`Page ${pageNumber} of ${pageCount}`, textStyles.caption, {
      x: rightEdge,
      y: footerY,
      align: 'right',
    }),
  ];
}
