import { expandRange, type DayNumber, type DayRange } from '../dates';
import {
  getDayStatus,
  getFirstScheduledDay,
  isAboard,
  listDayStatuses,
  type DayStatus,
  type Schedule,
} from './schedule';

export type CrewLocation = 'aboard' | 'home';

/** A maximal run of consecutive days aboard, or of consecutive days at home. */
export interface Stretch extends DayRange {
  location: CrewLocation;
}

/** Returns null for a day without a schedule. */
export function getLocation(status: DayStatus): CrewLocation | null {
  if (status === 'none') return null;
  return isAboard(status) ? 'aboard' : 'home';
}

/** Returns the whole stretch that contains `day`, or null if `day` has no schedule. */
export function findStretch(schedule: Schedule, day: DayNumber): Stretch | null {
  const location = getLocation(getDayStatus(schedule, day));
  if (!location) return null;
  const range = expandRange(
    day,
    (other) => getLocation(getDayStatus(schedule, other)) === location,
  );
  return { location, ...range };
}

/** Returns the stretches that overlap `range`, in date order. They are not clamped to `range`. */
export function listStretches(schedule: Schedule, range: DayRange): Stretch[] {
  const stretches: Stretch[] = [];
  const firstDay = Math.max(range.from, getFirstScheduledDay(schedule) ?? range.from);
  let stretch = findStretch(schedule, firstDay);
  while (stretch && Math.max(stretch.from, range.from) <= range.to) {
    stretches.push(stretch);
    stretch = findStretch(schedule, stretch.to + 1);
  }
  return stretches;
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
