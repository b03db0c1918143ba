import { createStore } from 'zustand/vanilla';
import { AppError } from '../../functions/domain/errors.js';
import {
  CLOSED_MEDIA_STATE,
  getInitialMediaChoices,
  IDLE_CALL_STATE,
} from '../../src/services/call/callState.js';

/**
 * A CallService without devices or a network. Tests drive it with `emit` and `setParticipants`.
 * @param {object} [options]
 * @param {string[]} [options.deniedDeviceNames] `camera`, `microphone` or both.
 * @returns {import('../../src/services/call/callService.js').CallService}
 */
export function createFakeCallService({ deniedDeviceNames = [] } = {}) {
  const getPermission = (name) => (deniedDeviceNames.includes(name) ? 'denied' : 'granted');
  const store = createStore(() => ({
    ...IDLE_CALL_STATE,
    ...CLOSED_MEDIA_STATE,
    cameraPermission: getPermission('camera'),
    microphonePermission: getPermission('microphone'),
  }));
  let retainCount = 0;
  let currentViewingId = null;

  function updateState(fields) {
    const { isCameraEnabled, status } = { ...store.getState(), ...fields };
    const isInUse = retainCount > 0 || !['idle', 'dropped'].includes(status);
    const openStream = (name) =>
      isInUse && getPermission(name) === 'granted' ? { id: name } : null;
    store.setState({
      ...fields,
      cameraStream: isCameraEnabled ? openStream('camera') : null,
      microphoneStream: openStream('microphone'),
    });
  }

  function assertPermission(deviceName) {
    if (getPermission(deviceName) === 'granted') return;
    throw new AppError('media-permission-denied', `${deviceName} is denied`, { deviceName });
  }

  return {
    store,

    retainDevices({ viewingId, isHost }) {
      retainCount += 1;
      updateState(viewingId === currentViewingId ? {} : getInitialMediaChoices(isHost));
      currentViewingId = viewingId;
      return () => {
        retainCount -= 1;
        updateState({});
      };
    },

    join: (roomName) => updateState({ ...IDLE_CALL_STATE, roomName, status: 'connected' }),
    leave: () => updateState(IDLE_CALL_STATE),

    async setMute(isMuted) {
      if (!isMuted) assertPermission('microphone');
      updateState({ isMicrophoneEnabled: !isMuted });
    },

    async setCameraEnabled(isCameraEnabled) {
      if (isCameraEnabled) assertPermission('camera');
      updateState({ isCameraEnabled });
    },

    async flipCamera() {
      updateState({ facingMode: store.getState().facingMode === 'user' ? 'environment' : 'user' });
    },

    setCurrentRoom(currentRoomTag) {
      const shownRooms = [...new Set([...store.getState().shownRooms, currentRoomTag])];
      updateState({ currentRoomTag, shownRooms });
    },

    captureRemoteFrame: async () => 'file:///fake-frame.jpg',

    /** `status` is `connected`, `reconnecting`, or `dropped` with its reason. */
    emit: (status, dropReason = null) => updateState({ status, dropReason }),
    setParticipants: (participants) => updateState({ participants }),
  };
}
