import { expect, test } from '@jest/globals';
import { recoverReport } from '../../functions/src/reports/recoverReports.js';
import { createImageBytes, storeFile } from '../fixtures/media.js';
import { createScreenshot } from '../fixtures/notes.js';
import {
  addTenantNotes,
  createLiveViewing,
  endViewingAndWait,
  readReportPdf,
  waitForReadyReport,
} from '../fixtures/reports.js';
import { createTestContext } from '../support/context.js';

const context = createTestContext();

test('regenerates the PDF when an answer is edited after the end', async () => {
  const fixture = await createLiveViewing(context);
  const { pdfKey } = await endViewingAndWait(context, fixture);

  await addTenantNotes(context, fixture, { answers: { storage: 'no' } });

  await waitForReadyReport(context, fixture.reportId, pdfKey);
  expect((await readReportPdf(context, fixture.reportId)).text).toContain('for you? No From');
});

test.each(['tenant', 'host'])(
  "adds the %s's screenshot that was uploading at End",
  async (role) => {
    const fixture = await createLiveViewing(context, {
      propertyFields: { photos: [{}] },
      listingPhotos: [],
    });
    const authorId = fixture[role].userId;
    const { storageKey } = await createScreenshot(context, {
      viewingId: fixture.viewing.id,
      authorId,
    });
    const { pdfKey } = await endViewingAndWait(context, fixture);

    await storeFile(context, {
      storageKey,
      bytes: await createImageBytes({ width: 90, height: 160 }),
    });

    await waitForReadyReport(context, fixture.reportId, pdfKey);
    const { images } = await readReportPdf(context, fixture.reportId);
    expect(images).toContainEqual({ width: 90, height: 160 });
  },
);

test('generates the report again after the sweep finds a crashed run', async () => {
  const fixture = await createLiveViewing(context);
  const { pdfKey } = await endViewingAndWait(context, fixture);
  await context.firestore
    .doc(`reports/${fixture.reportId}`)
    .update({ state: 'generating', dueAt: new Date(0) });

  await recoverReport(context, fixture.reportId);

  expect((await waitForReadyReport(context, fixture.reportId, pdfKey)).attemptCount).toBe(2);
});
