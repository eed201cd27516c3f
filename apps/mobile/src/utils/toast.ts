import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const HAPTICS = {
  success: NotificationFeedbackType.Success,
  info: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

export type ToastTone = keyof typeof HAPTICS;

/** Says that something happened: on screen, to screen readers and with a haptic tap. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(HAPTICS[tone]);
}
