import { useState } from 'react';
import { ListRow } from '../../components/common/ListRow.js';
import { SignOutDialog } from '../../components/users/SignOutDialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useSession } from '../../hooks/useSession.js';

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
      <SignOutDialog
        isVisible={isConfirming}
        unsentCount={unsentCount}
        onConfirm={() => signOutAction.run()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
