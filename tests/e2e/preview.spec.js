import { expect, test } from '../support/browser/test.js';
import { createTestUser } from '../support/users.js';

test('keeps the sign-in across a restart without a network', async ({ server, openPhone }) => {
  const phone = await openPhone(await createTestUser(server, { role: 'landlord' }));
  await expect(phone.page.getByRole('tab', { name: 'Properties' })).toBeVisible();

  await phone.setOnline(false);
  await phone.restart();

  await expect(phone.page.getByRole('tab', { name: 'Properties' })).toBeVisible();
});

test('shows the app in a phone-sized frame on a desktop', async ({ server, openPhone }) => {
  const { page } = await openPhone(await createTestUser(server, { role: 'tenant' }));

  await page.setViewportSize({ width: 1440, height: 900 });
  await page.reload();

  const phoneFrame = page.frameLocator('iframe');
  await expect(phoneFrame.getByRole('tab', { name: 'Reports' })).toBeVisible();
  expect(await phoneFrame.locator('body').evaluate(() => window.innerWidth)).toBe(390);
});

test('reaches the server when the network returns after a restart', async ({
  server,
  openPhone,
}) => {
  const user = await createTestUser(server, { role: 'landlord' });
  const phone = await openPhone(user);
  await expect(phone.page.getByRole('tab', { name: 'Properties' })).toBeVisible();
  await phone.setOnline(false);
  await phone.restart();
  await server.firestore.doc(`users/${user.userId}`).update({ role: 'tenant' });

  await phone.setOnline(true);

  await expect(phone.page.getByRole('tab', { name: 'Reports' })).toBeVisible();
});
