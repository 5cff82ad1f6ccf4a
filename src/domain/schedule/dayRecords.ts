import { isInRange, toDayNumber, toIsoDate, type DayNumber, type DayRange } from '../dates';
import { eventKindSchema, type DayEvent, type EventKind, type Shift } from '../records/schedule';
import { findInterval } from '../timeline';
import { getEventRange } from './buildSchedule';
import { isAboard, isEventAllowed } from './dayKinds';
import { isCrewChangeDay, resolveDay, type Schedule } from './schedule';

export type ScheduleRecord = { key: 'events'; record: DayEvent } | { key: 'shifts'; record: Shift };

/** Returns the ride-over days of a late relief, or null for any other shift. */
export function findRideOverRange({
  destination,
  scheduledDate,
  actualDate,
}: Shift): DayRange | null {
  if (destination === 'aboard' || actualDate <= scheduledDate) return null;
  return { from: toDayNumber(scheduledDate), to: toDayNumber(actualDate) - 1 };
}

/** Returns the days of an event, or the ride-over days of a late relief that takes effect. */
export function findRecordRange(schedule: Schedule, entry: ScheduleRecord): DayRange | null {
  if (entry.key === 'events') return getEventRange(schedule, entry.record);
  const isIgnored = schedule.conflicts.some(({ record }) => record === entry.record);
  return isIgnored ? null : findRideOverRange(entry.record);
}

/** Returns the events and shifts that apply to `day` or conflict on it. The deciding one is first. */
export function listDayRecords(
  schedule: Schedule,
  events: readonly DayEvent[],
  day: DayNumber,
): ScheduleRecord[] {
  const date = toIsoDate(day);
  const entries = new Map<DayEvent | Shift, ScheduleRecord>();
  const addEvent = (record?: DayEvent | null) =>
    record && entries.set(record, { key: 'events', record });
  const addShift = (record?: Shift | null) =>
    record && entries.set(record, { key: 'shifts', record });

  const { status, event, absence, shift } = resolveDay(schedule, day);
  // The departure that ends a job is corrected through its crew change, which moves the job's end too.
  const isFinalDeparture = status === 'homeEarly' && findInterval(schedule.jobs, day)?.to === day;
  if (!isFinalDeparture) [event, absence].forEach(addEvent);
  addShift(shift);
  // An absence over several hitches also covers the scheduled days off between them.
  events
    .filter(({ kind, from, to }) => kind === 'homeEarly' && from < date && to && date <= to)
    .filter((candidate) => isInRange(day, getEventRange(schedule, candidate)))
    .forEach(addEvent);
  for (const conflict of schedule.conflicts.filter(({ days }) => days.includes(day))) {
    if (conflict.key === 'events') addEvent(conflict.record);
    if (conflict.key === 'shifts') addShift(conflict.record);
  }
  // A shift is otherwise edited through its crew change, which an event can hide.
  if (!isCrewChangeDay(schedule, day)) {
    addShift(findInterval(schedule.cycles, day)?.shifts.find(({ from }) => from === day)?.shift);
  }
  return [...entries.values()];
}

/** Returns whether taking `day` out of `entry` changes that day, and leaves the record another. */
export function canRemoveRecordDay(schedule: Schedule, entry: ScheduleRecord, day: DayNumber) {
  const range = findRecordRange(schedule, entry);
  if (!range || range.from === range.to || !isInRange(day, range)) return false;
  const isAbsence = entry.key === 'events' && entry.record.kind === 'homeEarly';
  return !isAbsence || resolveDay(schedule, day).absence === entry.record;
}

/** Returns the kinds that can start on `day`, including by logging over its event. */
export function listLoggableKinds(schedule: Schedule, day: DayNumber): EventKind[] {
  const { status, scheduledStatus, event, absence } = resolveDay(schedule, day);
  const statusUnderEvent = absence && absence !== event ? 'off' : scheduledStatus;
  const plainStatus = event ? statusUnderEvent : status;
  // Every kind but a paid day ashore starts from the location that the plain day has.
  const isRelocated = isAboard(status) !== isAboard(plainStatus);
  return eventKindSchema.options.filter(
    (kind) =>
      kind !== status &&
      isEventAllowed(kind, plainStatus) &&
      (!isRelocated || kind === 'paidAshore'),
  );
}

/** Returns whether `day` is a day at home that would be aboard if its absence ended before it. */
export function canEndAbsence(schedule: Schedule, day: DayNumber): boolean {
  const { status, absence } = resolveDay(schedule, day);
  return status === 'off' && absence !== null;
}
