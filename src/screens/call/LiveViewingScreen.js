import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Screen } from '../../components/common/Screen.js';
import { useCallExit } from '../../hooks/call/useCallExit.js';
import { useViewing } from '../../hooks/viewings/useViewing.js';
import { CallClosed } from './CallClosed.js';
import { LiveRoom } from './LiveRoom.js';
import { ViewingUnavailable } from './ViewingUnavailable.js';

export function LiveViewingScreen({ navigation, route }) {
  const { viewingId } = route.params;
  const viewingQuery = useViewing(viewingId);
  const exitReason = useCallExit(viewingId, viewingQuery);
  const isFocused = useIsFocused();
  const closeScreen = () => navigation.pop();

  useEffect(() => {
    // `replace` acts on the top screen, which may be a gallery opened from the panel.
    if (!isFocused) return;
    if (exitReason === 'ended') navigation.replace('Report', { viewingId });
    if (exitReason === 'disconnected') {
      navigation.replace('Lobby', { viewingId, wasDisconnected: true });
    }
  }, [navigation, viewingId, exitReason, isFocused]);

  if (exitReason === 'ended' || exitReason === 'disconnected') return <Screen isDark />;
  if (exitReason) {
    const rejoinAction = {
      label: 'Use this phone',
      onPress: () => navigation.replace('Lobby', { viewingId }),
    };
    const action = exitReason === 'replaced' ? rejoinAction : null;
    return <CallClosed reason={exitReason} action={action} onBack={closeScreen} />;
  }
  if (!viewingQuery.data) {
    return (
      <ViewingUnavailable title="Live viewing" viewingQuery={viewingQuery} onBack={closeScreen} />
    );
  }
  return <LiveRoom viewing={viewingQuery.data} onLeave={closeScreen} />;
}
