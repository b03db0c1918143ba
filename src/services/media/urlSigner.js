import { AppError } from '../../../functions/domain/errors.js';
import { formatMediaUrl, URL_BATCH_MAX_COUNT } from '../../../functions/domain/media.js';
import { getOriginalKey, parseStorageKey } from '../../../functions/domain/storageKeys.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';

const BATCH_DELAY_MS = 25;
// A signature is valid for at least an hour. Elapsed time is used because the device clock may
// disagree with the server's.
const SIGNATURE_REUSE_MS = 50 * MINUTE_MS;

/** Collects the keys that a screen asks for into one `signMediaUrls` call, and reuses the results. */
export function createUrlSigner({ config, callFunction }) {
  const requests = new Map();
  let openBatch = null;

  function createBatch() {
    const batch = { storageKeys: [] };
    batch.response = new Promise((resolve) => setTimeout(resolve, BATCH_DELAY_MS)).then(() => {
      if (openBatch === batch) openBatch = null;
      return callFunction('signMediaUrls', { storageKeys: batch.storageKeys });
    });
    return batch;
  }

  async function requestSignature(storageKey) {
    // The server would refuse the whole batch for one malformed key.
    if (!parseStorageKey(storageKey)) {
      throw new AppError('invalid-argument', `Invalid storage key: ${storageKey}`);
    }
    if (!openBatch || openBatch.storageKeys.length === URL_BATCH_MAX_COUNT) {
      openBatch = createBatch();
    }
    openBatch.storageKeys.push(storageKey);

    const { expiresAt, files } = await openBatch.response;
    const { signature, errorCode } = files[storageKey];
    if (errorCode) throw new AppError(errorCode, `No URL was issued for ${storageKey}`);
    return { expiresAt, signature };
  }

  function getSignature(storageKey) {
    const request = requests.get(storageKey);
    if (request && Date.now() - request.startedAt < SIGNATURE_REUSE_MS) return request.result;

    const result = requestSignature(storageKey);
    requests.set(storageKey, { result, startedAt: Date.now() });
    result.catch(() => requests.delete(storageKey));
    return result;
  }

  return {
    async getUrl(objectKey) {
      const { expiresAt, signature } = await getSignature(getOriginalKey(objectKey));
      return formatMediaUrl({ functionsUrl: config.functionsUrl, objectKey, expiresAt, signature });
    },
  };
}
