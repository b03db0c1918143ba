import { AppError } from '../../domain/errors.js';
import { storageKeySchema } from '../../domain/storageKeys.js';
import { HOUR_MS } from '../../domain/time.js';
import { loadCaller } from '../core/caller.js';
import { defineEndpoint } from '../core/definitions.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { storeUpload } from './storeUpload.js';
import { assertCanUpload } from './writeAccess.js';

export const UPLOAD_RATE_LIMIT = { name: 'uploadMedia', maxCount: 1000, windowMs: HOUR_MS };

async function verifyBearerToken({ auth }, request) {
  const idToken = /^Bearer (.+)$/.exec(request.headers.authorization)?.[1];
  if (!idToken) return null;
  return auth.verifyIdToken(idToken).catch((error) => {
    throw new AppError('unauthenticated', `The ID token was rejected: ${error.code}`);
  });
}

/** `POST ?key=<storage key>` with the file's bytes as the body and an ID token as the bearer. */
export const uploadMedia = defineEndpoint({
  runtimeOptions: { memory: '1GiB', concurrency: 4, timeoutSeconds: 300 },

  async execute({ context, request, response }) {
    const caller = await loadCaller(context, await verifyBearerToken(context, request));
    const { success: isKeyValid, data: storageKey } = storageKeySchema.safeParse(request.query.key);
    if (request.method !== 'POST' || !isKeyValid) {
      throw new AppError('invalid-argument', 'Expected a POST with a storage key as `key`');
    }
    await assertCanUpload(context, caller, storageKey);
    await consumeRateLimit(context, { userId: caller.userId, ...UPLOAD_RATE_LIMIT });

    const bytes = request.rawBody ?? Buffer.alloc(0);
    const upload = await storeUpload(context, { storageKey, bytes });
    const { mimeType, sizeBytes, width, height, pageCount } = upload;
    response.json({ result: { mimeType, sizeBytes, width, height, pageCount } });
  },
});
