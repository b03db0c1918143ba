import { captureVideoFrame } from './captureVideoFrame.js';
import { createPeerConnection } from './peerConnection.js';
import {
  getMediaPermission,
  getUserMedia,
  releaseStream,
  requestMediaPermission,
} from './userMedia.js';
import { VideoView } from './VideoView.js';

export function createCallAdapters({ isLoopbackOnly }) {
  return {
    createPeerConnection: (configuration) =>
      createPeerConnection(configuration, { isLoopbackOnly }),
    createMediaStream: (tracks) => new MediaStream(tracks),
    getUserMedia,
    releaseStream,
    getMediaPermission,
    requestMediaPermission,
    // A browser has one audio route, and stays awake while it plays video.
    startCallAudio() {},
    stopCallAudio() {},
    setKeepAwake() {},
    captureVideoFrame,
    releaseVideoFrame: (uri) => URL.revokeObjectURL(uri),
    VideoView,
  };
}
