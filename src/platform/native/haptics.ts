import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../device';

/** Android's view haptics follow the user's touch feedback setting and need no VIBRATE permission. */
function playFeedback(androidType: AndroidHaptics, playIosFeedback: () => Promise<void>): void {
  const playback = Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : playIosFeedback();
  // Older Android versions reject the newer feedback types. The action itself has still succeeded.
  playback.catch(() => {});
}

export const haptics: Haptics = {
  playSuccess: () =>
    playFeedback(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
  playError: () =>
    playFeedback(AndroidHaptics.Reject, () => notificationAsync(NotificationFeedbackType.Error)),
  playSelection: () => playFeedback(AndroidHaptics.Clock_Tick, selectionAsync),
};
