import { formatMediaUrl } from '../../domain/media.js';
import { getOriginalKey } from '../../domain/storageKeys.js';
import { HOUR_MS } from '../../domain/time.js';
import { areSignaturesEqual, signMessage } from '../core/signatures.js';

/** One to two hours ahead and constant within a clock hour, so HTTP caches see a stable URL. */
export function getUrlExpiry(context) {
  return (Math.floor(context.getNow() / HOUR_MS) + 2) * HOUR_MS;
}

/** One signature covers a file and its thumbnail. */
export function createSignature(context, { objectKey, expiresAt }) {
  return signMessage(context, `media-url:${getOriginalKey(objectKey)}:${expiresAt}`);
}

export function isSignatureValid(context, { objectKey, expiresAt, signature }) {
  const expectedSignature = createSignature(context, { objectKey, expiresAt });
  return expiresAt > context.getNow() && areSignaturesEqual(expectedSignature, signature);
}

/** Grants whoever holds the URL access to `objectKey`. The caller has already authorised them. */
export function createSignedUrl(context, objectKey) {
  const expiresAt = getUrlExpiry(context);
  const signature = createSignature(context, { objectKey, expiresAt });
  const { functionsUrl } = context.config;
  return formatMediaUrl({ functionsUrl, objectKey, expiresAt, signature });
}
