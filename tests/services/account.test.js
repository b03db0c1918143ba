import { expect, test } from '@jest/globals';
import { getRecord } from '../../functions/src/core/documents.js';
import { setAvatar } from '../fixtures/account.js';
import { createImageBytes } from '../fixtures/media.js';
import { createViewing } from '../fixtures/viewings.js';
import { createTestContext } from '../support/context.js';
import { startTestDevice } from '../support/devices.js';
import { callHandler } from '../support/handlers.js';
import { createTestUser } from '../support/users.js';
import { waitForQueryData, waitUntil } from '../support/waitUntil.js';

const context = createTestContext();

async function startUserDevice() {
  const user = await createTestUser(context);
  const device = await startTestDevice(user);
  const getProfile = () => getRecord(context.firestore.doc(`users/${user.userId}`));
  return { user, device, getProfile };
}

test('a new photo replaces the old one, whose file is removed', async () => {
  const { user, device, getProfile } = await startUserDevice();
  const oldAvatarKey = await setAvatar(context, user);
  const { account, adapters, mediaImporter } = device.services;
  const uri = await adapters.fileSystem.writeTemporaryFile(await createImageBytes());
  const avatarFile = await mediaImporter.importImage(uri, { kind: 'avatar' });

  await account.saveProfile({ displayName: user.displayName, avatarFile });

  await waitUntil(async () => (await context.objectStore.get(oldAvatarKey)) === null);
  expect(await context.objectStore.get((await getProfile()).avatarKey)).not.toBeNull();
});

test('saving only a name keeps the photo', async () => {
  const { user, device, getProfile } = await startUserDevice();
  const avatarKey = await setAvatar(context, user);

  await device.services.account.saveProfile({ displayName: 'Łucja Őri' });

  expect(await getProfile()).toMatchObject({ displayName: 'Łucja Őri', avatarKey });
});

test('the photo can be removed', async () => {
  const { user, device, getProfile } = await startUserDevice();
  await setAvatar(context, user);

  await device.services.account.saveProfile({ displayName: user.displayName, avatarFile: null });

  expect((await getProfile()).avatarKey).toBeNull();
});

test('changing one notification setting keeps the others', async () => {
  const { device, getProfile } = await startUserDevice();

  await device.services.account.setNotificationSetting('reportReady', false);

  expect((await getProfile()).notificationSettings).toEqual({
    reminders: true,
    inviteReplies: true,
    reportReady: false,
    unreadMessages: true,
  });
});

test('cancelling a viewing removes its reminder', async () => {
  const { user, device } = await startUserDevice();
  const { listScheduled } = device.services.adapters.localNotifications.controls;
  const { id: viewingId } = await createViewing(context, { hostId: user.userId });
  await waitUntil(() => listScheduled().length === 1);

  await callHandler(context, user, 'cancelViewing', { viewingId });

  await waitUntil(() => listScheduled().length !== 1);
  expect(listScheduled()).toEqual([]);
});

test('a wrong password deletes nothing', async () => {
  const { device, getProfile } = await startUserDevice();

  const deletion = device.services.account.deleteMyData({
    confirmation: 'DELETE',
    password: 'wrong',
  });

  await expect(deletion).rejects.toMatchObject({ code: 'incorrect-password' });
  expect(await getProfile()).not.toHaveProperty('deletionRequestedAt');
});

test('deleting on one phone signs another out and clears it', async () => {
  const { user, device } = await startUserDevice();
  const otherDevice = await startTestDevice(user);
  await waitForQueryData(otherDevice.services.profile.observeProfile());
  const listUserKeys = () =>
    [...otherDevice.storageEntries.keys()].filter((key) => key.includes(user.userId));
  expect(listUserKeys()).not.toEqual([]);

  await device.services.account.deleteMyData({ confirmation: 'DELETE', password: user.password });

  await waitUntil(() => listUserKeys().length === 0);
  expect(otherDevice.services.session.getState().status).toBe('signedOut');
});
