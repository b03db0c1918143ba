import { isSameDay } from 'date-fns/isSameDay';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { getFirstName } from '../../../functions/domain/users.js';
import { getLobbyOpensAt } from '../../../functions/domain/viewings.js';
import { formatDate, formatDay, formatTime } from '../../utils/dates.js';

const COUNTDOWN_MAX_MIN = 60;

export function formatLobbyStatus(viewing, now) {
  if (viewing.status === 'live') return 'Live now';
  const minutesLeft = Math.ceil((viewing.startsAt - now) / MINUTE_MS);
  if (minutesLeft <= 0) return `Due to start at ${formatTime(viewing.startsAt)}`;
  if (minutesLeft < COUNTDOWN_MAX_MIN) return `Starts in ${minutesLeft} min`;
  return `${formatDay(viewing.startsAt, now)} at ${formatTime(viewing.startsAt)}`;
}

export function formatOpeningTime(viewing, now) {
  const opensAt = getLobbyOpensAt(viewing);
  const date = isSameDay(opensAt, now) ? '' : ` on ${formatDate(opensAt, now)}`;
  return `Joining opens at ${formatTime(opensAt)}${date}`;
}

export function describeAudience(viewing, isHost) {
  if (isHost) return 'Your tenants see and hear you, and can take screenshots of your video.';
  const hostName = getFirstName(viewing.host.displayName);
  return `Only ${hostName} sees your camera. Everyone hears you and sees your first name and comments.`;
}
