import { sortByText } from '@/lib/sorting';

import { toDayNumber, type DayNumber, type DayRange } from './dates';
import { formatCount } from './formatting';
import type { Credential } from './records/credentials';
import { isAboard } from './schedule/dayKinds';
import { countDaysByLocation, findLocationInterval } from './schedule/locationIntervals';
import { getDayStatus, type Schedule } from './schedule/schedule';

const DUE_SOON_DAYS = 90;

export type CredentialStatus = 'valid' | 'dueSoon' | 'expired';

/** Returns 0 on the day of expiry, and a negative number after it. */
export function countDaysLeft(
  credential: Pick<Credential, 'expiryDate'>,
  today: DayNumber,
): number {
  return toDayNumber(credential.expiryDate) - today;
}

export function getCredentialStatus(daysLeft: number): CredentialStatus {
  if (daysLeft < 0) return 'expired';
  return daysLeft <= DUE_SOON_DAYS ? 'dueSoon' : 'valid';
}

export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Expires today';
  return daysLeft > 0
    ? `${formatCount(daysLeft, 'day')} left`
    : `${formatCount(-daysLeft, 'day')} ago`;
}

export function sortByExpiry(credentials: readonly Credential[]): Credential[] {
  return sortByText(credentials, (credential) => credential.expiryDate);
}

/** Returns the expired credentials and the next one that is due soon. */
export function listUrgentCredentials(credentials: readonly Credential[], today: DayNumber) {
  const listByStatus = (status: CredentialStatus) =>
    sortByExpiry(
      credentials.filter((item) => getCredentialStatus(countDaysLeft(item, today)) === status),
    );
  return { expired: listByStatus('expired'), nextDue: listByStatus('dueSoon')[0] };
}

/** Returns the MMC that expires last. */
export function findCurrentMmc(credentials: readonly Credential[]): Credential | undefined {
  return sortByExpiry(credentials.filter(({ type }) => type === 'mmc')).at(-1);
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
