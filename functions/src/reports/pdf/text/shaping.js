import { isRightToLeft, mirrorGrapheme } from './bidi.js';
import { getPrimaryFont, selectFont } from './fonts.js';
import { splitGraphemes } from './segmentation.js';

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Splits a word into spans of one font and one embedding level. */
function splitSpans(word, levels, weight) {
  if (PRINTABLE_ASCII.test(word) && levels.every((level) => level === 0)) {
    return [{ font: getPrimaryFont(weight), level: 0, text: word }];
  }
  const spans = [];
  for (const { segment, index } of splitGraphemes(word)) {
    const level = levels[index];
    const grapheme = isRightToLeft(level) ? mirrorGrapheme(segment) : segment;
    const { font, text } = selectFont(grapheme, weight);
    const previousSpan = spans.at(-1);
    if (previousSpan?.font === font && previousSpan.level === level) previousSpan.text += text;
    else if (text !== '') spans.push({ font, level, text });
  }
  return spans;
}

function shapeSpan({ font, level, text }, weight) {
  // Inter's contextual alternates would turn `->` into an arrow and `2x3` into a product.
  const features = font === getPrimaryFont(weight) ? { calt: false } : {};
  const direction = isRightToLeft(level) ? 'rtl' : 'ltr';
  const { glyphs, positions, advanceWidth } = font.layout(text, features, null, null, direction);
  return { font, level, glyphs, positions, widthEm: advanceWidth / font.unitsPerEm };
}

/**
 * Returns `shapeWord(word, levels, weight)`, which gives the word's glyph runs in logical order.
 * Shaping dominates rendering time, so each distinct word of a document is shaped once.
 */
export function createShaper() {
  const runsByWord = new Map();

  return function shapeWord(word, levels, weight) {
    const cacheKey = `${weight} ${levels.join()} ${word}`;
    if (!runsByWord.has(cacheKey)) {
      const runs = splitSpans(word, levels, weight).map((span) => shapeSpan(span, weight));
      runsByWord.set(cacheKey, runs);
    }
    return runsByWord.get(cacheKey);
  };
}
