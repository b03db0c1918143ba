import { test } from '@jest/globals';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  DISPLAY_NAME_MAX_LENGTH,
} from '../../functions/domain/users.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';
import { createUserFields } from '../support/users.js';

const rules = setUpRules();

const getProfileReference = (callerId, userId) =>
  doc(rules.getFirestore(callerId), 'users', userId);

async function updateOwnProfile(fields, existingFields) {
  const userId = await rules.createUser({ role: 'tenant', ...existingFields });
  return updateDoc(getProfileReference(userId, userId), fields);
}

test('allows a user to read their profile', async () => {
  const userId = await rules.createUser();
  await expectAllowed(getDoc(getProfileReference(userId, userId)));
});

test.each([
  ['another user', 'other-user'],
  ['a signed-out user', null],
])('denies a profile read from %s', async (_, callerId) => {
  await expectDenied(getDoc(getProfileReference(callerId, await rules.createUser())));
});

test('denies listing users', async () => {
  await expectDenied(getDocs(collection(rules.getFirestore(await rules.createUser()), 'users')));
});

test('denies a profile update from another user', async () => {
  const reference = getProfileReference(await rules.createUser(), await rules.createUser());
  await expectDenied(updateDoc(reference, { displayName: 'Changed' }));
});

test('denies a profile update from a signed-out user', async () => {
  const reference = getProfileReference(null, await rules.createUser());
  await expectDenied(updateDoc(reference, { displayName: 'Changed' }));
});

test('denies a client creating its own profile', async () => {
  await expectDenied(setDoc(getProfileReference('new-user', 'new-user'), createUserFields()));
});

test('denies a client deleting its own profile', async () => {
  const userId = await rules.createUser();
  await expectDenied(deleteDoc(getProfileReference(userId, userId)));
});

test.each([
  ['a name of the maximum length', { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH) }],
  [
    'a notification switch',
    { notificationSettings: { ...DEFAULT_NOTIFICATION_SETTINGS, reminders: false } },
  ],
])('allows a user to write %s', async (_, fields) => {
  await expectAllowed(updateOwnProfile(fields));
});

test('allows an avatar key under the user’s own prefix', async () => {
  const userId = await rules.createUser();
  const avatarKey = `users/${userId}/avatar/file-1`;
  await expectAllowed(updateDoc(getProfileReference(userId, userId), { avatarKey }));
});

test.each([
  ['role', { role: 'landlord' }],
  ['email', { email: 'other@example.test' }],
  ['deletionRequestedAt', { deletionRequestedAt: new Date() }],
  ['an unknown field', { isPremium: true }],
  ['a blank name', { displayName: '   ' }],
  ['a name over the maximum length', { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH + 1) }],
  ['another user’s avatar key', { avatarKey: 'users/other-user/avatar/file-1' }],
  ['an unknown notification switch', { 'notificationSettings.offers': true }],
  ['a notification switch that is not a boolean', { 'notificationSettings.reminders': 'yes' }],
])('denies a user writing %s', async (_, fields) => {
  await expectDenied(updateOwnProfile(fields));
});

test('denies a profile update once deletion is requested', async () => {
  await expectDenied(
    updateOwnProfile({ displayName: 'Back' }, { deletionRequestedAt: new Date() }),
  );
});
