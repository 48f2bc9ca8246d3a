import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'info' | 'error';

export function showToast(text: string, type: ToastType = 'success'): void {
  // In an edge-to-edge window, the keyboard would cover the toast.
  Keyboard.dismiss();
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}
