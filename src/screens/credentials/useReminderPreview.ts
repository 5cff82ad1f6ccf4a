import {
  getFirstReminderDay,
  getSaveTimestamps,
  listCredentialReminders,
  wasReminderPastOnSave,
} from '@/domain/credentialReminders';
import type { Credential } from '@/domain/records/credentials';
import { useAppState, useServices } from '@/store/AppProvider';

export type ReminderValues = Pick<Credential, 'expiryDate' | 'reminderDays' | 'followUpsRequested'>;

/** Returns a function that lists the reminders that saving `values` over `record` now would leave. */
export function useReminderPreview(record: Credential | undefined) {
  const { clock } = useServices();
  const timeZone = useAppState((state) => state.timeZone);
  const followUpReminders = useAppState((state) => state.records.settings.followUpReminders);

  return function previewReminders(values: ReminderValues) {
    const now = clock.getNow();
    const timing = { ...values, ...getSaveTimestamps(record, values, new Date(now).toISOString()) };
    const listReminders = (followUpsRequested: boolean) =>
      listCredentialReminders(
        { ...timing, followUpsRequested },
        getFirstReminderDay(now, timeZone),
        { followUpReminders, timeZone },
      );
    return {
      reminders: listReminders(values.followUpsRequested),
      /** The follow-ups that are scheduled only on request. */
      offeredFollowUps: wasReminderPastOnSave(timing, timeZone) ? listReminders(true) : [],
    };
  };
}
