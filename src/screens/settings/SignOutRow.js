import { useState } from 'react';
import { formatCount } from '../../../functions/domain/text.js';
import { Dialog } from '../../components/common/Dialog.js';
import { ListRow } from '../../components/common/ListRow.js';
import { useAction } from '../../hooks/useAction.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useSession } from '../../hooks/useSession.js';

function describeUnsentItems(unsentCount) {
  if (unsentCount === 0) return 'Everything has now been sent, so nothing will be lost.';
  const subject = formatCount(unsentCount, 'item hasn’t', 'items haven’t');
  return `${subject} been sent yet. Signing out deletes unsent messages, notes, uploads and property changes from this phone.`;
}

/** Signs out at once, unless that would discard something unsent. */
export function SignOutRow() {
  const { signOut } = useSession();
  const { unsentCount } = useConnectivity();
  const signOutAction = useAction(signOut);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="logout"
        title="Sign out"
        trailing={null}
        onPress={() => (unsentCount > 0 ? setIsConfirming(true) : signOutAction.run())}
      />
      <Dialog
        isVisible={isConfirming}
        icon="cloud-alert-outline"
        title="Sign out now?"
        message={describeUnsentItems(unsentCount)}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={() => signOutAction.run()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
