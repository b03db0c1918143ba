import { captureWithText } from '../support/browser/captureScreen.js';
import { expect, test } from '../support/browser/test.js';
import { createTestUser } from '../support/users.js';

async function openPropertiesTab({ server, openPhone }) {
  const phone = await openPhone(await createTestUser(server));
  await expect(phone.page.getByText('Add your first property')).toBeVisible();
  return phone;
}

test('launch without a network or a cached profile', async ({ server, openPhone }) => {
  const { page, setOnline, restart } = await openPropertiesTab({ server, openPhone });
  await setOnline(false);
  await page.evaluate(() =>
    Object.keys(sessionStorage)
      .filter((key) => key.includes(':query:'))
      .forEach((key) => sessionStorage.removeItem(key)),
  );

  await restart();

  await captureWithText(page, 'Nothing saved here yet', 'startup-offline');
});

test('error boundary', async ({ server, openPhone }) => {
  const { page } = await openPropertiesTab({ server, openPhone });
  await page.evaluate(() => {
    // React logs the error that this test provokes.
    console.error = () => {};
    window.porchlight.services.adapters.createId = () => {
      throw new Error('createId failed');
    };
  });

  await page.getByRole('button', { name: 'New property' }).click();

  await captureWithText(page, 'Something went wrong', 'startup-crash');
});
