import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../functions/domain/errors.js';
import { HOUR_MS } from '../../../functions/domain/time.js';
import { DELETED_PERSON_SUMMARY } from '../../../functions/domain/users.js';
import { buildReport, PROPERTY_SUMMARY } from '../../../tests/fixtures/reportContent.js';
import { createFakeLiveQuery } from '../../../tests/support/fakeServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { pressButton } from '../../../tests/support/screenSteps.js';
import { createReportFileService } from '../../services/reports/reportFiles.js';
import { ReportScreen } from './ReportScreen.js';

const PENDING_FIELDS = { state: 'pending', attemptCount: 0, pdfKey: null, summaryJson: null };

async function renderReport({
  reports = [buildReport()],
  viewing,
  userId = 'user-1',
  ...options
} = {}) {
  const reportsQuery = createFakeLiveQuery(reports, options.queryState);
  const screenshotsQuery = createFakeLiveQuery([]);
  const viewingQuery = createFakeLiveQuery({
    id: 'mews',
    hostId: 'host-1',
    status: 'ended',
    property: PROPERTY_SUMMARY,
    questions: [{ id: 'storage' }],
    startedAt: Date.now() - 2 * HOUR_MS,
    endedAt: Date.now() - HOUR_MS,
    ...viewing,
  });
  const adapters = {
    PdfView: ({ uri }) => <Text>{uri}</Text>,
    sharePdf: jest.fn(),
    savePdf: jest.fn(),
  };
  const documentCache = {
    getFileUri: options.getFileUri ?? (async (key) => `file:///${key.at(-1)}.pdf`),
    removeFile: async () => {},
  };
  const storage = { get: async () => null, set: async () => {} };
  const retryReport = jest.fn();

  const { navigation } = await renderScreen(ReportScreen, {
    params: { viewingId: 'mews' },
    user: { userId },
    routeNames: ['Thread', 'Report'],
    adapters,
    services: {
      reports: {
        observeReports: () => reportsQuery,
        observeViewingReports: () => reportsQuery,
        retryReport,
      },
      reportFiles: createReportFileService({ adapters, documentCache, storage, userId }),
      viewings: { observeViewing: () => viewingQuery },
      screenshots: { observeScreenshots: () => screenshotsQuery },
      outbox: createStore(() => ({ entries: [] })),
      composerDrafts: createStore(() => ({ drafts: {} })),
      uploadQueue: createStore(() => ({ uploads: {} })),
    },
  });
  const updateReport = (fields) =>
    act(async () => reportsQuery.setState({ data: [buildReport(fields)] }));
  return { navigation, adapters, retryReport, updateReport };
}

test('replaces the progress with the PDF when the report becomes ready', async () => {
  const { updateReport } = await renderReport({ reports: [buildReport(PENDING_FIELDS)] });
  expect(screen.getByLabelText('Step 1 of 3: Gathering the notes')).toBeOnTheScreen();

  await updateReport();

  expect(await screen.findByText('file:///1.pdf')).toBeOnTheScreen();
});

test('keeps the previous PDF on screen while the report is regenerated', async () => {
  const { updateReport } = await renderReport();

  await updateReport({ state: 'generating' });

  expect(screen.getByText('Updating')).toBeOnTheScreen();
  expect(screen.getByText('file:///1.pdf')).toBeOnTheScreen();
});

test('explains a failure and retries it', async () => {
  const failure = { ...PENDING_FIELDS, state: 'failed', failureCode: 'report-timed-out' };
  const { retryReport } = await renderReport({ reports: [buildReport(failure)] });

  await pressButton('Retry');

  expect(screen.getByText(/Making the PDF took too long/)).toBeOnTheScreen();
  expect(retryReport).toHaveBeenCalledWith('mews');
});

test('opens the PDF on Retry after its download failed', async () => {
  const getFileUri = jest.fn().mockRejectedValueOnce(new AppError('download-failed', 'HTTP 500'));
  await renderReport({ getFileUri: getFileUri.mockResolvedValue('file:///retried.pdf') });

  await pressButton('Retry');

  expect(await screen.findByText('file:///retried.pdf')).toBeOnTheScreen();
});

test('shares the PDF under a readable name', async () => {
  const { adapters } = await renderReport();

  await pressButton('Share');

  expect(adapters.sharePdf).toHaveBeenCalledWith({
    uri: 'file:///1.pdf',
    fileName: expect.stringMatching(
      /^Viewing report - Mews house with courtyard - 2027-01-1\d\.pdf$/,
    ),
  });
});

test.each([
  ['save-cancelled', /choose a folder and allow access/],
  ['save-refused', /couldn’t save to that folder/],
])('explains a download that ends in %s', async (code, expectedMessage) => {
  const { adapters } = await renderReport();
  adapters.savePdf.mockRejectedValue(new AppError(code, 'The directory picker failed'));

  await pressButton('Download');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  [23, 1],
  [25, 0],
])('%i hours after the end, has %i entry to edit answers', async (hours, expectedCount) => {
  await renderReport({ viewing: { endedAt: Date.now() - hours * HOUR_MS } });

  expect(screen.queryAllByText('Edit your answers')).toHaveLength(expectedCount);
});

test('opens the thread with the landlord', async () => {
  const { navigation } = await renderReport();

  await pressButton('Message Imogen');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: { propertyId: 'mews', landlordId: 'host-1', tenantId: 'user-1' },
  });
});

test('offers no message to a deleted landlord', async () => {
  await renderReport({ reports: [buildReport({ host: DELETED_PERSON_SUMMARY })] });

  expect(screen.queryByRole('button', { name: /^Message/ })).toBeNull();
});

test('tells a tenant who did not join why there is no report', async () => {
  await renderReport({ reports: [] });

  expect(screen.getByText('No report for this viewing')).toBeOnTheScreen();
});

test('keeps loading while only a cached list lacks the report', async () => {
  await renderReport({ reports: [], queryState: { isFromCache: true } });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test("leads the host to each tenant's report", async () => {
  const { navigation } = await renderReport({ userId: 'host-1' });

  await pressButton(/Anya Brandt/);

  expect(navigation.getCurrentRoute().params).toEqual({ viewingId: 'mews', tenantId: 'user-1' });
});
