import { addMonths, getAllowedRange, toDayNumber, type DayNumber } from '../dates';
import { listDailyService } from './dailyService';
import { getTrailingMonths } from './quickRanges';
import { getDayCredit, type ServiceLog } from './serviceLog';
import type { Goal } from '../records/seaService';

/** One year of service (360 days) in the last five is one way to renew: 46 CFR 10.227(e). */
const RENEWAL_TARGET_DAYS = 360;
const RENEWAL_WINDOW_MONTHS = 60;

export interface Progress {
  /** The days counted up to today. */
  dayCount: number;
  targetDays: number;
  /** The future day on which the count reaches the target. Null if it has, or never will. */
  projectedDay: DayNumber | null;
}

interface ProgressRule {
  targetDays: number;
  countsCredit: boolean;
  /** Returns the first day that still counts on `day`. */
  getWindowStart(day: DayNumber): DayNumber;
  /** The last day of the projection. */
  horizon: DayNumber;
}

function measureProgress(log: ServiceLog, rule: ProgressRule, today: DayNumber): Progress {
  const { targetDays } = rule;
  const firstDay = rule.getWindowStart(today);
  const values = listDailyService(log, { from: firstDay, to: rule.horizon }, (service) =>
    rule.countsCredit ? getDayCredit(service) : 1,
  );
  const getDayValue = (day: DayNumber) => values[day - firstDay]!;

  let windowStart = firstDay;
  let dayCount = 0;
  for (let day = windowStart; day <= today; day++) dayCount += getDayValue(day);
  if (dayCount >= targetDays) return { dayCount, targetDays, projectedDay: null };

  let projectedCount = dayCount;
  for (let day = Math.max(today + 1, windowStart); day <= rule.horizon; day++) {
    projectedCount += getDayValue(day);
    const nextWindowStart = rule.getWindowStart(day);
    for (; windowStart < nextWindowStart; windowStart++) projectedCount -= getDayValue(windowStart);
    if (projectedCount >= targetDays) return { dayCount, targetDays, projectedDay: day };
  }
  return { dayCount, targetDays, projectedDay: null };
}

export function measureGoal(log: ServiceLog, goal: Goal, today: DayNumber): Progress {
  const startDay = toDayNumber(goal.startDate);
  const { targetDays, countsCredit } = goal;
  return measureProgress(
    log,
    {
      targetDays,
      countsCredit,
      getWindowStart: () => startDay,
      horizon: getAllowedRange(today).to,
    },
    today,
  );
}

/** Measures a rolling five-year window, from which old days drop as new ones are served. */
export function measureRenewal(log: ServiceLog, today: DayNumber, countsCredit: boolean): Progress {
  return measureProgress(
    log,
    {
      targetDays: RENEWAL_TARGET_DAYS,
      countsCredit,
      getWindowStart: (day) => getTrailingMonths(day, RENEWAL_WINDOW_MONTHS).from,
      horizon: addMonths(today, RENEWAL_WINDOW_MONTHS),
    },
    today,
  );
}
