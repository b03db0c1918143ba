import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updateProfile,
} from 'firebase/auth';
import { throwAppError } from '../core/errors.js';

/** Verifying an address leaves the current token's claim false, and the rules read the claim. */
export async function renewStaleVerificationClaim(user) {
  if (!user?.emailVerified) return;
  const { claims } = await user.getIdTokenResult();
  if (!claims.email_verified) await user.getIdToken(true);
}

/** Each method rejects with an AppError. */
export function createAuthenticationService({ auth }) {
  async function signUp({ displayName, email, password }) {
    const { user } = await createUserWithEmailAndPassword(auth, email, password);
    await Promise.all([updateProfile(user, { displayName }), sendEmailVerification(user)]);
  }

  async function sendPasswordReset(email) {
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      // The form must not reveal which addresses have an account.
      if (error.code !== 'auth/user-not-found') throwAppError(error);
    }
  }

  async function refreshEmailVerification() {
    const user = auth.currentUser;
    await user.reload();
    await renewStaleVerificationClaim(user);
    return user.emailVerified;
  }

  return {
    signUp: (values) => signUp(values).catch(throwAppError),
    signIn: ({ email, password }) =>
      signInWithEmailAndPassword(auth, email, password).catch(throwAppError),
    sendPasswordReset,
    sendVerificationEmail: () => sendEmailVerification(auth.currentUser).catch(throwAppError),
    /** Resolves to whether the address is now verified. */
    refreshEmailVerification: () => refreshEmailVerification().catch(throwAppError),
  };
}
