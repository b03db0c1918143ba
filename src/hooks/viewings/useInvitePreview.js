import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

const LOADING_STATE = { status: 'loading', data: undefined, error: null };

/** What an invite link shows without a verified account, in the shape of `useLiveQuery`. */
export function useInvitePreview({ inviteId, token }) {
  const { inviteLinks, network } = useServices();
  const { isOnline, connectionCount } = useStore(network);
  const [state, setState] = useState(LOADING_STATE);
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    inviteLinks.getPreview({ inviteId, token }).then(
      (data) => isCurrent && setState({ status: 'ready', data, error: null }),
      (error) => isCurrent && setState({ status: 'error', data: undefined, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [inviteLinks, inviteId, token, connectionCount, refreshCount]);

  function refresh() {
    setState(LOADING_STATE);
    setRefreshCount(refreshCount + 1);
  }

  const isOffline = state.error?.code === 'network' && !isOnline;
  return { ...state, status: isOffline ? 'offline' : state.status, refresh };
}
