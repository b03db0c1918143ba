import { beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { logger } from 'firebase-functions';
import { DELETED_PERSON_SUMMARY } from '../../functions/domain/users.js';
import { consumeRateLimit } from '../../functions/src/core/rateLimit.js';
import { requestReportRegeneration } from '../../functions/src/reports/queueReports.js';
import { recoverReports } from '../../functions/src/reports/recoverReports.js';
import {
  regenerateAfterAnswer,
  REGENERATION_RATE_LIMIT,
} from '../../functions/src/reports/regenerateAfterAnswer.js';
import { RUN_TIMEOUT_MS, startRun } from '../../functions/src/reports/reportRuns.js';
import { runReport } from '../../functions/src/reports/runReport.js';
import { finishViewing } from '../../functions/src/viewings/endViewing.js';
import { createAnswer } from '../fixtures/notes.js';
import { createLiveViewing, getReport, readReportPdf } from '../fixtures/reports.js';
import { createTestContext } from '../support/context.js';
import { callHandler } from '../support/handlers.js';
import { createTestUser } from '../support/users.js';

const context = createTestContext({ isIsolated: true });
let host, tenant, otherTenant, viewing, reportId;

beforeAll(async () => {
  // These tests cause failures, which each attempt logs.
  jest.spyOn(logger, 'error').mockImplementation(() => {});
  host = await createTestUser(context, { role: 'landlord' });
  otherTenant = await createTestUser(context, { role: 'tenant' });
});

beforeEach(async () => {
  context.setNow(Date.now());
  const options = { host, otherTenants: [otherTenant], propertyFields: { photoCount: 1 } };
  ({ tenant, viewing, reportId } = await createLiveViewing(context, options));
  await finishViewing(context, viewing.id);
});

/** A context whose object store runs `callback` just before it stores the PDF. */
function interceptPut(callback) {
  const put = (...parameters) => callback().then(() => context.objectStore.put(...parameters));
  return { ...context, objectStore: { ...context.objectStore, put } };
}

async function failAttempts(attemptCount) {
  const failingContext = interceptPut(() => Promise.reject(new Error('Store is unavailable')));
  for (let index = 0; index < attemptCount; index += 1) {
    context.setNow((await getReport(context, reportId)).dueAt);
    await runReport(failingContext, reportId);
  }
}

function listPdfKeys() {
  return context.objectStore.listKeys(`users/${tenant.userId}/viewings/${viewing.id}/reports/`);
}

test('is generating during the run and ready afterwards', async () => {
  const states = [];
  const recordState = async () => states.push((await getReport(context, reportId)).state);

  await runReport(interceptPut(recordState), reportId);
  await recordState();

  expect(states).toEqual(['generating', 'ready']);
});

test('runs once when its trigger is delivered twice', async () => {
  await runReport(
    interceptPut(() => runReport(context, reportId)),
    reportId,
  );

  expect(await getReport(context, reportId)).toMatchObject({ state: 'ready', runNumber: 1 });
});

test('does not retry before the delay has passed', async () => {
  await failAttempts(1);

  await runReport(context, reportId);

  expect(await getReport(context, reportId)).toMatchObject({ state: 'pending', attemptCount: 1 });
});

test('becomes ready when the third retry succeeds', async () => {
  await failAttempts(3);
  context.setNow(context.getNow() + 9000);

  await runReport(context, reportId);

  expect((await getReport(context, reportId)).state).toBe('ready');
});

test('fails with its cause after three retries', async () => {
  await failAttempts(4);

  expect(await getReport(context, reportId)).toMatchObject({
    state: 'failed',
    failureCode: 'report-storage-unavailable',
    dueAt: null,
  });
});

test("generates another tenant's report although this one failed", async () => {
  const otherReportId = `${viewing.id}_${otherTenant.userId}`;
  await failAttempts(4);

  await runReport(context, otherReportId);

  expect((await getReport(context, otherReportId)).state).toBe('ready');
});

test('gets a new set of attempts from Retry', async () => {
  await failAttempts(4);

  await callHandler(context, tenant, 'retryReport', { reportId });

  expect(await getReport(context, reportId)).toMatchObject({ state: 'pending', attemptCount: 0 });
});

test('ignores Retry when it is ready', async () => {
  await runReport(context, reportId);

  await callHandler(context, host, 'retryReport', { reportId });

  expect((await getReport(context, reportId)).state).toBe('ready');
});

test('denies Retry to another tenant', async () => {
  await expect(
    callHandler(context, otherTenant, 'retryReport', { reportId }),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each([
  [RUN_TIMEOUT_MS - 1, 'generating'],
  [RUN_TIMEOUT_MS + 1, 'pending'],
])('is swept %i ms after an unfinished run started, and is then %s', async (elapsedMs, state) => {
  await startRun(context, reportId);
  context.setNow(context.getNow() + elapsedMs);

  await recoverReports(context);

  expect((await getReport(context, reportId)).state).toBe(state);
});

test('fails when its last attempt crashes', async () => {
  await failAttempts(3);
  context.setNow(context.getNow() + 9000);
  await startRun(context, reportId);
  context.setNow(context.getNow() + RUN_TIMEOUT_MS + 1);

  await recoverReports(context);

  expect((await getReport(context, reportId)).failureCode).toBe('report-timed-out');
});

test('keeps the previous PDF when regeneration fails', async () => {
  await runReport(context, reportId);
  await requestReportRegeneration(context, reportId);

  await failAttempts(4);

  expect((await readReportPdf(context, reportId)).text).toContain('Viewed by Anya Brandt');
});

test('removes the previous PDF once its successor is ready', async () => {
  await runReport(context, reportId);
  await requestReportRegeneration(context, reportId);

  await runReport(context, reportId);

  expect(await listPdfKeys()).toEqual([expect.stringMatching(/reports\/2$/)]);
});

test('keeps the newer PDF when an older run finishes last', async () => {
  const slowContext = interceptPut(async () => {
    const fields = { viewingId: viewing.id, tenantId: tenant.userId, questionId: 'storage' };
    await createAnswer(context, { ...fields, value: 'no' });
    await requestReportRegeneration(context, reportId);
    await runReport(context, reportId);
  });

  await runReport(slowContext, reportId);

  expect((await readReportPdf(context, reportId)).text).toContain('storage for you? No From');
  expect(await listPdfKeys()).toHaveLength(1);
});

test('discards the PDF of a run during which the landlord was deleted', async () => {
  const reference = context.firestore.doc(`reports/${reportId}`);

  await runReport(
    interceptPut(() => reference.update({ host: DELETED_PERSON_SUMMARY })),
    reportId,
  );

  expect(await getReport(context, reportId)).toMatchObject({
    host: DELETED_PERSON_SUMMARY,
    pdfKey: null,
  });
  expect(await listPdfKeys()).toEqual([]);
});

test('discards the PDF of a run during which the report was deleted', async () => {
  await runReport(
    interceptPut(() => context.firestore.doc(`reports/${reportId}`).delete()),
    reportId,
  );

  expect(await getReport(context, reportId)).toBeNull();
  expect(await listPdfKeys()).toEqual([]);
});

test('is removed instead of generated when its tenant has requested deletion', async () => {
  await context.firestore.doc(`users/${tenant.userId}`).set({ deletionRequestedAt: new Date() });

  await runReport(context, reportId);

  expect(await getReport(context, reportId)).toBeNull();
});

test('defers an edit over the rate limit to the end of the window', async () => {
  await runReport(context, reportId);
  const counter = { userId: tenant.userId, name: 'regenerateReport', ...REGENERATION_RATE_LIMIT };
  await consumeRateLimit(context, { ...counter, count: counter.maxCount });
  const answer = { viewingId: viewing.id, tenantId: tenant.userId, value: 'no' };

  await regenerateAfterAnswer.execute({ context, before: null, after: answer });

  expect((await getReport(context, reportId)).dueAt).toBe(context.getNow() + 60_000);
});
