import { addMinutes } from 'date-fns/addMinutes';
import { createPhotoFiles } from '../fixtures/propertyEditor.js';
import { createEditorPage } from '../fixtures/propertyEditorPage.js';
import { getButton } from '../support/browser/buttons.js';
import { endViewing, getJoinButton, paintCamera, waitForVideo } from '../support/browser/calls.js';
import { openPanel, postComment } from '../support/browser/noteSteps.js';
import { downloadPdf } from '../support/browser/reportSteps.js';
import { expect, test } from '../support/browser/test.js';
import { pickStartTime, readMailedAppLink } from '../support/browser/viewingSteps.js';
import { createTestUser } from '../support/users.js';

const PHONE_OPTIONS = { timezoneId: 'UTC', preparePage: paintCamera };
const COMMENT_TEXT = 'Worktop is worn beside the sink';

async function publishProperty(page) {
  const editor = createEditorPage(page);
  await editor.open();
  await editor.addPhotos(await createPhotoFiles(1));
  await getButton(page, 'Options for photo 1').waitFor();
  await editor.fillDetails();
  await getButton(page, 'Save as active').click();
}

/** Starts in 8 minutes, so that the lobby is already open. */
async function scheduleViewing(page, email) {
  const [date, time] = addMinutes(Date.now(), 8).toISOString().slice(0, 16).split('T');
  await getButton(page, 'Schedule viewing').click();
  await pickStartTime(page, { date, time });
  await page.getByRole('textbox', { name: 'Invite tenants' }).fill(email);
  await getButton(page, 'Send 1 invitation').click();
}

async function joinViewing(page) {
  await getButton(page, /^(Open lobby|Start viewing)$/).click();
  await expect(page.getByRole('heading', { name: 'Lobby' })).toBeVisible();
  await getJoinButton(page).click();
  await expect(getButton(page, 'Screenshot')).toBeVisible();
}

async function takeNotes(page) {
  await getButton(page, 'Screenshot').click();
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await openPanel(page);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await postComment(page, COMMENT_TEXT, { category: 'Condition', sentiment: 'Concern' });
}

test('one viewing, from listing to PDF', { tag: '@smoke' }, async ({ server, openPhone }) => {
  test.slow();
  const [host, tenant] = await Promise.all(
    ['landlord', 'tenant'].map(async (role) =>
      openPhone(await createTestUser(server, { role }), PHONE_OPTIONS),
    ),
  );

  await test.step('the landlord lists a home and invites the tenant', async () => {
    await publishProperty(host.page);
    await scheduleViewing(host.page, tenant.user.email);
  });

  await test.step('the tenant accepts through the e-mailed link', async () => {
    await tenant.openLink(await readMailedAppLink(tenant.page.context(), tenant.user.email));
    await expect(
      tenant.page.getByRole('heading', { name: 'Invitation', exact: true }),
    ).toBeVisible();
    await getButton(tenant.page, 'Accept').click();
  });

  await test.step('both join, and the tenant sees the landlord’s camera', async () => {
    await joinViewing(host.page);
    await joinViewing(tenant.page);
    await waitForVideo(tenant.page, 'Laura’s camera');
  });

  await test.step('the tenant captures, rates and comments', async () => {
    await takeNotes(tenant.page);
    await expect(host.page.getByText(COMMENT_TEXT)).toBeVisible();
    await tenant.page.waitForFunction(() =>
      window.porchlight.services.session
        .getState()
        .userServices.unsentStores.every((store) => store.getState().count === 0),
    );
  });

  await test.step('the landlord ends, and the PDF holds all three', async () => {
    await endViewing(host.page);
    await expect(tenant.page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();

    const { text } = await downloadPdf(tenant.page);
    expect(text).toContain(`Condition Concern ${COMMENT_TEXT}`);
    expect(text).toContain('Kitchen 1 capture');
    expect(text).toContain('4/5');
  });
});
