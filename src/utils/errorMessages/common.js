const WRONG_CREDENTIALS = 'That e-mail and password don’t match. Check them and try again.';
const SESSION_EXPIRED = 'You’ve been signed out. Sign in again to continue.';

export const commonErrorMessages = {
  network: 'We couldn’t reach Porchlight. Check your connection and try again.',
  unavailable: 'Porchlight is having trouble right now. Try again in a moment.',
  unauthenticated: SESSION_EXPIRED,
  'permission-denied': 'You don’t have access to this.',
  'not-found': 'This is no longer available.',
  'invalid-argument': 'Some of those details aren’t valid. Check them and try again.',
  'document-unreadable': 'This PDF couldn’t be opened.',
  'rate-limited': 'You’ve done that a lot in a short time. Try again later.',
  'email-unverified': 'Verify your e-mail address first.',
  'account-deleted': 'This account has been deleted.',
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/email-already-in-use': 'This address already has an account. Sign in instead.',
  'auth/invalid-email': 'Enter an address like name@example.com',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been closed.',
  'auth/user-token-expired': SESSION_EXPIRED,
};
