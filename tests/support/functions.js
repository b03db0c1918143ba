import { AppError } from '../../functions/domain/errors.js';
import { stackSettings } from './stack.js';
import { getIdToken } from './users.js';

export function getFunctionUrl(name) {
  return `${stackSettings.functionsUrl}/${name}`;
}

/**
 * @param {object|null} user From `createTestUser`, or null for a signed-out call. Its `idToken`,
 *   if set, is sent in place of a fresh one.
 */
export async function getAuthorizationHeaders(user) {
  return user ? { Authorization: `Bearer ${user.idToken ?? (await getIdToken(user))}` } : {};
}

/** Calls a function in the emulator, and resolves to its result or rejects with its AppError. */
export async function callFunction(user, name, input = {}) {
  const response = await fetch(getFunctionUrl(name), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(await getAuthorizationHeaders(user)) },
    body: JSON.stringify({ data: input }),
  });
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`${name} responded with ${response.status}: ${await response.text()}`);
  }

  const { result, error } = await response.json();
  if (!error) return result;
  if (error.details) throw new AppError(error.details.code, error.message, error.details);
  throw new Error(`${name} failed with ${error.status}. See the stack's emulators.log`);
}
