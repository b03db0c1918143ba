import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices.js';
import { showToast } from '../utils/toast.js';
import { isInCall } from './isInCall.js';

/** Opens a pending invite link: once as a preview while signed out, and once more from Home. */
export function useInviteLinkNavigation({ navigationRef, stage }) {
  const { inviteLinks } = useServices();
  const pendingLink = useStore(inviteLinks, (state) => state.pendingLink);

  useEffect(() => {
    if (!pendingLink) return undefined;
    const { inviteId, token, isPreviewed } = pendingLink;

    if (stage === 'signedOut' && !isPreviewed) {
      inviteLinks.keepUntilSignIn(pendingLink);
      navigationRef.navigate('Invite', { inviteId, token });
    }
    if (stage !== 'home') return undefined;

    function openInviteOutsideCall() {
      if (isInCall(navigationRef) || inviteLinks.getState().pendingLink !== pendingLink) return;
      inviteLinks.clearPendingLink();
      navigationRef.navigate('Invite', { inviteId, token });
    }

    if (isInCall(navigationRef)) {
      showToast('Your invitation will open when you leave this viewing.');
    }
    openInviteOutsideCall();
    return navigationRef.addListener('state', openInviteOutsideCall);
  }, [inviteLinks, navigationRef, pendingLink, stage]);
}
