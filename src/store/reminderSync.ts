import type { ReminderPlan } from '@/domain/reminders';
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
 * Makes the pending notifications match the plan. Never prompts and never rejects.
 * It does not start with `cancelAll`, so an interrupted run loses no reminder.
 */
export async function syncReminders(
  scheduler: NotificationScheduler,
  { upcoming, elapsedToday }: ReminderPlan,
): Promise<ReminderStatus> {
  const upcomingIds = upcoming.map((reminder) => reminder.id);
  // A failed cancellation stays in the pending list, so the next run retries it.
  const cancelReminder = (id: string) => scheduler.cancelReminder(id).catch(() => {});

  for (const { id, day } of await scheduler.listPending().catch(() => [])) {
    const isLate = elapsedToday.some((reminder) => reminder.id === id && reminder.day === day);
    if (!isLate && !upcomingIds.includes(id)) await cancelReminder(id);
  }

  const permission = await scheduler.getPermission().catch(() => null);
  if (permission === null) return { permission: 'undetermined', failedIds: upcomingIds };

  const failedIds: string[] = [];
  // Android lists requests whose alarms no longer exist, so every reminder is scheduled again.
  for (const reminder of upcoming) {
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
