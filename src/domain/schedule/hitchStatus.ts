import { toDayNumber, type DayNumber } from '../dates';
import { findInterval } from '../timeline';
import { getCrewChangeTime } from './crewChanges';
import { getLocation, hasRotation, isAboard } from './dayKinds';
import {
  findLocationInterval,
  findNextDayAboard,
  type LocationInterval,
} from './locationIntervals';
import { getDayStatus, resolveDay, resolveDays, type Schedule } from './schedule';
import type { CrewLocation } from '../records/schedule';

export interface IntervalStatus {
  location: CrewLocation;
  /** X in "Day X of N". */
  currentDay: number;
  /** N in "Day X of N". */
  totalDays: number;
  remainingDays: number;
  /** The relief date while aboard; otherwise the next day aboard. */
  crewChangeDay: DayNumber;
  crewChangeTime: string | null;
  /** The crew change as it was scheduled. Null unless an event or a shift moved it. */
  scheduledCrewChangeDay: DayNumber | null;
}

/** The status with no schedule, between jobs, or at home with no hitch that ends the time off. */
export interface WaitingStatus {
  location: 'waiting';
  reason: 'noSchedule' | 'betweenJobs' | 'jobEnding';
  /** The next day aboard. Null if there is none. */
  crewChangeDay: DayNumber | null;
  crewChangeTime: string | null;
}

export type HitchStatus = IntervalStatus | WaitingStatus;

/** Returns day 1 of the count. Time ashore on days that were scheduled on does not restart it. */
function findCountStart(schedule: Schedule, interval: LocationInterval): DayNumber {
  let firstDay = interval.from;
  while (interval.location === 'aboard') {
    const gap = findLocationInterval(schedule, firstDay - 1);
    if (!gap) break;
    const isInsideHitch = resolveDays(schedule, { from: gap.from, to: firstDay }).every(
      ({ scheduledStatus }) => scheduledStatus === 'on',
    );
    const earlier = isInsideHitch && findLocationInterval(schedule, gap.from - 1);
    if (!earlier) break;
    firstDay = earlier.from;
  }
  return firstDay;
}

/** Returns the day after `interval` as first scheduled, or null if events created all of it. */
function findScheduledCrewChange(schedule: Schedule, interval: LocationInterval): DayNumber | null {
  function isAsScheduled(day: DayNumber): boolean {
    const { scheduledStatus } = resolveDay(schedule, day);
    return hasRotation(scheduledStatus) && getLocation(scheduledStatus) === interval.location;
  }
  let day = interval.to;
  while (day >= interval.from && !isAsScheduled(day)) day--;
  if (day < interval.from) return null;
  while (isAsScheduled(day)) day++;

  const cycle = findInterval(schedule.cycles, day);
  if (!cycle) return null;
  const shift = cycle.shifts.find(({ from }) => from === day)?.shift;
  return shift ? toDayNumber(shift.scheduledDate) : day;
}

function getWaitingStatus(schedule: Schedule, today: DayNumber): WaitingStatus {
  const status = getDayStatus(schedule, today);
  const crewChangeDay = findNextDayAboard(schedule, today);
  const reasonWithoutRotation = status === 'betweenJobs' ? 'betweenJobs' : 'noSchedule';
  return {
    location: 'waiting',
    reason: hasRotation(status) ? 'jobEnding' : reasonWithoutRotation,
    crewChangeDay,
    crewChangeTime: crewChangeDay === null ? null : getCrewChangeTime(schedule, crewChangeDay),
  };
}

/** Returns null if no rotation is ever in force. */
export function getHitchStatus(schedule: Schedule, today: DayNumber): HitchStatus | null {
  if (schedule.cycles.length === 0) return null;
  if (!hasRotation(getDayStatus(schedule, today))) return getWaitingStatus(schedule, today);

  const interval = findLocationInterval(schedule, today)!;
  const crewChangeDay = interval.to + 1;
  const hasKnownEnd =
    interval.location === 'aboard' ||
    (crewChangeDay < Infinity && isAboard(getDayStatus(schedule, crewChangeDay)));
  if (!hasKnownEnd) return getWaitingStatus(schedule, today);

  const countStart = findCountStart(schedule, interval);
  const scheduledDay = findScheduledCrewChange(schedule, interval);
  return {
    location: interval.location,
    currentDay: today - countStart + 1,
    totalDays: interval.to - countStart + 1,
    remainingDays: interval.to - today,
    crewChangeDay,
    crewChangeTime: getCrewChangeTime(schedule, crewChangeDay),
    scheduledCrewChangeDay: scheduledDay === crewChangeDay ? null : scheduledDay,
  };
}
