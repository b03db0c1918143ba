import { StyleSheet, View } from 'react-native';
import { RTCView } from 'react-native-webrtc';

/** The mounted view of each stream. A frame can only be captured from the screen. */
const viewsByStream = new WeakMap();

export function getVideoView(stream) {
  return viewsByStream.get(stream);
}

/**
 * @param {object} props
 * @param {boolean} [props.isOverlay] The view sits on top of another video. Android draws each
 *   video on its own surface, outside the order of the view tree.
 */
export function VideoView({ stream, isMirrored = false, isOverlay = false, style, ...viewProps }) {
  function registerView(view) {
    viewsByStream.set(stream, view);
    return () => viewsByStream.delete(stream);
  }

  return (
    // Android would flatten a layout-only view, leaving nothing to capture.
    <View ref={registerView} collapsable={false} accessible role="img" style={style} {...viewProps}>
      <RTCView
        streamURL={stream.toURL()}
        objectFit="cover"
        mirror={isMirrored}
        zOrder={isOverlay ? 1 : 0}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
