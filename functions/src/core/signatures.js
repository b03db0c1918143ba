import { createHmac, timingSafeEqual } from 'node:crypto';

/** `message` must start with its purpose, so that a signature is valid for that purpose only. */
export function signMessage(context, message) {
  return createHmac('sha256', context.config.signingSecret).update(message).digest('base64url');
}

export function areSignaturesEqual(expectedSignature, receivedSignature) {
  const expectedBytes = Buffer.from(expectedSignature);
  const receivedBytes = Buffer.from(receivedSignature);
  return (
    expectedBytes.length === receivedBytes.length && timingSafeEqual(expectedBytes, receivedBytes)
  );
}
