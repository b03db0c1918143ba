import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { StreamVideo } from './StreamVideo.js';

function getStatusMark({ linkStatus, isMuted }) {
  if (linkStatus === 'connecting') return { icon: 'dots-horizontal', label: 'connecting' };
  if (linkStatus === 'interrupted') return { icon: 'wifi-off', label: 'connection lost' };
  return isMuted ? { icon: 'microphone-off', label: 'muted' } : null;
}

function NameTag({ participant, style }) {
  const mark = getStatusMark(participant);
  const label = mark ? `${participant.firstName}, ${mark.label}` : participant.firstName;

  return (
    <View accessible role="img" aria-label={label} style={[styles.nameTag, style]}>
      {mark && <Icon name={mark.icon} size={14} color={colors.warningOnDark} />}
      <AppText
        variant="caption"
        weight="medium"
        color={colors.onDark}
        numberOfLines={1}
        style={styles.name}
      >
        {participant.firstName}
      </AppText>
    </View>
  );
}

export function VideoTile({ participant, videoLabel, isMirrored, style }) {
  return (
    <View style={[styles.tile, style]}>
      <StreamVideo
        aria-label={videoLabel}
        stream={participant.videoStream}
        isMirrored={isMirrored}
        isOverlay
      />
      <NameTag participant={participant} style={styles.tileName} />
    </View>
  );
}

function hasVideo({ videoStream, linkStatus }) {
  return videoStream !== null && linkStatus === 'connected';
}

/** A tile for each tenant whose camera reaches this device, then the names of the others. */
export function TenantStrip({ tenants }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="group"
      aria-label="Tenants in this viewing"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {tenants.filter(hasVideo).map((tenant) => (
        <VideoTile
          key={tenant.userId}
          participant={tenant}
          videoLabel={`${tenant.firstName}’s camera`}
        />
      ))}
      {tenants
        .filter((tenant) => !hasVideo(tenant))
        .map((tenant) => (
          <NameTag key={tenant.userId} participant={tenant} style={styles.pill} />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, alignSelf: 'stretch' },
  stripContent: { alignItems: 'flex-start', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: {
    justifyContent: 'flex-end',
    width: 80,
    height: 104,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.onDark,
    backgroundColor: colors.navy,
  },
  nameTag: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.overlay,
  },
  tileName: { paddingHorizontal: spacing.xs, paddingVertical: 2 },
  pill: {
    maxWidth: 140,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  name: { flexShrink: 1 },
});
