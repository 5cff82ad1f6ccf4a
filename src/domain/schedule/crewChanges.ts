import { isInRange, type DayNumber, type DayRange } from '../dates';
import { findInterval } from '../timeline';
import { getFirstScheduledDay, type Schedule } from './schedule';
import { listStretches, type CrewLocation } from './stretches';

/** The first day aboard, or the first day at home after a day aboard. */
export interface CrewChange {
  day: DayNumber;
  destination: CrewLocation;
  /** `HH:mm`. */
  time: string | null;
}

/** Returns the crew-change time (`HH:mm`) of the rotation in force on `day`. */
export function getCrewChangeTime(schedule: Schedule, day: DayNumber): string | null {
  return findInterval(schedule.cycles, day)?.rotation.crewChangeTime ?? null;
}

export function listCrewChanges(schedule: Schedule, range: DayRange): CrewChange[] {
  return listStretches(schedule, range)
    .filter(({ from }) => isInRange(from, range))
    .filter(
      ({ from, location }) => location === 'aboard' || from !== getFirstScheduledDay(schedule),
    )
    .map(({ from, location }) => ({
      day: from,
      destination: location,
      time: getCrewChangeTime(schedule, from),
    }));
}
