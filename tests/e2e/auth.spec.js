import { pickRole, submitSignIn, submitSignUp } from '../fixtures/authForms.js';
import { expect, test } from '../support/browser/test.js';
import { waitForAuthLink } from '../support/mail.js';
import { createTestUser, createUniqueEmail } from '../support/users.js';

test('leads a new account through Role pick to the tenant tabs', async ({ openPhone }) => {
  const { page } = await openPhone(null);

  await submitSignUp(page, {
    displayName: 'Anya Brandt',
    email: createUniqueEmail(),
    password: 'correct horse',
  });
  await pickRole(page, 'tenant');

  await expect(page.getByRole('tab')).toHaveText([/Viewings/, /Reports/, /Messages/, /Settings/]);
});

test('keeps the fields after a wrong password', async ({
  server,
  openPhone,
  allowFailedRequests,
}) => {
  allowFailedRequests(/signInWithPassword/);
  const { email } = await createTestUser(server);
  const { page } = await openPhone(null);

  await submitSignIn(page, { email, password: 'wrong password' });

  await expect(page.getByText('That e-mail and password don’t match.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue('wrong password');
});

test('sends a password reset link', async ({ server, openPhone }) => {
  const { email } = await createTestUser(server);
  const { page } = await openPhone(null);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Reset your password' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();

  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  expect(await waitForAuthLink(email, 'PASSWORD_RESET')).toContain('mode=resetPassword');
});

test('notices a verified address when the app returns to the foreground', async ({
  server,
  openPhone,
}) => {
  const tenant = await createTestUser(server, { role: 'tenant', isEmailVerified: false });
  const phone = await openPhone(tenant);
  await phone.page.getByRole('button', { name: 'Verify e-mail' }).click();
  await phone.page.getByRole('button', { name: 'Resend' }).click();

  await phone.setForeground(false);
  await fetch(await waitForAuthLink(tenant.email, 'VERIFY_EMAIL'));
  await phone.setForeground(true);

  await expect(phone.page.getByRole('heading', { name: 'You’re verified' })).toBeVisible();
});
