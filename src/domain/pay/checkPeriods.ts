import { countDays, intersectRanges, isInRange, type DayNumber, type DayRange } from '../dates';
import type { Records } from '../records';
import type { PayCalendar } from '../records/pay';
import type { Job } from '../records/schedule';
import { filterByJob, getJobRange } from '../schedule/jobs';
import { buildTimeline, findInterval, type Interval } from '../timeline';
import { MAX_PAYDAY_MOVE, moveToBusinessDay } from './businessDays';
import {
  CHECKS_PER_YEAR,
  findPayPeriod,
  getPayPeriod,
  listPayPeriods,
  type PayPeriod,
} from './periods';

/** The days that one check counts, and the day on which it comes. */
export interface CheckPeriod extends PayPeriod {
  jobId: string;
  /** The length of the whole pay period, which may have days that the check does not count. */
  periodLength: number;
  checksPerYear: number;
}

/** A pay calendar and the days that it counts. */
export type CalendarInterval = Interval<{ calendar: PayCalendar }>;

/** `calendars` must all belong to `job`. Each counts the job's days until the next one's anchor. */
export function buildCalendarTimeline(job: Job, calendars: PayCalendar[]): CalendarInterval[] {
  const entries = calendars.map((calendar) => ({
    calendar,
    from: getPayPeriod(calendar, 0).from,
  }));
  return buildTimeline(entries).flatMap((interval) => {
    const range = intersectRanges(interval, getJobRange(job));
    return range ? [{ calendar: interval.calendar, ...range }] : [];
  });
}

/** Returns the calendars of `job` that have checks, which is none until the job has terms. */
export function buildJobCalendars(
  job: Job,
  { payCalendars, payTerms }: Pick<Records, 'payCalendars' | 'payTerms'>,
): CalendarInterval[] {
  const hasTerms = payTerms.some(({ jobId }) => jobId === job.id);
  return hasTerms ? buildCalendarTimeline(job, filterByJob(payCalendars, job.id)) : [];
}

/** Returns the counted days of the check that holds `day`, or null. */
export function findCountedDays(timeline: CalendarInterval[], day: DayNumber): DayRange | null {
  const interval = findInterval(timeline, day);
  return interval ? intersectRanges(interval, findPayPeriod(interval.calendar, day)) : null;
}

/** Returns null if `interval` counts no day of `period`. */
function toCheckPeriod(interval: CalendarInterval, period: PayPeriod): CheckPeriod | null {
  const { jobId, frequency, movesToBusinessDay } = interval.calendar;
  const counted = intersectRanges(interval, period);
  if (!counted) return null;
  return {
    jobId,
    from: counted.from,
    to: counted.to,
    payday: movesToBusinessDay ? moveToBusinessDay(period.payday) : period.payday,
    periodLength: countDays(period),
    checksPerYear: CHECKS_PER_YEAR[frequency],
  };
}

/** Returns the check whose counted days hold `day`, or null. */
export function findCheckPeriod(timeline: CalendarInterval[], day: DayNumber): CheckPeriod | null {
  const interval = findInterval(timeline, day);
  return interval ? toCheckPeriod(interval, findPayPeriod(interval.calendar, day)) : null;
}

/** Returns the first and the last payday of `timeline`. The last is Infinity if it has no end. */
export function getPaydayRange(timeline: CalendarInterval[]): DayRange {
  const getPayday = (day: DayNumber) =>
    day === Infinity ? Infinity : findCheckPeriod(timeline, day)!.payday;
  return {
    from: Math.min(...timeline.map(({ from }) => getPayday(from))),
    to: Math.max(...timeline.map(({ to }) => getPayday(to))),
  };
}

export function compareByPayday(left: PayPeriod, right: PayPeriod): number {
  return left.payday - right.payday || left.from - right.from;
}

/** Returns the checks that come in the finite `paydayRange`, in order of payday. */
export function listCheckPeriods(
  timeline: CalendarInterval[],
  paydayRange: DayRange,
): CheckPeriod[] {
  return timeline
    .flatMap((interval) => {
      const range = intersectRanges(paydayRange, getPaydayRange([interval]));
      if (!range) return [];
      return listPayPeriods(interval.calendar, { from: range.from, to: range.to + MAX_PAYDAY_MOVE })
        .flatMap((period) => toCheckPeriod(interval, period) ?? [])
        .filter(({ payday }) => isInRange(payday, range));
    })
    .sort(compareByPayday);
}
