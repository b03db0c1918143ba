import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { SECOND_MS } from '../../../functions/domain/time.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../hooks/useSession.js';
import { useInvite } from '../../hooks/viewings/useInvite.js';
import { getDisplayedAvailability } from '../../utils/viewingTimes.js';
import { ClosedInvite } from './ClosedInvite.js';
import { InviteOnly } from './InviteOnly.js';
import { InvitePending } from './InvitePending.js';
import { OpenInvite } from './OpenInvite.js';

export function VerifiedInvite({ link }) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const query = useInvite(link.inviteId);
  const now = useNow(10 * SECOND_MS);
  const invite = query.data;
  const hostedViewingId = invite?.hostId === userId ? invite.viewingId : null;

  useEffect(() => {
    if (hostedViewingId) navigation.replace('ViewingDetail', { viewingId: hostedViewingId });
  }, [navigation, hostedViewingId]);

  if (query.error?.code === 'permission-denied') return <InviteOnly link={link} />;
  if (!invite || hostedViewingId) return <InvitePending query={query} />;

  const availability = getDisplayedAvailability(invite, now);
  return availability === 'open' ? (
    <OpenInvite invite={invite} now={now} />
  ) : (
    <ClosedInvite availability={availability} invite={invite} />
  );
}
