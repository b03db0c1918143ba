import { useEffect } from 'react';
import { RECONNECT_TIMEOUT_MS } from '../../../functions/domain/call.js';
import { useServices } from '../useServices.js';
import { useCallState } from './useCallState.js';

function getExitReason({ viewingId, viewingQuery, callState }) {
  const viewingStatus = viewingQuery.data?.status;
  if (viewingStatus === 'ended' || viewingStatus === 'cancelled') return viewingStatus;
  if (viewingQuery.error?.code === 'permission-denied') return 'removed';
  if (callState.roomName !== viewingId || callState.dropReason === 'failed') return 'disconnected';
  if (callState.dropReason === 'replaced') return 'replaced';
  return callState.dropReason === 'closed' ? 'removed' : null;
}

function leaveRoom(call, roomName) {
  // A live screen lower in the stack must not end the call of another viewing.
  if (call.store.getState().roomName === roomName) call.leave();
}

/**
 * Ends the call when the viewing closes, reconnecting times out or the screen unmounts.
 * @returns {'ended'|'cancelled'|'removed'|'replaced'|'disconnected'|null} Null during the call.
 */
export function useCallExit(viewingId, viewingQuery) {
  const { call } = useServices();
  const callState = useCallState();
  const exitReason = getExitReason({ viewingId, viewingQuery, callState });
  const isReconnecting = callState.status === 'reconnecting';
  const isCallOverdue = exitReason !== null && callState.status !== 'dropped';

  useEffect(() => {
    if (!isReconnecting) return undefined;
    const timeout = setTimeout(() => leaveRoom(call, viewingId), RECONNECT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [call, viewingId, isReconnecting]);

  useEffect(() => {
    if (isCallOverdue) leaveRoom(call, viewingId);
  }, [call, viewingId, isCallOverdue]);

  useEffect(() => () => leaveRoom(call, viewingId), [call, viewingId]);

  return exitReason;
}
