import { useSession } from '../../hooks/useSession.js';
import { InvitePreview } from './InvitePreview.js';
import { VerifiedInvite } from './VerifiedInvite.js';

/** Only a verified account can read an invite. Anyone else sees what the link's token allows. */
export function InviteScreen({ route }) {
  const { isEmailVerified } = useSession();
  const { inviteId, token } = route.params;
  const Content = isEmailVerified ? VerifiedInvite : InvitePreview;
  return <Content key={inviteId} link={{ inviteId, token }} />;
}
