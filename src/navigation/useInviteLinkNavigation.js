import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices.js';

/** Opens a pending invite link: once as a preview while signed out, and once more from Home. */
export function useInviteLinkNavigation({ navigationRef, stage }) {
  const { inviteLinks } = useServices();
  const pendingLink = useStore(inviteLinks, (state) => state.pendingLink);

  useEffect(() => {
    if (!pendingLink) return;
    const { inviteId, token, isPreviewed } = pendingLink;

    if (stage === 'home') {
      inviteLinks.clearPendingLink();
      navigationRef.navigate('Invite', { inviteId, token });
    } else if (stage === 'signedOut' && !isPreviewed) {
      inviteLinks.keepUntilSignIn(pendingLink);
      navigationRef.navigate('Invite', { inviteId, token });
    }
  }, [inviteLinks, navigationRef, pendingLink, stage]);
}
