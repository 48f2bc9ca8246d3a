import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'info' | 'error';

export function showToast(text: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}
