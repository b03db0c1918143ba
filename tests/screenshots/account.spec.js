import { getSamplePhoto } from '../../dev/seed/artwork/sampleMedia.js';
import { DISPLAY_NAME_MAX_LENGTH } from '../../functions/domain/users.js';
import { captureScreen, scrollTo } from '../support/browser/captureScreen.js';
import {
  chooseProfilePhoto,
  fillDeletionSheet,
  openSettings,
} from '../support/browser/settings.js';
import { expect, test } from '../support/browser/test.js';
import { createTestUser, createUniqueEmail } from '../support/users.js';

function createTenant(server, fields) {
  const email = createUniqueEmail('anya');
  return createTestUser(server, { role: 'tenant', displayName: 'Anya Brandt', email, ...fields });
}

test('settings', async ({ server, openPhone }) => {
  const { page, setOnline } = await openPhone(await createTenant(server));
  await openSettings(page);
  await page.getByRole('switch', { name: /Report ready/ }).click();
  await captureScreen(page, 'settings', scrollTo(page.getByText('Anya Brandt')));
  await captureScreen(page, 'settings-end', scrollTo(page.getByText(/Porchlight · Version/)));

  await page.getByRole('button', { name: 'Your data and who sees it' }).click();
  await captureScreen(page, 'settings-privacy');
  await captureScreen(
    page,
    'settings-privacy-end',
    scrollTo(page.getByText(/never more than 30 days/)),
  );
  await page.getByRole('button', { name: 'Back' }).click();

  await setOnline(false);
  await page.evaluate(() =>
    window.porchlight.services.session
      .getState()
      .userServices.threads.sendMessage('thread', 'Hello'),
  );
  await page.getByRole('switch', { name: /Viewing reminders/ }).click();
  await captureScreen(page, 'settings-offline');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('settings with the longest text and notices', async ({ server, openPhone }) => {
  const user = await createTenant(server, {
    displayName: 'Wolfeschlegelsteinhausenbergerdorff '.repeat(2).slice(0, DISPLAY_NAME_MAX_LENGTH),
    email: createUniqueEmail('a.rather.long.address.for.one.person.to.have'),
    isEmailVerified: false,
  });
  const { page, setForeground } = await openPhone(user);
  await openSettings(page);
  await page.evaluate(() =>
    window.porchlight.services.adapters.localNotifications.controls.setPermission({
      isGranted: false,
      canAskAgain: false,
    }),
  );
  await setForeground(true);
  await captureScreen(page, 'settings-longest');
  await captureScreen(
    page,
    'settings-notifications-denied',
    scrollTo(page.getByRole('switch', { name: /Report ready/ })),
  );
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen(page, 'profile-longest');
});

test('profile editor', async ({ server, openPhone }) => {
  const { page, setOnline } = await openPhone(await createTenant(server));
  await openSettings(page);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen(page, 'profile');

  await chooseProfilePhoto(page, await getSamplePhoto({ home: 'cottage', roomTag: 'outside' }));
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen(page, 'profile-crop');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Change photo' }).click();
  await captureScreen(page, 'profile-photo-actions');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'profile-invalid');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'profile-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Anya Brandt-Okafor');
  await setOnline(false);
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'profile-offline');
  await setOnline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await captureScreen(page, 'profile-saved');
});

test('delete my data', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(/signInWithPassword/);
  const user = await createTenant(server);
  const { page, setOnline } = await openPhone(user);
  const deleteButton = page.getByRole('button', { name: 'Delete everything' });
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await captureScreen(page, 'delete');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(deleteButton).toBeHidden();

  await fillDeletionSheet(page, 'not-the-password');
  await deleteButton.click();
  await captureScreen(page, 'delete-wrong-password', scrollTo(page.getByRole('alert')));

  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await setOnline(false);
  await deleteButton.click();
  await captureScreen(page, 'delete-offline');
  await setOnline(true);
  await deleteButton.click();
  await expect(page.getByText(/Your account is closed/)).toBeVisible();
  await captureScreen(page, 'delete-done');
});
