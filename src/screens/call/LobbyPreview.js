import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Badge } from '../../components/common/Badge.js';
import { Button } from '../../components/common/Button.js';
import { Avatar } from '../../components/users/Avatar.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { getPermissionTitle, PermissionSteps } from './PermissionSteps.js';
import { StreamVideo } from './StreamVideo.js';

function PermissionHelp({ media, isHost }) {
  const isCameraDenied = media.deniedDeviceNames.includes('camera');
  const hostMessage = isCameraDenied
    ? 'You need your camera to show the home.'
    : 'Tenants can’t hear you without it.';

  return (
    <View style={styles.help}>
      <View>
        <AppText role="heading" variant="title" color={colors.onDark}>
          {getPermissionTitle(media.deniedDeviceNames)}
        </AppText>
        <AppText variant="label" color={colors.secondaryOnDark}>
          {isHost ? hostMessage : 'Or join now: you can still watch and comment.'}
        </AppText>
      </View>
      <PermissionSteps deviceNames={media.deniedDeviceNames} isDark />
      <Button
        label="Open settings"
        icon="cog-outline"
        variant="onDark"
        isCompact
        onPress={media.openSettings}
      />
    </View>
  );
}

function CameraPlaceholder({ media, profile }) {
  return (
    <View style={styles.placeholder}>
      {media.isCameraOn ? (
        <ActivityIndicator aria-hidden size="large" color={colors.onDark} />
      ) : (
        <Avatar person={profile} size={80} />
      )}
      <AppText weight="medium" color={colors.secondaryOnDark}>
        {media.isCameraOn ? 'Starting your camera…' : 'Your camera is off'}
      </AppText>
    </View>
  );
}

function MicrophoneBadge({ media }) {
  if (media.isMuted)
    return <Badge tone="overlay" icon="microphone-off" label="You’ll join muted" />;
  if (!media.isMicrophoneOpen) return null;
  return <Badge tone="overlay" icon="microphone-outline" label="Microphone on" />;
}

export function LobbyPreview({ media, profile, isHost }) {
  const hasDeniedDevice = media.deniedDeviceNames.length > 0;

  return (
    <View style={styles.preview}>
      {media.cameraStream && (
        <StreamVideo
          aria-label="Your camera"
          stream={media.cameraStream}
          isMirrored={media.isFrontCamera}
        />
      )}
      {hasDeniedDevice ? (
        <PermissionHelp media={media} isHost={isHost} />
      ) : (
        <>
          {!media.cameraStream && <CameraPlaceholder media={media} profile={profile} />}
          <View style={styles.badges}>
            <View>
              {media.cameraStream && <Badge tone="overlay" label="Only you can see this" />}
            </View>
            <MicrophoneBadge media={media} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 190,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xl,
  },
  badges: {
    position: 'absolute',
    inset: spacing.md,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  help: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.overlay,
  },
});
