import { beforeAll, test } from '@jest/globals';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  DISPLAY_NAME_MAX_LENGTH,
} from '../../functions/domain/users.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';
import { createUserFields } from '../support/users.js';

const rules = setUpRules();
let userIds;

beforeAll(async () => {
  userIds = await rules.seedUsers({
    tenant: { role: 'tenant' },
    otherTenant: { role: 'tenant' },
    deletedTenant: { role: 'tenant', deletionRequestedAt: new Date() },
  });
});

/** The profile of `owner` on the client of `user`. */
function getReference(user, owner = user) {
  return doc(rules.getFirestore(userIds[user] ?? null), 'users', userIds[owner]);
}

test('allows a user to read their profile', () => expectAllowed(getDoc(getReference('tenant'))));

test.each(['otherTenant', 'signedOut'])('denies a profile read from the %s user', (user) =>
  expectDenied(getDoc(getReference(user, 'tenant'))),
);

test('denies listing users', () =>
  expectDenied(getDocs(collection(rules.getFirestore(userIds.tenant), 'users'))));

test.each(['otherTenant', 'signedOut'])('denies a profile update from the %s user', (user) =>
  expectDenied(updateDoc(getReference(user, 'tenant'), { displayName: 'Changed' })),
);

test('denies a client creating its own profile', () =>
  expectDenied(setDoc(doc(rules.getFirestore('new-user'), 'users/new-user'), createUserFields())));

test('denies a client deleting its own profile', () =>
  expectDenied(deleteDoc(getReference('tenant'))));

test.each([
  ['a name of the maximum length', { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH) }],
  [
    'a notification setting',
    { notificationSettings: { ...DEFAULT_NOTIFICATION_SETTINGS, reminders: false } },
  ],
])('allows a user to write %s', (_, fields) =>
  expectAllowed(updateDoc(getReference('tenant'), fields)),
);

test('allows an avatar key under the user’s own prefix', () => {
  const avatarKey = `users/${userIds.tenant}/avatar/file-1`;

  return expectAllowed(updateDoc(getReference('tenant'), { avatarKey }));
});

test.each([
  ['role', { role: 'landlord' }],
  ['email', { email: 'other@example.test' }],
  ['deletionRequestedAt', { deletionRequestedAt: new Date() }],
  ['an unknown field', { isPremium: true }],
  ['a blank name', { displayName: '   ' }],
  ['a name over the maximum length', { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH + 1) }],
  ['another user’s avatar key', { avatarKey: 'users/other-user/avatar/file-1' }],
  ['an unknown notification setting', { 'notificationSettings.offers': true }],
])('denies a user writing %s', (_, fields) =>
  expectDenied(updateDoc(getReference('tenant'), fields)),
);

test.each(Object.keys(DEFAULT_NOTIFICATION_SETTINGS))(
  'denies a %s setting that is not a boolean',
  (setting) =>
    expectDenied(updateDoc(getReference('tenant'), { [`notificationSettings.${setting}`]: 'yes' })),
);

test('denies a profile update once deletion is requested', () =>
  expectDenied(updateDoc(getReference('deletedTenant'), { displayName: 'Changed' })));
