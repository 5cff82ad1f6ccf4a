import { getNextTwelveMonths, toDayNumber, toIsoDate, type DayNumber } from './dates';
import { formatCount, type Formatters } from './formatting';
import type { Records } from './records';
import type { Credential } from './records/credentials';
import { listCrewChanges } from './schedule/crewChanges';
import type { Schedule } from './schedule/schedule';
import { getLocalDay, getLocalInstant } from './timeZones';

export const REMINDER_TIME = '09:00';
const REMINDER_HOUR = Number(REMINDER_TIME.slice(0, 2));
const FOLLOW_UP_LEAD_DAYS = [30, 7];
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

/** Returns the first day whose reminder time is after `now`. */
function getFirstReminderDay(now: number, timeZone: string): DayNumber {
  const today = getLocalDay(now, timeZone);
  return getLocalInstant(today, REMINDER_HOUR, timeZone) > now ? today : today + 1;
}

/** Returns the day of the credential's reminder, or null if its time is not after `now`. */
export function findUpcomingReminderDay(
  { expiryDate, reminderDays }: Pick<Credential, 'expiryDate' | 'reminderDays'>,
  now: number,
  timeZone: string,
): DayNumber | null {
  const day = toDayNumber(expiryDate) - reminderDays;
  return day >= getFirstReminderDay(now, timeZone) ? day : null;
}

/** Removes the credential's number from its name, in case the user typed it there too. */
function getLockScreenName({ name, number }: Credential): string {
  return (number ? name.replaceAll(number, '').trim() : name) || 'A credential';
}

function listCredentialCandidates(credential: Credential, { records, formatters }: PlanInput) {
  const expiryDay = toDayNumber(credential.expiryDate);
  const createCandidate = (id: string, leadDays: number): Candidate => ({
    id,
    day: expiryDay - leadDays,
    buildText: () => ({
      title: `${getLockScreenName(credential)} expires ${leadDays === 0 ? 'today' : `in ${formatCount(leadDays, 'day')}`}`,
      body: `Renew it by ${formatters.formatDate(expiryDay)}.`,
    }),
  });
  const followUpLeads = records.settings.followUpReminders
    ? FOLLOW_UP_LEAD_DAYS.filter((leadDays) => leadDays !== credential.reminderDays)
    : [];
  return [
    createCandidate(getCredentialReminderId(credential.id), credential.reminderDays),
    ...followUpLeads.map((leadDays) =>
      createCandidate(`follow-up-${leadDays}:${credential.id}`, leadDays),
    ),
  ];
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
    input.records.credentials.flatMap((credential) => listCredentialCandidates(credential, input)),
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
  const elapsedToday = groups.flat().filter(({ day }) => day === today && day < firstDay);
  return { upcoming, elapsedToday };
}
