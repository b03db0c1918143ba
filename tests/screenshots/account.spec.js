import { getSamplePhoto } from '../../dev/seed/artwork/sampleMedia.js';
import { DISPLAY_NAME_MAX_LENGTH } from '../../functions/domain/users.js';
import { getButton, pressButton } from '../support/browser/buttons.js';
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

  await pressButton(page, 'Your data and who sees it');
  await captureScreen(page, 'settings-privacy');
  await captureScreen(
    page,
    'settings-privacy-end',
    scrollTo(page.getByText(/never more than 30 days/)),
  );
  await pressButton(page, 'Back');

  await setOnline(false);
  await page.evaluate(() =>
    window.porchlight.services.session
      .getState()
      .userServices.threads.sendMessage('thread', 'Hello'),
  );
  await page.getByRole('switch', { name: /Viewing reminders/ }).click();
  await captureScreen(page, 'settings-offline');
  await pressButton(page, 'Sign out');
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
    scrollTo(getButton(page, 'Open phone settings')),
  );
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile-longest', scrollTo(page.getByText('Not verified')));
});

test('profile editor', async ({ server, openPhone }) => {
  const { page, setOnline } = await openPhone(await createTenant(server));
  await openSettings(page);
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile');

  await chooseProfilePhoto(page, await getSamplePhoto({ home: 'cottage', roomTag: 'outside' }));
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'profile-crop');
  await pressButton(page, 'Done');
  await pressButton(page, 'Change photo');
  await captureScreen(page, 'profile-photo-actions');
  await pressButton(page, 'Close');

  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-invalid');
  await pressButton(page, 'Back');
  await captureScreen(page, 'profile-discard');
  await pressButton(page, 'Keep editing');

  await page.getByRole('textbox', { name: 'Name' }).fill('Anya Brandt-Okafor');
  await setOnline(false);
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-offline');
  await setOnline(true);
  await pressButton(page, 'Save');
  await expect(page.getByText('Profile saved')).toBeVisible();
  await captureScreen(page, 'profile-saved');
});

test('delete my data', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(/signInWithPassword/);
  const user = await createTenant(server);
  const { page, setOnline } = await openPhone(user);
  const deleteButton = getButton(page, 'Delete everything');
  await openSettings(page);
  await pressButton(page, 'Delete my data');
  await captureScreen(page, 'delete');
  await pressButton(page, 'Close');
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
