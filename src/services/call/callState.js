/**
 * @typedef {object} Participant Another person in the call.
 * @property {string} userId
 * @property {boolean} isHost
 * @property {'connecting'|'connected'|'interrupted'} linkStatus
 * @property {boolean} isMuted
 * @property {MediaStream|null} videoStream Null unless their camera is on and reaches this device.
 */

/**
 * The changes of `status` to `connected`, `reconnecting` and `dropped` are the call's events.
 * `dropReason` is `replaced` (by another device), `closed` (ended or revoked) or `failed`.
 */
export const IDLE_CALL_STATE = {
  status: 'idle',
  roomName: null,
  dropReason: null,
  participants: [],
  currentRoomTag: null,
  shownRooms: [],
};

/** The `is…Enabled` fields hold the user's choice; a stream exists only while its device is open. */
export const CLOSED_MEDIA_STATE = {
  isMicrophoneEnabled: true,
  isCameraEnabled: false,
  facingMode: 'user',
  microphonePermission: 'undetermined',
  cameraPermission: 'undetermined',
  microphoneStream: null,
  cameraStream: null,
  deviceError: null,
};

/** The host starts on the back camera, and a tenant with the camera off. */
export function getInitialMediaChoices(isHost) {
  return {
    isMicrophoneEnabled: true,
    isCameraEnabled: isHost,
    facingMode: isHost ? 'environment' : 'user',
  };
}
