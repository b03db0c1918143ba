import { sendEmailVerification, sendPasswordResetEmail } from 'firebase/auth';
import { expect, test } from '../support/browser/test.js';
import { startTestDevice } from '../support/devices.js';
import { closeOpenDevices } from '../support/openDevices.js';
import { stackSettings } from '../support/stack.js';
import { createTestUser, getIdToken } from '../support/users.js';

test.afterEach(closeOpenDevices);

async function openMessageTo(page, { email }) {
  await page.goto(stackSettings.inboxUrl);
  await page.getByRole('button', { name: email }).click();
}

test('verifies an address from the local inbox', async ({ server, page }) => {
  const user = await createTestUser(server, { isEmailVerified: false });
  const { firebase } = await startTestDevice(user);
  await sendEmailVerification(firebase.auth.currentUser);

  await openMessageTo(page, user);
  await page.getByRole('button', { name: 'Verify this address' }).click();

  await expect(page.getByText('The address is verified.')).toBeVisible();
  expect((await server.auth.getUser(user.userId)).emailVerified).toBe(true);
});

test('resets a password from the local inbox', async ({ server, page }) => {
  const user = await createTestUser(server);
  const { firebase } = await startTestDevice(null);
  await sendPasswordResetEmail(firebase.auth, user.email);

  await openMessageTo(page, user);
  await page.getByLabel('New password').fill('another-password');
  await page.getByRole('button', { name: 'Set password' }).click();

  await expect(page.getByText('The password is changed.')).toBeVisible();
  expect(await getIdToken({ ...user, password: 'another-password' })).toEqual(expect.any(String));
});
