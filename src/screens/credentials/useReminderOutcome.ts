import { showToast, type ToastAction } from '@/components/ui/Toast';
import type { Credential } from '@/domain/records/credentials';
import { findUpcomingReminderDay } from '@/domain/reminders';
import { useAppStore, useServices } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

/** Returns a function that, after a save, asks for permission if needed and reports the result. */
export function useReminderOutcome() {
  const store = useAppStore();
  const { clock } = useServices();

  return async function reportReminderOutcome(
    credential: Pick<Credential, 'expiryDate' | 'reminderDays'>,
    undoButton: ToastAction,
  ) {
    const showOutcome = (message: string, isError = false) =>
      showToast({ message, isError, actions: [undoButton] });
    const reminderDay = findUpcomingReminderDay(credential, clock.getNow(), clock.getTimeZone());
    if (reminderDay === null) {
      showOutcome('Saved without a reminder: its time is already past.');
      return;
    }

    await store.requestReminderPermission();
    const state = store.getState();
    const { permission, failedIds = [] } = state.reminderStatus ?? {};
    if (permission === 'unsupported') showOutcome('Credential saved.');
    else if (failedIds.length > 0)
      showOutcome('Saved, but a reminder couldn’t be scheduled.', true);
    else if (permission !== 'granted')
      showOutcome('Saved, but you won’t be reminded until notifications are allowed.', true);
    else showOutcome(`Saved. Reminder on ${selectFormatters(state).formatDate(reminderDay)}.`);
  };
}
