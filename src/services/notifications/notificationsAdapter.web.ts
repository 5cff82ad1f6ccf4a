import type { NotificationScheduler } from './notificationScheduler';

/** A browser cannot schedule a notification, so nothing is ever pending. */
export function createNotificationScheduler(): NotificationScheduler {
  return {
    getPermission: async () => 'unsupported',
    requestPermission: async () => {},
    scheduleReminder: () => Promise.reject(new Error('Browsers cannot schedule notifications.')),
    cancelReminder: async () => {},
    cancelAll: async () => {},
    listPending: async () => [],
    subscribeToTaps: () => () => {},
  };
}
