import { expect, test } from '@jest/globals';
import { createTestContext } from '../support/context.js';
import { startTestDevice } from '../support/devices.js';
import { createTestUser } from '../support/users.js';
import { waitForQueryData, waitUntil } from '../support/waitUntil.js';

const context = createTestContext();

async function startOfflineDeviceWithCachedProfile(user) {
  const device = await startTestDevice(user);
  await waitForQueryData(device.services.profile.observeProfile());
  await device.restart({ isOnline: false });
  return device;
}

test('shows the cached profile after a restart without a network', async () => {
  const user = await createTestUser(context, { displayName: 'Maya Lind' });
  const device = await startOfflineDeviceWithCachedProfile(user);

  const profileQuery = device.services.profile.observeProfile();
  profileQuery.subscribe(() => {});
  await waitUntil(() => profileQuery.getState().status === 'ready');

  expect(profileQuery.getState()).toMatchObject({
    isFromCache: true,
    data: { displayName: 'Maya Lind' },
  });
});

test('reaches the server again when the network returns after a restart', async () => {
  const user = await createTestUser(context, { role: 'landlord' });
  const device = await startOfflineDeviceWithCachedProfile(user);

  await device.setOnline(true);
  await device.services.profile.setRole('tenant');

  const profile = await waitForQueryData(
    device.services.profile.observeProfile(),
    ({ role }) => role !== 'landlord',
  );
  expect(profile.role).toBe('tenant');
});
