import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

/**
 * Keeps the devices open for the preview, and joins the call. A tenant who is ahead of the host
 * waits, and joins automatically when the viewing goes live.
 */
export function useLobby({ viewing, isHost, onJoined }) {
  const { call, callAccess } = useServices();
  const [isWaitingForHost, setIsWaitingForHost] = useState(false);
  const [joinError, setJoinError] = useState(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    const releaseDevices = call.retainDevices({ viewingId: viewing.id, isHost });
    return () => {
      isMountedRef.current = false;
      releaseDevices();
    };
  }, [call, viewing.id, isHost]);

  async function joinCall() {
    setJoinError(null);
    const token = await callAccess.getVideoToken(viewing.id);
    call.join(viewing.roomName, token);
    // The others already see the new session, so a user who went back has to leave it.
    if (isMountedRef.current) onJoined();
    else call.leave();
  }

  function handleJoinError(error) {
    const isAheadOfHost = error.code === 'host-not-joined';
    setIsWaitingForHost(isAheadOfHost);
    if (!isAheadOfHost) setJoinError(error);
  }

  const { run: join, isPending: isJoining } = useAction(joinCall, handleJoinError);

  const joinAutomatically = useEffectEvent(join);
  const hasHostArrived = isWaitingForHost && viewing.status === 'live';
  useEffect(() => {
    if (hasHostArrived) joinAutomatically();
  }, [hasHostArrived]);

  return {
    join,
    isJoining,
    joinError,
    isWaitingForHost,
    stopWaiting: () => setIsWaitingForHost(false),
  };
}
