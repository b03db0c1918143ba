import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import { captureVideoFrame, releaseVideoFrame } from './captureVideoFrame.js';
import { setKeepAwake } from './keepAwake.js';
import { getMediaPermission, requestMediaPermission } from './permissions.js';
import { VideoView } from './VideoView.js';

export function createCallAdapters() {
  return {
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    createMediaStream: (tracks) => new MediaStream(tracks),
    getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),
    // `track.stop()` only disables a track here; `release` frees the device.
    releaseStream: (stream) => stream.release(),
    getMediaPermission,
    requestMediaPermission,
    // Video mode plays through the speaker unless a headset is connected.
    startCallAudio: () => InCallManager.start({ media: 'video' }),
    stopCallAudio: () => InCallManager.stop(),
    setKeepAwake,
    // Android records only silence in the background unless the app runs a foreground service.
    isMicrophoneForegroundOnly: Platform.OS === 'android',
    captureVideoFrame,
    releaseVideoFrame,
    VideoView,
  };
}
