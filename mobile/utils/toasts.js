import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from './errorMessages.js';

/** `type` is `success`, `info` or `error`. */
export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 4500 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast(describeError(error), 'error');
}
