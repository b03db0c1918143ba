import { expect, test } from '@jest/globals';
import { createActiveProperty } from '../fixtures/properties.js';
import { createTestContext } from '../support/context.js';
import { startTestDevice } from '../support/devices.js';
import { createTestUser } from '../support/users.js';
import { waitForQueryData, waitUntil } from '../support/waitUntil.js';
import { serializeStorage } from './serializeStorage.js';

const context = createTestContext();

async function startDeviceWithCachedProperty() {
  const landlord = await createTestUser(context);
  await createActiveProperty(context, {
    ownerId: landlord.userId,
    photoCount: 1,
    title: 'Brick loft',
  });
  const device = await startTestDevice(landlord);
  await waitForQueryData(device.services.properties.observeProperties());
  return { landlord, device };
}

test('leaves nothing of a user on the device after sign-out', async () => {
  const { landlord, device } = await startDeviceWithCachedProperty();
  expect(serializeStorage(device)).toContain('Brick loft');

  await device.services.session.signOut();

  expect(serializeStorage(device)).not.toMatch(new RegExp(`Brick loft|${landlord.userId}`));
});

test('shows the next user nothing of the previous user while offline', async () => {
  const { device } = await startDeviceWithCachedProperty();
  await device.services.session.signOut();
  await device.services.authentication.signIn(await createTestUser(context));
  await device.restart({ isOnline: false });

  const propertiesQuery = device.services.properties.observeProperties();
  propertiesQuery.subscribe(() => {});
  await waitUntil(() => propertiesQuery.getState().status !== 'loading');

  expect(propertiesQuery.getState().data ?? []).toEqual([]);
});

test('reports a verified address only with a token that carries the claim', async () => {
  const tenant = await createTestUser(context, { role: 'tenant', isEmailVerified: false });
  const device = await startTestDevice(tenant);
  await context.auth.updateUser(tenant.userId, { emailVerified: true });

  // Unlike refreshEmailVerification, a reload leaves the renewal of the token to the session.
  await device.firebase.auth.currentUser.reload();
  await waitUntil(() => device.services.session.getState().account.isEmailVerified);

  const { claims } = await device.firebase.auth.currentUser.getIdTokenResult();
  expect(claims.email_verified).toBe(true);
});

test('signs out when the account is deleted on another device', async () => {
  const landlord = await createTestUser(context);
  const { session } = (await startTestDevice(landlord)).services;

  await context.firestore.doc(`users/${landlord.userId}`).set({ deletionRequestedAt: new Date() });

  await waitUntil(() => session.getState().status !== 'signedIn');
  expect(session.getState().status).toBe('signedOut');
});

test('counts an unsaved questionnaire as unsent, so that sign-out asks first', async () => {
  const device = await startTestDevice(await createTestUser(context));

  await device.services.questionnaires.saveDraft('property-1', []);

  expect(device.services.questionnaires.unsent.getState().count).toBe(1);
});
