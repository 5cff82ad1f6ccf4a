import { showToast, type ToastAction } from '@/components/ui/Toast';
import type { Credential } from '@/domain/records/credentials';
import { useAppStore } from '@/store/AppProvider';
import { selectFormatters } from '@/store/selectors';

import { useReminderPreview, type ReminderValues } from './useReminderPreview';

const SAVED_MESSAGE = 'Credential saved.';

/** Returns a function that, after a save, asks for permission if needed and reports the result. */
export function useReminderOutcome(record: Credential | undefined) {
  const store = useAppStore();
  const previewReminders = useReminderPreview(record);

  return async function reportReminderOutcome(values: ReminderValues, undoButton: ToastAction) {
    const showOutcome = (message: string, isError = false) =>
      showToast({ message, isError, actions: [undoButton] });
    const [next] = previewReminders(values).reminders;
    if (!next) {
      showOutcome(
        values.expiryDate ? 'Saved without a reminder: its time is already past.' : SAVED_MESSAGE,
      );
      return;
    }

    await store.requestReminderPermission();
    const state = store.getState();
    const { permission, failedIds = [] } = state.reminderStatus ?? {};
    if (permission === 'unsupported') showOutcome(SAVED_MESSAGE);
    else if (failedIds.length > 0)
      showOutcome('Saved, but a reminder couldn’t be scheduled.', true);
    else if (permission !== 'granted')
      showOutcome('Saved, but you won’t be reminded until notifications are allowed.', true);
    else showOutcome(`Saved. Reminder on ${selectFormatters(state).formatDate(next.day)}.`);
  };
}
