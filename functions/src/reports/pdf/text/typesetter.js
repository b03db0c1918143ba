import { isRightToLeft, reorderRuns, resolveLevels } from './bidi.js';
import { normalizeText, splitGraphemes, splitWords } from './segmentation.js';
import { createShaper } from './shaping.js';

/** Keeps a paragraph of body text, even of the widest glyphs, shorter than a page. */
const DEFAULT_MAX_LINE_COUNT = 32;

function sumWidths(words) {
  return words.reduce((total, word) => total + word.width, 0);
}

/** Cuts a word that is wider than a line into pieces that fit, between graphemes. */
function splitLongWord(word, maxWidth, measureWord) {
  const graphemes = splitGraphemes(word.text).map(({ segment }) => segment);
  let head = word;
  let headLength = graphemes.length;
  while (head.width > maxWidth && headLength > 1) {
    headLength = Math.max(1, Math.floor((headLength * maxWidth) / head.width));
    head = measureWord({ text: graphemes.slice(0, headLength).join(''), index: word.index });
  }
  if (head === word) return [word];
  const tail = { text: word.text.slice(head.text.length), index: word.index + head.text.length };
  return [head, ...splitLongWord(measureWord(tail), maxWidth, measureWord)];
}

function breakLines(words, maxWidth) {
  const lines = [[]];
  for (const word of words) {
    const isOverflowing = word.text !== ' ' && sumWidths(lines.at(-1)) + word.width > maxWidth;
    if (isOverflowing && lines.at(-1).length > 0) lines.push([word]);
    else lines.at(-1).push(word);
  }
  return lines.map((line) => (line.at(-1)?.text === ' ' ? line.slice(0, -1) : line));
}

function truncateLines(lines, { maxLineCount, maxWidth, ellipsis }) {
  if (lines.length <= maxLineCount) return lines;
  const lastLine = lines[maxLineCount - 1];
  while (lastLine.length > 1 && sumWidths(lastLine) + ellipsis.width > maxWidth) lastLine.pop();
  return [...lines.slice(0, maxLineCount - 1), [...lastLine, ellipsis]];
}

/**
 * Creates the typesetter of one document. `createText(text, style, options)` returns a text element
 * with its measured `width` and `height`.
 * With `align: 'right'`, `x` is the right edge; with `align: 'center'`, the centre.
 */
export function createTypesetter() {
  const shapeWord = createShaper();

  function createText(text, style, options = {}) {
    const { x = 0, y = 0, align = 'left' } = options;
    const { maxWidth = Infinity, maxLineCount = DEFAULT_MAX_LINE_COUNT } = options;
    const paragraph = normalizeText(text);
    const { levels, baseLevel } = resolveLevels(paragraph);

    function measureWord(
      word,
      wordLevels = levels.subarray(word.index, word.index + word.text.length),
    ) {
      const runs = shapeWord(word.text, wordLevels, style.weight);
      const widthEm = runs.reduce((total, run) => total + run.widthEm, 0);
      return { text: word.text, index: word.index, runs, width: widthEm * style.size };
    }

    const ellipsis = measureWord({ text: '…' }, [baseLevel]);
    const words = splitWords(paragraph)
      .map((word) => measureWord(word))
      .flatMap((word) =>
        word.width > maxWidth ? splitLongWord(word, maxWidth - ellipsis.width, measureWord) : word,
      );
    const wordsByLine = truncateLines(breakLines(words, maxWidth), {
      maxLineCount,
      maxWidth,
      ellipsis,
    });

    const width = Math.max(...wordsByLine.map(sumWidths));
    const boxAlignment = { left: 0, center: 0.5, right: 1 }[align];
    const lineAlignment = isRightToLeft(baseLevel) ? 1 : boxAlignment;
    const lines = wordsByLine.map((lineWords) => ({
      runs: reorderRuns(lineWords.flatMap((word) => word.runs)),
      indent: (width - sumWidths(lineWords)) * lineAlignment,
    }));
    const height = lines.length * style.lineHeight;
    return { type: 'text', x: x - width * boxAlignment, y, width, height, lines, style };
  }

  return { createText };
}
