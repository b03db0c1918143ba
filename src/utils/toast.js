import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { getErrorMessage } from './errorMessages/index.js';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

let hideTimeout = null;

/** `toast` is the current message. `hostIds` lists the mounted ToastHosts, topmost last. */
export const toastStore = createStore(() => ({ toast: null, hostIds: [] }));

function presentToast(toast, durationMs) {
  clearTimeout(hideTimeout);
  hideTimeout = setTimeout(hideToast, durationMs);
  toastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Shows a confirmation. `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  presentToast({ message, action, isError: false }, action ? LONG_DURATION_MS : SHORT_DURATION_MS);
}

export function showErrorToast(error) {
  presentToast({ message: getErrorMessage(error), isError: true }, LONG_DURATION_MS);
}

export function hideToast() {
  clearTimeout(hideTimeout);
  toastStore.setState({ toast: null });
}

/** Makes `hostId` the topmost host, and returns the function that unregisters it. */
export function registerToastHost(hostId) {
  toastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => {
    toastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    if (toastStore.getState().hostIds.length === 0) hideToast();
  };
}
