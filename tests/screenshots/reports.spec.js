import sharp from 'sharp';
import { getSamplePhoto } from '../../dev/seed/artwork/sampleMedia.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { anonymizeReports } from '../../functions/src/account/anonymizeReports.js';
import { requestReportRegeneration } from '../../functions/src/reports/queueReports.js';
import { finishViewing } from '../../functions/src/viewings/endViewing.js';
import {
  addTenantNotes,
  createLiveViewing,
  endViewingAndWait,
  STORAGE_QUESTION,
} from '../fixtures/reports.js';
import { getButton, pressButton } from '../support/browser/buttons.js';
import { openLobby } from '../support/browser/calls.js';
import { captureScreen, captureWithText } from '../support/browser/captureScreen.js';
import { expect, test } from '../support/browser/test.js';
import { createTestUser } from '../support/users.js';

const LONG_TITLE =
  'A wonderfully bright Victorian maisonette with a roof terrace and a small garden';
const QUESTIONS = [
  STORAGE_QUESTION,
  { ...STORAGE_QUESTION, id: 'moveIn', text: 'Could you move in by 31 January?', order: 1 },
  { ...STORAGE_QUESTION, id: 'changes', text: 'What would you change?', type: 'text', order: 2 },
];
const COMMENTS = [
  { category: 'space', sentiment: 'positive', text: 'Room for a six-seat table' },
  { category: 'condition', sentiment: 'concern', text: 'Worktop is worn beside the sink' },
  { category: 'light', sentiment: 'positive', text: 'Bright even with the lamps off' },
  { category: 'noise', sentiment: 'concern', text: 'Some traffic in the front bedroom' },
  { category: 'amenities', sentiment: 'positive', text: 'Dishwasher and washer are included' },
];
const HOMES = [
  { home: 'mews', title: 'Mews house with courtyard', rentAmount: 1850, rating: 4 },
  {
    home: 'loft',
    title: 'Brick loft by the canal',
    rentAmount: 345,
    rentPeriod: 'week',
    rating: 3,
  },
  { home: 'cottage', title: 'Garden cottage', rentAmount: 1720, bathrooms: 2, rating: 5 },
  { home: 'townhouse', title: LONG_TITLE, rentAmount: 12500.5, bedrooms: 12 },
  { home: 'riverside', title: 'Riverside flat', rentAmount: 1400, currencyCode: 'EUR', rating: 2 },
];

async function createHomeViewing(server, index, options) {
  const { home, rating, ...propertyFields } = HOMES[index];
  const photos = await Promise.all(
    ['livingRoom', 'kitchen'].map(async (roomTag) => ({
      roomTag,
      bytes: await getSamplePhoto({ home, roomTag }),
    })),
  );
  const fixture = await createLiveViewing(server, {
    propertyFields: { ...propertyFields, photos },
    startsAt: Date.now() - 28 * MINUTE_MS,
    questions: index === 2 ? [STORAGE_QUESTION] : QUESTIONS,
    ...options,
  });
  await addTenantNotes(server, fixture, {
    comments: COMMENTS.slice(index),
    screenshots: [{ bytes: await sharp(photos[1].bytes).resize(540, 960).toBuffer() }],
    answers: { storage: index === 1 ? 'no' : 'yes', ...(index === 0 && { moveIn: 'yes' }) },
    feedback: rating && { rating },
  });
  return fixture;
}

async function createHomeReport(server, index, options) {
  const fixture = await createHomeViewing(server, index, options);
  return { ...fixture, report: await endViewingAndWait(server, fixture) };
}

function updateReport(server, reportId, fields) {
  return server.firestore.doc(`reports/${reportId}`).update(fields);
}

test('empty tab', async ({ server, openPhone }) => {
  const { page, setOnline } = await openPhone(await createTestUser(server, { role: 'tenant' }));
  await page.getByRole('tab', { name: 'Reports' }).click();
  await captureWithText(page, 'No reports yet', 'reports-empty');
  await setOnline(false);
  await captureWithText(page, 'You’re offline', 'reports-empty-offline');
});

test('tab and Compare', async ({ server, openPhone }) => {
  const { tenant, host } = await createHomeReport(server, 0);
  for (const index of [1, 2, 3, 4]) {
    const { reportId } = await createHomeReport(server, index, { tenant, host });
    const failure = index === 4 && { state: 'failed', pdfKey: null, summaryJson: null };
    await updateReport(server, reportId, {
      viewedAt: new Date(Date.now() - index * DAY_MS),
      endedAt: new Date(Date.now() - index * DAY_MS + 28 * MINUTE_MS),
      ...failure,
    });
  }
  const { page } = await openPhone(tenant);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await captureWithText(page, 'Lowest rent', 'reports-list');

  await pressButton(page, 'Compare');
  for (const name of [/Mews house/, /Brick loft/, /Garden cottage/]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'reports-selection');
  await pressButton(page, 'Compare 3 reports');
  await captureWithText(page, 'Rent per month', 'reports-compare');

  await pressButton(page, 'Add or remove reports');
  await page.getByRole('checkbox', { name: /Victorian/ }).click();
  await captureScreen(page, 'reports-compare-sheet');
  await pressButton(page, 'Compare 4 reports');
  await captureScreen(page, 'reports-compare-four');
  await captureScreen(page, 'reports-compare-scrolled', {
    beforeCapture: () => page.getByLabel(/Victorian.*move in/).scrollIntoViewIfNeeded(),
  });

  await pressButton(page, /Open the report for A wonderfully/);
  await captureWithText(page, 'Page 1 of', 'reports-long-title');
});

test("tenant's report", async ({ server, openPhone }) => {
  const { tenant, host, report } = await createHomeReport(server, 0);
  const phone = await openPhone(tenant);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Reports' }).click();
  await pressButton(page, /Mews house/);
  await captureWithText(page, 'Page 1 of', 'reports-ready');
  await pressButton(page, 'Next page');
  await captureScreen(page, 'reports-second-page', {
    beforeCapture: () => getButton(page, 'Next page').scrollIntoViewIfNeeded(),
  });

  await pressButton(page, 'Full screen');
  await captureScreen(page, 'reports-full-screen');
  await pressButton(page, 'Close');
  await pressButton(page, /Edit your answers/);
  await captureWithText(page, 'What would you change?', 'reports-edit-answers');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await pressButton(page, /Mews house/);

  await updateReport(server, report.id, {
    state: 'generating',
    dueAt: new Date(Date.now() + HOUR_MS),
  });
  await captureWithText(page, 'Adding the latest changes', 'reports-updating');
  const failure = { state: 'failed', failureCode: 'report-storage-unavailable', dueAt: null };
  await updateReport(server, report.id, failure);
  await captureWithText(page, 'We couldn’t update this report', 'reports-update-failed');
  await updateReport(server, report.id, { state: 'generating', pdfKey: null, summaryJson: null });
  await captureWithText(page, 'Preparing the report', 'reports-preparing');
  await updateReport(server, report.id, failure);
  await captureWithText(page, 'We couldn’t make this report', 'reports-failed');
  const pdfResponse = page.waitForResponse(/getMedia\?.*reports/);
  await pressButton(page, 'Retry');
  // `anonymizeReports` deletes the new PDF, so its download must have ended first.
  await (await pdfResponse).finished();

  await anonymizeReports(server, host.userId);
  await expect(page.getByRole('heading', { name: 'Deleted property' })).toBeVisible();
  await captureWithText(page, 'Page 1 of', 'reports-deleted-landlord');
});

test('report that was never opened, offline', async ({ server, openPhone }) => {
  const phone = await openPhone((await createHomeReport(server, 0)).tenant);
  await phone.page.getByRole('tab', { name: 'Reports' }).click();
  await expect(phone.page.getByRole('img', { name: 'Rated 4 out of 5' }).last()).toBeVisible();
  await phone.setOnline(false);
  await pressButton(phone.page, /Mews house/);
  await captureWithText(phone.page, 'We couldn’t open the PDF', 'reports-offline');
});

test("host's reports", async ({ server, openPhone }) => {
  const otherTenants = await Promise.all(
    ['Ben Okafor', 'Maximiliana Featherstonehaugh-Cholmondeley of Great Snoring'].map(
      (displayName) => createTestUser(server, { role: 'tenant', displayName }),
    ),
  );
  const { host, viewing } = await createHomeViewing(server, 0, { otherTenants });
  const phone = await openPhone(host);
  await openLobby(phone);
  await finishViewing(server, viewing.id);
  await pressButton(phone.page, /report/i);
  await captureWithText(phone.page, 'Reports by tenant', 'reports-host-list');
  await pressButton(phone.page, /Anya Brandt/);
  await captureWithText(phone.page, 'Page 1 of', 'reports-host-report');
});

test('Compare after one of its two reports has gone', async ({ server, openPhone }) => {
  const { tenant, host } = await createHomeReport(server, 0);
  const { reportId } = await createHomeReport(server, 1, { tenant, host });
  const { page } = await openPhone(tenant);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await pressButton(page, 'Compare');
  await page.getByRole('checkbox', { name: /Mews house/ }).click();
  await page.getByRole('checkbox', { name: /Brick loft/ }).click();
  await pressButton(page, 'Compare 2 reports');
  await server.firestore.doc(`reports/${reportId}`).delete();
  await captureWithText(page, 'Not enough to compare', 'reports-compare-too-few');
});

test('saved copy of a report that has changed', async ({
  server,
  openPhone,
  allowFailedRequests,
}) => {
  allowFailedRequests(/getMedia/);
  const { tenant, report } = await createHomeReport(server, 0);
  const { page } = await openPhone(tenant);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await pressButton(page, /Mews house/);
  await expect(page.getByText('Page 1 of')).toBeVisible();
  await page.route('**/getMedia**', (route) => route.abort());
  await requestReportRegeneration(server, report.id);
  await captureWithText(page, 'This is the copy saved on this phone', 'reports-saved-copy');

  await server.firestore.doc(`reports/${report.id}`).delete();
  await captureWithText(page, 'No report for this viewing', 'reports-missing');
});
