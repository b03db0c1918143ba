import { areSignaturesEqual, signMessage } from '../core/signatures.js';

/** Derived from the invite ID, so it can be mailed again and is never stored. */
export function createInviteToken(context, inviteId) {
  return signMessage(context, `invite:${inviteId}`);
}

export function isValidInviteToken(context, inviteId, token) {
  return areSignaturesEqual(createInviteToken(context, inviteId), token);
}
