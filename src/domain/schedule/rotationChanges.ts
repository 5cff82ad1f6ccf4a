import {
  expandRange,
  toDayNumber,
  toIsoDate,
  type DayNumber,
  type DayRange,
  type IsoDate,
} from '../dates';
import type { Rotation } from '../records/schedule';
import { findInterval } from '../timeline';
import { getDayStatus, isAboard, type Schedule } from './schedule';

export type RotationFields = Omit<Rotation, 'id' | 'createdAt'>;

/**
 * Returns the default `effectiveFrom` of the user's first rotation. If `today` is in the days off
 * directly before `startDate`, that is the first of those days; otherwise it is `startDate`.
 */
export function getInitialEffectiveDate(
  { startDate, daysOff }: Pick<Rotation, 'startDate' | 'daysOff'>,
  today: DayNumber,
): IsoDate {
  const startDay = toDayNumber(startDate);
  const firstDayOff = startDay - daysOff;
  return today >= firstDayOff && today < startDay ? toIsoDate(firstDayOff) : startDate;
}

/** Returns the consecutive days around `day` that have its status. `day` must have a schedule. */
export function findStatusRun(schedule: Schedule, day: DayNumber): DayRange {
  const status = getDayStatus(schedule, day);
  return expandRange(day, (other) => getDayStatus(schedule, other) === status);
}

/**
 * Returns the rotation that gives the full time off after the ride-over run that contains `day`.
 * Returns null if that run does not directly follow a hitch, or is already followed by such a rotation.
 */
export function planScheduleShift(schedule: Schedule, day: DayNumber): RotationFields | null {
  if (getDayStatus(schedule, day) !== 'rideOver') return null;
  const run = findStatusRun(schedule, day);
  const firstDayHome = run.to + 1;
  const cycle = findInterval(schedule.cycles, firstDayHome);
  if (!cycle || !isAboard(getDayStatus(schedule, run.from - 1))) return null;

  const { daysOn, daysOff, crewChangeTime } = cycle.rotation;
  const startDay = firstDayHome + daysOff;
  if (cycle.startDay === startDay) return null;
  return {
    daysOn,
    daysOff,
    crewChangeTime,
    startDate: toIsoDate(startDay),
    effectiveFrom: toIsoDate(firstDayHome),
  };
}
