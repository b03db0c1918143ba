import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'live-viewing';

export function setKeepAwake(isEnabled) {
  const changeKeepAwake = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
  // Android rejects when the app has no activity, and then there is no screen to keep on.
  changeKeepAwake(KEEP_AWAKE_TAG).catch((error) =>
    console.warn(`setKeepAwake(${isEnabled}) failed: ${error.message}`),
  );
}
