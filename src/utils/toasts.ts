import {AccessibilityInfo} from 'react-native';
import Toast, {type ToastShowParams} from 'react-native-toast-message';

export type ToastType = 'success' | 'info' | 'error';

const DURATIONS_MS: Record<ToastType, number> = {success: 2000, info: 4000, error: 5000};

let lastToast: ToastShowParams = {};

export function showToast(type: ToastType, message: string): void {
  lastToast = {type, text1: message, visibilityTime: DURATIONS_MS[type]};
  Toast.show(lastToast);
  AccessibilityInfo.announceForAccessibility(message);
}

export function repeatLastToast(): void {
  Toast.show(lastToast);
}
