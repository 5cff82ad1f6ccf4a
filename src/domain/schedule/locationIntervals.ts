import type { DayNumber, DayRange } from '../dates';
import { getLocation } from './dayKinds';
import { getDayStatus, listDayStatuses, type Schedule } from './schedule';
import type { CrewLocation } from '../records/schedule';

/** A maximal run of days aboard, or of days at home. `to` is Infinity after the last job ends. */
export interface LocationInterval extends DayRange {
  location: CrewLocation;
}

/** Returns the whole interval that contains `day`, or null if `day` has no schedule. */
export function findLocationInterval(schedule: Schedule, day: DayNumber): LocationInterval | null {
  const location = getLocation(getDayStatus(schedule, day));
  if (!location) return null;
  const isAtLocation = (other: DayNumber) =>
    getLocation(getDayStatus(schedule, other)) === location;
  const lastJobDay = schedule.jobs.at(-1)!.to;

  let from = Math.min(day, lastJobDay + 1);
  while (isAtLocation(from - 1)) from--;
  let to = day;
  while (to <= lastJobDay && isAtLocation(to + 1)) to++;
  return { location, from, to: to > lastJobDay ? Infinity : to };
}

/** Returns the interval that contains `day` or, if `day` has no schedule, the next one. */
function findIntervalFrom(schedule: Schedule, day: DayNumber): LocationInterval | null {
  if (day === Infinity) return null;
  const interval = findLocationInterval(schedule, day);
  if (interval) return interval;
  const nextCycle = schedule.cycles.find(({ from }) => from > day);
  return nextCycle ? findLocationInterval(schedule, nextCycle.from) : null;
}

/** Returns the intervals that overlap `range`, in date order. They are not clamped to `range`. */
export function listLocationIntervals(schedule: Schedule, range: DayRange): LocationInterval[] {
  const intervals: LocationInterval[] = [];
  let interval = findIntervalFrom(schedule, range.from);
  while (interval && Math.max(interval.from, range.from) <= range.to) {
    intervals.push(interval);
    interval = findIntervalFrom(schedule, interval.to + 1);
  }
  return intervals;
}

/** Returns the first day aboard on or after `day`, or null if the schedule has none. */
export function findNextDayAboard(schedule: Schedule, day: DayNumber): DayNumber | null {
  let interval = findIntervalFrom(schedule, day);
  while (interval?.location === 'home') interval = findIntervalFrom(schedule, interval.to + 1);
  return interval && Math.max(interval.from, day);
}

export function countDaysByLocation(
  schedule: Schedule,
  range: DayRange,
): Record<CrewLocation, number> {
  const dayCounts = { aboard: 0, home: 0 };
  for (const status of listDayStatuses(schedule, range)) {
    const location = getLocation(status);
    if (location) dayCounts[location]++;
  }
  return dayCounts;
}
