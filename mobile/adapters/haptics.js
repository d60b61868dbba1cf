// Haptic feedback. No function rejects: a phone without a vibrator must not fail the action that it confirms.
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

function ignoreError() {}

export const haptics = {
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  signalWarning: () => notificationAsync(NotificationFeedbackType.Warning).catch(ignoreError),
  signalError: () => notificationAsync(NotificationFeedbackType.Error).catch(ignoreError),
  signalSelection: () => selectionAsync().catch(ignoreError),
};
