export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats a position in a viewing as `07:52`, or `1:07:52` from one hour. */
export function formatVideoOffset(offsetSec) {
  const hours = Math.floor(offsetSec / 3600);
  const minutes = String(Math.floor(offsetSec / 60) % 60).padStart(2, '0');
  const seconds = String(Math.floor(offsetSec) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
