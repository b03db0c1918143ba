const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** A word ends at a space, or after a hyphen between letters. */
const SPACE_OR_WORD = / |[^ ]*?\p{L}-(?=\p{L})|[^ ]+/gu;
const SCRIPTS_WITHOUT_SPACES = /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}]/u;
const CLOSING_PUNCTUATION = /^[\p{Pe}\p{Pf}\p{Po}]/u;
const OPENING_PUNCTUATION = /[\p{Ps}\p{Pi}]$/u;

/**
 * Makes user text one printable paragraph: tabs, line breaks and control characters become
 * spaces, and a stack of combining marks is cut before it reaches the line above.
 */
export function normalizeText(text) {
  return text
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Zl}\p{Zp} ]+/gu, ' ')
    .replace(/(\p{M}{4})\p{M}+/gu, '$1')
    .trim();
}

/** Returns `{ segment, index }` for each grapheme cluster. */
export function splitGraphemes(text) {
  return [...graphemeSegmenter.segment(text)];
}

function splitByDictionary(text, startIndex) {
  const words = [];
  for (const { segment, index } of wordSegmenter.segment(text)) {
    const previousWord = words.at(-1);
    const isJoined =
      previousWord &&
      (CLOSING_PUNCTUATION.test(segment) || OPENING_PUNCTUATION.test(previousWord.text));
    if (isJoined) previousWord.text += segment;
    else words.push({ text: segment, index: startIndex + index });
  }
  return words;
}

/** Splits a paragraph wherever a line may break. Each `{ text, index }` is a word or one space. */
export function splitWords(paragraph) {
  return [...paragraph.matchAll(SPACE_OR_WORD)].flatMap(({ 0: text, index }) =>
    SCRIPTS_WITHOUT_SPACES.test(text) ? splitByDictionary(text, index) : [{ text, index }],
  );
}
