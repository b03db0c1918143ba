import createBidi from 'bidi-js';

const bidi = createBidi();

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const SURROGATE_PAIR_EMOJI = /[\u{1F000}-\u{1FAFF}]/gu;
const NEUTRAL_PAIR = '\uFFFC\uFFFC';

/** Keeps the direction of `text` from reordering the sentence that it is placed in. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

export function isRightToLeft(level) {
  return level % 2 === 1;
}

/** Returns `{ levels, baseLevel }`: the embedding level of each UTF-16 unit and of the paragraph. */
export function resolveLevels(paragraph) {
  if (!RIGHT_TO_LEFT_CHARACTER.test(paragraph)) {
    return { levels: new Uint8Array(paragraph.length), baseLevel: 0 };
  }
  // bidi-js classifies UTF-16 units, and would take an emoji's surrogates for Latin letters.
  const { levels, paragraphs } = bidi.getEmbeddingLevels(
    paragraph.replace(SURROGATE_PAIR_EMOJI, NEUTRAL_PAIR),
  );
  return { levels, baseLevel: paragraphs[0].level };
}

/** Turns brackets and similar characters to face a right-to-left reader. */
export function mirrorGrapheme(grapheme) {
  return bidi.getMirroredCharacter(grapheme) ?? grapheme;
}

/** Orders one line's runs from left to right (rule L2 of the Unicode Bidirectional Algorithm). */
export function reorderRuns(runs, level = 0) {
  const groups = [];
  for (const run of runs) {
    const isNested = run.level > level;
    if (isNested && groups.at(-1)?.isNested) groups.at(-1).runs.push(run);
    else groups.push({ isNested, runs: [run] });
  }
  if (isRightToLeft(level)) groups.reverse();
  return groups.flatMap((group) =>
    group.isNested ? reorderRuns(group.runs, level + 1) : group.runs,
  );
}
