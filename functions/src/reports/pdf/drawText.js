import {
  beginText,
  endText,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  setFillingColor,
  setFontAndSize,
  setTextMatrix,
  setTextRise,
} from 'pdf-lib';
import { parseColor } from './color.js';
import { PAGE } from './theme.js';

/** Half of Inter's cap height, in em: capitals are centred in their line. */
const BASELINE_OFFSET_EM = 0.364;

function showGlyphs(operands) {
  return PDFOperator.of(PDFOperatorNames.ShowTextAdjusted, [`[${operands.join(' ')}]`]);
}

/** A number between glyphs moves the text position left, in thousandths of an em. */
function createGlyphOperands(glyph, { xAdvance, xOffset }, subset) {
  const [shiftBefore, shiftAfter] = [-xOffset, glyph.advanceWidth + xOffset - xAdvance].map(
    (shift) => (shift === 0 ? '' : (shift * subset.unitScale).toFixed(1)),
  );
  return `${shiftBefore}${subset.encodeGlyph(glyph)}${shiftAfter}`;
}

function createRunOperators({ font, glyphs, positions }, subset, fontSize) {
  const operators = [];
  const operands = [];
  glyphs.forEach((glyph, index) => {
    const glyphOperands = createGlyphOperands(glyph, positions[index], subset);
    const rise = (positions[index].yOffset * fontSize) / font.unitsPerEm;
    if (rise === 0) {
      operands.push(glyphOperands);
      return;
    }
    operators.push(showGlyphs(operands.splice(0)));
    operators.push(setTextRise(rise), showGlyphs([glyphOperands]), setTextRise(0));
  });
  return [...operators, showGlyphs(operands)];
}

/** Draws an element from `createText`. `getFontSubset(font)` returns the document's subset. */
export function drawText(page, { x, y, lines, style }, getFontSubset) {
  const operators = [beginText(), setFillingColor(parseColor(style.color))];
  let currentFont = null;

  lines.forEach((line, lineIndex) => {
    const baseline = y + (lineIndex + 0.5) * style.lineHeight + BASELINE_OFFSET_EM * style.size;
    operators.push(setTextMatrix(1, 0, 0, 1, x + line.indent, PAGE.height - baseline));
    for (const run of line.runs) {
      const subset = getFontSubset(run.font);
      if (run.font !== currentFont) {
        currentFont = run.font;
        page.node.setFontDictionary(PDFName.of(run.font.postscriptName), subset.reference);
        operators.push(setFontAndSize(run.font.postscriptName, style.size));
      }
      operators.push(...createRunOperators(run, subset, style.size));
    }
  });
  page.pushOperators(...operators, endText());
}
