import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';
import { useCallState } from './useCallState.js';

/** The call of a live viewing, with each participant's first name added. */
export function useLiveCall(viewing) {
  const { call, viewings, adapters } = useServices();
  const { status, participants, currentRoomTag, shownRooms } = useCallState();
  const endAction = useAction(() => viewings.endViewing(viewing.id));

  // The name of a tenant who has just been removed is gone before their session is.
  const namedParticipants = participants
    .filter(({ userId }) => userId in viewing.participants)
    .map((participant) => ({
      ...participant,
      firstName: viewing.participants[participant.userId].firstName,
    }));

  return {
    status,
    host: participants.find((participant) => participant.isHost) ?? null,
    tenants: namedParticipants.filter((participant) => !participant.isHost),
    currentRoomTag,
    shownRooms,
    selectRoom(roomTag) {
      adapters.playHaptic();
      call.setCurrentRoom(roomTag);
    },
    captureFrame: call.captureRemoteFrame,
    endViewing: endAction.run,
    isEnding: endAction.isPending,
  };
}
