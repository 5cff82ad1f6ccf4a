import { toDayNumber, type DayNumber } from './dates';
import type { Credential } from './records/credentials';
import { getLocalDay, getLocalInstant } from './timeZones';

export const REMINDER_TIME = '09:00';
export const REMINDER_HOUR = Number(REMINDER_TIME.slice(0, 2));
const FOLLOW_UP_LEAD_DAYS = [30, 7];
/** A shorter number in a name is a grade or a tonnage, as in "Master 100". */
const MIN_PRIVATE_NUMBER_LENGTH = 4;
const SEPARATORS = /[\s!-/:-@[-`{-~–—]+/g;
/** A number in front of one of these units is a tonnage, as in "Master 1600 GRT". */
const TONNAGE_UNIT = /[\s-]*(?:GR?T|tons?)\b/;

/** The fields of a credential that decide its reminders. */
export type ReminderTiming = Pick<
  Credential,
  'expiryDate' | 'reminderDays' | 'followUpsRequested' | 'datesSavedAt' | 'updatedAt'
>;

export interface ReminderOptions {
  followUpReminders: boolean;
  timeZone: string;
}

export interface CredentialReminder {
  day: DayNumber;
  /** The days from `day` to the expiry. */
  leadDays: number;
  isFollowUp: boolean;
}

/** Returns the first day whose reminder time is after `instant`. */
export function getFirstReminderDay(instant: number, timeZone: string): DayNumber {
  const day = getLocalDay(instant, timeZone);
  return getLocalInstant(day, REMINDER_HOUR, timeZone) > instant ? day : day + 1;
}

/** Returns the timestamps of a save at `timestamp` that replaces `previous` and has `dates`. */
export function getSaveTimestamps(
  previous: Credential | undefined,
  dates: Pick<Credential, 'expiryDate' | 'reminderDays'>,
  timestamp: string,
) {
  const hasSameDates =
    previous?.expiryDate === dates.expiryDate && previous.reminderDays === dates.reminderDays;
  return {
    updatedAt: timestamp,
    datesSavedAt: hasSameDates ? (previous.datesSavedAt ?? previous.updatedAt) : timestamp,
  };
}

/** Returns whether the reminder was already past when the credential's dates were saved. */
export function wasReminderPastOnSave(timing: ReminderTiming, timeZone: string): boolean {
  const { expiryDate, reminderDays, datesSavedAt, updatedAt } = timing;
  if (expiryDate === null) return false;
  const firstDay = getFirstReminderDay(Date.parse(datesSavedAt ?? updatedAt), timeZone);
  return toDayNumber(expiryDate) - reminderDays < firstDay;
}

/** Returns the credential's reminder and follow-ups from `firstDay` on, in date order. */
export function listCredentialReminders(
  timing: ReminderTiming,
  firstDay: DayNumber,
  { followUpReminders, timeZone }: ReminderOptions,
): CredentialReminder[] {
  const { expiryDate, reminderDays } = timing;
  if (expiryDate === null) return [];
  const hasFollowUps = wasReminderPastOnSave(timing, timeZone)
    ? timing.followUpsRequested
    : followUpReminders;
  return [...new Set([reminderDays, ...(hasFollowUps ? FOLLOW_UP_LEAD_DAYS : [])])]
    .map((leadDays) => ({
      day: toDayNumber(expiryDate) - leadDays,
      leadDays,
      isFollowUp: leadDays !== reminderDays,
    }))
    .filter(({ day }) => day >= firstDay)
    .sort((left, right) => left.day - right.day);
}

/** Returns the name for a lock screen or a calendar: without the number, however it is punctuated. */
export function getPublicName({ name, number }: Credential): string {
  // SEPARATORS covers all ASCII punctuation, so no remaining character needs escaping.
  const characters = [...(number ?? '').replace(SEPARATORS, '')];
  if (characters.length < MIN_PRIVATE_NUMBER_LENGTH) return name;
  const numberPattern = characters.join(`(?:${SEPARATORS.source})?`);
  const publicName = name
    .replace(new RegExp(`#?${numberPattern}(?!${TONNAGE_UNIT.source})`, 'gi'), '')
    .replace('()', '')
    .replace(/\s+/g, ' ');
  return publicName.trim() || 'A credential';
}
