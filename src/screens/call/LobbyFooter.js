import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getFirstName } from '../../../functions/domain/users.js';
import { getJoinWindow } from '../../../functions/domain/viewings.js';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Notice } from '../../components/common/Notice.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { formatOpeningTime } from './lobbyText.js';

function WaitingForHost({ viewing, onCancel }) {
  return (
    <View style={styles.waiting}>
      <ActivityIndicator aria-hidden color={colors.gold} />
      <View role="status" aria-live="polite" style={styles.waitingText}>
        <AppText weight="semibold" color={colors.onDark}>
          Waiting for the landlord
        </AppText>
        <AppText variant="caption" color={colors.secondaryOnDark}>
          You’ll join when {getFirstName(viewing.host.displayName)} starts.
        </AppText>
      </View>
      <Button label="Cancel" variant="onDark" isCompact onPress={onCancel} />
    </View>
  );
}

function getNotice({ isOnline, joinError, wasDisconnected, openingTime }) {
  if (!isOnline) {
    const message = 'Live video needs a connection.';
    return { tone: 'amber', icon: 'cloud-off-outline', title: 'You’re offline', message };
  }
  if (openingTime) return { icon: 'clock-outline', title: openingTime };
  if (joinError) {
    return { tone: 'red', icon: 'alert-circle-outline', message: getErrorMessage(joinError) };
  }
  if (!wasDisconnected) return null;
  const message = 'The viewing is still live.';
  return { tone: 'amber', icon: 'wifi-off', title: 'Your connection dropped', message };
}

function getJoinLabel({ viewing, isHost, wasDisconnected }) {
  if (isHost && viewing.status === 'scheduled') return 'Start viewing';
  return isHost || wasDisconnected ? 'Rejoin viewing' : 'Join viewing';
}

export function LobbyFooter({ viewing, lobby, isHost, isCameraDenied, wasDisconnected, now }) {
  const { isOnline } = useConnectivity();
  if (lobby.isWaitingForHost && isOnline) {
    return <WaitingForHost viewing={viewing} onCancel={lobby.stopWaiting} />;
  }

  const isEarly = getJoinWindow(viewing, now) === 'early';
  const notice = getNotice({
    isOnline,
    joinError: lobby.joinError,
    wasDisconnected,
    openingTime: isEarly ? formatOpeningTime(viewing, now) : null,
  });

  return (
    <>
      {notice && <Notice {...notice} />}
      <Button
        label={getJoinLabel({ viewing, isHost, wasDisconnected })}
        icon="video-outline"
        disabled={isEarly || !isOnline || (isHost && isCameraDenied)}
        isBusy={lobby.isJoining}
        busyLabel="Joining…"
        onPress={() => lobby.join()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.navyRaised,
  },
  waitingText: { flex: 1 },
});
