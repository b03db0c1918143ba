/**
 * Combines the server-written sessions with what each participant publishes about themselves.
 * `members` are in joining order and exclude those who have left; `sessionIds` is by user ID.
 */
export function createRoster({ sessions, presences, hostId }) {
  const members = [...sessions]
    .sort((first, second) => first.createdAt - second.createdAt)
    .flatMap(({ id: userId, sessionId }) => {
      // Presence outlives a session, so that the host's rooms survive a rejoin.
      const presence = presences.find(
        (entry) => entry.id === userId && entry.sessionId === sessionId,
      );
      if (presence?.isInCall === false) return [];
      const { isMuted = false, isCameraOn = false } = presence ?? {};
      return [{ userId, sessionId, isMuted, isCameraOn }];
    });
  const { currentRoomTag = null, shownRooms = [] } =
    presences.find((presence) => presence.id === hostId) ?? {};
  const sessionIds = Object.fromEntries(sessions.map(({ id, sessionId }) => [id, sessionId]));
  return { members, sessionIds, currentRoomTag, shownRooms };
}
