import { submitSignIn } from '../fixtures/authForms.js';
import { getButton, pressButton } from '../support/browser/buttons.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { expect, test } from '../support/browser/test.js';
import { createTestUser } from '../support/users.js';

test('welcome and sign-up', async ({ openPhone }) => {
  const { page } = await openPhone(null);
  await expect(getButton(page, 'Create account')).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth-sign-up');
  await pressButton(page, 'Create account');
  await expect(page.getByText('Enter your name')).toBeVisible();
  await captureScreen(page, 'auth-sign-up-invalid');
});

test('sign-in and password reset', async ({ openPhone, allowFailedRequests }) => {
  allowFailedRequests(/signInWithPassword|sendOobCode/);
  const phone = await openPhone(null);
  const { page } = phone;
  await submitSignIn(page, { email: 'imogen.hale@example.com', password: 'not the one' });
  await expect(page.getByText('don’t match')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');

  await pressButton(page, 'Reset your password');
  await phone.setOnline(false);
  await pressButton(page, 'Send reset link');
  await expect(page.getByText('We couldn’t reach Porchlight')).toBeVisible();
  await captureScreen(page, 'auth-reset-offline');

  await phone.setOnline(true);
  await pressButton(page, 'Send reset link');
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  await captureScreen(page, 'auth-reset-sent');
});

test('role pick', async ({ server, openPhone }) => {
  const { page } = await openPhone(await createTestUser(server, { role: null }));
  await page.getByRole('radio', { name: /^Landlord/ }).click();
  await captureScreen(page, 'auth-role-pick');
});

test('e-mail verification', async ({ server, openPhone }) => {
  const tenant = await createTestUser(server, { role: 'tenant', isEmailVerified: false });
  const { page } = await openPhone(tenant);
  await pressButton(page, 'Verify e-mail');
  await pressButton(page, 'I’ve opened the link');
  await expect(page.getByText('Not verified yet')).toBeVisible();
  await captureScreen(page, 'auth-verify-pending');

  await server.auth.updateUser(tenant.userId, { emailVerified: true });
  await pressButton(page, 'I’ve opened the link');
  await expect(page.getByRole('heading', { name: 'You’re verified' })).toBeVisible();
  await captureScreen(page, 'auth-verify-done');
});
