import isEqual from 'fast-deep-equal';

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
async function syncReminders(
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

interface ReminderQueueOptions {
  /** Returns null if the pending notifications must stay as they are. */
  buildPlan(): ReminderPlan | null;
  onStatus(status: ReminderStatus): void;
}

/** Runs one sync at a time. Each builds its plan only when it starts. */
export function createReminderQueue(
  scheduler: NotificationScheduler,
  { buildPlan, onStatus }: ReminderQueueOptions,
) {
  let queue = Promise.resolve();
  let lastSync: (ReminderStatus & { plan: ReminderPlan }) | undefined;

  function enqueueSync({ isForced }: { isForced: boolean }): Promise<void> {
    async function runSync() {
      const plan = buildPlan();
      const isCurrent = lastSync?.failedIds.length === 0 && isEqual(plan, lastSync.plan);
      if (!plan || (isCurrent && !isForced)) return;
      const status = await syncReminders(scheduler, plan);
      lastSync = { ...status, plan };
      onStatus(status);
    }
    queue = queue.then(runSync, runSync);
    return queue;
  }

  return {
    /** Schedules every reminder again, because the system may have dropped some. */
    rebuildAll: () => enqueueSync({ isForced: true }),
    /** Calls the scheduler only if the plan differs from the one that was last synced. */
    syncChanges: () => enqueueSync({ isForced: false }),

    async requestPermission(): Promise<void> {
      // The sync reads the permission again, so a failed prompt shows in its status.
      await scheduler.requestPermission().catch(() => {});
      await enqueueSync({ isForced: lastSync?.permission !== 'granted' });
    },
  };
}
