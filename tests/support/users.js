import { randomUUID } from 'node:crypto';
import { LOCAL_API_KEY } from '../../dev/stack/addresses.js';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../functions/domain/users.js';
import { stackSettings } from './stack.js';

const TEST_PASSWORD = 'test-password';
const DISPLAY_NAMES = { landlord: 'Laura Bennett', tenant: 'Tom Okafor' };

export function createUniqueEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.test`;
}

/** The fields of a `users` document, as `setRole` writes them. */
export function createUserFields({ role = 'landlord', ...fields } = {}) {
  return {
    email: createUniqueEmail(role),
    displayName: DISPLAY_NAMES[role],
    role,
    avatarKey: null,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    createdAt: new Date(),
    ...fields,
  };
}

/** Creates an account and, unless `role` is null, its `users` document. */
export async function createTestUser(context, options = {}) {
  const {
    role = 'landlord',
    isEmailVerified = true,
    displayName = DISPLAY_NAMES[role ?? 'tenant'],
    email = createUniqueEmail(role ?? 'user'),
  } = options;

  const { uid: userId } = await context.auth.createUser({
    email,
    password: TEST_PASSWORD,
    displayName,
    emailVerified: isEmailVerified,
  });
  if (role) {
    const fields = createUserFields({ role, email, displayName });
    await context.firestore.doc(`users/${userId}`).set(fields);
  }
  return {
    userId,
    email,
    password: TEST_PASSWORD,
    displayName,
    role,
    isEmailVerified,
    avatarKey: null,
  };
}

/** Signs in on the stack's own project and returns the ID token. */
export async function getIdToken({ email, password }) {
  const response = await fetch(
    `${stackSettings.authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${LOCAL_API_KEY}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  const { idToken, error } = await response.json();
  if (error) throw new Error(`Sign-in as ${email} failed: ${error.message}`);
  return idToken;
}
