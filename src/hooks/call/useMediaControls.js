import { useEffect, useState } from 'react';
import { showErrorToast } from '../../utils/toast.js';
import { useServices } from '../useServices.js';
import { useCallState } from './useCallState.js';

/**
 * The camera and microphone as their buttons show them. A device without permission counts as off,
 * and switching it on sets `blockedDeviceName` until `dismissBlockedDevice` or a grant.
 */
export function useMediaControls() {
  const { call, adapters } = useServices();
  const state = useCallState();
  const [requestedDeviceName, setRequestedDeviceName] = useState(null);
  const isDenied = {
    camera: state.cameraPermission === 'denied',
    microphone: state.microphonePermission === 'denied',
  };
  const isMuted = !state.isMicrophoneEnabled || isDenied.microphone;
  const isCameraOn = state.isCameraEnabled && !isDenied.camera;

  useEffect(() => {
    if (state.deviceError) showErrorToast(state.deviceError);
  }, [state.deviceError]);

  function handleError(error) {
    if (error.code === 'media-permission-denied') setRequestedDeviceName(error.details.deviceName);
    else showErrorToast(error);
  }

  return {
    isMuted,
    isCameraOn,
    cameraStream: state.cameraStream,
    isMicrophoneOpen: state.microphoneStream !== null,
    isFrontCamera: state.facingMode === 'user',
    deniedDeviceNames: Object.keys(isDenied).filter((deviceName) => isDenied[deviceName]),
    blockedDeviceName: isDenied[requestedDeviceName] ? requestedDeviceName : null,
    dismissBlockedDevice: () => setRequestedDeviceName(null),
    toggleMute: () => call.setMute(!isMuted).catch(handleError),
    toggleCamera: () => call.setCameraEnabled(!isCameraOn).catch(handleError),
    flipCamera: () => call.flipCamera().catch(handleError),
    openSettings: () => adapters.openSystemSettings(),
  };
}
