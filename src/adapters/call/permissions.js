import { Camera } from 'expo-camera';

const PERMISSION_METHODS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

/** Resolves to `granted`, `denied` or `undetermined`, without a prompt. */
export async function getMediaPermission(deviceName) {
  const { status } = await PERMISSION_METHODS[deviceName].get();
  return status;
}

export async function requestMediaPermission(deviceName) {
  // On Android even a granted request pauses the activity, which would close the camera.
  if ((await getMediaPermission(deviceName)) === 'granted') return 'granted';
  const { granted } = await PERMISSION_METHODS[deviceName].request();
  return granted ? 'granted' : 'denied';
}
