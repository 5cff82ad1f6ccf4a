import type { Reminder } from '@/domain/reminders';
import type {
  NotificationPermission,
  NotificationScheduler,
} from '@/services/notifications/notificationScheduler';

export interface ReminderStatus {
  permission: NotificationPermission;
  /** The reminders that are due but that the system refused to schedule. */
  failedIds: string[];
}

/**
 * Makes the pending notifications equal `reminders`. Never prompts and never rejects.
 * It does not start with `cancelAll`, so an interrupted run loses no reminder.
 */
export async function syncReminders(
  scheduler: NotificationScheduler,
  reminders: Reminder[],
): Promise<ReminderStatus> {
  const dueIds = reminders.map((reminder) => reminder.id);
  // A failed cancellation stays in the pending list, so the next run retries it.
  const cancelReminder = (id: string) => scheduler.cancelReminder(id).catch(() => {});

  for (const id of await scheduler.listPendingIds().catch(() => [])) {
    if (!dueIds.includes(id)) await cancelReminder(id);
  }

  const permission = await scheduler.getPermission().catch(() => null);
  if (permission === null) return { permission: 'undetermined', failedIds: dueIds };

  const failedIds: string[] = [];
  // Android lists requests whose alarms no longer exist, so every reminder is scheduled again.
  for (const reminder of reminders) {
    try {
      if (permission === 'granted') await scheduler.scheduleReminder(reminder);
      else await cancelReminder(reminder.id);
    } catch {
      failedIds.push(reminder.id);
      // The notification that it should have replaced may have an outdated date.
      await cancelReminder(reminder.id);
    }
  }
  return { permission, failedIds };
}
