import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from './haptics';

export const deviceHaptics: Haptics = {
  signalSuccess() {
    // A device without a vibration motor must not turn a successful save into an error.
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  },
};
