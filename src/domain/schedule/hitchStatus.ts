import type { DayNumber } from '../dates';
import { findInterval } from '../timeline';
import { getCrewChangeTime } from './crewChanges';
import { getHitchRange, type Cycle } from './cycles';
import { getFirstScheduledDay, getScheduledStatus, type Schedule } from './schedule';
import { findStretch, getLocation, type CrewLocation, type Stretch } from './stretches';

interface NextCrewChange {
  /** The relief date while aboard; otherwise the next day aboard. */
  crewChangeDay: DayNumber;
  crewChangeTime: string | null;
}

export interface StretchStatus extends NextCrewChange {
  location: CrewLocation;
  /** X in "Day X of N". */
  currentDay: number;
  /** N in "Day X of N". */
  totalDays: number;
  remainingDays: number;
  /** The crew change without overrides. Null unless an override moved it. */
  scheduledCrewChangeDay: DayNumber | null;
}

/** The status before the first rotation takes effect. */
export interface WaitingStatus extends NextCrewChange {
  location: 'waiting';
}

export type HitchStatus = StretchStatus | WaitingStatus;

/** Returns the day that counts as day 1. After a return date, that is the hitch's own first day. */
function findCountStart(schedule: Schedule, cycle: Cycle, stretch: Stretch, today: DayNumber) {
  const firstDay = Math.max(stretch.from, cycle.from);
  for (let day = today; day >= firstDay; day--) {
    if (schedule.returnDays.has(day)) return getHitchRange(cycle, day).from;
  }
  return firstDay;
}

/** Returns the day after `stretch` without overrides, or null if overrides created all of it. */
function findScheduledCrewChange(schedule: Schedule, stretch: Stretch): DayNumber | null {
  const isAsScheduled = (day: DayNumber) =>
    getLocation(getScheduledStatus(schedule, day)) === stretch.location;
  let day = stretch.to;
  while (day >= stretch.from && !isAsScheduled(day)) day--;
  if (day < stretch.from) return null;
  while (isAsScheduled(day)) day++;
  return day;
}

/** Returns null if no rotation exists. */
export function getHitchStatus(schedule: Schedule, today: DayNumber): HitchStatus | null {
  const stretch = findStretch(schedule, Math.max(today, getFirstScheduledDay(schedule) ?? today));
  if (!stretch) return null;

  const cycle = findInterval(schedule.cycles, today);
  const crewChangeDay = !cycle && stretch.location === 'aboard' ? stretch.from : stretch.to + 1;
  const crewChange = { crewChangeDay, crewChangeTime: getCrewChangeTime(schedule, crewChangeDay) };
  if (!cycle) return { location: 'waiting', ...crewChange };

  const countStart = findCountStart(schedule, cycle, stretch, today);
  const scheduledDay = findScheduledCrewChange(schedule, stretch);
  return {
    location: stretch.location,
    currentDay: today - countStart + 1,
    totalDays: stretch.to - countStart + 1,
    remainingDays: stretch.to - today,
    scheduledCrewChangeDay: scheduledDay === crewChangeDay ? null : scheduledDay,
    ...crewChange,
  };
}
