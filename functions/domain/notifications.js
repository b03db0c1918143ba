import { MINUTE_MS } from './time.js';
import { getLobbyOpensAt, LOBBY_LEAD_MS } from './viewings.js';

/** The switches in Settings, by key of a user's `notificationSettings`. */
export const NOTIFICATION_LABELS = {
  reminders: 'Viewing reminders',
  inviteReplies: 'Invitation replies',
  unreadMessages: 'Unread messages',
  reportReady: 'Report ready',
};

export const UNREAD_MESSAGE_DELAY_MS = 5 * MINUTE_MS;

/** One reminder for each scheduled viewing whose lobby has yet to open. */
export function listReminders(viewings, { userId, now }) {
  const startText = `starts in ${LOBBY_LEAD_MS / MINUTE_MS} minutes`;
  return viewings
    .filter((viewing) => viewing.status === 'scheduled' && getLobbyOpensAt(viewing) > now)
    .map((viewing) => ({
      id: viewing.id,
      title: viewing.hostId === userId ? 'You’re hosting soon' : 'Your viewing is about to start',
      body: `${viewing.property.title} ${startText}. Tap to open the lobby.`,
      dueAt: getLobbyOpensAt(viewing),
      data: { viewingId: viewing.id },
    }));
}
