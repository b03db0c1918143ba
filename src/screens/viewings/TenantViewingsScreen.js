import { SECOND_MS } from '../../../functions/domain/time.js';
import { Badge } from '../../components/common/Badge.js';
import { ListCard } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { NextViewingCard } from '../../components/viewings/NextViewingCard.js';
import { NothingUpcoming } from '../../components/viewings/NothingUpcoming.js';
import { ViewingSection } from '../../components/viewings/ViewingSection.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../hooks/useSession.js';
import { useOpenInvites, usePastInvites } from '../../hooks/viewings/useViewingLists.js';
import { formatTimeRange } from '../../utils/dates.js';
import { groupOpenInvites } from '../../utils/inviteGroups.js';
import { formatHostTime } from '../../utils/viewingTimes.js';
import { VerifyEmailNotice } from '../auth/VerifyEmailNotice.js';
import { InvitationCard } from './InvitationCard.js';
import { PastInviteRow } from './PastInviteRow.js';
import { PastSection } from './PastSection.js';
import { ShowMoreButton } from './ShowMoreButton.js';
import { RECENT_VIEWING_COUNT, ViewingsTab } from './ViewingsTab.js';

function InviteRows({ title, invites, now, onOpen }) {
  if (invites.length === 0) return null;

  return (
    <ViewingSection title={title}>
      <ListCard>
        {invites.map((invite) => (
          <PropertyRow
            key={invite.id}
            property={invite.property}
            details={[
              formatTimeRange(invite.startsAt, invite.endsAt, now),
              formatHostTime(invite) ?? `With ${invite.host.displayName}`,
            ]}
            onPress={() => onOpen(invite)}
          />
        ))}
      </ListCard>
    </ViewingSection>
  );
}

export function TenantViewingsScreen({ navigation }) {
  const now = useNow(10 * SECOND_MS);
  const { email } = useSession();
  const openQuery = useOpenInvites();
  const past = usePastInvites(RECENT_VIEWING_COUNT);
  const { all, next, upcoming, unanswered, declined } = groupOpenInvites(openQuery.data ?? [], now);
  const isEmpty = openQuery.status === 'ready' && all.length === 0 && !openQuery.hasMore;
  const open = isEmpty ? { ...openQuery, data: [] } : openQuery;
  const openInvite = (invite) => navigation.navigate('Invite', { inviteId: invite.id });

  return (
    <ViewingsTab
      open={open}
      past={past}
      notice={<VerifyEmailNotice message="Then your invitations will appear here." />}
      empty={
        <EmptyState
          illustration="invite"
          title="Viewings arrive by invitation"
          message={`Ask a landlord to invite you by e-mail. They’ll need this address:\n${email}`}
        />
      }
    >
      {isEmpty && <NothingUpcoming message="New invitations from landlords will appear here." />}
      {next && (
        <NextViewingCard
          viewing={{ ...next, status: next.viewingStatus }}
          now={now}
          detail={`With ${next.host.displayName}`}
          action={{
            label: 'Open lobby',
            onPress: () => navigation.navigate('Lobby', { viewingId: next.viewingId }),
          }}
          onPress={() => openInvite(next)}
        />
      )}
      {unanswered.length > 0 && (
        <ViewingSection
          title="Invitations"
          trailing={<Badge tone="blue" label={`${unanswered.length} new`} />}
        >
          {unanswered.map((invite) => (
            <InvitationCard
              key={invite.id}
              invite={invite}
              now={now}
              onPress={() => openInvite(invite)}
            />
          ))}
        </ViewingSection>
      )}
      <InviteRows title="Upcoming" invites={upcoming} now={now} onOpen={openInvite} />
      <InviteRows title="Declined" invites={declined} now={now} onOpen={openInvite} />
      <ShowMoreButton query={open} />
      <PastSection
        past={past}
        renderRow={(invite) => <PastInviteRow key={invite.id} invite={invite} now={now} />}
      />
    </ViewingsTab>
  );
}
