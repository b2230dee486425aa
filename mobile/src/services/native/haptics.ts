import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../device';

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  play(feedback) {
    // Feedback is optional: a device without a vibrator must not fail the action.
    FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
  },
};
