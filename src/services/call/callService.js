import { createStore } from 'zustand/vanilla';
import { startCall } from './activeCall.js';
import { CLOSED_MEDIA_STATE, IDLE_CALL_STATE } from './callState.js';
import { captureFrame } from './frameCapture.js';
import { createLocalMedia } from './localMedia.js';

/**
 * @typedef {object} CallService
 * @property {import('zustand').StoreApi<object>} store The fields of `callState.js`. `status` is
 *   `idle`, `connecting`, `connected`, `reconnecting` or `dropped`.
 * @property {(viewing: {viewingId: string, isHost: boolean}) => () => void} retainDevices Asks for
 *   permission, then keeps the devices open and the screen awake until the returned function is called. Mute and camera
 *   choices last until another viewing retains them.
 * @property {(roomName: string, token: object) => void} join `token` comes from `getVideoToken`.
 * @property {() => void} leave Closes every link and releases the devices. Safe to repeat.
 * @property {(isMuted: boolean) => Promise<void>} setMute Rejects with `media-permission-denied`.
 * @property {(isEnabled: boolean) => Promise<void>} setCameraEnabled Rejects likewise.
 * @property {() => Promise<void>} flipCamera
 * @property {(roomTag: string) => void} setCurrentRoom For the host.
 * @property {() => Promise<string>} captureRemoteFrame The URI of a JPEG of the host's camera.
 */

/** @returns {CallService} */
export function createCallService({ adapters, network, openChannel, userId }) {
  const store = createStore(() => ({ ...IDLE_CALL_STATE, ...CLOSED_MEDIA_STATE }));
  const localMedia = createLocalMedia({ adapters, store });
  let current = null;

  function endCall(dropReason = null) {
    if (current) {
      current.call.close({ isSessionCurrent: dropReason === null });
      current.releaseDevices();
      adapters.stopCallAudio();
      current = null;
    }
    const { roomName } = store.getState();
    store.setState({
      ...IDLE_CALL_STATE,
      ...(dropReason && { status: 'dropped', dropReason, roomName }),
    });
  }

  function join(roomName, token) {
    endCall();
    const isHost = token.hostId === userId;
    store.setState({ roomName });
    adapters.startCallAudio();
    current = {
      isHost,
      releaseDevices: localMedia.retainDevices({ viewingId: roomName, isHost }),
      call: startCall({
        adapters,
        network,
        openChannel,
        store,
        userId,
        roomName,
        token,
        onDrop: endCall,
      }),
    };
  }

  function getHostStream() {
    const { status, cameraStream, participants } = store.getState();
    if (current?.isHost) return cameraStream;
    // An interrupted link still shows its last frame, which is not the current picture.
    const host = participants.find((participant) => participant.isHost);
    return status === 'connected' && host?.linkStatus === 'connected' ? host.videoStream : null;
  }

  return {
    ...localMedia,
    store,
    join,
    leave: () => endCall(),
    stop: () => endCall(),
    setCurrentRoom: (roomTag) => current?.call.setCurrentRoom(roomTag),
    captureRemoteFrame: () => captureFrame(adapters, getHostStream()),
  };
}
