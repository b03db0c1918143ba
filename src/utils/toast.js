import Toast from 'react-native-toast-message';
import { getErrorMessage } from './errorMessages/index.js';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 6000;

/** Shows a confirmation. `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

export function showErrorToast(error) {
  Toast.show({
    type: 'error',
    text1: getErrorMessage(error),
    visibilityTime: ACTION_TOAST_DURATION_MS,
  });
}
