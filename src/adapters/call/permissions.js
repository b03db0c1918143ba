import { Camera } from 'expo-camera';
import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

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

/** From Android 12, a call cannot use a Bluetooth headset without it. A refusal changes nothing else. */
async function requestBluetoothPermission() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  const permission = PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT;
  if (!(await PermissionsAndroid.check(permission))) await PermissionsAndroid.request(permission);
}

export async function requestMediaPermission(deviceName) {
  // On Android even a granted request pauses the activity, which would close the camera.
  const isGranted =
    (await getMediaPermission(deviceName)) === 'granted' ||
    (await PERMISSION_METHODS[deviceName].request()).granted;
  if (isGranted && deviceName === 'microphone') await requestBluetoothPermission();
  return isGranted ? 'granted' : 'denied';
}
