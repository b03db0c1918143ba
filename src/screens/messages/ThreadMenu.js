import { useState } from 'react';
import { getFirstName } from '../../../functions/domain/users.js';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { Dialog } from '../../components/common/Dialog.js';
import { IconButton } from '../../components/common/IconButton.js';
import { useBlock } from '../../hooks/messages/useBlocks.js';
import { ReportSheet } from './ReportSheet.js';

/** The header button that blocks, unblocks or reports the other member. */
export function ThreadMenu({ threadId, member }) {
  const { isBlocked, block, unblock } = useBlock(member);
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);
  const firstName = getFirstName(member.displayName);

  const actions = [
    {
      label: `Report ${firstName}`,
      icon: 'flag-outline',
      onPress: () => setOpenOverlay('report'),
    },
    isBlocked
      ? { label: `Unblock ${firstName}`, icon: 'account-check-outline', onPress: unblock.run }
      : {
          label: `Block ${firstName}`,
          icon: 'cancel',
          isDestructive: true,
          onPress: () => setOpenOverlay('block'),
        },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Block or report"
        onPress={() => setOpenOverlay('menu')}
      />
      <ActionSheet
        isVisible={openOverlay === 'menu'}
        title={member.displayName}
        actions={actions}
        onClose={closeOverlay}
      />
      <Dialog
        isVisible={openOverlay === 'block'}
        icon="cancel"
        title={`Block ${firstName}?`}
        message="You won’t get their messages or invitations, and can’t message them. They aren’t told. You can undo this in Settings."
        confirmLabel="Block"
        isDestructive
        isBusy={block.isPending}
        onConfirm={() => block.run().then(closeOverlay)}
        onCancel={closeOverlay}
      />
      <ReportSheet
        isVisible={openOverlay === 'report'}
        threadId={threadId}
        firstName={firstName}
        onClose={closeOverlay}
      />
    </>
  );
}
