import { createConnectionMonitor } from './connectionMonitor.js';
import { createMesh } from './mesh.js';

const MEDIA_FIELDS = ['microphoneStream', 'cameraStream', 'isMicrophoneEnabled'];

/**
 * Runs one call session from join to leave, and keeps the call fields of `store` current.
 * @param {(dropReason: string) => void} options.onDrop The session is over; call `close`.
 */
export function startCall(options) {
  const { adapters, network, openChannel, store, userId, roomName, token, onDrop } = options;
  let hasRoster = false;
  let isReachable = true;
  let isClosed = false;

  function getLocalTracks() {
    const { microphoneStream, cameraStream } = store.getState();
    return {
      audioTrack: microphoneStream?.getTracks()[0] ?? null,
      videoTrack: cameraStream?.getTracks()[0] ?? null,
    };
  }

  function publishPresence(fields) {
    const { microphoneStream, cameraStream, isMicrophoneEnabled } = store.getState();
    return channel.publishPresence({
      isInCall: true,
      isMuted: !isMicrophoneEnabled || microphoneStream === null,
      isCameraOn: cameraStream !== null,
      ...fields,
    });
  }

  function updateStatus() {
    if (!isReachable) store.setState({ status: 'reconnecting' });
    else store.setState({ status: hasRoster ? 'connected' : 'connecting' });
  }

  function updateParticipants() {
    const participants = mesh.listParticipants();
    store.setState({ participants });
    monitor.setConnectedLinkCount(
      participants.filter(({ linkStatus }) => linkStatus === 'connected').length,
    );
  }

  function handleRoster({ members, currentRoomTag, shownRooms, sessionIds }) {
    if (sessionIds[userId] !== token.sessionId) {
      onDrop(userId in sessionIds ? 'replaced' : 'closed');
      return;
    }
    hasRoster = true;
    mesh.setMembers(members);
    store.setState({ currentRoomTag, shownRooms });
    updateStatus();
  }

  function handleChannelError(error) {
    if (isClosed) return;
    if (error.code !== 'permission-denied') console.warn(`Signalling failed: ${error.message}`);
    onDrop(error.code === 'permission-denied' ? 'closed' : 'failed');
  }

  const channel = openChannel({
    roomName,
    userId,
    token,
    listeners: {
      onRoster: handleRoster,
      onSignals: (signals) => mesh.setSignals(signals),
      onError: handleChannelError,
    },
  });
  const mesh = createMesh({
    adapters,
    userId,
    token,
    channel,
    getLocalTracks,
    onChange: updateParticipants,
  });
  const monitor = createConnectionMonitor({
    network,
    probeServer: publishPresence,
    onNetworkChange: mesh.handleNetworkChange,
    onChange(isServerReachable) {
      isReachable = isServerReachable;
      updateStatus();
    },
  });
  const unsubscribeFromMedia = store.subscribe((state, previousState) => {
    if (MEDIA_FIELDS.every((field) => state[field] === previousState[field])) return;
    mesh.syncMedia();
    publishPresence();
  });

  updateStatus();
  // The first probe also announces this participant.
  monitor.startProbe();

  return {
    setCurrentRoom: (currentRoomTag) => publishPresence({ currentRoomTag }),

    close({ isSessionCurrent }) {
      isClosed = true;
      unsubscribeFromMedia();
      monitor.stop();
      mesh.close();
      channel.close();
      if (isSessionCurrent) publishPresence({ isInCall: false });
    },
  };
}
