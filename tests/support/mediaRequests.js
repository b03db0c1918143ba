import { tmpdir } from 'node:os';
import { createMediaAdapters } from '../../dev/node/mediaAdapters.js';
import { AppError } from '../../functions/domain/errors.js';
import { getAuthorizationHeaders, getFunctionUrl } from './functions.js';

/** The `uploadFile` adapter of a test device, for a test to wrap. */
export const { uploadFile } = createMediaAdapters({ directory: tmpdir(), isOnline: () => true });

/** Posts `bytes` to uploadMedia in the emulator, with the conventions of `callFunction`. */
export async function uploadBytes(user, storageKey, bytes) {
  const headers = {
    'Content-Type': 'application/octet-stream',
    ...(await getAuthorizationHeaders(user)),
  };
  const url = `${getFunctionUrl('uploadMedia')}?key=${encodeURIComponent(storageKey)}`;
  const response = await fetch(url, { method: 'POST', headers, body: bytes });

  const { result, error } = await response.json();
  if (error) throw new AppError(error.details.code, error.message, error.details);
  return result;
}

/**
 * Makes the stack's object store fail for one user's keys only, by putting a file where their
 * directory would be. Resolves to a function that ends the outage.
 */
export async function startObjectStoreOutage({ objectStore }, userId) {
  await objectStore.put(`users/${userId}`, Buffer.alloc(0));
  return () => objectStore.remove(`users/${userId}`);
}
