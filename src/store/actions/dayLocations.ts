import { groupConsecutiveDays, toIsoDate, type DayNumber, type DayRange } from '@/domain/dates';
import type { CrewLocation, DayEvent, Shift } from '@/domain/records/schedule';
import { getEventRange } from '@/domain/schedule/buildSchedule';
import { isAboard } from '@/domain/schedule/dayKinds';
import {
  listDayStatuses,
  resolveDay,
  resolveDays,
  type Schedule,
} from '@/domain/schedule/schedule';
import { getSchedule } from '@/domain/schedule/scheduleCache';

import { combineActions, type ActionContext, type RecordsAction } from './action';
import { logEvent, removeEventDays, saveOrRemoveShift } from './events';

/** Runs the actions that `listActions` returns for the schedule of the records at that point. */
export function runForSchedule(
  listActions: (schedule: Schedule, context: ActionContext) => RecordsAction[],
): RecordsAction {
  return (records, context) =>
    combineActions(...listActions(getSchedule(records), context))(records, context);
}

function cutEvents(events: (DayEvent | null)[], range: DayRange): RecordsAction[] {
  return [...new Set(events)].flatMap((event) => (event ? removeEventDays(event.id, range) : []));
}

/** Returns the runs of days in `range` that are aboard, or that are not. */
function listRuns(schedule: Schedule, range: DayRange, areAboard: boolean): DayRange[] {
  return groupConsecutiveDays(
    listDayStatuses(schedule, range).flatMap((status, index) =>
      isAboard(status) === areAboard ? range.from + index : [],
    ),
  );
}

/** Returns the day directly before or after `range` that has a ride-over event. */
function findAdjacentRideOver(schedule: Schedule, range: DayRange) {
  return [range.from - 1, range.to + 1]
    .map((day) => resolveDay(schedule, day))
    .find(({ event }) => event?.kind === 'rideOver');
}

/** Logs a ride-over on `range`. It extends an adjacent one, at that one's rate and on its vessel. */
function logRideOver(schedule: Schedule, range: DayRange): RecordsAction {
  const { rate, label, service } = findAdjacentRideOver(schedule, range)?.event ?? {};
  const dates = { from: toIsoDate(range.from), to: toIsoDate(range.to) };
  return logEvent({ kind: 'rideOver', ...dates, rate, label, service });
}

export function shortenLateRelief(shift: Shift, reliefDay: DayNumber): RecordsAction {
  return saveOrRemoveShift({ ...shift, actualDate: toIsoDate(reliefDay) });
}

/** Takes `range` out of the events that hold any of its days ashore. */
export function cutTimeAshore(range: DayRange): RecordsAction {
  return runForSchedule((schedule) => {
    // A ride-over inside an absence grows inside it.
    const keptAbsence = findAdjacentRideOver(schedule, range)?.absence;
    const events = resolveDays(schedule, range)
      .filter(({ status }) => !isAboard(status))
      .flatMap(({ event, absence }) => [event, absence === keptAbsence ? null : absence]);
    return cutEvents(events, range);
  });
}

function setDaysAboard(range: DayRange): RecordsAction {
  const logRideOvers = runForSchedule((schedule) =>
    listRuns(schedule, range, false).map((run) => logRideOver(schedule, run)),
  );
  return combineActions(cutTimeAshore(range), logRideOvers);
}

function setDaysAtHome(range: DayRange): RecordsAction {
  const cutExtraDays = runForSchedule((schedule) => {
    const events = resolveDays(schedule, range)
      .filter(({ status }) => status === 'rideOver' || status === 'tradeOn')
      .map(({ event }) => event);
    return cutEvents(events, range);
  });
  const logAbsence = runForSchedule((schedule) => {
    const runs = listRuns(schedule, range, true);
    if (!runs[0]) return [];
    const [firstDay, lastDay] = [runs[0].from, runs.at(-1)!.to];
    const { shift } = resolveDay(schedule, firstDay);
    if (shift) return [shortenLateRelief(shift, firstDay)];
    const absence = { kind: 'homeEarly', from: toIsoDate(firstDay), to: null } as const;
    const endsWithHitch = getEventRange(schedule, absence).to === lastDay;
    return [logEvent(endsWithHitch ? absence : { ...absence, to: toIsoDate(lastDay) })];
  });
  return combineActions(cutExtraDays, logAbsence);
}

/**
 * Puts every day of `range` at `location` and keeps the schedule. It first shortens the events that
 * hold those days elsewhere, and then logs a ride-over or an early departure for the rest.
 */
export function setDayLocations(range: DayRange, location: CrewLocation): RecordsAction {
  if (range.from > range.to) return () => ({});
  return location === 'aboard' ? setDaysAboard(range) : setDaysAtHome(range);
}
