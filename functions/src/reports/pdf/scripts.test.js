import { beforeAll, describe, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';
import { readPdf, renderPdfPage } from '../../../../tests/fixtures/pdf.js';
import { buildComment, buildReportContent } from '../../../../tests/fixtures/reportContent.js';
import {
  countInkPixels,
  drawReferenceText,
  getInkMismatchRatio,
} from '../../../../tests/fixtures/textPixels.js';
import { renderReport } from './renderReport.js';
import { createTypesetter } from './text/typesetter.js';
import { textStyles } from './theme.js';

jest.setTimeout(60_000);

const SCALE = 4;
const COMMENT_COLUMN_X = 202;
const COMMENT_BOX = { width: 640, height: 84, baseline: 56 };
const MAX_MISMATCH_RATIO = 0.005;

const SAMPLES = [
  { script: 'Latin', text: 'Łucja Őri, Tiếng Việt' },
  { script: 'Greek', text: 'Η κουζίνα' },
  { script: 'Cyrillic with emoji', text: 'Тихо 👍' },
  { script: 'Arabic with digits', text: 'الإيجار 1500', direction: 'rtl' },
  { script: 'Arabic with vowel marks', text: 'مُحَمَّد', direction: 'rtl' },
  { script: 'Arabic around emoji', text: 'جميل 👍 25 جدا', direction: 'rtl' },
  { script: 'Hebrew with brackets', text: 'המטבח (חדש) 450', direction: 'rtl' },
  { script: 'Devanagari', text: 'किराया क्षेत्र' },
  { script: 'Bengali', text: 'রান্নাঘর উজ্জ্বল।' },
  { script: 'Gujarati', text: 'રસોડું સ્વચ્છ' },
  { script: 'Gurmukhi', text: 'ਕਿਰਾਇਆ ਵੱਡਾ' },
  { script: 'Kannada', text: 'ಬಾಡಿಗೆ ಹೆಚ್ಚು' },
  { script: 'Malayalam', text: 'അടുക്കള കൊള്ളാം' },
  { script: 'Sinhala', text: 'කුස්සිය' },
  { script: 'Tamil', text: 'வீடு கொஞ்சம்' },
  { script: 'Telugu', text: 'అద్దె ఎక్కువ' },
  { script: 'Armenian', text: 'Խոհանոցը' },
  { script: 'Georgian', text: 'სამზარეულო' },
  { script: 'Ethiopic', text: 'ብሩህ' },
  { script: 'Thai', text: 'น้ำที่ห้องครัว' },
  { script: 'Chinese', text: '厨房，廚房' },
  { script: 'Japanese', text: '駅のキッチン' },
  { script: 'Korean', text: '부엌이 밝아요' },
  { script: 'joined emoji', text: '🏠👨‍👩‍👧🇬🇧' },
  { script: 'an unsupported script', text: 'ᚠᚢ', expectedText: '□□' },
];

function renderComments(texts, fields) {
  const comments = texts.map((text) => buildComment({ text }));
  return renderReport(buildReportContent({ comments, ...fields }), new Map());
}

function drawReference(text, direction) {
  const { size, color } = textStyles.body;
  return drawReferenceText(text, { ...COMMENT_BOX, fontSize: size * SCALE, color, direction });
}

describe('rendered pixels', () => {
  const pixelsByText = new Map();

  beforeAll(async () => {
    const bytes = await renderComments(SAMPLES.map(({ text }) => text));
    const { pages } = await readPdf(bytes);
    const rowPixels = [];
    for (const [pageIndex, { textItems }] of pages.entries()) {
      const canvas = await renderPdfPage(bytes, { pageNumber: pageIndex + 1, scale: SCALE });
      const { width, height, baseline } = COMMENT_BOX;
      for (const { y } of textItems.filter(({ text }) => text === '07:52')) {
        const top = Math.round(y * SCALE) - baseline;
        rowPixels.push(
          canvas.getContext('2d').getImageData(COMMENT_COLUMN_X * SCALE, top, width, height),
        );
      }
    }
    SAMPLES.forEach(({ text }, index) => pixelsByText.set(text, rowPixels[index]));
  });

  test.each(SAMPLES)('draws $script as Skia does', ({ text, expectedText = text, direction }) => {
    const reference = drawReference(expectedText, direction);

    expect(getInkMismatchRatio(pixelsByText.get(text), reference)).toBeLessThan(MAX_MISMATCH_RATIO);
  });

  test('does not match the same Arabic with its digits reversed', () => {
    const reference = drawReference('الإيجار 0051', 'rtl');

    expect(getInkMismatchRatio(pixelsByText.get('الإيجار 1500'), reference)).toBeGreaterThan(0.05);
  });

  test('keeps a 300-letter word inside the right margin', async () => {
    const word = 'W'.repeat(300);
    const property = { title: word.slice(0, 80), addressText: word.slice(0, 200) };
    const bytes = await renderComments([word], { property, hostName: word.slice(0, 60) });

    const canvas = await renderPdfPage(bytes, { scale: 1 });

    const marginBelowHeader = canvas.getContext('2d').getImageData(561, 60, 34, 780);
    expect(countInkPixels(marginBelowHeader)).toBe(0);
  });
});

describe('extracted text', () => {
  test.each([
    ['Cyrillic and emoji', 'Тихо 👍', 'Тихо 👍'],
    ['Chinese', '厨房', '厨房'],
    ['digits inside Arabic', 'الإيجار 1500', '1500'],
    ['a tab and a line break as spaces', 'left\tmiddle\nright', 'left middle right'],
    ['markup literally', '<b>Loft</b> & "garden" (1) \\ ->', '<b>Loft</b> & "garden" (1) \\ ->'],
  ])('contains %s', async (_, text, expectedText) => {
    const pdf = await readPdf(await renderComments([text]));

    expect(pdf.text).toContain(expectedText);
  });

  test('contains an accented name and a rent in rupees', async () => {
    const property = { rentAmount: 45000, currencyCode: 'INR' };

    const { text } = await readPdf(await renderComments([], { tenantName: 'Łucja Őri', property }));

    expect(text).toContain('Viewed by Łucja Őri');
    expect(text).toContain('₹45,000 / month');
  });

  test('contains every letter of a word that is longer than a line', async () => {
    const { text } = await readPdf(await renderComments(['q'.repeat(300)]));

    expect(text.match(/q/g)).toHaveLength(300);
  });
});

test('fits any Unicode string into the requested width', () => {
  const { createText } = createTypesetter();

  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (text) => {
      expect(createText(text, textStyles.body, { maxWidth: 140 }).width).toBeLessThanOrEqual(140);
    }),
  );
});
