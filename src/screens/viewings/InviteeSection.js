import { useState } from 'react';
import { MAX_INVITEE_COUNT } from '../../../functions/domain/viewings.js';
import { ListCard } from '../../components/common/Card.js';
import { QueryState } from '../../components/common/QueryState.js';
import { SkeletonRows } from '../../components/common/Skeleton.js';
import { ViewingSection } from '../../components/viewings/ViewingSection.js';
import { useViewingInvites } from '../../hooks/viewings/useViewingLists.js';
import { formatAttendance } from '../../utils/viewingLabels.js';
import { InviteeRow } from './InviteeRow.js';
import { InviteMoreSheet } from './InviteMoreSheet.js';

const STATUS_ORDER = ['accepted', 'sent', 'declined', 'revoked'];

function compareInvites(first, second) {
  const statusDifference = STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status);
  return statusDifference || (first.email ?? '').localeCompare(second.email ?? '');
}

/** `isOpen` means that the viewing can still be joined, so its invites can still change. */
export function InviteeSection({ viewing, isOpen }) {
  const query = useViewingInvites(viewing.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const invites = [...(query.data ?? [])].sort(compareInvites);
  const canInviteMore = isOpen && viewing.inviteCount < MAX_INVITEE_COUNT;
  const inviteMore = { label: 'Invite more', icon: 'plus', onPress: () => setIsSheetVisible(true) };

  return (
    <ViewingSection
      title="Invitees"
      detail={isOpen ? formatAttendance(viewing) : null}
      action={canInviteMore ? inviteMore : null}
    >
      <QueryState query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {() => (
          <ListCard>
            {invites.map((invite) => (
              <InviteeRow key={invite.id} invite={invite} viewing={viewing} isOpen={isOpen} />
            ))}
          </ListCard>
        )}
      </QueryState>
      <InviteMoreSheet
        isVisible={isSheetVisible}
        viewingId={viewing.id}
        invitedEmails={invites
          .filter(({ status }) => status !== 'revoked')
          .map(({ email }) => email)}
        onClose={() => setIsSheetVisible(false)}
      />
    </ViewingSection>
  );
}
