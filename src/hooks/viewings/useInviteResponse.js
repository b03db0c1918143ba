import { showToast } from '../../utils/toast.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

/** Returns the `accept` and `decline` actions of an invite. */
export function useInviteResponse(inviteId) {
  const { invites } = useServices();

  const accept = useAction(async () => {
    await invites.respondToInvite(inviteId, 'accepted');
    showToast('Invitation accepted');
  });
  const decline = useAction(async () => {
    await invites.respondToInvite(inviteId, 'declined');
    showToast('Invitation declined');
  });

  return { accept, decline };
}
