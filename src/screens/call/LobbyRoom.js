import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../functions/domain/text.js';
import { SECOND_MS } from '../../../functions/domain/time.js';
import { AppText } from '../../components/common/AppText.js';
import { Card } from '../../components/common/Card.js';
import { Icon } from '../../components/common/Icon.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { useLobby } from '../../hooks/call/useLobby.js';
import { useMediaControls } from '../../hooks/call/useMediaControls.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../hooks/useSession.js';
import { colors, spacing } from '../../theme/index.js';
import { formatTimeRange } from '../../utils/dates.js';
import { CameraControl, FlipControl, MuteControl } from './CallControl.js';
import { LobbyFooter } from './LobbyFooter.js';
import { LobbyPreview } from './LobbyPreview.js';
import { describeAudience, formatLobbyStatus } from './lobbyText.js';
import { PermissionSheet } from './PermissionSteps.js';

/** The lobby of a scheduled or live viewing. The devices are open while it is mounted. */
export function LobbyRoom({ viewing, wasDisconnected, onBack, onJoined }) {
  const { userId, profile } = useSession();
  const isHost = viewing.hostId === userId;
  const now = useNow(SECOND_MS);
  const media = useMediaControls();
  const lobby = useLobby({ viewing, isHost, onJoined });
  const attendance = isHost
    ? `${formatCount(viewing.participantIds.length - 1, 'tenant')} accepted`
    : `With ${viewing.host.displayName}`;

  return (
    <Screen
      isDark
      contentStyle={styles.content}
      header={
        <ScreenHeader
          isDark
          title="Lobby"
          subtitle={formatLobbyStatus(viewing, now)}
          onBack={onBack}
        />
      }
      footer={
        <LobbyFooter
          viewing={viewing}
          lobby={lobby}
          isHost={isHost}
          isCameraDenied={media.deniedDeviceNames.includes('camera')}
          wasDisconnected={wasDisconnected}
          now={now}
        />
      }
    >
      <LobbyPreview media={media} profile={profile} isHost={isHost} />
      <View style={styles.controls}>
        <MuteControl media={media} />
        <CameraControl media={media} />
        <FlipControl media={media} />
      </View>
      <View style={styles.audience}>
        <Icon name="lock-outline" size={18} color={colors.secondaryOnDark} />
        <AppText variant="caption" color={colors.secondaryOnDark} style={styles.audienceText}>
          {describeAudience(viewing, isHost)}
        </AppText>
      </View>
      <Card isDark isPadded={false} style={styles.card}>
        <PropertyRow
          isDark
          property={viewing.property}
          details={[formatTimeRange(viewing.startsAt, viewing.endsAt, now), attendance]}
        />
      </Card>
      <PermissionSheet media={media} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0, paddingBottom: 0 },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  card: { borderColor: colors.navyRaised },
  audience: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  audienceText: { flex: 1 },
});
