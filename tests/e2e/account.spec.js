import { LOBBY_LEAD_MS } from '../../functions/domain/viewings.js';
import { createImageBytes } from '../fixtures/media.js';
import { createMessage, createThread } from '../fixtures/notes.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { createViewing } from '../fixtures/viewings.js';
import {
  chooseProfilePhoto,
  fillDeletionSheet,
  openSettings,
} from '../support/browser/settings.js';
import { expect, test } from '../support/browser/test.js';
import { createTestUser } from '../support/users.js';

async function createLandlordWithTenant(server) {
  const landlord = await createTestUser(server);
  const tenant = await createTestUser(server, { role: 'tenant' });
  const property = await createActiveProperty(server, {
    ownerId: landlord.userId,
    title: 'Garden cottage',
  });
  const viewing = await createViewing(server, {
    hostId: landlord.userId,
    property,
    tenantIds: [tenant.userId],
  });
  const { id: threadId } = await createThread(server, {
    landlordId: landlord.userId,
    tenantId: tenant.userId,
    propertyId: property.id,
    property: viewing.property,
  });
  await createMessage(server, { threadId, senderId: tenant.userId, body: 'Are pets allowed?' });
  await createMessage(server, { threadId, senderId: landlord.userId, body: 'Cats are fine.' });
  return { landlord, tenant, viewing };
}

test('a landlord deletes their data', { tag: '@acceptance-11' }, async ({ server, openPhone }) => {
  const { landlord, tenant } = await createLandlordWithTenant(server);
  const { page: tenantPage } = await openPhone(tenant);
  await expect(tenantPage.getByText('Garden cottage').first()).toBeVisible();
  const { page } = await openPhone(landlord);

  await openSettings(page);
  await fillDeletionSheet(page, landlord.password);
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await expect(tenantPage.getByText('Garden cottage')).toHaveCount(0);
  await tenantPage.getByRole('tab', { name: 'Messages' }).click();
  await tenantPage.getByRole('button', { name: /Deleted user/ }).click();
  await expect(tenantPage.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(tenantPage.getByText('Are pets allowed?').last()).toBeVisible();
  await expect(tenantPage.getByText('Cats are fine.')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain(landlord.userId);
});

test('a new name and photo reach the other person', async ({ server, openPhone }) => {
  const { landlord, tenant } = await createLandlordWithTenant(server);
  const { page } = await openPhone(landlord);

  await openSettings(page);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await chooseProfilePhoto(page, await createImageBytes());
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Laura Price');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  const { page: tenantPage } = await openPhone(tenant);
  await tenantPage.getByRole('tab', { name: 'Messages' }).click();
  const threadRow = tenantPage.getByRole('button', { name: /Laura Price/ });
  await expect(threadRow.locator('img[src*="avatar"]')).toBeVisible();
});

test('switching role and back keeps the records', async ({ server, openPhone }) => {
  const { landlord } = await createLandlordWithTenant(server);
  const { page } = await openPhone(landlord);
  await openSettings(page);

  await page.getByRole('radio', { name: 'Tenant' }).click();
  await expect(page.getByRole('tab', { name: 'Reports' })).toBeVisible();
  await page.getByRole('radio', { name: 'Landlord' }).click();
  await page.getByRole('tab', { name: 'Properties' }).click();

  await expect(page.getByText('Garden cottage')).toBeVisible();
});

test('tapping a reminder opens the lobby', async ({ server, openPhone }) => {
  const { tenant, viewing } = await createLandlordWithTenant(server);
  const { page } = await openPhone(tenant);
  await page.waitForFunction(
    () => window.porchlight.services.adapters.localNotifications.controls.listScheduled().length,
  );

  await page.clock.setSystemTime(viewing.startsAt - LOBBY_LEAD_MS);
  await page.getByRole('button', { name: /Your viewing is about to start/ }).click();

  await expect(page.getByRole('button', { name: 'Join viewing' })).toBeVisible();
});
