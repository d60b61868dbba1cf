// Screen reader announcements.
import { AccessibilityInfo, Platform } from 'react-native';

/** For a message that is also shown in a live region, which only Android announces by itself. */
export function announceMessage(message) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
