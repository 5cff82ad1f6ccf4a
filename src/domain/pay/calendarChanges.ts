import isEqual from 'fast-deep-equal';

import { sortByText } from '@/lib/sorting';

import {
  getDateParts,
  getYearRange,
  isInRange,
  toDayNumber,
  toIsoDate,
  type DayNumber,
  type DayRange,
  type IsoDate,
} from '../dates';
import type { Figures } from '../figures';
import { moveToBusinessDay } from './businessDays';
import { startCycleAt } from './calendarSetup';
import { toPaydayAnswers, type PaydayAnswers } from './paydayAnswers';
import { findNearestPeriodIndex, findPaydayIndex, getPayPeriod, type PayCycle } from './periods';
import { findTermsOn } from './terms';
import type { PayCalendar } from '../records/pay';
import type { Job } from '../records/schedule';
import { filterByJob, getJobRange } from '../schedule/jobs';

/** A calendar to save. With an `id`, it replaces the stored one. */
export type CalendarDraft = Omit<PayCalendar, 'id'> & { id?: string };

export function sortCalendars(calendars: readonly PayCalendar[]): PayCalendar[] {
  return sortByText(calendars, ({ periodAnchor }) => periodAnchor);
}

/** Returns the calendar that counts `day` or, if none does yet, the first one. */
export function findCurrentCalendar(jobCalendars: readonly PayCalendar[], day: DayNumber) {
  const sorted = sortCalendars(jobCalendars);
  return sorted.filter(({ periodAnchor }) => toDayNumber(periodAnchor) <= day).at(-1) ?? sorted[0];
}

function getActualPayday(calendar: CalendarDraft, index: number): DayNumber {
  const { payday } = getPayPeriod(calendar, index);
  return calendar.movesToBusinessDay ? moveToBusinessDay(payday) : payday;
}

/** Returns the answers that state check `index` as its stub does, where they also give its usual day. */
export function toStubAnswers(calendar: PayCalendar, index: number): PaydayAnswers {
  const answers = toPaydayAnswers(calendar, index);
  if (answers.usualDays.length === 0) return answers;
  return { ...answers, payday: toIsoDate(getActualPayday(calendar, index)) };
}

/** Returns the index, from 0, of the first check that comes on or after `day`. */
export function findNextCheckIndex(calendar: PayCalendar, day: DayNumber): number {
  const index = findPaydayIndex(calendar, day);
  return getActualPayday(calendar, index) < day ? index + 1 : index;
}

/** Returns the index in `stored` of the first check of `typed`, or null if the cycles differ. */
function findMatchingIndex(stored: PayCalendar, typed: PayCycle): number | null {
  const index = findNearestPeriodIndex(stored, toDayNumber(typed.periodAnchor));
  const usualAnswers = toPaydayAnswers(stored, index);
  const movedAnswers = { ...usualAnswers, payday: toIsoDate(getActualPayday(stored, index)) };
  const typedAnswers = toPaydayAnswers(typed, 0);
  return isEqual(typedAnswers, usualAnswers) || isEqual(typedAnswers, movedAnswers) ? index : null;
}

/**
 * Returns `stored` on the cycle of `typed`, from the period that starts nearest to `startDate`.
 * While `startDate` is the stored one, a newer check drops no earlier one, and an older one is added.
 */
export function planCalendarCorrection(
  stored: PayCalendar,
  typed: CalendarDraft,
  startDate: IsoDate,
): CalendarDraft {
  const matchingIndex = findMatchingIndex(stored, typed);
  const cycle = matchingIndex === null ? typed : stored;
  const startIndex = findNearestPeriodIndex(cycle, toDayNumber(startDate));
  const firstIndex =
    startDate === stored.periodAnchor ? Math.min(startIndex, matchingIndex ?? 0) : startIndex;
  const started = firstIndex === 0 ? cycle : startCycleAt(cycle, firstIndex);
  return { ...stored, ...started, id: stored.id, movesToBusinessDay: typed.movesToBusinessDay };
}

/**
 * Returns the calendar that applies from the check of `typed` on. It is a stored calendar if that
 * already has this check, and it replaces one that starts within this check's period.
 */
export function planCalendarChange(
  jobCalendars: readonly PayCalendar[],
  typed: CalendarDraft,
): CalendarDraft {
  const period = getPayPeriod(typed, 0);
  const current = findCurrentCalendar(jobCalendars, period.to);
  if (!current) return typed;
  const matchingIndex = findMatchingIndex(current, typed);
  if (matchingIndex === null) {
    return isInRange(toDayNumber(current.periodAnchor), period)
      ? { ...typed, id: current.id }
      : typed;
  }
  if (matchingIndex > 0 && current.movesToBusinessDay !== typed.movesToBusinessDay) {
    return { ...typed, ...startCycleAt(current, matchingIndex) };
  }
  return planCalendarCorrection(current, typed, current.periodAnchor);
}

/** Counts the checks of `job` before the first of `calendar`, in the year of `today` or of its end. */
export function countEarlierChecks(calendar: CalendarDraft, job: Job, today: DayNumber): number {
  const jobRange = getJobRange(job);
  const yearStart = getYearRange(getDateParts(Math.min(today, jobRange.to)).year).from;
  const isCounted = (index: number) =>
    getActualPayday(calendar, index) >= yearStart &&
    getPayPeriod(calendar, index).to >= jobRange.from;
  let checkCount = 0;
  while (isCounted(-checkCount - 1)) checkCount++;
  return checkCount;
}

/**
 * Returns the index of the check whose stub set `calendar` up. That is its first check or, if
 * counting back from the latest one gives the same calendar, the latest.
 */
export function inferStubIndex(calendar: PayCalendar, job: Job, today: DayNumber): number {
  const lastDay = Math.min(today, getJobRange(job).to);
  const latestIndex = Math.max(0, findNextCheckIndex(calendar, lastDay + 1) - 1);
  const fromLatest = { ...calendar, ...startCycleAt(calendar, latestIndex) };
  return countEarlierChecks(fromLatest, job, today) === latestIndex ? latestIndex : 0;
}

/** Returns the days before its job's schedule that `calendar` newly counts at a day rate, or null. */
export function findUnscheduledDays(
  { records, schedule }: Pick<Figures, 'records' | 'schedule'>,
  { jobId, periodAnchor }: CalendarDraft,
): DayRange | null {
  const job = records.jobs.find(({ id }) => id === jobId);
  const firstCycle = schedule.cycles.find(({ rotation }) => rotation.jobId === jobId);
  const isAlreadyCounted = filterByJob(records.payCalendars, jobId).some(
    (stored) => stored.periodAnchor <= periodAnchor,
  );
  if (!job || !firstCycle || isAlreadyCounted) return null;
  const from = Math.max(toDayNumber(periodAnchor), getJobRange(job).from);
  const isDayRate = findTermsOn(filterByJob(records.payTerms, jobId), from)?.basis === 'dayRate';
  return isDayRate && from < firstCycle.from ? { from, to: firstCycle.from - 1 } : null;
}
