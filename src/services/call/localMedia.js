import PQueue from 'p-queue';
import { AppError } from '../../../functions/domain/errors.js';
import { getInitialMediaChoices } from './callState.js';

const CAMERA_FORMAT = { width: 1280, height: 720, frameRate: 30 };

const MICROPHONE = {
  name: 'microphone',
  streamField: 'microphoneStream',
  permissionField: 'microphonePermission',
  choiceField: 'isMicrophoneEnabled',
  getConstraints: () => ({ audio: true }),
};

const CAMERA = {
  name: 'camera',
  streamField: 'cameraStream',
  permissionField: 'cameraPermission',
  choiceField: 'isCameraEnabled',
  getConstraints: ({ facingMode }) => ({ video: { ...CAMERA_FORMAT, facingMode } }),
};

/** Owns the camera and the microphone, and keeps the media fields of `store` current. */
export function createLocalMedia({ adapters, store }) {
  // Opening a device is slow, so overlapping toggles would otherwise open it twice.
  const queue = new PQueue({ concurrency: 1 });
  let retainCount = 0;
  let currentViewingId = null;
  let isForeground = true;
  let unsubscribeFromAppState = null;

  // Subscribed before any link is, so a muted user never sends sound.
  store.subscribe(({ microphoneStream, isMicrophoneEnabled }) => {
    if (microphoneStream) microphoneStream.getTracks()[0].enabled = isMicrophoneEnabled;
  });

  function isNeeded(device) {
    const state = store.getState();
    if (retainCount === 0 || state[device.permissionField] !== 'granted') return false;
    if (device === CAMERA) return state.isCameraEnabled && isForeground;
    // A muted microphone stays open so that unmuting is instant.
    return isForeground || !adapters.isMicrophoneForegroundOnly;
  }

  function closeDevice(device) {
    const stream = store.getState()[device.streamField];
    store.setState({ [device.streamField]: null });
    adapters.releaseStream(stream);
  }

  function reportUnavailable(device, reason) {
    const deviceError = new AppError(`${device.name}-unavailable`, `${device.name}: ${reason}`);
    store.setState({ [device.choiceField]: false, deviceError });
  }

  async function openDevice(device) {
    try {
      const stream = await adapters.getUserMedia(device.getConstraints(store.getState()));
      const [track] = stream.getTracks();
      track.addEventListener('ended', () => {
        closeDevice(device);
        reportUnavailable(device, 'the system ended the track');
      });
      store.setState({ [device.streamField]: stream });
    } catch (error) {
      reportUnavailable(device, error.message);
    }
  }

  function syncDevice(device) {
    return queue.add(async () => {
      const isOpen = store.getState()[device.streamField] !== null;
      if (isNeeded(device) && !isOpen) await openDevice(device);
      else if (!isNeeded(device) && isOpen) closeDevice(device);
    });
  }

  async function updatePermission(device, readPermission) {
    const permission = await readPermission(device.name);
    store.setState({ [device.permissionField]: permission });
    await syncDevice(device);
    return permission;
  }

  async function setDeviceEnabled(device, isEnabled) {
    store.setState({ [device.choiceField]: isEnabled, deviceError: null });
    if (!isEnabled) return syncDevice(device);
    if ((await updatePermission(device, adapters.requestMediaPermission)) !== 'granted') {
      throw new AppError('media-permission-denied', `${device.name} permission is denied`, {
        deviceName: device.name,
      });
    }
  }

  function handleAppState(appState) {
    isForeground = appState.isForeground;
    syncDevice(MICROPHONE);
    syncDevice(CAMERA);
    if (!isForeground) return;
    // The user may be back from the system settings. Reading never shows a prompt.
    [MICROPHONE, CAMERA]
      .filter((device) => store.getState()[device.permissionField] === 'denied')
      .forEach((device) => updatePermission(device, adapters.getMediaPermission));
  }

  async function requestPermissions() {
    await updatePermission(MICROPHONE, adapters.requestMediaPermission);
    if (retainCount > 0 && store.getState().isCameraEnabled) {
      await updatePermission(CAMERA, adapters.requestMediaPermission);
    }
  }

  function releaseDevices() {
    retainCount -= 1;
    if (retainCount > 0) return;
    unsubscribeFromAppState();
    adapters.setKeepAwake(false);
    store.setState({ deviceError: null });
    syncDevice(CAMERA);
    syncDevice(MICROPHONE);
  }

  return {
    retainDevices({ viewingId, isHost }) {
      // The lobby of another viewing must not change the choices of a call in progress.
      if (retainCount === 0 && viewingId !== currentViewingId) {
        store.setState(getInitialMediaChoices(isHost));
      }
      currentViewingId = viewingId;
      retainCount += 1;
      if (retainCount === 1) {
        isForeground = true;
        unsubscribeFromAppState = adapters.subscribeToAppState(handleAppState);
        adapters.setKeepAwake(true);
        requestPermissions();
      }
      return releaseDevices;
    },

    async setMute(isMuted) {
      const isOpen = store.getState().microphoneStream !== null;
      if (isOpen || isMuted) store.setState({ isMicrophoneEnabled: !isMuted });
      else await setDeviceEnabled(MICROPHONE, true);
    },

    setCameraEnabled: (isEnabled) => setDeviceEnabled(CAMERA, isEnabled),

    flipCamera: () =>
      queue.add(async () => {
        const state = store.getState();
        const facingMode = state.facingMode === 'user' ? 'environment' : 'user';
        // react-native-webrtc resets any constraint that is left out.
        await state.cameraStream
          ?.getTracks()[0]
          .applyConstraints({ ...CAMERA_FORMAT, facingMode })
          .catch((error) => {
            throw new AppError('camera-flip-failed', `facingMode ${facingMode}: ${error.message}`);
          });
        store.setState({ facingMode });
      }),
  };
}
