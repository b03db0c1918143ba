import { createHmac, timingSafeEqual } from 'node:crypto';

/** Derived from the invite ID, so it can be mailed again and is never stored. */
export function createInviteToken(context, inviteId) {
  return createHmac('sha256', context.config.signingSecret)
    .update(`invite:${inviteId}`)
    .digest('base64url');
}

export function isValidInviteToken(context, inviteId, token) {
  const expectedToken = Buffer.from(createInviteToken(context, inviteId));
  const receivedToken = Buffer.from(token);
  return (
    expectedToken.length === receivedToken.length && timingSafeEqual(expectedToken, receivedToken)
  );
}
