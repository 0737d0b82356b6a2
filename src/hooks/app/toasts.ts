import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeError} from '../../i18n/errorMessages';

const VISIBILITY_TIMES_MS = {success: 2500, error: 5000};

type ToastType = keyof typeof VISIBILITY_TIMES_MS;

let isPaused = false;
let deferredToast: {message: string; type: ToastType} | null = null;

export function showToast(message: string, type: ToastType = 'success'): void {
  if (isPaused) {
    deferredToast = {message, type};
    return;
  }
  Toast.show({type, text1: message, visibilityTime: VISIBILITY_TIMES_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}

/** Hides the current toast, and defers the latest new one until resumeToasts(). */
export function pauseToasts(): void {
  isPaused = true;
  Toast.hide();
}

export function discardDeferredToast(): void {
  deferredToast = null;
}

export function resumeToasts(): void {
  isPaused = false;
  if (deferredToast) {
    showToast(deferredToast.message, deferredToast.type);
  }
  discardDeferredToast();
}
