import {
  addMonths,
  getAllowedRange,
  getDateParts,
  getYearRange,
  type DayNumber,
  type DayRange,
} from '../dates';
import { getHitchStatus } from '../schedule/hitchStatus';
import { findLocationInterval } from '../schedule/locationIntervals';
import type { Schedule } from '../schedule/schedule';

export interface QuickRange extends DayRange {
  label: string;
}

/** Returns the `monthCount` months that end on `lastDay`. */
export function getTrailingMonths(lastDay: DayNumber, monthCount: number): DayRange {
  return { from: addMonths(lastDay, -monthCount) + 1, to: lastDay };
}

export function getYearToDate(today: DayNumber): DayRange {
  return { from: getYearRange(getDateParts(today).year).from, to: today };
}

/** Returns the current hitch up to today or, at home, the previous hitch. */
function findLatestHitch(schedule: Schedule, today: DayNumber): QuickRange | null {
  const interval = findLocationInterval(schedule, today);
  const lastDay = interval?.location === 'home' ? interval.from - 1 : today;
  const status = getHitchStatus(schedule, lastDay);
  if (status?.location !== 'aboard') return null;
  return {
    label: lastDay === today ? 'This hitch' : 'Last hitch',
    from: lastDay - status.currentDay + 1,
    to: lastDay,
  };
}

export function listQuickRanges(schedule: Schedule, today: DayNumber): QuickRange[] {
  const hitch = findLatestHitch(schedule, today);
  return [
    ...(hitch ? [hitch] : []),
    { label: 'This year', ...getYearToDate(today) },
    { label: 'Last 12 months', ...getTrailingMonths(today, 12) },
    { label: 'Last 5 years', ...getTrailingMonths(today, 60) },
  ].map((range) => ({ ...range, from: Math.max(range.from, getAllowedRange(today).from) }));
}
