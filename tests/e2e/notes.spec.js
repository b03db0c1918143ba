import { listRecords } from '../../functions/src/core/documents.js';
import { finishViewing } from '../../functions/src/viewings/endViewing.js';
import { createCallViewing } from '../fixtures/call.js';
import { addTenantNotes, createLiveViewing } from '../fixtures/reports.js';
import { joinCall, paintCamera, waitForVideo } from '../support/browser/calls.js';
import { COMMIT_REQUESTS, openPanel, postComment } from '../support/browser/noteSteps.js';
import { expect, test } from '../support/browser/test.js';

const COMMENT_TEXT = 'Some traffic in the front bedroom';
const CAPTURE_LABEL = /^Screenshot at \d\d:\d\d, Kitchen$/;

async function joinPhone(openPhone, user) {
  const phone = await openPhone(user, { preparePage: paintCamera });
  await joinCall(phone);
  return phone;
}

async function joinHostAndTenant(server, openPhone) {
  const { host, tenants } = await createCallViewing(server);
  return Promise.all([host, ...tenants].map((user) => joinPhone(openPhone, user)));
}

async function postCommentOffline(server, openPhone) {
  const { tenants, viewing } = await createCallViewing(server);
  const phone = await joinPhone(openPhone, tenants[0]);
  await openPanel(phone.page);
  await phone.setOnline(false);
  await postComment(phone.page, COMMENT_TEXT);
  return { phone, viewing };
}

async function openCaptureList(page) {
  await openPanel(page);
  await page.getByRole('tab', { name: 'Captures' }).click();
}

async function openStoredScreenshot(server, openPhone) {
  const fixture = await createLiveViewing(server);
  await addTenantNotes(server, fixture, { screenshots: [{ roomTag: 'kitchen' }] });
  const { page } = await joinPhone(openPhone, fixture.tenant);
  await openCaptureList(page);
  await page.getByRole('button', { name: CAPTURE_LABEL }).click();
  return page;
}

// The `call` benchmark measures the delay; a limit of 2 s here would fail on a busy machine.
test(
  'a concern appears on both phones with its category',
  { tag: '@acceptance-6' },
  async ({ server, openPhone }) => {
    const [host, tenant] = await joinHostAndTenant(server, openPhone);
    await openPanel(tenant.page);

    await postComment(tenant.page, COMMENT_TEXT, { category: 'Noise', sentiment: 'Concern' });

    const commentLists = {
      host: host.page.getByLabel('Latest comments'),
      tenant: tenant.page.getByLabel('Comments', { exact: true }),
    };
    for (const [role, list] of Object.entries(commentLists)) {
      await test.step(`the ${role} sees the concern`, async () => {
        await expect(list.getByText(COMMENT_TEXT)).toBeVisible();
        await expect(list.getByRole('img', { name: 'Concern: Noise' })).toHaveText(/Noise/);
      });
    }
  },
);

test(
  'a screenshot tagged Kitchen appears in the capture list',
  { tag: '@acceptance-7' },
  async ({ server, openPhone }) => {
    const [, { page }] = await joinHostAndTenant(server, openPhone);
    await waitForVideo(page, 'Imogen’s camera');

    await page.getByRole('button', { name: 'Screenshot' }).click();
    await page.getByRole('radio', { name: 'Kitchen' }).click();
    await openCaptureList(page);

    const image = page.getByRole('button', { name: CAPTURE_LABEL }).locator('img').last();
    await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  },
);

test('an enlarged screenshot is saved to Photos', async ({ server, openPhone }) => {
  const page = await openStoredScreenshot(server, openPhone);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Save to Photos' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Porchlight screenshot.jpg');
});

test('an enlarged screenshot is deleted', async ({ server, openPhone }) => {
  const page = await openStoredScreenshot(server, openPhone);

  await page.getByRole('button', { name: 'Delete screenshot' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No screenshots yet')).toBeVisible();
});

test(
  'a comment posted offline shows Sending and is sent on reconnection',
  { tag: '@acceptance-10' },
  async ({ server, openPhone }) => {
    const { phone, viewing } = await postCommentOffline(server, openPhone);
    await expect(phone.page.getByText('Sending…')).toBeVisible();

    await phone.setOnline(true);

    const comments = server.firestore.collection('comments').where('viewingId', '==', viewing.id);
    await expect.poll(() => listRecords(comments)).toMatchObject([{ text: COMMENT_TEXT }]);
    await expect(phone.page.getByText('Sending…')).toBeHidden();
    await expect(phone.page.getByText(COMMENT_TEXT)).toHaveCount(1);
  },
);

test('a comment that misses the end can be sent as a message', async ({
  server,
  openPhone,
  allowFailedRequests,
}) => {
  allowFailedRequests(COMMIT_REQUESTS);
  const { phone, viewing } = await postCommentOffline(server, openPhone);
  await phone.page.getByRole('textbox', { name: 'Your comment' }).fill('Is the boiler');
  await finishViewing(server, viewing.id);
  await phone.setOnline(true);

  const sendButtons = phone.page.getByRole('button', { name: 'Send as message' });
  await expect(sendButtons, 'The posted comment and the one being typed').toHaveCount(2);
  await sendButtons.first().click();

  const conversation = phone.page.getByLabel('Conversation');
  await expect(conversation.getByText(COMMENT_TEXT)).toBeVisible();
  await expect(conversation.getByText(/· Sent$/)).toBeVisible();
});
