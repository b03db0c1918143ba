import { StyleSheet, View } from 'react-native';
import { ROOM_LABELS } from '../../../functions/domain/rooms.js';
import { getFirstName } from '../../../functions/domain/users.js';
import { AppText } from '../../components/common/AppText.js';
import { Badge } from '../../components/common/Badge.js';
import { Icon } from '../../components/common/Icon.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { TenantStrip, VideoTile } from './ParticipantTiles.js';
import { StageMessage } from './StageMessage.js';
import { getStageMessage } from './stageMessages.js';
import { StreamVideo } from './StreamVideo.js';

function RoomName({ roomTag }) {
  const roomLabel = ROOM_LABELS[roomTag];
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`Now showing: ${roomLabel}`}
      style={styles.room}
    >
      <Icon name="map-marker-outline" size={18} color={colors.onDark} />
      <AppText weight="semibold" color={colors.onDark}>
        {roomLabel}
      </AppText>
    </View>
  );
}

function SelfView({ media }) {
  const { isMuted, cameraStream: videoStream, isFrontCamera } = media;
  const participant = { firstName: 'You', linkStatus: 'connected', isMuted, videoStream };
  return (
    <VideoTile
      participant={participant}
      videoLabel="Your camera"
      isMirrored={isFrontCamera}
      style={styles.selfView}
    />
  );
}

/** The host's video with everything that floats over it. `children` sit along its lower edge. */
export function LiveStage({ viewing, isHost, liveCall, media, isCompact, header, children }) {
  const { status, host, tenants, currentRoomTag } = liveCall;
  const hostName = getFirstName(viewing.host.displayName);
  const message = getStageMessage({ isHost, status, host, hostName, media });
  const stream = isHost ? media.cameraStream : host?.videoStream;
  const isAlone = isHost && status === 'connected' && tenants.length === 0;

  return (
    <View style={styles.stage}>
      <View style={styles.video}>
        {stream && (
          <StreamVideo
            aria-label={isHost ? 'Your camera' : `${hostName}’s camera`}
            stream={stream}
            isMirrored={isHost && media.isFrontCamera}
          />
        )}
        {message && <View style={styles.scrim} />}
      </View>
      {header}
      <View style={styles.overlays}>
        <View style={styles.topRow}>
          <View style={styles.labels}>
            {currentRoomTag && <RoomName roomTag={currentRoomTag} />}
            {host?.isMuted && !message && (
              <Badge
                tone="overlay"
                icon="microphone-off"
                label={`${hostName} is muted`}
                style={styles.badge}
              />
            )}
            {isAlone && (
              <Badge
                tone="overlay"
                icon="account-clock-outline"
                label="Waiting for tenants to join"
                style={styles.badge}
              />
            )}
            {tenants.length > 0 && !isCompact && (
              <TenantStrip tenants={tenants} hasTiles={isHost} />
            )}
          </View>
          {!isHost && media.cameraStream && <SelfView media={media} />}
        </View>
        <View style={styles.lowerEdge}>{children}</View>
        {message && (
          <View style={styles.message}>
            <StageMessage {...message} isCompact={isCompact} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps video in view above the panel and the keyboard.
  stage: { flex: 1, minHeight: '28%' },
  // Extends behind the rounded corners of the bar below.
  video: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radii.sheet },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  overlays: { flex: 1, overflow: 'hidden', paddingVertical: spacing.md },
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
  badge: { marginHorizontal: spacing.gutter },
  selfView: { width: 92, height: 122, marginRight: spacing.gutter },
  lowerEdge: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.md,
    pointerEvents: 'box-none',
  },
  message: {
    position: 'absolute',
    inset: spacing.gutter,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
