import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeError} from '../../i18n/errorMessages';

const VISIBILITY_TIMES_MS = {success: 2500, error: 5000};

export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
): void {
  Toast.show({type, text1: message, visibilityTime: VISIBILITY_TIMES_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}
