import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Avatar } from '../../components/users/Avatar.js';
import { SignOutDialog } from '../../components/users/SignOutDialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { UnavailableInvite } from './UnavailableInvite.js';

/** Shown to an account whose address is not the invited one. */
export function InviteOnly({ link }) {
  const navigation = useNavigation();
  const { inviteLinks } = useServices();
  const { email, profile, signOut } = useSession();
  const { unsentCount } = useConnectivity();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  // Sign-out goes first: a signed-in navigator would consume the link at once.
  const accountSwitch = useAction(async () => {
    await signOut();
    await inviteLinks.openLink(link);
  });

  return (
    <>
      <UnavailableInvite
        illustration="locked"
        title={getErrorMessage({ code: 'invite-only' })}
        message="The invitation went to another address. Switch to that account, or ask the landlord to invite this one."
        row={
          profile && (
            <ListRow title="Signed in as" subtitle={email} leading={<Avatar person={profile} />} />
          )
        }
        footer={
          <>
            <Button
              label="Switch account"
              icon="account-switch-outline"
              onPress={unsentCount > 0 ? () => setIsDialogVisible(true) : accountSwitch.run}
            />
            <Button label="Stay signed in" variant="text" isCompact onPress={navigation.goBack} />
          </>
        }
      />
      <SignOutDialog
        isVisible={isDialogVisible}
        unsentCount={unsentCount}
        onConfirm={accountSwitch.run}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
