import type { PendingReminder, Reminder } from '@/domain/reminders';

/** `undetermined` means that the system can still prompt; `denied` means that it cannot. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Prompts only if the permission is `undetermined`. */
  requestPermission(): Promise<void>;
  /** Replaces a pending notification that has the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  listPending(): Promise<PendingReminder[]>;
  /** Reports each tapped notification, including one that launched the app. Returns unsubscribe. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
