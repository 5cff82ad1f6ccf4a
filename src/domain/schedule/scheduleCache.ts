import { buildSchedule, type ScheduleRecords } from './buildSchedule';
import type { Schedule } from './schedule';

type CacheEntry = Omit<ScheduleRecords, 'events'> & { schedule: Schedule };

const entriesByEvents = new WeakMap<ScheduleRecords['events'], CacheEntry>();

/** Like `buildSchedule`, but the steps and previews of an action share one result for the same lists. */
export function getSchedule({ jobs, rotations, shifts, events }: ScheduleRecords): Schedule {
  const entry = entriesByEvents.get(events);
  if (entry?.jobs === jobs && entry.rotations === rotations && entry.shifts === shifts) {
    return entry.schedule;
  }
  const schedule = buildSchedule({ jobs, rotations, shifts, events });
  entriesByEvents.set(events, { jobs, rotations, shifts, schedule });
  return schedule;
}
