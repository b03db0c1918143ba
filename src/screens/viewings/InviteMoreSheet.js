import { formatCount } from '../../../functions/domain/text.js';
import { Sheet } from '../../components/common/Sheet.js';
import { InviteeField } from '../../components/viewings/InviteeField.js';
import { SendInvitationsButton } from '../../components/viewings/SendInvitationsButton.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useInviteeList } from '../../hooks/viewings/useInviteeList.js';
import { showToast } from '../../utils/toast.js';

/** Closing the sheet keeps what was typed for the next time it opens. */
export function InviteMoreSheet({ isVisible, viewingId, invitedEmails, onClose }) {
  const { invites } = useServices();
  const invitees = useInviteeList(invitedEmails);

  const send = useAction(async () => {
    const emails = invitees.validate();
    if (!emails) return;
    await invites.sendInvites(viewingId, emails);
    invitees.reset();
    onClose();
    showToast(`Sending ${formatCount(emails.length, 'invitation')}`);
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Invite more people"
      onClose={onClose}
      footer={
        <SendInvitationsButton
          count={invitees.sendCount}
          isBusy={send.isPending}
          onPress={send.run}
        />
      }
    >
      <InviteeField invitees={invitees} />
    </Sheet>
  );
}
