import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { CallControl, CameraControl, FlipControl, MuteControl } from './CallControl.js';
import { RoomStrip } from './RoomStrip.js';
import { SwipeHandle } from './SwipeHandle.js';

/** In the bar rather than the header, so that the host reaches everything with one thumb. */
export function HostControls({ viewing, liveCall, onEnd }) {
  return (
    <View style={styles.hostControls}>
      {!liveCall.currentRoomTag && (
        <AppText variant="caption" color={colors.secondaryOnDark} style={styles.hint}>
          Tap the room you’re in, so everyone can follow.
        </AppText>
      )}
      <View style={styles.hostRow}>
        <RoomStrip
          listingPhotos={viewing.listingPhotos ?? []}
          currentRoomTag={liveCall.currentRoomTag}
          shownRooms={liveCall.shownRooms}
          onSelect={liveCall.selectRoom}
        />
        <View style={styles.end}>
          <Button label="End" variant="danger" isCompact style={styles.endButton} onPress={onEnd} />
        </View>
      </View>
    </View>
  );
}

export function ControlBar({ media, screenshot, onOpenPanel, children }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      <SwipeHandle direction="up" onActivate={onOpenPanel} />
      {children}
      <View style={styles.controls}>
        <MuteControl media={media} />
        <CameraControl media={media} />
        <CallControl
          variant="shutter"
          icon="camera-outline"
          caption="Screenshot"
          disabled={screenshot.isCapturing}
          onPress={() => screenshot.capture()}
        />
        <FlipControl media={media} />
        <CallControl icon="message-text-outline" caption="Comment" onPress={onOpenPanel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.navy,
  },
  controls: { flexDirection: 'row', justifyContent: 'space-evenly' },
  hostControls: { gap: spacing.sm, paddingBottom: spacing.sm },
  hint: { paddingHorizontal: spacing.gutter },
  hostRow: { flexDirection: 'row', alignItems: 'center' },
  end: {
    paddingLeft: spacing.md,
    paddingRight: spacing.gutter,
    borderLeftWidth: 1,
    borderLeftColor: colors.controlOnDark,
  },
  endButton: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
