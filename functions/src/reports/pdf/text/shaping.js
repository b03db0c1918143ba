import { isRightToLeft, mirrorGrapheme } from './bidi.js';
import { getPrimaryFont, selectFont } from './fonts.js';
import { splitGraphemes } from './segmentation.js';

const PRINTABLE_ASCII = /^[ -~]*$/;

/** By weight and pair of ASCII characters, so its size is bounded. */
const positionsByPair = new Map();

/** Splits a word into spans of one font and one embedding level. */
function splitSpans(word, levels, weight) {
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

function createRun({ font, level, glyphs, positions }) {
  const advanceWidth = positions.reduce((total, { xAdvance }) => total + xAdvance, 0);
  return { font, level, glyphs, positions, widthEm: advanceWidth / font.unitsPerEm };
}

function shapeSpan({ font, level, text }, weight) {
  // Inter's contextual alternates would turn `->` into an arrow and `2x3` into a product.
  const features = font === getPrimaryFont(weight) ? { calt: false } : {};
  const direction = isRightToLeft(level) ? 'rtl' : 'ltr';
  const { glyphs, positions } = font.layout(text, features, null, null, direction);
  return createRun({ font, level, glyphs, positions });
}

/**
 * The fast equivalent of `shapeSpan` for left-to-right ASCII. Inter only kerns such text, so a
 * glyph's position depends on nothing but the next character.
 */
function shapeAscii(text, weight) {
  const font = getPrimaryFont(weight);
  const glyphs = font.glyphsForString(text);
  const positions = glyphs.map((_, index) => {
    const pair = text.slice(index, index + 2);
    const cacheKey = `${weight} ${pair}`;
    if (!positionsByPair.has(cacheKey)) {
      positionsByPair.set(cacheKey, shapeSpan({ font, level: 0, text: pair }, weight).positions[0]);
    }
    return positionsByPair.get(cacheKey);
  });
  return createRun({ font, level: 0, glyphs, positions });
}

/**
 * Returns `shapeWord(word, levels, weight)`, which gives the word's glyph runs in logical order.
 * Shaping is slow, so each distinct word of a document is shaped once.
 */
export function createShaper() {
  const runsByWord = new Map();

  return function shapeWord(word, levels, weight) {
    const cacheKey = `${weight} ${levels.join()} ${word}`;
    if (!runsByWord.has(cacheKey)) {
      const isAscii = PRINTABLE_ASCII.test(word) && levels.every((level) => level === 0);
      const runs = isAscii
        ? [shapeAscii(word, weight)]
        : splitSpans(word, levels, weight).map((span) => shapeSpan(span, weight));
      runsByWord.set(cacheKey, runs);
    }
    return runsByWord.get(cacheKey);
  };
}
