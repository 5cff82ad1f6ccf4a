import { sortByText } from '@/lib/sorting';

import { toDayNumber, type DayNumber, type DayRange } from '../dates';
import type { Records } from '../records';
import type { DayOverride, OverrideKind } from '../records/schedule';
import { findInterval } from '../timeline';
import {
  buildCycles,
  getCycleStatus,
  getHitchRange,
  type Cycle,
  type ScheduledStatus,
} from './cycles';

/** `homeEarly` is the day of departure only; the later days of that hitch are `off`. */
export type DayStatus = ScheduledStatus | OverrideKind;

export interface FlaggedOverride {
  override: DayOverride;
  /** User-facing explanation of the conflict. */
  reason: string;
}

/** The rotations and overrides, indexed by day number. */
export interface Schedule {
  cycles: Cycle[];
  /** The status of every day that a valid override changes. */
  overriddenStatuses: Map<DayNumber, DayStatus>;
  /** The `returnDate` of every valid early departure. */
  returnDays: Set<DayNumber>;
  /** Overrides that conflict with the schedule and have no effect, in date order. */
  flagged: FlaggedOverride[];
}

/** Returns the status of `day` without overrides. */
export function getScheduledStatus(schedule: Schedule, day: DayNumber): ScheduledStatus {
  return getCycleStatus(findInterval(schedule.cycles, day), day);
}

export function getDayStatus(schedule: Schedule, day: DayNumber): DayStatus {
  return schedule.overriddenStatuses.get(day) ?? getScheduledStatus(schedule, day);
}

/** Returns the status of each day of the range; index 0 is `from`. */
export function listDayStatuses(schedule: Schedule, { from, to }: DayRange): DayStatus[] {
  const { cycles, overriddenStatuses } = schedule;
  const statuses: DayStatus[] = [];
  let cycle: Cycle | undefined;
  for (let day = from; day <= to; day++) {
    if (!cycle || day > cycle.to) cycle = findInterval(cycles, day);
    statuses[day - from] = overriddenStatuses.get(day) ?? getCycleStatus(cycle, day);
  }
  return statuses;
}

export function isAboard(status: DayStatus): boolean {
  return status === 'on' || status === 'sick' || status === 'rideOver';
}

/** Returns whether a day of `status` is a first day aboard or a first day home after one. */
export function isCrewChange(previousStatus: DayStatus, status: DayStatus): boolean {
  return isAboard(previousStatus) !== isAboard(status);
}

/** Returns the first day that has a schedule, or null if no rotation exists. */
export function getFirstScheduledDay(schedule: Schedule): DayNumber | null {
  return schedule.cycles[0]?.from ?? null;
}

export function listAllowedOverrides(status: DayStatus): OverrideKind[] {
  if (status === 'on') return ['homeEarly', 'sick'];
  return status === 'off' ? ['rideOver'] : [];
}

const CONFLICT_REASONS: Record<OverrideKind, string> = {
  rideOver: 'A ride-over can only be logged on a day off.',
  homeEarly: 'Going home early can only be logged on a day on.',
  sick: 'A sick day can only be logged on a day on.',
};

/** Applies `override` to `schedule`, or returns the reason for the conflict and changes nothing. */
function applyOverride(schedule: Schedule, override: DayOverride): string | null {
  const day = toDayNumber(override.date);
  const cycle = findInterval(schedule.cycles, day);
  if (!cycle) return 'There is no schedule on this date.';
  if (!listAllowedOverrides(getDayStatus(schedule, day)).includes(override.kind)) {
    return CONFLICT_REASONS[override.kind];
  }

  if (override.kind === 'homeEarly') {
    let lastDayOff = getHitchRange(cycle, day).to;
    if (override.returnDate) {
      const returnDay = toDayNumber(override.returnDate);
      if (returnDay <= day || returnDay > lastDayOff) {
        return 'The return date must be a later day of the same hitch.';
      }
      schedule.returnDays.add(returnDay);
      lastDayOff = returnDay - 1;
    }
    for (let offDay = day + 1; offDay <= lastDayOff; offDay++) {
      schedule.overriddenStatuses.set(offDay, 'off');
    }
  }
  schedule.overriddenStatuses.set(day, override.kind);
  return null;
}

/** Applies overrides in date order, so each is validated against the result of the earlier ones. */
export function buildSchedule(records: Pick<Records, 'rotations' | 'overrides'>): Schedule {
  const schedule: Schedule = {
    cycles: buildCycles(records.rotations),
    overriddenStatuses: new Map(),
    returnDays: new Set(),
    flagged: [],
  };
  for (const override of sortByText(records.overrides, ({ date }) => date)) {
    const reason = applyOverride(schedule, override);
    if (reason) schedule.flagged.push({ override, reason });
  }
  return schedule;
}
