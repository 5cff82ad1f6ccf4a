import { groupItems } from '@/lib/grouping';
import { countLeadingItems } from '@/lib/sorting';

import { intersectRanges, toDayNumber, type DayNumber, type DayRange } from '../dates';
import type { Records } from '../records';
import type { CrewLocation, Rotation, Shift } from '../records/schedule';
import { buildTimeline, findIntervalIndex, type Interval } from '../timeline';
import { getJobRange, sortJobs } from './jobs';

/** A shift that takes effect. Its interval runs from its actual day to the next shift's. */
export type AppliedShift = Interval<{
  shift: Shift;
  /** The index of the crew change that it moves. */
  index: number;
  /** The days by which that crew change and later ones differ from the unshifted rotation. */
  offset: number;
}>;

/**
 * A rotation and the days on which it is in force. `to` is Infinity if nothing ends it.
 * Its crew changes have integer indexes: 0 is `startDay`, even ones go aboard and odd ones go home.
 */
export interface Cycle extends DayRange {
  rotation: Rotation;
  startDay: DayNumber;
  /** The days from the start of one repetition to each of its crew changes. */
  crewChangeOffsets: number[];
  /** The days in one repetition. */
  length: number;
  /** In date order. */
  shifts: AppliedShift[];
}

function createCycle(rotation: Rotation, range: DayRange): Cycle {
  const crewChangeOffsets: number[] = [];
  let length = 0;
  for (const { daysOn, daysOff } of rotation.segments) {
    crewChangeOffsets.push(length, length + daysOn);
    length += daysOn + daysOff;
  }
  const startDay = toDayNumber(rotation.startDate);
  return { ...range, rotation, startDay, crewChangeOffsets, length, shifts: [] };
}

/** Returns, in date order and without shifts, a cycle for each rotation that is ever in force. */
export function buildCycles({ jobs, rotations }: Pick<Records, 'jobs' | 'rotations'>): Cycle[] {
  const rotationsByJob = groupItems(rotations, ({ jobId }) => jobId);
  return sortJobs(jobs).flatMap((job) => {
    const entries = (rotationsByJob.get(job.id) ?? []).map((rotation) => ({
      rotation,
      from: toDayNumber(rotation.effectiveFrom),
    }));
    return buildTimeline(entries).flatMap((interval) => {
      const range = intersectRanges(interval, getJobRange(job));
      return range ? [createCycle(interval.rotation, range)] : [];
    });
  });
}

export function getDestination(index: number): CrewLocation {
  return index % 2 === 0 ? 'aboard' : 'home';
}

export function getUnshiftedCrewChangeDay(cycle: Cycle, index: number): DayNumber {
  const { startDay, crewChangeOffsets, length } = cycle;
  const repetition = Math.floor(index / crewChangeOffsets.length);
  const offset = crewChangeOffsets[index - repetition * crewChangeOffsets.length]!;
  return startDay + repetition * length + offset;
}

function findUnshiftedIndex(
  { startDay, crewChangeOffsets, length }: Cycle,
  day: DayNumber,
): number {
  const repetition = Math.floor((day - startDay) / length);
  const dayOffset = day - startDay - repetition * length;
  let position = crewChangeOffsets.length - 1;
  while (crewChangeOffsets[position]! > dayOffset) position--;
  return repetition * crewChangeOffsets.length + position;
}

/** Returns the day of crew change `index`, after the shifts of `cycle`. */
export function getCrewChangeDay(cycle: Cycle, index: number): DayNumber {
  const shiftCount = countLeadingItems(cycle.shifts, (shift) => shift.index <= index);
  const offset = shiftCount === 0 ? 0 : cycle.shifts[shiftCount - 1]!.offset;
  return getUnshiftedCrewChangeDay(cycle, index) + offset;
}

/** Returns the index of the latest crew change on or before `day`, after the shifts of `cycle`. */
export function findCrewChangeIndex(cycle: Cycle, day: DayNumber): number {
  const { shifts } = cycle;
  const position = findIntervalIndex(shifts, day);
  const index = findUnshiftedIndex(cycle, position === -1 ? day : day - shifts[position]!.offset);
  // The next shift may postpone a crew change that would otherwise have come by `day`.
  return Math.min(index, (shifts[position + 1]?.index ?? Infinity) - 1);
}

/** Returns the hitch or time off that holds `day`. It is not clamped to the range of `cycle`. */
export function getPhaseRange(cycle: Cycle, day: DayNumber): DayRange {
  const index = findCrewChangeIndex(cycle, day);
  return { from: getCrewChangeDay(cycle, index), to: getCrewChangeDay(cycle, index + 1) - 1 };
}
