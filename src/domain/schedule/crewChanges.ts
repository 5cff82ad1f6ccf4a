import { isInRange, type DayNumber, type DayRange } from '../dates';
import type { CrewLocation } from '../records/schedule';
import { findInterval } from '../timeline';
import { listLocationIntervals } from './locationIntervals';
import { isCrewChangeDay, type Schedule } from './schedule';

/** The first day aboard, or the first day at home after a day aboard. */
export interface CrewChange {
  day: DayNumber;
  destination: CrewLocation;
  /** `HH:mm`. */
  time: string | null;
}

/** Returns the crew-change time (`HH:mm`) of the rotation in force on `day` or the day before. */
export function getCrewChangeTime({ cycles }: Schedule, day: DayNumber): string | null {
  const cycle = findInterval(cycles, day) ?? findInterval(cycles, day - 1);
  return cycle?.rotation.crewChangeTime ?? null;
}

export function listCrewChanges(schedule: Schedule, range: DayRange): CrewChange[] {
  return listLocationIntervals(schedule, { from: range.from - 1, to: range.to })
    .filter(({ location }) => location === 'aboard')
    .flatMap(({ from, to }) => [
      { day: from, destination: 'aboard' as const },
      { day: to + 1, destination: 'home' as const },
    ])
    .filter(({ day }) => isInRange(day, range) && isCrewChangeDay(schedule, day))
    .map((change) => ({ ...change, time: getCrewChangeTime(schedule, change.day) }));
}
