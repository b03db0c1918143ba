import { beforeAll, describe, expect, jest, test } from '@jest/globals';
import { createImageBytes } from '../../../../tests/fixtures/media.js';
import { readPdf, renderPdfPage } from '../../../../tests/fixtures/pdf.js';
import {
  buildAnswer,
  buildComment,
  buildReportContent,
} from '../../../../tests/fixtures/reportContent.js';
import { countInkPixels } from '../../../../tests/fixtures/textPixels.js';
import { renderReport } from './renderReport.js';

jest.setTimeout(60_000);

const KITCHEN_CAPTURE = { storageKey: 'capture', roomTag: 'kitchen', videoOffsetSec: 395 };
const LISTING_PHOTOS = [
  { storageKey: 'kitchen', roomTag: 'kitchen' },
  { storageKey: 'garden', roomTag: 'garden' },
];

const imageBytes = new Map([
  ['cover', await createImageBytes({ width: 300, height: 200, color: '#FF0000' })],
  ['overBudget', null],
  ['kitchen', await createImageBytes({ width: 330, height: 220 })],
  ['capture', await createImageBytes({ width: 90, height: 160 })],
]);

async function readReport(fields) {
  return readPdf(await renderReport(buildReportContent(fields), imageBytes));
}

describe('overview', () => {
  test('lists the facts of the property', async () => {
    const { text } = await readReport();

    expect(text).toContain('Rent £1,850 / month Bedrooms 2 Bathrooms 1 Landlord Imogen Hale');
  });

  test('dates the viewing in its own time zone', async () => {
    const { text } = await readReport({ timeZone: 'Pacific/Auckland' });

    expect(text).toContain('Viewed by Anya Brandt on 15 January 2027');
  });

  test.each([
    [
      'a dated average when the tenant rated other viewings',
      { rating: 4, avgRating: 4.3, ratingCount: 3 },
      '4/5 Average 4.3 from 3 viewings As of 14 January 2027 Rent',
    ],
    [
      'the average of another viewing when this one is not rated',
      { rating: null, avgRating: 5, ratingCount: 1 },
      'Not rated Average 5.0 from 1 viewing',
    ],
    ['no average of this rating alone', { rating: 4, avgRating: 4, ratingCount: 1 }, '4/5 Rent'],
  ])('prints %s', async (_, fields, expectedText) => {
    const { text } = await readReport(fields);

    expect(text).toContain(expectedText);
  });

  test('prints the note of the rating', async () => {
    const { text } = await readReport({ rating: 4, ratingNote: 'Lovely light' });

    expect(text).toContain('Overall impression Lovely light');
  });

  test('draws the first photo', async () => {
    const content = buildReportContent({ property: { coverKey: 'cover' } });

    const canvas = await renderPdfPage(await renderReport(content, imageBytes), { scale: 1 });

    const [red, green] = canvas.getContext('2d').getImageData(180, 220, 1, 1).data;
    expect(red).toBeGreaterThan(250);
    expect(green).toBeLessThan(5);
  });

  test('explains each empty section on a single page', async () => {
    const { text, pages } = await readReport();

    expect(pages).toHaveLength(1);
    expect(text).toMatch(/Not rated.*No comments were added.*No screenshots were taken/);
  });
});

describe('comments and answers', () => {
  test('groups comments by category with their counts, sentiments and times', async () => {
    const { text } = await readReport({
      comments: [
        buildComment({ category: 'noise', text: 'Traffic', videoOffsetSec: 5 }),
        buildComment({ category: 'light', sentiment: 'positive', text: 'Bright' }),
        buildComment({ category: 'noise', sentiment: 'neutral', text: 'Bells' }),
      ],
    });

    expect(text).toContain(
      '1 positive · 1 concern Video time ' +
        'Light Positive Bright 07:52 Noise Concern Traffic 00:05 Neutral Bells 07:52',
    );
  });

  test.each([
    ['yesno', 'no', 'No'],
    ['scale', '4', '4 out of 5'],
    ['choice', 'In March', 'In March'],
    ['text', null, 'Not answered'],
  ])('prints the %s answer %p as %p', async (type, value, expectedText) => {
    const { text } = await readReport({ answers: [buildAnswer({ text: 'Well?', type, value })] });

    expect(text).toContain(`Well? ${expectedText} From the landlord`);
  });

  test("keeps the landlord's notes in their own section and out of the counts", async () => {
    const { text } = await readReport({
      comments: [buildComment({ sentiment: 'positive' })],
      hostComments: [buildComment({ text: 'Boiler is due a service' })],
      hostScreenshots: [KITCHEN_CAPTURE],
    });

    expect(text).toMatch(
      /0 concerns.*From the landlord.*Boiler is due a service.*Kitchen at 06:35/,
    );
  });
});

describe('rooms', () => {
  test("puts the listing's photo beside the capture of the same room", async () => {
    const pdf = await readReport({ listingPhotos: LISTING_PHOTOS, screenshots: [KITCHEN_CAPTURE] });

    const findItem = (text) => pdf.pages[0].textItems.find((item) => item.text === text);
    expect(pdf.images.map(({ width }) => width)).toEqual([330, 90]);
    expect(findItem('Capture at 06:35').y).toBe(findItem('Listing photo').y);
  });

  test("fills the content width with a listing's photo and two portrait captures", async () => {
    const screenshots = [KITCHEN_CAPTURE, KITCHEN_CAPTURE];
    const content = buildReportContent({ listingPhotos: LISTING_PHOTOS, screenshots });
    const bytes = await renderReport(content, imageBytes);
    const { textItems } = (await readPdf(bytes)).pages[0];
    const captionY = textItems.find(({ text }) => text === 'Listing photo').y;

    const canvas = await renderPdfPage(bytes, { scale: 1 });

    const rightEdge = canvas.getContext('2d').getImageData(557, captionY - 100, 1, 1);
    expect(countInkPixels(rightEdge)).toBe(1);
  });

  test('names the listed rooms that were not shown', async () => {
    const { text } = await readReport({ listingPhotos: LISTING_PHOTOS, shownRooms: ['kitchen'] });

    expect(text).toContain('In the listing, but not shown Garden Captures');
  });

  test('counts a captured room as shown', async () => {
    const { text } = await readReport({
      listingPhotos: LISTING_PHOTOS,
      shownRooms: ['garden'],
      screenshots: [KITCHEN_CAPTURE],
    });

    expect(text).not.toContain('In the listing, but');
  });

  test('does not claim that rooms were skipped when the host marked none', async () => {
    const { text } = await readReport({ listingPhotos: LISTING_PHOTOS });

    expect(text).toContain('not marked as shown Kitchen, Garden. No room was marked');
  });

  test('prints a capture without a tag', async () => {
    const { text } = await readReport({ screenshots: [{ ...KITCHEN_CAPTURE, roomTag: null }] });

    expect(text).toContain('No room tag 1 capture Capture at 06:35');
  });

  test('marks a capture that exceeds the size budget', async () => {
    const { text } = await readReport({
      screenshots: [{ ...KITCHEN_CAPTURE, storageKey: 'overBudget' }],
    });

    expect(text).toContain('Left out to limit file size');
  });

  test('marks a capture whose file has not arrived', async () => {
    const { text } = await readReport({
      screenshots: [{ ...KITCHEN_CAPTURE, storageKey: 'late' }],
    });

    expect(text).toContain('Not uploaded yet Capture at 06:35');
  });
});

describe('page breaks', () => {
  let pages;

  beforeAll(async () => {
    const comments = Array.from({ length: 25 }, (_, index) =>
      buildComment({ text: `START ${'damp wall '.repeat(index * 2)}END` }),
    );
    ({ pages } = await readReport({ comments, screenshots: Array(30).fill(KITCHEN_CAPTURE) }));
  });

  test('numbers every page', () => {
    const pageNumbers = pages.map(({ text }) => text.match(/Page \d+ of \d+/)[0]);

    expect(pageNumbers).toEqual([1, 2, 3, 4, 5, 6].map((number) => `Page ${number} of 6`));
  });

  test('never splits a comment', () => {
    const countMatches = (pattern) => pages.map(({ text }) => text.match(pattern)?.length);

    expect(countMatches(/END/g)).toEqual(countMatches(/START/g));
  });

  test('repeats the category above comments that continue', () => {
    expect(pages[1].text).toContain('Comments by category Condition, continued');
  });

  test.each([
    ['comment', { comments: [buildComment({ text: '﷽'.repeat(500) })] }],
    ['title and address', { property: { title: '﷽'.repeat(80), addressText: '﷽'.repeat(200) } }],
  ])('keeps the widest possible %s above the footer', async (_, fields) => {
    const pdf = await readReport(fields);

    const baselines = pdf.pages.flatMap(({ textItems }) => textItems.map(({ y }) => y));
    expect(Math.max(...baselines)).toBeLessThan(820);
  });
});
