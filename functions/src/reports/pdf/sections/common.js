import { createIcon } from '../graphics.js';
import { colors, CONTENT_WIDTH, CORNER_RADIUS, textStyles } from '../theme.js';

const SECTION_SPACING = 22;
const ROW_PADDING = 7;
const PANEL_PADDING = 12;

export function createRule(y, { x = 0, width = CONTENT_WIDTH } = {}) {
  return { type: 'rule', x, y, width, color: colors.cardBorder };
}

export function createPanel(box, color) {
  return { type: 'rectangle', ...box, radius: CORNER_RADIUS, color };
}

/** A section heading, with an optional `detail` after it and an `aside` at the right margin. */
export function createHeading({ createText }, title, { detail = '', aside = '' } = {}) {
  const titleText = createText(title, textStyles.heading);
  return {
    spaceBefore: SECTION_SPACING,
    height: titleText.height + 7,
    keepWithNext: true,
    elements: [
      titleText,
      createText(detail, textStyles.secondary, { x: titleText.width + 10, y: 3 }),
      createText(aside, textStyles.secondary, { x: CONTENT_WIDTH, y: 3, align: 'right' }),
    ],
  };
}

/** A table row under a rule, as high as the highest of its `cells`. */
export function createTableRow(cells, ruleBox) {
  return {
    height: Math.max(...cells.map((cell) => cell.height ?? 0)) + 2 * ROW_PADDING,
    elements: [
      createRule(0, ruleBox),
      ...cells.map((cell) => ({ ...cell, y: cell.y + ROW_PADDING })),
    ],
  };
}

/** A filled panel of text, with an optional bold `title` and an `icon` beside it. */
export function createNotice({ createText }, { title, text, icon, fillColor, textColor }) {
  const x = icon ? PANEL_PADDING + 26 : PANEL_PADDING + 2;
  const maxWidth = CONTENT_WIDTH - x - PANEL_PADDING;
  const titleStyle = { ...textStyles.strong, ...(textColor && { color: textColor }) };
  const bodyStyle = { ...textStyles.body, ...(textColor && { color: textColor }) };
  const titleText = title && createText(title, titleStyle, { x, y: PANEL_PADDING, maxWidth });
  const bodyY = PANEL_PADDING + (titleText ? titleText.height + 1 : 0);
  const bodyText = createText(text, bodyStyle, { x, y: bodyY, maxWidth });
  const height = bodyY + bodyText.height + PANEL_PADDING;
  const iconBox = { x: PANEL_PADDING, y: PANEL_PADDING - 1, size: 18 };

  return {
    height,
    elements: [
      createPanel({ x: 0, y: 0, width: CONTENT_WIDTH, height }, fillColor),
      icon && createIcon(icon, { ...iconBox, color: bodyStyle.color }),
      titleText,
      bodyText,
    ].filter(Boolean),
  };
}

export function createEmptyNotice(typesetter, text) {
  return createNotice(typesetter, { text, fillColor: colors.page, textColor: colors.secondary });
}

/** The image cropped to `box`, or a panel that says `missingText` when there is no `image`. */
export function createPicture({ createText }, { image, missingText }, box) {
  if (image) return [{ type: 'image', image, ...box }];
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  return [
    createPanel(box, colors.page),
    createIcon('image', { x: centerX - 14, y: centerY - 26, size: 28, color: colors.secondary }),
    createText(missingText, textStyles.caption, {
      x: centerX,
      y: centerY + 6,
      align: 'center',
      maxWidth: box.width - 12,
    }),
  ];
}
