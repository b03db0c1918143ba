import { StyleSheet, View } from 'react-native';
import { ROOM_LABELS } from '../../../functions/domain/rooms.js';
import { AppText } from '../../components/common/AppText.js';
import { Badge } from '../../components/common/Badge.js';
import { Icon } from '../../components/common/Icon.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { TenantStrip, VideoTile } from './ParticipantTiles.js';

function RoomName({ roomTag, isCompact }) {
  const roomLabel = ROOM_LABELS[roomTag];
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`Now showing: ${roomLabel}`}
      style={[styles.room, isCompact && styles.compactRoom]}
    >
      <Icon name="map-marker-outline" size={18} color={colors.onDark} />
      <AppText variant={isCompact ? 'label' : 'body'} weight="semibold" color={colors.onDark}>
        {roomLabel}
      </AppText>
    </View>
  );
}

function SelfView({ media, isCompact }) {
  const { isMuted, cameraStream: videoStream, isFrontCamera } = media;
  const participant = { firstName: 'You', linkStatus: 'connected', isMuted, videoStream };
  return (
    <VideoTile
      participant={participant}
      videoLabel="Your camera"
      isMirrored={isFrontCamera}
      style={[styles.selfView, isCompact && styles.compactSelfView]}
    />
  );
}

/** Along the top of the video: the current room, who is here, and the self view. */
export function StageLabels({ isHost, hostName, liveCall, media, isCompact }) {
  const { host, tenants, currentRoomTag, status } = liveCall;
  const isHostMuted = host?.linkStatus === 'connected' && host.isMuted;
  const isAlone = isHost && status === 'connected' && tenants.length === 0;

  return (
    <View style={styles.topRow}>
      <View style={styles.labels}>
        {currentRoomTag && <RoomName roomTag={currentRoomTag} isCompact={isCompact} />}
        {isHostMuted && !isCompact && (
          <Badge
            tone="overlay"
            icon="microphone-off"
            label={`${hostName} is muted`}
            style={styles.badge}
          />
        )}
        {isAlone && !isCompact && (
          <Badge
            tone="overlay"
            icon="account-clock-outline"
            label="Waiting for tenants to join"
            style={styles.badge}
          />
        )}
        {tenants.length > 0 && !isCompact && <TenantStrip tenants={tenants} />}
      </View>
      {!isHost && media.cameraStream && <SelfView media={media} isCompact={isCompact} />}
    </View>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', alignItems: 'flex-start' },
  labels: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  room: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: spacing.gutter,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  compactRoom: { paddingVertical: 2 },
  badge: { marginHorizontal: spacing.gutter },
  selfView: { width: 92, height: 122, marginRight: spacing.gutter },
  compactSelfView: { width: 64, height: 84 },
});
