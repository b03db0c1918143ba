import { mediaDevices, MediaStream, RTCPeerConnection } from 'react-native-webrtc';
import { startCallSession, stopCallSession } from './callSession.js';
import { captureVideoFrame, releaseVideoFrame } from './captureVideoFrame.js';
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
    startCallSession,
    stopCallSession,
    captureVideoFrame,
    releaseVideoFrame,
    VideoView,
  };
}
