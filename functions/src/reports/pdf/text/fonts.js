import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

const WEIGHT_NAMES = { regular: '400Regular', semibold: '600SemiBold' };
const PLACEHOLDER = '□';
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

const PRIMARY_FAMILY = { packageName: 'inter', name: 'Inter', pattern: /./u };

/** Unicode scripts whose Noto Sans family has the same name. */
const NOTO_SCRIPTS = [
  // First, for the punctuation that the Indic scripts share.
  'Devanagari',
  'Armenian',
  'Bengali',
  'Ethiopic',
  'Georgian',
  'Gujarati',
  'Gurmukhi',
  'Hebrew',
  'Kannada',
  'Malayalam',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Thai',
];

/** In order of preference. A font file is opened only for a grapheme that matches its `pattern`. */
const FONT_FAMILIES = [
  { packageName: 'noto-emoji', name: 'NotoEmoji', pattern: /\p{Emoji_Presentation}|\uFE0F/u },
  PRIMARY_FAMILY,
  {
    packageName: 'noto-sans-arabic',
    name: 'NotoSansArabic',
    pattern: /[\p{scx=Arabic}\uFD3E\uFD3F]/u,
  },
  ...NOTO_SCRIPTS.map((script) => ({
    packageName: `noto-sans-${script.toLowerCase()}`,
    name: `NotoSans${script}`,
    pattern: new RegExp(`\\p{scx=${script}}`, 'u'),
  })),
  { packageName: 'noto-sans-kr', name: 'NotoSansKR', pattern: /\p{sc=Hangul}/u },
  { packageName: 'noto-emoji', name: 'NotoEmoji', pattern: /\p{Emoji}/u },
  {
    packageName: 'noto-sans',
    name: 'NotoSans',
    pattern: /[^\p{scx=Han}\p{scx=Kana}\p{scx=Hira}]/u,
  },
  // Also covers traditional Chinese, kana and kanji.
  { packageName: 'noto-sans-sc', name: 'NotoSansSC', pattern: /./u },
  { packageName: 'noto-sans-kr', name: 'NotoSansKR', pattern: /\p{scx=Han}/u },
];

const openFonts = new Map();

function loadFont({ packageName, name }, weight) {
  const weightName = WEIGHT_NAMES[weight];
  const modulePath = `@expo-google-fonts/${packageName}/${weightName}/${name}_${weightName}.ttf`;
  if (!openFonts.has(modulePath)) openFonts.set(modulePath, openSync(require.resolve(modulePath)));
  return openFonts.get(modulePath);
}

export function getPrimaryFont(weight) {
  return loadFont(PRIMARY_FAMILY, weight);
}

function hasGlyphs(font, text) {
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0)));
}

/**
 * Returns `{ font, text }`: the first font that covers `grapheme`, and the text to shape with it.
 * `text` is empty for an invisible grapheme, and a placeholder when no font covers it.
 */
export function selectFont(grapheme, weight) {
  const visibleText = grapheme.replace(IGNORABLE_CHARACTERS, '');
  if (visibleText === '') return { font: getPrimaryFont(weight), text: '' };

  const family = FONT_FAMILIES.find(
    (candidate) =>
      candidate.pattern.test(grapheme) && hasGlyphs(loadFont(candidate, weight), visibleText),
  );
  if (!family) return { font: getPrimaryFont(weight), text: PLACEHOLDER };
  // The emoji font's ligatures, such as keycaps and families, are defined without the selector.
  return { font: loadFont(family, weight), text: grapheme.replaceAll('\uFE0F', '') };
}
