import { expect, test } from '@jest/globals';
import { getRecord } from '../../functions/src/core/documents.js';
import { createTestContext } from '../support/context.js';
import { callFunction } from '../support/functions.js';
import { createTestUser } from '../support/users.js';

const context = createTestContext();
const getProfileReference = (user) => context.firestore.doc(`users/${user.userId}`);

test('creates the profile from the account on the first call', async () => {
  const user = await createTestUser(context, { role: null, displayName: 'Anya\nBrandt' });

  await callFunction(user, 'setRole', { role: 'tenant' });

  expect(await getRecord(getProfileReference(user))).toMatchObject({
    email: user.email,
    displayName: 'Anya Brandt',
    role: 'tenant',
  });
});

test('changes nothing but the role on a later call', async () => {
  const user = await createTestUser(context, { role: 'tenant' });
  const previousProfile = await getRecord(getProfileReference(user));

  await callFunction(user, 'setRole', { role: 'landlord' });

  expect(await getRecord(getProfileReference(user))).toEqual({
    ...previousProfile,
    role: 'landlord',
  });
});

test('rejects a signed-out caller', async () => {
  await expect(callFunction(null, 'setRole', { role: 'tenant' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('rejects an unknown role', async () => {
  const user = await createTestUser(context);
  await expect(callFunction(user, 'setRole', { role: 'admin' })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('rejects an account whose deletion is requested', async () => {
  const user = await createTestUser(context);
  await getProfileReference(user).set({ deletionRequestedAt: new Date() });

  await expect(callFunction(user, 'setRole', { role: 'tenant' })).rejects.toMatchObject({
    code: 'account-deleted',
  });
});
