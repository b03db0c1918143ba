import { formatCount } from '../../../functions/domain/text.js';
import { SECOND_MS } from '../../../functions/domain/time.js';
import { ListCard } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Notice } from '../../components/common/Notice.js';
import { NextViewingCard } from '../../components/viewings/NextViewingCard.js';
import { NothingUpcoming } from '../../components/viewings/NothingUpcoming.js';
import { ViewingSection } from '../../components/viewings/ViewingSection.js';
import { useNow } from '../../hooks/useNow.js';
import {
  useOpenHostedViewings,
  usePastHostedViewings,
  useUndeliveredInvites,
} from '../../hooks/viewings/useViewingLists.js';
import { formatAttendance, getHostJoinLabel } from '../../utils/viewingLabels.js';
import { isViewingOpen } from '../../utils/viewingTimes.js';
import { HostedViewingRow } from './HostedViewingRow.js';
import { PastSection } from './PastSection.js';
import { ShowMoreButton } from './ShowMoreButton.js';
import { RECENT_VIEWING_COUNT, ViewingsTab } from './ViewingsTab.js';

function UndeliveredNotice({ onReview }) {
  const invites = useUndeliveredInvites();
  if (invites.length === 0) return null;

  return (
    <Notice
      tone="amber"
      icon="email-alert-outline"
      title={`${formatCount(invites.length, 'invitation')} not delivered`}
      message="Check the address, then resend."
      action={{ label: 'Review', onPress: () => onReview(invites[0].viewingId) }}
    />
  );
}

export function HostViewingsScreen({ navigation }) {
  const now = useNow(10 * SECOND_MS);
  const open = useOpenHostedViewings();
  const past = usePastHostedViewings(RECENT_VIEWING_COUNT);
  const viewings = open.data ?? [];
  const nextViewing = viewings.find((viewing) => isViewingOpen(viewing, now));
  const laterViewings = viewings.filter((viewing) => viewing !== nextViewing);

  const openSchedule = () => navigation.navigate('ScheduleViewing');
  const openDetail = (viewingId) => navigation.navigate('ViewingDetail', { viewingId });
  const scheduleAction = { label: 'Schedule viewing', icon: 'plus', onPress: openSchedule };
  const renderRow = (viewing) => <HostedViewingRow key={viewing.id} viewing={viewing} now={now} />;

  return (
    <ViewingsTab
      open={open}
      past={past}
      trailing={
        <IconButton icon="plus" variant="primary" label="New viewing" onPress={openSchedule} />
      }
      notice={<UndeliveredNotice onReview={openDetail} />}
      empty={
        <EmptyState
          illustration="viewings"
          title="Schedule your first viewing"
          message="Pick a time, invite tenants, and show them around on a live video call."
          action={scheduleAction}
        />
      }
    >
      {nextViewing && (
        <NextViewingCard
          viewing={nextViewing}
          now={now}
          detail={formatAttendance(nextViewing)}
          action={{
            label: getHostJoinLabel(nextViewing, now),
            onPress: () => navigation.navigate('Lobby', { viewingId: nextViewing.id }),
          }}
          onPress={() => openDetail(nextViewing.id)}
        />
      )}
      {viewings.length === 0 && (
        <NothingUpcoming message="Ready to show a home?" action={scheduleAction} />
      )}
      {laterViewings.length > 0 && (
        <ViewingSection title="Upcoming">
          <ListCard>{laterViewings.map(renderRow)}</ListCard>
          <ShowMoreButton query={open} />
        </ViewingSection>
      )}
      <PastSection past={past} renderRow={renderRow} />
    </ViewingsTab>
  );
}
