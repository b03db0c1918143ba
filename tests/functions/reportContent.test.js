import { expect, test } from '@jest/globals';
import { getPropertyPrefix } from '../../functions/domain/storageKeys.js';
import { DELETED_PERSON_SUMMARY } from '../../functions/domain/users.js';
import { removeStoredFiles } from '../../functions/src/media/storedFiles.js';
import { runReport } from '../../functions/src/reports/runReport.js';
import { finishViewing } from '../../functions/src/viewings/endViewing.js';
import { createImageBytes } from '../fixtures/media.js';
import { createComment, createFeedback } from '../fixtures/notes.js';
import {
  addTenantNotes,
  createLiveViewing,
  getReport,
  readReportPdf,
} from '../fixtures/reports.js';
import { createTestContext } from '../support/context.js';
import { createTestUser } from '../support/users.js';

const context = createTestContext({ isIsolated: true });

function addNotes({ viewing }, author, text) {
  const notes = {
    comments: [{ text }],
    screenshots: [{}],
    answers: { storage: 'yes' },
    feedback: { note: text },
  };
  return addTenantNotes(context, { viewing, tenant: author }, notes);
}

async function generateReport({ viewing, reportId }) {
  await finishViewing(context, viewing.id);
  await runReport(context, reportId);
}

test("summarises the tenant's notes on the report", async () => {
  const fixture = await createLiveViewing(context);
  await addNotes(fixture, fixture.tenant, 'Damp wall');

  await generateReport(fixture);

  expect((await getReport(context, fixture.reportId)).summaryJson).toMatchObject({
    rating: 4,
    avgRating: 4,
    positives: 0,
    concerns: 1,
    screenshotCount: 1,
    answers: [{ text: 'Is there enough storage for you?', type: 'yesno', value: 'yes' }],
  });
});

test('prints nothing of another tenant', async () => {
  const otherTenant = await createTestUser(context, {
    role: 'tenant',
    displayName: 'Rival Renter',
  });
  const fixture = await createLiveViewing(context, { otherTenants: [otherTenant] });
  await addNotes(fixture, otherTenant, 'Rival remark');

  await generateReport(fixture);

  const { text } = await readReportPdf(context, fixture.reportId);
  expect(text).not.toContain('Rival');
  expect(text).toMatch(/Not rated.*No screenshots.*Not answered/);
});

test("omits the host's notes for a tenant who was removed from the viewing", async () => {
  const fixture = await createLiveViewing(context);
  const { viewing, host } = fixture;
  await context.firestore.doc(`viewings/${viewing.id}`).update({ participantIds: [host.userId] });
  await createComment(context, { viewingId: viewing.id, authorId: host.userId, text: 'Door code' });

  await generateReport(fixture);

  const { text } = await readReportPdf(context, fixture.reportId);
  expect(text).not.toContain('Door code');
  expect(text).toContain('The landlord’s notes are left out');
});

test("averages the tenant's ratings of this property only", async () => {
  const fixture = await createLiveViewing(context);
  const fields = { tenantId: fixture.tenant.userId, propertyId: fixture.property.id };
  await createFeedback(context, { ...fields, viewingId: 'first', rating: 4 });
  await createFeedback(context, { ...fields, viewingId: 'second', rating: 5 });
  await createFeedback(context, { ...fields, viewingId: fixture.viewing.id, rating: 4 });
  await createFeedback(context, { ...fields, viewingId: 'loft', propertyId: 'loft', rating: 1 });

  await generateReport(fixture);

  const { text } = await readReportPdf(context, fixture.reportId);
  expect(text).toContain('4/5 Average 4.3 from 3 viewings');
});

test('prints the rent and photos of the viewing after the listing has changed', async () => {
  const photos = [{ bytes: await createImageBytes({ width: 333, height: 222 }) }];
  const fixture = await createLiveViewing(context, {
    propertyFields: { rentAmount: 1850, photos },
  });
  const { id: propertyId, ownerId } = fixture.property;
  await finishViewing(context, fixture.viewing.id);
  await context.firestore.doc(`properties/${propertyId}`).update({ rentAmount: 2400 });
  await removeStoredFiles(context, getPropertyPrefix({ ownerId, propertyId }));

  await runReport(context, fixture.reportId);

  const { text, images } = await readReportPdf(context, fixture.reportId);
  expect(text).toContain('£1,850 / month');
  expect(images).toEqual([{ width: 333, height: 222 }]);
});

test('omits a deleted landlord even while their documents and files remain', async () => {
  const fixture = await createLiveViewing(context);
  await addNotes(fixture, fixture.host, 'Landlord remark');
  await finishViewing(context, fixture.viewing.id);
  await context.firestore
    .doc(`reports/${fixture.reportId}`)
    .update({ host: DELETED_PERSON_SUMMARY });

  await runReport(context, fixture.reportId);

  const { text, images } = await readReportPdf(context, fixture.reportId);
  expect(text).toContain('Landlord Deleted user');
  expect(text).not.toMatch(/Imogen|Landlord remark/);
  expect(images).toEqual([]);
});
