import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

async function feel(android: AndroidHaptics, ios: NotificationFeedbackType) {
  try {
    // Android's other haptic calls need the VIBRATE permission.
    await (Platform.OS === 'android' ? performAndroidHapticsAsync(android) : notificationAsync(ios));
  } catch {
    // Older phones lack these effects, and the screen says the same thing.
  }
}

export const feelCut = () => void feel(AndroidHaptics.Confirm, NotificationFeedbackType.Success);

export const feelRefusal = () => void feel(AndroidHaptics.Reject, NotificationFeedbackType.Error);
