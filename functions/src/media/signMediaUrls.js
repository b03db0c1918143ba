import { z } from 'zod';
import { URL_BATCH_MAX_COUNT } from '../../domain/media.js';
import { parseStorageKey, storageKeySchema } from '../../domain/storageKeys.js';
import { defineCallable } from '../core/definitions.js';
import { canReadFile } from './readAccess.js';
import { createRelationshipReader } from './relationships.js';
import { createSignature, getUrlExpiry } from './signedUrls.js';

/** Only a screenshot's document can exist before its bytes. */
async function isAwaitingUpload(reader, storageKey) {
  const { kind, fileId } = parseStorageKey(storageKey);
  return kind === 'screenshot' && !(await reader.getDocument(`uploads/${fileId}`));
}

/**
 * Returns `{ expiresAt, files }`. `files` has, by storage key, either `{ signature }` for
 * `formatMediaUrl` or `{ errorCode }`, so one refused key does not fail the others.
 */
export const signMediaUrls = defineCallable({
  inputSchema: z.strictObject({
    storageKeys: z.array(storageKeySchema).min(1).max(URL_BATCH_MAX_COUNT),
  }),

  async execute({ context, caller, input: { storageKeys } }) {
    const reader = createRelationshipReader(context, caller);
    const expiresAt = getUrlExpiry(context);

    async function signKey(storageKey) {
      if (!(await canReadFile(reader, storageKey))) return { errorCode: 'permission-denied' };
      if (await isAwaitingUpload(reader, storageKey)) return { errorCode: 'not-found' };
      return { signature: createSignature(context, { objectKey: storageKey, expiresAt }) };
    }

    const entries = storageKeys.map(async (storageKey) => [storageKey, await signKey(storageKey)]);
    return { expiresAt, files: Object.fromEntries(await Promise.all(entries)) };
  },
});
