import {
  addMonths,
  getAllowedRange,
  getDateParts,
  getYearRange,
  type DayNumber,
  type DayRange,
} from '../dates';
import type { ServiceLog } from './serviceLog';
import { getHitchStatus } from '../schedule/hitchStatus';
import { findLocationInterval } from '../schedule/locationIntervals';
import { getFirstScheduledDay, type Schedule } from '../schedule/schedule';

export const DEFAULT_RANGE_LABEL = 'This year';

export interface QuickRange extends DayRange {
  label: string;
  isHitch?: boolean;
}

/** Returns the `monthCount` months that end on `lastDay`. */
export function getTrailingMonths(lastDay: DayNumber, monthCount: number): DayRange {
  return { from: addMonths(lastDay, -monthCount) + 1, to: lastDay };
}

function getYearToDate(today: DayNumber): DayRange {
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
    isHitch: true,
    from: lastDay - status.currentDay + 1,
    to: lastDay,
  };
}

/** Returns the dates from the first that any record covers to today. */
export function getCareerRange(log: ServiceLog, today: DayNumber): DayRange {
  const firstDays = [
    getFirstScheduledDay(log.schedule),
    log.letterGroups[0]?.from,
    log.adjustments[0]?.day,
  ];
  return { from: Math.min(today, ...firstDays.map((day) => day ?? today)), to: today };
}

export function listQuickRanges(log: ServiceLog, today: DayNumber): QuickRange[] {
  const hitch = findLatestHitch(log.schedule, today);
  return [
    ...(hitch ? [hitch] : []),
    { label: DEFAULT_RANGE_LABEL, ...getYearToDate(today) },
    { label: 'Last year', ...getYearRange(getDateParts(today).year - 1) },
    { label: 'Last 12 months', ...getTrailingMonths(today, 12) },
    { label: 'Last 5 years', ...getTrailingMonths(today, 60) },
    { label: 'Whole career', ...getCareerRange(log, today) },
  ].map((range) => ({ ...range, from: Math.max(range.from, getAllowedRange(today).from) }));
}
