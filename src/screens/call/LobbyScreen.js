import { CLOSED_VIEWING_STATUSES } from '../../../functions/domain/viewings.js';
import { useSession } from '../../hooks/useSession.js';
import { useViewing } from '../../hooks/viewings/useViewing.js';
import { CallClosed } from './CallClosed.js';
import { LobbyRoom } from './LobbyRoom.js';
import { ViewingUnavailable } from './ViewingUnavailable.js';

export function LobbyScreen({ navigation, route }) {
  const { viewingId, wasDisconnected = false } = route.params;
  const { userId } = useSession();
  const viewingQuery = useViewing(viewingId);
  const viewing = viewingQuery.data;
  const goBack = () => navigation.goBack();

  if (viewingQuery.error?.code === 'permission-denied' || viewing === null) {
    return <CallClosed reason="inviteOnly" onBack={goBack} />;
  }
  if (!viewing) {
    return <ViewingUnavailable title="Lobby" viewingQuery={viewingQuery} onBack={goBack} />;
  }
  if (CLOSED_VIEWING_STATUSES.includes(viewing.status)) {
    const hasAttended = viewing.hostId === userId || viewing.joinedTenantIds.includes(userId);
    const reportAction = {
      label: 'View report',
      onPress: () => navigation.replace('Report', { viewingId }),
    };
    const hasReport = viewing.status === 'ended' && hasAttended;
    return (
      <CallClosed
        reason={viewing.status}
        action={hasReport ? reportAction : null}
        onBack={goBack}
      />
    );
  }
  return (
    <LobbyRoom
      viewing={viewing}
      wasDisconnected={wasDisconnected}
      onBack={goBack}
      onJoined={() => navigation.replace('LiveViewing', { viewingId })}
    />
  );
}
