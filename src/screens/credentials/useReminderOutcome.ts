import { showToast } from '@/components/ui/Toast';
import type { Credential } from '@/domain/records/credentials';
import { findUpcomingReminderDay } from '@/domain/reminders';
import { showErrorToast } from '@/hooks/useDispatch';
import { useAppStore, useServices } from '@/providers/AppProvider';
import { selectFormatters } from '@/store/selectors';

/** Returns a function that, after a save, asks for permission if needed and reports the result. */
export function useReminderOutcome() {
  const store = useAppStore();
  const { clock } = useServices();

  return async function reportReminderOutcome(
    credential: Pick<Credential, 'expiryDate' | 'reminderDays'>,
  ) {
    const reminderDay = findUpcomingReminderDay(credential, clock.getNow(), clock.getTimeZone());
    if (reminderDay === null) {
      showToast({ message: 'Saved without a reminder: its time is already past.' });
      return;
    }

    await store.requestReminderPermission();
    const state = store.getState();
    const { permission, failedIds = [] } = state.reminderStatus ?? {};
    if (permission === 'unsupported') showToast({ message: 'Credential saved.' });
    else if (failedIds.length > 0) showErrorToast('Saved, but a reminder couldn’t be scheduled.');
    else if (permission !== 'granted')
      showErrorToast('Saved, but you won’t be reminded until notifications are allowed.');
    else
      showToast({
        message: `Saved. Reminder on ${selectFormatters(state).formatDate(reminderDay)}.`,
      });
  };
}
