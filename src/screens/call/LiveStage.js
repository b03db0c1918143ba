import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getFirstName } from '../../../functions/domain/users.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { StageLabels } from './StageLabels.js';
import { StageMessage } from './StageMessage.js';
import { getStageMessage } from './stageMessages.js';
import { StreamVideo } from './StreamVideo.js';

/** The host's video with everything that floats over it. `children` sit along its lower edge. */
export function LiveStage({ viewing, isHost, liveCall, media, isCompact, header, children }) {
  const { status, host } = liveCall;
  const hostName = getFirstName(viewing.host.displayName);
  const message = getStageMessage({ isHost, status, host, hostName, media });
  const stream = isHost ? media.cameraStream : host?.videoStream;
  const { coverKey } = viewing.property;
  const insets = useSafeAreaInsets();
  // The keyboard leaves only a strip of the stage, which goes to the video alone.
  const isTyping = useKeyboardState((state) => state.isVisible) && isCompact;
  const hasLabels = status !== 'reconnecting' && !(isCompact && message);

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
        {!stream && coverKey && <StoredImage storageKey={coverKey} style={styles.cover} />}
        {message && <View style={styles.scrim} />}
      </View>
      {isTyping ? (
        <Pressable
          role="button"
          aria-label="Hide keyboard"
          onPress={() => Keyboard.dismiss()}
          style={[styles.overlays, { paddingTop: insets.top }]}
        >
          {message && <StageMessage {...message} />}
        </Pressable>
      ) : (
        <>
          {header}
          <View style={styles.overlays}>
            {hasLabels && (
              <StageLabels
                isHost={isHost}
                hostName={hostName}
                liveCall={liveCall}
                media={media}
                isCompact={isCompact}
              />
            )}
            {message && <StageMessage {...message} />}
            <View style={[styles.lowerEdge, !message && styles.floatingLowerEdge]}>{children}</View>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps video in view above the panel and the keyboard.
  stage: { flex: 1, minHeight: '28%' },
  // Extends behind the rounded corners of the bar below.
  video: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radii.sheet },
  // Faint enough that nobody takes the listing's photo for live video.
  cover: { flex: 1, opacity: 0.3 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  overlays: { flex: 1, overflow: 'hidden', paddingVertical: spacing.sm },
  lowerEdge: { paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
  floatingLowerEdge: { position: 'absolute', left: 0, right: 0, bottom: spacing.sm },
});
