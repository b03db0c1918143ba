import { readFile } from 'node:fs/promises';
import { expect, test } from '@jest/globals';
import { anonymizeReports } from '../../functions/src/account/anonymizeReports.js';
import { requestReportRegeneration } from '../../functions/src/reports/queueReports.js';
import { readPdf } from '../fixtures/pdf.js';
import { createReadyReport, waitForReadyReport } from '../fixtures/reports.js';
import { createTestContext } from '../support/context.js';
import { startTestDevice } from '../support/devices.js';
import { createTestUser } from '../support/users.js';
import { waitForQueryData } from '../support/waitUntil.js';

const context = createTestContext();

async function readDeviceFile({ uri }) {
  return readPdf(await readFile(new URL(uri)));
}

test("opens a tenant's report from the host's list", async () => {
  const { host, viewing } = await createReadyReport(context);
  const { reports, reportFiles } = (await startTestDevice(host)).services;

  const [report] = await waitForQueryData(reports.observeViewingReports(viewing.id));

  const { text } = await readDeviceFile(await reportFiles.openPdf(report));
  expect(text).toContain('Viewed by Anya Brandt');
});

test('denies the PDF to another tenant of the viewing', async () => {
  const otherTenant = await createTestUser(context, { role: 'tenant' });
  const { report } = await createReadyReport(context, { otherTenants: [otherTenant] });
  const { reportFiles } = (await startTestDevice(otherTenant)).services;

  await expect(reportFiles.openPdf(report)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('opens the last opened PDF after an offline restart, although a newer one exists', async () => {
  const { tenant, report } = await createReadyReport(context);
  const device = await startTestDevice(tenant);
  await device.services.reportFiles.openPdf(report);
  await requestReportRegeneration(context, report.id);
  const newerReport = await waitForReadyReport(context, report.id, report.pdfKey);

  await device.restart({ isOnline: false });

  const file = await device.services.reportFiles.openPdf(newerReport);
  expect(file.pdfKey).toBe(report.pdfKey);
  expect((await readDeviceFile(file)).text).toContain('Viewed by Anya Brandt');
});

test("does not fall back to a PDF from before the landlord's deletion", async () => {
  const { host, tenant, report } = await createReadyReport(context);
  const device = await startTestDevice(tenant);
  await device.services.reportFiles.openPdf(report);
  await anonymizeReports(context, host.userId);
  const anonymizedReport = await waitForReadyReport(context, report.id, report.pdfKey);

  await device.restart({ isOnline: false });

  await expect(device.services.reportFiles.openPdf(anonymizedReport)).rejects.toMatchObject({
    code: 'network',
  });
});

test('removes the previous PDF from the device once its successor is opened', async () => {
  const { tenant, report } = await createReadyReport(context);
  const { reportFiles } = (await startTestDevice(tenant)).services;
  const previousFile = await reportFiles.openPdf(report);
  await requestReportRegeneration(context, report.id);

  await reportFiles.openPdf(await waitForReadyReport(context, report.id, report.pdfKey));

  await expect(readDeviceFile(previousFile)).rejects.toMatchObject({ code: 'ENOENT' });
});
