import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import InCallManager from 'react-native-incall-manager';

const KEEP_AWAKE_TAG = 'live-viewing';

/** Android rejects when the app has no activity, in which case there is no screen to keep on. */
function logKeepAwakeError(error) {
  console.warn(`Keep-awake ${KEEP_AWAKE_TAG} failed: ${error.message}`);
}

/** Routes sound to the speaker, unless a headset is connected, and keeps the screen on. */
export function startCallSession() {
  InCallManager.start({ media: 'video' });
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logKeepAwakeError);
}

export function stopCallSession() {
  InCallManager.stop();
  deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logKeepAwakeError);
}
