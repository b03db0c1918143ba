import { AppError } from '../../domain/errors.js';
import { SECOND_MS } from '../../domain/time.js';
import { getRecord } from './documents.js';

/**
 * Resolves a decoded ID token to `{ userId, email, isEmailVerified, authenticatedAt, user }`.
 * `user` is the `users` record, and is null until the first `setRole`.
 * An ID token outlives its account, so a deleted account is rejected here.
 */
export async function loadCaller(context, token) {
  if (!token) throw new AppError('unauthenticated', 'The request has no valid ID token');
  const user = await getRecord(context.firestore.doc(`users/${token.uid}`));
  if (user?.deletionRequestedAt) {
    throw new AppError('account-deleted', `User ${token.uid} has requested deletion`);
  }
  return {
    userId: token.uid,
    email: token.email.toLowerCase(),
    isEmailVerified: token.email_verified === true,
    authenticatedAt: token.auth_time * SECOND_MS,
    user,
  };
}
