import { toIsoDate, type DayNumber, type DayRange } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import { isAboard } from '@/domain/schedule/dayKinds';
import { listLoggableKinds } from '@/domain/schedule/dayRecords';
import { findLocationInterval } from '@/domain/schedule/locationIntervals';
import { getDayStatus, resolveDay, type Schedule } from '@/domain/schedule/schedule';
import { findInterval } from '@/domain/timeline';

import { removeItem, saveItem, type RecordsAction } from './action';
import { formatErrorDate } from './conflictGuard';
import { runForSchedule, setDayLocations } from './dayLocations';
import { saveEvent } from './events';

type JobInterval = Schedule['jobs'][number];

/** Puts `lastDay`, the last day of a job, at home. The job keeps the id of an early departure. */
export function leaveVessel(lastDay: DayNumber): RecordsAction {
  return runForSchedule((schedule, { createId }) => {
    if (!listLoggableKinds(schedule, lastDay).includes('homeEarly')) {
      return [setDayLocations({ from: lastDay, to: lastDay }, 'home')];
    }
    const id = createId();
    return [
      saveEvent({ id, kind: 'homeEarly', from: toIsoDate(lastDay), to: null }),
      saveItem('jobs', { ...findInterval(schedule.jobs, lastDay)!.job, departureEventId: id }),
    ];
  });
}

/** Makes the job of `day` last until `reliefDay`, or the day before if the next job starts on it. */
export function extendJob(day: DayNumber, reliefDay: DayNumber): RecordsAction {
  return runForSchedule(({ jobs }) => {
    const current = findInterval(jobs, day);
    if (!current || reliefDay <= current.to) return [];
    const nextFirstDay = jobs.find(({ from }) => from > day)?.from ?? Infinity;
    if (reliefDay > nextFirstDay) {
      const date = formatErrorDate(nextFirstDay);
      throw new ValidationError(`Your next job starts on ${date}. Move that day first.`);
    }
    const lastDay = toIsoDate(Math.min(reliefDay, nextFirstDay - 1));
    return [saveItem('jobs', { ...current.job, lastDay })];
  });
}

/** Returns the earlier day that the relief on `day` in `before` has in `after`, or null. */
function findAdvancedRelief(before: Schedule, after: Schedule, day: DayNumber): DayNumber | null {
  const oldInterval = findLocationInterval(before, day - 1);
  if (oldInterval?.location !== 'aboard' || oldInterval.to !== day - 1) return null;
  const newInterval = findLocationInterval(after, day - 1);
  const isAdvanced = newInterval?.location === 'home' && newInterval.from > oldInterval.from;
  return isAdvanced ? newInterval.from : null;
}

function listJobEndUpdates(before: Schedule, after: Schedule, { job, to: lastDay }: JobInterval) {
  if (isAboard(getDayStatus(after, lastDay))) {
    const wasAboard = isAboard(getDayStatus(before, lastDay));
    // The user can go from one vessel straight to that of a job that starts the next day.
    return wasAboard || findInterval(after.jobs, lastDay + 1) ? [] : [leaveVessel(lastDay)];
  }
  const removals = after.conflicts
    .filter(({ key, record }) => key === 'events' && record.id === job.departureEventId)
    .map(({ record }) => removeItem('events', record.id));
  const reliefDay = findAdvancedRelief(before, after, lastDay);
  if (reliefDay === null) return removals;
  const { event } = resolveDay(after, reliefDay);
  const departure = event?.kind === 'homeEarly' && { departureEventId: event.id };
  return [...removals, saveItem('jobs', { ...job, ...departure, lastDay: toIsoDate(reliefDay) })];
}

/**
 * Runs `actions`, and keeps each job ending on a day at home. The last day follows a relief that
 * moves earlier, and has an early departure only while it falls inside a hitch.
 */
export function runAndUpdateJobEnds(...actions: RecordsAction[]): RecordsAction {
  return runForSchedule((before) => [
    ...actions,
    runForSchedule((after) =>
      after.jobs
        .filter(({ to }) => to < Infinity)
        .flatMap((interval) => listJobEndUpdates(before, after, interval)),
    ),
  ]);
}

/** Runs `actions`, which put `range` aboard. A job that ends in `range` then ends on the day after. */
export function saveDaysAboard(range: DayRange, ...actions: RecordsAction[]): RecordsAction {
  return runAndUpdateJobEnds(extendJob(range.from, range.to + 1), ...actions);
}
