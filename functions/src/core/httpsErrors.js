import { HttpsError } from 'firebase-functions/https';

const HTTPS_CODES = {
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'invalid-argument': 'invalid-argument',
  'not-found': 'not-found',
  unavailable: 'unavailable',
  'rate-limited': 'resource-exhausted',
};

/** Wraps an AppError for the wire. The app reads its code back from `details.code`. */
export function toHttpsError(appError) {
  return new HttpsError(HTTPS_CODES[appError.code] ?? 'failed-precondition', appError.message, {
    ...appError.details,
    code: appError.code,
  });
}
