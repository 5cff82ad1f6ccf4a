import { groupItems } from '@/lib/grouping';

import { isInRange, toDayNumber, type DayNumber, type DayRange, type IsoDate } from './dates';
import { formatCount } from './formatting';
import type { Credential } from './records/credentials';
import { isAboard } from './schedule/dayKinds';
import { countDaysByLocation, findLocationInterval } from './schedule/locationIntervals';
import { getDayStatus, type Schedule } from './schedule/schedule';

const DUE_SOON_DAYS = 90;
const ALL_DAYS = { from: -Infinity, to: Infinity };

export type CredentialStatus = 'valid' | 'dueSoon' | 'expired';

/** Returns 0 on the day of expiry, a negative number after it, and Infinity without one. */
export function countDaysLeft(
  { expiryDate }: Pick<Credential, 'expiryDate'>,
  today: DayNumber,
): number {
  return expiryDate === null ? Infinity : toDayNumber(expiryDate) - today;
}

export function getCredentialStatus(daysLeft: number): CredentialStatus {
  if (daysLeft < 0) return 'expired';
  return daysLeft <= DUE_SOON_DAYS ? 'dueSoon' : 'valid';
}

export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === Infinity) return 'No expiry';
  if (daysLeft === 0) return 'Expires today';
  return daysLeft > 0
    ? `${formatCount(daysLeft, 'day')} left`
    : `${formatCount(-daysLeft, 'day')} ago`;
}

/** Returns the expiries in `range`, soonest first. */
export function listExpiries(credentials: readonly Credential[], range: DayRange) {
  return credentials
    .flatMap((credential) =>
      credential.expiryDate ? { day: toDayNumber(credential.expiryDate), credential } : [],
    )
    .filter(({ day }) => isInRange(day, range))
    .sort((left, right) => left.day - right.day);
}

/** Credentials without an expiry come last. */
export function sortByExpiry(credentials: readonly Credential[]): Credential[] {
  return [
    ...listExpiries(credentials, ALL_DAYS).map(({ credential }) => credential),
    ...credentials.filter(({ expiryDate }) => expiryDate === null),
  ];
}

/** Returns the credentials that are expired and those that are due soon, each soonest first. */
export function listUrgentCredentials(credentials: readonly Credential[], today: DayNumber) {
  const byStatus = groupItems(sortByExpiry(credentials), (credential) =>
    getCredentialStatus(countDaysLeft(credential, today)),
  );
  return { expired: byStatus.get('expired') ?? [], dueSoon: byStatus.get('dueSoon') ?? [] };
}

/** Returns the expiry date of the MMC that expires last, or null. */
export function findMmcExpiryDate(credentials: readonly Credential[]): IsoDate | null {
  const mmcs = credentials.filter(({ type }) => type === 'mmc');
  return listExpiries(mmcs, ALL_DAYS).at(-1)?.credential.expiryDate ?? null;
}

/** Returns whether the expiry is within the reminder's lead or 90 days, whichever is longer. */
export function isRenewalNear(
  credential: Pick<Credential, 'expiryDate' | 'reminderDays'>,
  today: DayNumber,
): boolean {
  return countDaysLeft(credential, today) <= Math.max(credential.reminderDays, DUE_SOON_DAYS);
}

export interface RenewalWindow {
  /** The days at home from today to the day before expiry. */
  homeDayCount: number;
  /** The last run of those days. */
  lastHomeRange: DayRange | null;
  expiresAboard: boolean;
}

/** Returns null if the credential has expired or its expiry date has no schedule. */
export function getRenewalWindow(
  schedule: Schedule,
  expiryDay: DayNumber,
  today: DayNumber,
): RenewalWindow | null {
  const expiryStatus = getDayStatus(schedule, expiryDay);
  if (expiryDay < today || expiryStatus === 'none') return null;

  const lastDay = expiryDay - 1;
  const homeDayCount = countDaysByLocation(schedule, { from: today, to: lastDay }).home;
  let interval = homeDayCount > 0 ? findLocationInterval(schedule, lastDay) : null;
  if (interval?.location === 'aboard') interval = findLocationInterval(schedule, interval.from - 1);
  return {
    homeDayCount,
    lastHomeRange: interval && {
      from: Math.max(interval.from, today),
      to: Math.min(interval.to, lastDay),
    },
    expiresAboard: isAboard(expiryStatus),
  };
}
