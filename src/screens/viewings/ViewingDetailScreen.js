import { SECOND_MS } from '../../../functions/domain/time.js';
import { Button } from '../../components/common/Button.js';
import { ListCard } from '../../components/common/Card.js';
import { Notice } from '../../components/common/Notice.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { JoinStatus } from '../../components/viewings/JoinStatus.js';
import { ViewingTimeRow } from '../../components/viewings/ViewingTimeRow.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useNow } from '../../hooks/useNow.js';
import { useViewing } from '../../hooks/viewings/useViewing.js';
import { getHostJoinLabel } from '../../utils/viewingLabels.js';
import { isViewingOpen } from '../../utils/viewingTimes.js';
import { InviteeSection } from './InviteeSection.js';
import { ViewingActions } from './ViewingActions.js';
import { ViewingReports } from './ViewingReports.js';

const CANCEL_MESSAGES = {
  hostCancelled: 'You cancelled it, and the invitations no longer work.',
  hostAbsent: 'It wasn’t started before its end time, so the invitations no longer work.',
  propertyDeleted: 'Its property was deleted, so the invitations no longer work.',
};

export function ViewingDetailScreen({ navigation, route }) {
  const { viewingId } = route.params;
  const query = useViewing(viewingId);
  const connectivity = useConnectivity();
  const now = useNow(10 * SECOND_MS);
  const viewing = query.data;
  const isOpen = Boolean(viewing) && isViewingOpen(viewing, now);
  const openProperty = () =>
    navigation.navigate('PropertyDetail', { propertyId: viewing.propertyId });

  return (
    <Screen
      header={<ScreenHeader title="Viewing" onBack={navigation.goBack} />}
      banner={<OfflineBanner {...connectivity} />}
      footer={
        isOpen && (
          <>
            <JoinStatus viewing={viewing} now={now} />
            <Button
              label={getHostJoinLabel(viewing, now)}
              icon="video-outline"
              onPress={() => navigation.navigate('Lobby', { viewingId })}
            />
          </>
        )
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            {viewing.status === 'cancelled' && (
              <Notice
                tone="amber"
                icon="calendar-remove-outline"
                title="This viewing was cancelled"
                message={CANCEL_MESSAGES[viewing.cancelReason]}
              />
            )}
            <ListCard>
              <PropertyRow
                property={viewing.property}
                onPress={viewing.cancelReason === 'propertyDeleted' ? undefined : openProperty}
              />
              <ViewingTimeRow viewing={viewing} now={now} isMuted={!isOpen} />
            </ListCard>
            {viewing.status === 'ended' && <ViewingReports viewingId={viewingId} />}
            <InviteeSection viewing={viewing} isOpen={isOpen} />
            <ViewingActions viewing={viewing} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
