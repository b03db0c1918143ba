import { createHmac } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '../../domain/time.js';

/** Longer than the lobby window, the longest viewing and its overrun together. */
const CREDENTIAL_LIFETIME_MS = 3 * HOUR_MS;

/**
 * Returns the ICE servers for one user: none without a relay, otherwise the relay with
 * time-limited credentials in the format of coturn's `use-auth-secret`.
 * @param {{urls: string[], secret: string}|null} relay
 */
export function createIceServers(relay, { userId, now }) {
  if (!relay) return [];
  const expirySec = Math.floor((now + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  const username = `${expirySec}:${userId}`;
  const credential = createHmac('sha1', relay.secret).update(username).digest('base64');
  return [{ urls: relay.urls, username, credential }];
}
