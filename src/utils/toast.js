import { createStore } from 'zustand/vanilla';
import { getErrorMessage } from './errorMessages/index.js';

/** `toast` is the current message. `hostIds` lists the mounted ToastHosts, topmost last. */
export const toastStore = createStore(() => ({ toast: null, hostIds: [] }));

/** Shows a confirmation. `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  toastStore.setState({ toast: { message, action, isError: false } });
}

export function showErrorToast(error) {
  toastStore.setState({ toast: { message: getErrorMessage(error), isError: true } });
}

export function hideToast() {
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
