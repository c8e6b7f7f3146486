import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function hideToast(): void {
  Toast.hide();
}

export function showToast(message: string, type: 'info' | 'error' = 'info'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
