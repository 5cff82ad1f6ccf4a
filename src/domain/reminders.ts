import {
  getFirstReminderDay,
  getPublicName,
  listCredentialReminders,
  REMINDER_HOUR,
} from './credentialReminders';
import { getNextTwelveMonths, toIsoDate, type DayNumber } from './dates';
import { formatCount, type Formatters } from './formatting';
import type { Records } from './records';
import { listCrewChanges } from './schedule/crewChanges';
import type { Schedule } from './schedule/schedule';
import { getLocalDay, getLocalInstant } from './timeZones';

/** iOS keeps only 64 pending notifications. */
const MAX_PENDING_REMINDERS = 60;

export interface Reminder {
  id: string;
  day: DayNumber;
  /** Epoch milliseconds. */
  fireDate: number;
  title: string;
  body: string;
}

export type PendingReminder = Pick<Reminder, 'id' | 'day'>;

export interface ReminderPlan {
  /** The reminders to schedule: the soonest 60, credentials first. */
  upcoming: Reminder[];
  /**
   * Today's reminders whose time has passed. They are neither scheduled nor cancelled: one may still
   * be pending because Android delayed its alarm, or because the user traveled east.
   */
  elapsedToday: PendingReminder[];
}

/** A reminder whose text is built only if it is among the ones that get scheduled. */
interface Candidate extends PendingReminder {
  buildText(): Pick<Reminder, 'title' | 'body'>;
}

interface PlanInput {
  records: Pick<Records, 'credentials' | 'settings'>;
  schedule: Schedule;
  formatters: Formatters;
  now: number;
  timeZone: string;
}

export function getCredentialReminderId(credentialId: string): string {
  return `credential:${credentialId}`;
}

/** Returns the id of the credential that reminder `reminderId` is about, or null. */
export function parseCredentialId(reminderId: string): string | null {
  return /^(?:credential|follow-up-\d+):(.+)$/.exec(reminderId)?.[1] ?? null;
}

function listCredentialCandidates(
  today: DayNumber,
  { records, formatters, timeZone }: PlanInput,
): Candidate[] {
  const options = { followUpReminders: records.settings.followUpReminders, timeZone };
  return records.credentials.flatMap((credential) =>
    listCredentialReminders(credential, today, options).map(({ day, leadDays, isFollowUp }) => ({
      id: isFollowUp
        ? `follow-up-${leadDays}:${credential.id}`
        : getCredentialReminderId(credential.id),
      day,
      buildText: () => ({
        title: `${getPublicName(credential)} expires ${leadDays === 0 ? 'today' : `in ${formatCount(leadDays, 'day')}`}`,
        body: `Renew it by ${formatters.formatDate(day + leadDays)}.`,
      }),
    })),
  );
}

function listCrewChangeCandidates(
  firstDay: DayNumber,
  { records, schedule, formatters }: PlanInput,
): Candidate[] {
  if (!records.settings.crewChangeReminders) return [];
  return listCrewChanges(schedule, getNextTwelveMonths(firstDay)).map(
    ({ day, destination, time }) => ({
      id: `crew-change:${toIsoDate(day)}`,
      day: day - 1,
      buildText: () => ({
        title: destination === 'home' ? 'Relief comes tomorrow' : 'Back aboard tomorrow',
        body: `Crew change is ${formatters.formatDate(day, 'weekday')}${time ? ` at ${formatters.formatTime(time)}` : ''}.`,
      }),
    }),
  );
}

export function planReminders(input: PlanInput): ReminderPlan {
  const today = getLocalDay(input.now, input.timeZone);
  const firstDay = getFirstReminderDay(input.now, input.timeZone);
  const groups = [
    listCredentialCandidates(today, input),
    listCrewChangeCandidates(firstDay, input),
  ];
  const upcoming = groups
    .flatMap((group) =>
      group.filter(({ day }) => day >= firstDay).sort((left, right) => left.day - right.day),
    )
    .slice(0, MAX_PENDING_REMINDERS)
    .map(({ id, day, buildText }) => ({
      id,
      day,
      fireDate: getLocalInstant(day, REMINDER_HOUR, input.timeZone),
      ...buildText(),
    }));
  const elapsedToday = groups
    .flat()
    .filter(({ day }) => day === today && day < firstDay)
    .map(({ id, day }) => ({ id, day }));
  return { upcoming, elapsedToday };
}
