import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

export function hideToast(): void {
  toast.dismiss();
}

export function showToast(message: string, type: 'info' | 'error' = 'info'): void {
  toast[type](message);
  AccessibilityInfo.announceForAccessibility(message);
}
