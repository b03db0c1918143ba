import { createImageBytes } from '../fixtures/media.js';
import { addTenantNotes, createLiveViewing, createReadyReport } from '../fixtures/reports.js';
import { endViewing, joinCall, paintCamera } from '../support/browser/calls.js';
import { downloadPdf } from '../support/browser/reportSteps.js';
import { expect, test } from '../support/browser/test.js';

// A trigger for seeded notes can arrive after End, and replace the PDF during its download.
test.beforeEach(({ allowFailedRequests }) => allowFailedRequests(/404.*\/reports\/\d/));

async function openReport(page) {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page
    .getByRole('button', { name: /Mews house.*\/ month/ })
    .last()
    .click();
}

function getRenderedPdfPage(page) {
  return page.locator('[aria-label="PDF page 1"][aria-busy="false"]');
}

test(
  'ending a viewing gives the tenant a PDF of their notes',
  { tag: '@acceptance-8' },
  async ({ server, openPhone }) => {
    const fixture = await createLiveViewing(server);
    await addTenantNotes(server, fixture, {
      comments: [
        { text: 'Worktop is worn' },
        { category: 'light', sentiment: 'positive', text: 'Very bright' },
      ],
      screenshots: [
        { roomTag: 'kitchen', bytes: await createImageBytes({ width: 360, height: 640 }) },
      ],
      answers: { storage: 'yes' },
      feedback: { rating: 4 },
    });
    const [host, tenant] = await Promise.all(
      [fixture.host, fixture.tenant].map((user) => openPhone(user, { preparePage: paintCamera })),
    );
    await Promise.all([joinCall(host), joinCall(tenant)]);

    await endViewing(host.page);

    await expect(tenant.page.getByText('Ready', { exact: true })).toBeVisible();
    await expect(getRenderedPdfPage(tenant.page)).toBeVisible();
    const { text, images, fileName } = await downloadPdf(tenant.page);
    expect(fileName).toMatch(/^Viewing report - Mews house with courtyard - [\d-]{10}\.pdf$/);
    expect(text).toContain('4/5');
    expect(text).toContain('Condition Concern Worktop is worn');
    expect(text).toContain('Light Positive Very bright');
    expect(text).toContain('Kitchen 1 capture');
    expect(text).toContain('Is there enough storage for you? Yes');
    expect(images).toContainEqual({ width: 360, height: 640 });

    await host.page.getByRole('button', { name: /^Anya Brandt Rated 4 out of 5/ }).click();
    await expect(getRenderedPdfPage(host.page)).toBeVisible();
  },
);

test(
  'Compare shows the rent, average rating and concerns of two reports',
  { tag: '@acceptance-9' },
  async ({ server, openPhone }) => {
    const { tenant, host } = await createReadyReport(server, {
      propertyFields: { title: 'Mews house', rentAmount: 1850 },
      notes: { comments: [{ sentiment: 'concern' }], feedback: { rating: 4 } },
    });
    await createReadyReport(server, {
      tenant,
      host,
      propertyFields: { title: 'Brick loft', rentAmount: 1495 },
      notes: { comments: Array(3).fill({ sentiment: 'concern' }), feedback: { rating: 3 } },
    });
    const { page } = await openPhone(tenant);

    await page.getByRole('tab', { name: 'Reports' }).click();
    await page.getByRole('button', { name: 'Compare', exact: true }).click();
    await page.getByRole('checkbox', { name: /Mews house/ }).click();
    await page.getByRole('checkbox', { name: /Brick loft/ }).click();
    await page.getByRole('button', { name: 'Compare 2 reports' }).click();

    await expect(page.getByLabel('Mews house, Rent per month')).toContainText('£1,850');
    await expect(page.getByLabel('Brick loft, Rent per month')).toContainText('£1,495');
    await expect(page.getByLabel('Mews house, Your average rating')).toContainText('4.0');
    await expect(page.getByLabel('Brick loft, Your average rating')).toContainText('3.0');
    await expect(page.getByLabel('Mews house, Concerns')).toContainText('1');
    await expect(page.getByLabel('Brick loft, Concerns')).toContainText('3');
  },
);

test('editing an answer from the report updates the PDF', async ({ server, openPhone }) => {
  const { tenant } = await createReadyReport(server, { notes: { answers: { storage: 'yes' } } });
  const { page } = await openPhone(tenant);
  await openReport(page);

  await page.getByRole('button', { name: /Edit your answers/ }).click();
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(async () => (await downloadPdf(page)).text)
    .toContain('Is there enough storage for you? No');
});

test('an opened report is readable after a restart without a network', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await createReadyReport(server)).tenant);
  await openReport(phone.page);
  await expect(getRenderedPdfPage(phone.page)).toBeVisible();

  await phone.setOnline(false);
  await phone.restart();
  await openReport(phone.page);

  await expect(getRenderedPdfPage(phone.page)).toBeVisible();
});
