import {
  getFirstReminderDay,
  getPublicName,
  listCredentialReminders,
  REMINDER_HOUR,
} from './credentialReminders';
import { listExpiries } from './credentials';
import type { Credential } from './records/credentials';
import { getClockSequence, serializeCalendar } from './sharing/icalendar';
import { getLocalDay } from './timeZones';

/**
 * Returns an iCalendar file of the expiries from today on. It stands in for missed notifications,
 * so each event has an alarm for every upcoming follow-up, whatever the settings are.
 */
export function buildExpiryCalendar(
  credentials: readonly Credential[],
  now: number,
  timeZone: string,
): string {
  const firstAlarmDay = getFirstReminderDay(now, timeZone);
  const range = { from: getLocalDay(now, timeZone), to: Infinity };
  const events = listExpiries(credentials, range).map(({ day, credential }) => {
    const reminders = listCredentialReminders(
      { ...credential, followUpsRequested: true },
      firstAlarmDay,
      { followUpReminders: true, timeZone },
    );
    return {
      // The id has no date, so a file sent after a renewal moves the event.
      uid: `expiry-${credential.id}@hitchlight`,
      sequence: getClockSequence(now),
      range: { from: day, to: day },
      summary: `${getPublicName(credential)} expires`,
      alarms: reminders.map(({ leadDays }) => ({ daysBefore: leadDays, hour: REMINDER_HOUR })),
    };
  });
  return serializeCalendar(events, now);
}
