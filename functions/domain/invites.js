import { emailSchema } from './schemas.js';
import { getJoinWindow } from './viewings.js';

export const APP_SCHEME = 'porchlight';

const INVITE_PATH_PATTERN = /^\/invite\/([\w-]{1,200})\/?(?:\?([^#]*))?(?:#.*)?$/;
const TOKEN_PARAMETER_PATTERN = /(?:^|&)token=([\w-]{1,100})(?:&|$)/;

/** The join window of the viewing that `invite` copies its status and times from. */
function getInviteJoinWindow({ viewingStatus, startsAt, endsAt }, now) {
  return getJoinWindow({ status: viewingStatus, startsAt, endsAt }, now);
}

/** @returns {'open'|'cancelled'|'revoked'|'expired'} Only an `open` invite can be answered. */
export function getInviteAvailability(invite, now) {
  if (invite.viewingStatus === 'cancelled') return 'cancelled';
  if (invite.status === 'revoked') return 'revoked';
  return getInviteJoinWindow(invite, now) === 'closed' ? 'expired' : 'open';
}

function createInvitePath({ inviteId, token }) {
  return token ? `invite/${inviteId}?token=${token}` : `invite/${inviteId}`;
}

/** The HTTPS link for e-mail, because mail clients strip custom schemes. */
export function createInviteWebLink(linkOrigin, link) {
  return `${linkOrigin}/${createInvitePath(link)}`;
}

export function createInviteDeepLink(link) {
  return `${APP_SCHEME}://${createInvitePath(link)}`;
}

/** Parses `/invite/<id>?token=<token>` to `{ inviteId, token }`. Returns null for another path. */
export function parseInvitePath(path) {
  const [, inviteId, query = ''] = INVITE_PATH_PATTERN.exec(path) ?? [];
  if (!inviteId) return null;
  return { inviteId, token: TOKEN_PARAMETER_PATTERN.exec(query)?.[1] ?? null };
}

/** Parses a deep link or an HTTPS link on `linkOrigin`. Returns null for any other URL. */
export function parseInviteLink(url, linkOrigin) {
  const prefix = [`${APP_SCHEME}://`, `${linkOrigin}/`].find((value) => url.startsWith(value));
  return prefix ? parseInvitePath(`/${url.slice(prefix.length)}`) : null;
}

function extractAddresses(entry) {
  const addresses = entry.split(/[\s<>]+/).filter((word) => word.includes('@'));
  return addresses.length > 0 ? addresses : [entry];
}

/**
 * Splits typed or pasted text, such as `Ana <ana@example.com>; ben@example.com`, into unique
 * normalised `emails` and the `invalidEntries` that are not addresses.
 */
export function parseEmailList(text) {
  const candidates = text
    .replace(/"[^"]*"\s*(?=<)/g, '')
    .split(/[,;\r\n]+/)
    .map((entry) => entry.trim())
    .filter(Boolean)
    .flatMap(extractAddresses);

  const emails = new Set();
  const invalidEntries = [];
  for (const candidate of candidates) {
    const result = emailSchema.safeParse(candidate.replace(/^mailto:/i, ''));
    if (result.success) emails.add(result.data);
    else invalidEntries.push(candidate);
  }
  return { emails: [...emails], invalidEntries };
}
