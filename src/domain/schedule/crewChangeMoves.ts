import { isInRange, toDayNumber, type DayNumber } from '../dates';
import type { DayEvent, Shift } from '../records/schedule';
import { findInterval } from '../timeline';
import { getCrewChangeTime, type CrewChange } from './crewChanges';
import { findCrewChangeIndex, getCrewChangeDay, getDestination } from './cycles';
import { isAboard } from './dayKinds';
import {
  getDayStatus,
  isCrewChangeDay,
  resolveDay,
  resolveDays,
  type ResolvedDay,
  type Schedule,
} from './schedule';

/** A crew change of the rotation and its shifts, before any event applies. */
interface RotationCrewChange {
  day: DayNumber;
  /** The shift that moves this crew change to `day`. */
  shift: Shift | null;
  /** The day of this crew change without `shift`. */
  dayWithoutShift: DayNumber;
}

export interface MovableCrewChange extends CrewChange {
  /** The rotation's crew change that this one stands for. Without one, it cannot be shifted. */
  origin: RotationCrewChange | null;
  /** How it came to `day`: by a shift or by an event. Null if it was not moved from `origin`. */
  move: { shiftsSchedule: boolean; scheduledDay: DayNumber } | null;
  /** True on the last day of a job. */
  endsJob: boolean;
}

export interface ShiftableCrewChange extends MovableCrewChange {
  origin: RotationCrewChange;
}

/** A crew change that ends its job has no later ones to shift. */
export function canShift(crewChange: MovableCrewChange): crewChange is ShiftableCrewChange {
  return crewChange.origin !== null && !crewChange.endsJob;
}

/** Returns whether a shift can replace the day's event without losing a rate, vessel or trade. */
function isReplaceableByShift({ event }: ResolvedDay): boolean {
  if (!event || event.kind === 'homeEarly') return true;
  return event.kind === 'rideOver' && event.rate === null && event.service === null;
}

function findOrigin(schedule: Schedule, { day, destination }: CrewChange) {
  const cycle = findInterval(schedule.cycles, day);
  if (!cycle) return null;
  const latestIndex = findCrewChangeIndex(cycle, day);
  const index = getDestination(latestIndex) === destination ? latestIndex : latestIndex + 1;
  const originDay = getCrewChangeDay(cycle, index);
  if (!isInRange(originDay, cycle)) return null;

  const [from, to] = [Math.min(day, originDay), Math.max(day, originDay)];
  for (let otherDay = from; otherDay <= to; otherDay++) {
    if (otherDay !== day && isCrewChangeDay(schedule, otherDay)) return null;
  }
  if (!resolveDays(schedule, { from, to: to - 1 }).every(isReplaceableByShift)) return null;
  // An absence that reaches the next hitch is more than a moved relief.
  const absenceEnd = destination === 'home' && resolveDay(schedule, day).absence?.to;
  if (absenceEnd && toDayNumber(absenceEnd) >= getCrewChangeDay(cycle, index + 1)) return null;

  const earlierShifts = cycle.shifts.filter((applied) => applied.index < index);
  return {
    day: originDay,
    shift: cycle.shifts.find((applied) => applied.index === index)?.shift ?? null,
    dayWithoutShift: getCrewChangeDay({ ...cycle, shifts: earlierShifts }, index),
  };
}

function getMove(day: DayNumber, origin: RotationCrewChange): MovableCrewChange['move'] {
  if (origin.day !== day) return { shiftsSchedule: false, scheduledDay: origin.day };
  if (!origin.shift) return null;
  return { shiftsSchedule: true, scheduledDay: toDayNumber(origin.shift.scheduledDate) };
}

/** Returns the crew change on `day`, or null if there is none. */
export function findCrewChange(schedule: Schedule, day: DayNumber): MovableCrewChange | null {
  if (!isCrewChangeDay(schedule, day)) return null;
  const crewChange: CrewChange = {
    day,
    destination: isAboard(getDayStatus(schedule, day)) ? 'aboard' : 'home',
    time: getCrewChangeTime(schedule, day),
  };
  const origin = findOrigin(schedule, crewChange);
  const endsJob = findInterval(schedule.jobs, day)?.to === day;
  return { ...crewChange, origin, move: origin && getMove(day, origin), endsJob };
}

/** Returns whether the job of `day` has an earlier shift, and no late relief was kept after it. */
function wasLastMoveShifted(
  schedule: Schedule,
  events: readonly DayEvent[],
  day: DayNumber,
): boolean {
  const jobId = findInterval(schedule.jobs, day)?.job.id;
  const latestShift = schedule.cycles
    .filter(({ rotation }) => rotation.jobId === jobId)
    .flatMap(({ shifts }) => shifts)
    .filter(({ from }) => from < day)
    .at(-1);
  if (!latestShift) return false;

  return !events.some(({ kind, from }) => {
    if (kind !== 'rideOver' || from < latestShift.shift.actualDate) return false;
    const firstDay = toDayNumber(from);
    const previous = resolveDay(schedule, firstDay - 1);
    return firstDay < day && (previous.scheduledStatus === 'on' || previous.shift !== null);
  });
}

/** Returns whether postponing `relief` shifts the schedule: as it was moved, or else as the last was. */
export function shouldShiftRelief(
  schedule: Schedule,
  events: readonly DayEvent[],
  relief: MovableCrewChange,
): boolean {
  if (!canShift(relief)) return false;
  return relief.move?.shiftsSchedule ?? wasLastMoveShifted(schedule, events, relief.day);
}
