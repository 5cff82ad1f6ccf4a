import { sortByText } from '@/lib/sorting';

import { toDayNumber, toDayRange, type DayNumber, type DayRange } from '../dates';
import type { Records } from '../records';
import type { DayEvent, Shift } from '../records/schedule';
import { findInterval } from '../timeline';
import {
  buildCycles,
  findCrewChangeIndex,
  getCrewChangeDay,
  getDestination,
  getPhaseRange,
  getUnshiftedCrewChangeDay,
  type Cycle,
} from './cycles';
import { isEventAllowed } from './dayKinds';
import { getJobRange, sortJobs } from './jobs';
import { describeEventConflict } from './labels';
import { getDayStatus, PLAIN_DAYS, resolveDays, type Schedule } from './schedule';

export type ScheduleRecords = Pick<Records, 'jobs' | 'rotations' | 'shifts' | 'events'>;

/** A shift finds its crew change within this many days of `scheduledDate`. */
const MAX_SHIFT_DISTANCE = 7;

/** Returns the index of the crew change that `shift` moves: the nearest, or the earlier on a tie. */
function findShiftedIndex(cycle: Cycle, { destination, scheduledDate }: Shift): number {
  const day = toDayNumber(scheduledDate);
  const latestIndex = findCrewChangeIndex(cycle, day);
  const index = getDestination(latestIndex) === destination ? latestIndex : latestIndex - 1;
  const isEarlierNearer =
    day - getCrewChangeDay(cycle, index) <= getCrewChangeDay(cycle, index + 2) - day;
  return isEarlierNearer ? index : index + 2;
}

/** Applies `shift` to `schedule`, or returns the reason for its conflict and changes nothing. */
function applyShift(schedule: Schedule, shift: Shift): string | null {
  const scheduledDay = toDayNumber(shift.scheduledDate);
  const actualDay = toDayNumber(shift.actualDate);
  const cycle = findInterval(schedule.cycles, scheduledDay);
  if (!cycle) return 'There is no schedule on this date.';

  const index = findShiftedIndex(cycle, shift);
  const previousShift = cycle.shifts.at(-1);
  const previousCrewChangeDay = getCrewChangeDay(cycle, index - 1);
  if (Math.abs(getCrewChangeDay(cycle, index) - scheduledDay) > MAX_SHIFT_DISTANCE) {
    return `Your schedule has no such crew change within ${MAX_SHIFT_DISTANCE} days of this date.`;
  }
  if (previousShift && previousShift.index >= index) {
    return 'This crew change, or a later one, has already been moved.';
  }
  if (shift.actualDate < cycle.rotation.effectiveFrom) {
    return 'A crew change can’t move to before its rotation starts.';
  }
  if (actualDay <= previousCrewChangeDay) {
    return 'A crew change must come after the one before it.';
  }

  if (previousShift) previousShift.to = actualDay - 1;
  const offset = actualDay - getUnshiftedCrewChangeDay(cycle, index);
  cycle.shifts.push({ shift, index, offset, from: actualDay, to: Infinity });

  if (shift.destination === 'home') {
    const rideOverDay = { ...PLAIN_DAYS.off, status: 'rideOver', shift } as const;
    const lastDay = Math.min(actualDay - 1, cycle.to);
    for (let day = Math.max(scheduledDay, previousCrewChangeDay); day <= lastDay; day++) {
      schedule.changedDays.set(day, rideOverDay);
    }
  }
  return null;
}

/** Returns the days that `event` covers. An early departure ends with its job, or else its hitch. */
export function getEventRange(
  schedule: Schedule,
  event: Pick<DayEvent, 'kind' | 'from' | 'to'>,
): DayRange {
  const range = toDayRange(event.from, event.to ?? event.from);
  const cycle = event.kind === 'homeEarly' && findInterval(schedule.cycles, range.from);
  if (!cycle) return range;
  const lastDay = event.to
    ? Math.min(range.to, findInterval(schedule.jobs, range.from)!.to)
    : Math.min(getPhaseRange(cycle, range.from).to, cycle.to);
  return { from: range.from, to: lastDay };
}

/** Returns the days at fault: only the first, which must be on for any day to be turned off. */
function applyAbsence(schedule: Schedule, absence: DayEvent): DayNumber[] {
  const range = getEventRange(schedule, absence);
  if (!isEventAllowed(absence.kind, getDayStatus(schedule, range.from))) return [range.from];

  resolveDays(schedule, range).forEach((resolved, index) => {
    const isLateReliefDay = resolved.shift !== null && resolved.absence === null;
    if (resolved.status !== 'on' && !isLateReliefDay) return;
    schedule.changedDays.set(
      range.from + index,
      index === 0
        ? { ...resolved, status: 'homeEarly', event: absence, absence }
        : { ...resolved, status: 'off', absence },
    );
  });
  return [];
}

/** Applies `event` to each of its days that allows it, and returns the other days. */
function applyEvent(schedule: Schedule, event: DayEvent): DayNumber[] {
  if (event.kind === 'homeEarly') return applyAbsence(schedule, event);
  const range = getEventRange(schedule, event);
  const conflictingDays: DayNumber[] = [];
  resolveDays(schedule, range).forEach((resolved, index) => {
    if (isEventAllowed(event.kind, resolved.status)) {
      schedule.changedDays.set(range.from + index, { ...resolved, status: event.kind, event });
    } else {
      conflictingDays.push(range.from + index);
    }
  });
  return conflictingDays;
}

/** Applies shifts and then events in date order, each to the days as the earlier ones left them. */
export function buildSchedule(records: ScheduleRecords): Schedule {
  const schedule: Schedule = {
    jobs: sortJobs(records.jobs).map((job) => ({ job, ...getJobRange(job) })),
    cycles: buildCycles(records),
    changedDays: new Map(),
    conflicts: [],
  };
  for (const record of sortByText(records.shifts, ({ scheduledDate }) => scheduledDate)) {
    const reason = applyShift(schedule, record);
    const days = [toDayNumber(record.scheduledDate)];
    if (reason) schedule.conflicts.push({ key: 'shifts', record, days, reason });
  }
  for (const record of sortByText(records.events, ({ from }) => from)) {
    const days = applyEvent(schedule, record);
    if (days[0] === undefined) continue;
    const reason = describeEventConflict(record.kind, getDayStatus(schedule, days[0]));
    schedule.conflicts.push({ key: 'events', record, days, reason });
  }
  return schedule;
}
