import type { Conflict } from '../conflicts';
import type { DayNumber, DayRange } from '../dates';
import type { DayEvent, Job, Shift } from '../records/schedule';
import { findInterval, type Interval } from '../timeline';
import {
  findCrewChangeIndex,
  getCrewChangeDay,
  getDestination,
  getPhaseRange,
  type Cycle,
} from './cycles';
import { isAboard, type DayStatus, type ScheduledStatus } from './dayKinds';

/** What one day is. Home, Calendar, Pay and Discharge all read it through this module. */
export interface ResolvedDay {
  status: DayStatus;
  scheduledStatus: ScheduledStatus;
  /** The event that gives the day its status. */
  event: DayEvent | null;
  /** The early departure that turned the day off, even if `event` was then logged on it. */
  absence: DayEvent | null;
  /** The late relief that made the day a ride-over day. */
  shift: Shift | null;
}

/** The jobs, rotations, shifts and events, indexed by day number. `buildSchedule` creates it. */
export interface Schedule {
  jobs: Interval<{ job: Job }>[];
  cycles: Cycle[];
  /** Every day that an event or a late relief changes. */
  changedDays: Map<DayNumber, ResolvedDay>;
  /** Shifts, then events, each in date order. */
  conflicts: Conflict[];
}

function createPlainDay(status: ScheduledStatus): ResolvedDay {
  return { status, scheduledStatus: status, event: null, absence: null, shift: null };
}

export const PLAIN_DAYS: Record<ScheduledStatus, ResolvedDay> = {
  on: createPlainDay('on'),
  off: createPlainDay('off'),
  none: createPlainDay('none'),
  betweenJobs: createPlainDay('betweenJobs'),
};

/** Returns the first day that has a rotation in force, or null if there is none. */
export function getFirstScheduledDay(schedule: Schedule): DayNumber | null {
  return schedule.cycles[0]?.from ?? null;
}

/** Returns what `day` is without events, and the last of the days after it that are the same. */
function findPlainRun(
  schedule: Schedule,
  day: DayNumber,
): { plainDay: ResolvedDay; to: DayNumber } {
  const cycle = findInterval(schedule.cycles, day);
  if (cycle) {
    const index = findCrewChangeIndex(cycle, day);
    return {
      plainDay: getDestination(index) === 'aboard' ? PLAIN_DAYS.on : PLAIN_DAYS.off,
      to: Math.min(getCrewChangeDay(cycle, index + 1) - 1, cycle.to),
    };
  }
  const firstDay = getFirstScheduledDay(schedule) ?? Infinity;
  if (day < firstDay) return { plainDay: PLAIN_DAYS.none, to: firstDay - 1 };
  return {
    plainDay: findInterval(schedule.jobs, day) ? PLAIN_DAYS.none : PLAIN_DAYS.betweenJobs,
    to: day,
  };
}

export function resolveDay(schedule: Schedule, day: DayNumber): ResolvedDay {
  return schedule.changedDays.get(day) ?? findPlainRun(schedule, day).plainDay;
}

/** Resolves each day of the finite `range`; index 0 is `range.from`. */
export function resolveDays(schedule: Schedule, range: DayRange): ResolvedDay[] {
  const days: ResolvedDay[] = [];
  let day = range.from;
  while (day <= range.to) {
    const { plainDay, to } = findPlainRun(schedule, day);
    for (const lastDay = Math.min(to, range.to); day <= lastDay; day++) {
      days.push(schedule.changedDays.get(day) ?? plainDay);
    }
  }
  return days;
}

export function getDayStatus(schedule: Schedule, day: DayNumber): DayStatus {
  return resolveDay(schedule, day).status;
}

export function listDayStatuses(schedule: Schedule, range: DayRange): DayStatus[] {
  return resolveDays(schedule, range).map(({ status }) => status);
}

/** Returns whether `day` is a first day aboard, or a first day not aboard after one. */
export function isCrewChangeDay(schedule: Schedule, day: DayNumber): boolean {
  const previousStatus = getDayStatus(schedule, day - 1);
  const { status, scheduledStatus } = resolveDay(schedule, day);
  if (isAboard(previousStatus) === isAboard(status)) return false;
  const beginsMidHitch =
    previousStatus === 'none' &&
    scheduledStatus === 'on' &&
    getPhaseRange(findInterval(schedule.cycles, day)!, day).from < day;
  return !beginsMidHitch;
}
