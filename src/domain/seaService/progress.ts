import { memoizeByKey, memoizeLast } from '@/lib/memoize';

import {
  addMonths,
  getAllowedRange,
  getDateParts,
  getYearRange,
  toDayNumber,
  type DayNumber,
  type DayRange,
} from '../dates';
import { cutsThroughLetter, listUnknownRanges } from './coverage';
import { listDailyService, type ServiceWeight } from './dailyService';
import { getTrailingMonths } from './quickRanges';
import { getServiceTextKey } from './serviceHistory';
import { getDayCredit, type ServiceLog } from './serviceLog';
import type { Goal } from '../records/seaService';

/** One year of service (360 days) in the last five is one way to renew: 46 CFR 10.227(e). */
const RENEWAL_TARGET_DAYS = 360;
const RENEWAL_WINDOW_MONTHS = 60;
/** A goal can be the nearest one for this long after it is reached. */
const RECENTLY_REACHED_DAYS = 30;

export interface Progress {
  /** The days counted up to today. */
  dayCount: number;
  targetDays: number;
  /** The day since which the count has met the target. Null for a rolling window. */
  reachedDay: DayNumber | null;
  /** True if `reachedDay` follows from spreading a letter's days. */
  isReachedDayApproximate?: boolean;
  /** The future day on which the count reaches the target. Null if it has, or never will. */
  projectedDay: DayNumber | null;
  /** True if `dayCount` includes only a part of a letter. */
  isApproximate: boolean;
  /** The counted dates, up to today, that have no schedule and no letter. */
  unknownRanges: DayRange[];
}

type GoalRule = Omit<Goal, 'id' | 'name'>;

function createGoalWeight({ countsCredit, position, route }: GoalRule): ServiceWeight {
  const isMatch = (required: string | null, actual: string | null | undefined) =>
    !required || getServiceTextKey(required) === getServiceTextKey(actual);
  return memoizeByKey((service) => {
    if (!isMatch(position, service?.position) || !isMatch(route, service?.route)) return 0;
    return countsCredit ? getDayCredit(service) : 1;
  });
}

const getYearlyValuesCache = memoizeLast((_log: ServiceLog) => new Map<string, Float64Array>());

/** Returns what each day of `year` adds to `goal`. Goals that count alike share the result. */
function listGoalValues(log: ServiceLog, goal: GoalRule, year: number): Float64Array {
  const cache = getYearlyValuesCache(log);
  const key = JSON.stringify([year, goal.countsCredit, goal.position, goal.route]);
  const values =
    cache.get(key) ?? listDailyService(log, getYearRange(year), createGoalWeight(goal));
  cache.set(key, values);
  return values;
}

/** Adds up `range`, and finds the day since which the sum has been at least `targetDays`. */
function countGoalDays(
  log: ServiceLog,
  goal: GoalRule,
  range: DayRange,
  { targetDays, stopsAtTarget }: { targetDays: number; stopsAtTarget: boolean },
) {
  let dayCount = 0;
  let reachedDay: DayNumber | null = null;
  let day = range.from;
  for (let year = getDateParts(day).year; day <= range.to; year++) {
    const { from, to } = getYearRange(year);
    const values = listGoalValues(log, goal, year);
    for (const lastDay = Math.min(to, range.to); day <= lastDay; day++) {
      dayCount += values[day - from]!;
      // A negative adjustment can take the count below the target again.
      reachedDay = dayCount >= targetDays ? (reachedDay ?? day) : null;
      if (stopsAtTarget && reachedDay !== null) return { dayCount, reachedDay };
    }
  }
  return { dayCount, reachedDay };
}

function measureCoverage(log: ServiceLog, range: DayRange, getWeight: ServiceWeight) {
  const rows = log.letters.filter(({ letter }) => getWeight(letter.service) > 0);
  return {
    isApproximate: cutsThroughLetter(log, rows, range),
    unknownRanges: listUnknownRanges(log, range),
  };
}

/** Returns the first day of `range` by which its service adds up to `targetDays`, or null. */
function findTargetDay(log: ServiceLog, goal: GoalRule, range: DayRange, targetDays: number) {
  return countGoalDays(log, goal, range, { targetDays, stopsAtTarget: true }).reachedDay;
}

/**
 * Returns the last day of a projection. If the last rotation ends, or the last assignment does not
 * count, that is a year after the last change to either.
 */
function getHorizon(log: ServiceLog, getWeight: ServiceWeight, today: DayNumber): DayNumber {
  const cycle = log.schedule.cycles.at(-1);
  const interval = log.assignments.at(-1);
  const finalService = interval?.to === Infinity ? interval.assignment.service : null;
  if (cycle?.to === Infinity && getWeight(finalService) > 0) return getAllowedRange(today).to;
  const changeDays = [cycle, interval].flatMap((range) => (range ? [range.from, range.to] : []));
  return addMonths(Math.max(today, ...changeDays.filter(Number.isFinite)), 12);
}

export function measureGoal(log: ServiceLog, goal: GoalRule, today: DayNumber): Progress {
  const { targetDays } = goal;
  const getWeight = createGoalWeight(goal);
  const pastRange = { from: toDayNumber(goal.startDate), to: today };
  const { dayCount, reachedDay } = countGoalDays(log, goal, pastRange, {
    targetDays,
    stopsAtTarget: false,
  });

  const futureRange = {
    from: Math.max(today + 1, pastRange.from),
    to: getHorizon(log, getWeight, today),
  };
  const projectedDay =
    dayCount < targetDays ? findTargetDay(log, goal, futureRange, targetDays - dayCount) : null;
  const coverage = measureCoverage(log, pastRange, getWeight);
  const isReachedDayApproximate =
    reachedDay !== null &&
    measureCoverage(log, { from: pastRange.from, to: reachedDay }, getWeight).isApproximate;
  return { dayCount, targetDays, reachedDay, isReachedDayApproximate, projectedDay, ...coverage };
}

/** Returns whether `goal` was reached by `day` with more to spare than adjustments ever take off. */
function isPermanentlyReached(log: ServiceLog, goal: Goal, day: DayNumber): boolean {
  const getWeight = createGoalWeight(goal);
  const margin = log.adjustments.reduce(
    (sum, { adjustment }) => sum + Math.max(0, -adjustment.days) * getWeight(adjustment.service),
    0,
  );
  const range = { from: toDayNumber(goal.startDate), to: day };
  return findTargetDay(log, goal, range, goal.targetDays + margin) !== null;
}

/** Returns the goal that is reached next, else the most complete one that was not reached long ago. */
export function findNearestGoal(log: ServiceLog, goals: readonly Goal[], today: DayNumber) {
  const cutoffDay = today - RECENTLY_REACHED_DAYS;
  const getDueDay = ({ projectedDay }: Progress) => projectedDay ?? Number.MAX_SAFE_INTEGER;
  const [nearest] = goals
    .filter((goal) => !isPermanentlyReached(log, goal, cutoffDay))
    .map((goal) => ({ goal, progress: measureGoal(log, goal, today) }))
    .filter(({ progress }) => (progress.reachedDay ?? today) > cutoffDay)
    .sort(
      ({ progress: left }, { progress: right }) =>
        getDueDay(left) - getDueDay(right) || getCompletion(right) - getCompletion(left),
    );
  return nearest ?? null;
}

/** Returns a fraction from 0 to 1. */
export function getCompletion({ dayCount, targetDays }: Progress): number {
  return Math.min(1, Math.max(0, dayCount / targetDays));
}

/** Measures a rolling five-year window, from which old days drop as new ones are served. */
export function measureRenewal(log: ServiceLog, today: DayNumber): Progress {
  const targetDays = RENEWAL_TARGET_DAYS;
  const getWeight = () => 1;
  const window = getTrailingMonths(today, RENEWAL_WINDOW_MONTHS);
  const pastValues = listDailyService(log, window, getWeight);
  const dayCount = pastValues.reduce((sum, value) => sum + value, 0);

  function projectTargetDay(): DayNumber | null {
    const future = { from: today + 1, to: addMonths(today, RENEWAL_WINDOW_MONTHS) };
    const futureValues = listDailyService(log, future, getWeight);
    let windowStart = window.from;
    let projectedCount = dayCount;
    for (let day = future.from; day <= future.to; day++) {
      projectedCount += futureValues[day - future.from]!;
      const nextStart = getTrailingMonths(day, RENEWAL_WINDOW_MONTHS).from;
      for (; windowStart < nextStart; windowStart++) {
        projectedCount -= pastValues[windowStart - window.from]!;
      }
      if (projectedCount >= targetDays) return day;
    }
    return null;
  }

  const projectedDay = dayCount < targetDays ? projectTargetDay() : null;
  const coverage = measureCoverage(log, window, getWeight);
  return { dayCount, targetDays, reachedDay: null, projectedDay, ...coverage };
}

/** Returns the estimated credit of the days that `measureRenewal` counts. */
export function sumRenewalCredit(log: ServiceLog, today: DayNumber): number {
  const values = listDailyService(
    log,
    getTrailingMonths(today, RENEWAL_WINDOW_MONTHS),
    getDayCredit,
  );
  return values.reduce((sum, value) => sum + value, 0);
}
