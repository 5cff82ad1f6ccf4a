import type { Reminder } from '@/domain/reminders';
import type {
  NotificationPermission,
  NotificationScheduler,
} from '@/services/notifications/notificationScheduler';

interface FakeNotifications extends NotificationScheduler {
  pending: Reminder[];
  permission: NotificationPermission;
  /** The permission after a prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  /** Makes scheduling and cancelling throw. */
  isFailing: boolean;
  /** Simulates a tap. Without a subscriber, it is delivered on subscription, as on a cold start. */
  tapNotification(id: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  let tapListener: ((id: string) => void) | undefined;
  let launchId: string | undefined;

  function removePending(shouldRemove: (reminder: Reminder) => boolean) {
    if (fake.isFailing) throw new Error('Injected notification failure.');
    fake.pending = fake.pending.filter((reminder) => !shouldRemove(reminder));
  }

  const fake: FakeNotifications = {
    pending: [],
    permission: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    isFailing: false,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission !== 'undetermined') return;
      fake.promptCount++;
      fake.permission = fake.promptResult;
    },
    async scheduleReminder(reminder) {
      removePending(({ id }) => id === reminder.id);
      fake.pending.push(reminder);
    },
    cancelReminder: async (reminderId) => removePending(({ id }) => id === reminderId),
    cancelAll: async () => removePending(() => true),
    listPending: async () => fake.pending,
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchId) listener(launchId);
      launchId = undefined;
      return () => (tapListener = undefined);
    },
    tapNotification(id) {
      if (tapListener) tapListener(id);
      else launchId = id;
    },
  };
  return fake;
}
