import { toDayNumber, type DayNumber, type DayRange } from '../dates';
import type { Rotation } from '../records/schedule';
import { buildTimeline } from '../timeline';

export type ScheduledStatus = 'on' | 'off' | 'none';

/** A rotation and the days on which it is in force. `to` is Infinity for the latest rotation. */
export interface Cycle extends DayRange {
  rotation: Rotation;
  startDay: DayNumber;
}

/** Returns one cycle per rotation, in date order. */
export function buildCycles(rotations: readonly Rotation[]): Cycle[] {
  return buildTimeline(
    rotations.map((rotation) => ({
      rotation,
      from: toDayNumber(rotation.effectiveFrom),
      startDay: toDayNumber(rotation.startDate),
    })),
  );
}

/** Returns the zero-based index of `day` in the on/off cycle. It is never negative. */
function getCycleIndex({ rotation, startDay }: Cycle, day: DayNumber): number {
  const length = rotation.daysOn + rotation.daysOff;
  return (((day - startDay) % length) + length) % length;
}

/** Returns the status of `day` without overrides. `cycle` must be the one in force on `day`. */
export function getCycleStatus(cycle: Cycle | undefined, day: DayNumber): ScheduledStatus {
  if (!cycle) return 'none';
  return getCycleIndex(cycle, day) < cycle.rotation.daysOn ? 'on' : 'off';
}

/** Returns the scheduled hitch that contains the on day `day`, clamped to the range of `cycle`. */
export function getHitchRange(cycle: Cycle, day: DayNumber): DayRange {
  const firstDay = day - getCycleIndex(cycle, day);
  return {
    from: Math.max(firstDay, cycle.from),
    to: Math.min(firstDay + cycle.rotation.daysOn - 1, cycle.to),
  };
}
