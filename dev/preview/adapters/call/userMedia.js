import { createSimulatedCamera } from './simulatedCamera.js';

const PERMISSION_STATUSES = { granted: 'granted', denied: 'denied', prompt: 'undetermined' };

export function releaseStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
}

function createSilentMicrophone() {
  return new AudioContext().createMediaStreamDestination().stream;
}

/** Uses the computer's devices, and simulates whichever it lacks. */
export async function getUserMedia(constraints) {
  try {
    return await navigator.mediaDevices.getUserMedia(constraints);
  } catch (error) {
    if (error.name !== 'NotFoundError') throw error;
    return constraints.video ? createSimulatedCamera(constraints.video) : createSilentMicrophone();
  }
}

export async function getMediaPermission(deviceName) {
  const { state } = await navigator.permissions.query({ name: deviceName });
  return PERMISSION_STATUSES[state];
}

/** A browser prompts only when a device is opened. Any other failure shows when the app opens it. */
export async function requestMediaPermission(deviceName) {
  try {
    const constraints = deviceName === 'camera' ? { video: true } : { audio: true };
    releaseStream(await navigator.mediaDevices.getUserMedia(constraints));
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'granted';
  }
}
