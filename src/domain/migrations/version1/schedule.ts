import { sortByText } from '@/lib/sorting';

import type { Version1Records } from './schema';
import { addDaysToDate, toDayNumber, toIsoDate, type DayNumber } from '../../dates';
import { RecordError } from '../../errors';
import type { Shift } from '../../records/schedule';

type Rotation = Version1Records['rotations'][number];
type Override = Version1Records['overrides'][number];
type OverridesByDay = Map<DayNumber, Override>;

/** Returns the overrides in date order. */
function indexOverrides(overrides: Override[]): OverridesByDay {
  const overridesByDay: OverridesByDay = new Map();
  for (const override of sortByText(overrides, ({ date }) => date)) {
    const day = toDayNumber(override.date);
    if (overridesByDay.has(day)) {
      throw new RecordError(`Two logged days have the same date, ${override.date}.`, {
        key: 'overrides',
        location: 'logged days',
      });
    }
    overridesByDay.set(day, override);
  }
  return overridesByDay;
}

/** Returns the relief day that `next` moves, if it is `previous` restarted after a ride-over run. */
function findMovedRelief(previous: Rotation, next: Rotation, overridesByDay: OverridesByDay) {
  const { daysOn, daysOff, crewChangeTime } = previous;
  const firstDayHome = toDayNumber(next.effectiveFrom);
  const isSamePattern =
    next.daysOn === daysOn && next.daysOff === daysOff && next.crewChangeTime === crewChangeTime;
  if (!isSamePattern || toDayNumber(next.startDate) !== firstDayHome + daysOff) return null;

  const length = daysOn + daysOff;
  const firstRelief = toDayNumber(previous.startDate) + daysOn;
  const reliefDay = firstRelief + Math.floor((firstDayHome - 1 - firstRelief) / length) * length;
  if (reliefDay < toDayNumber(previous.effectiveFrom) || firstDayHome - reliefDay > daysOff) {
    return null;
  }
  for (let day = reliefDay; day < firstDayHome; day++) {
    if (overridesByDay.get(day)?.kind !== 'rideOver') return null;
  }
  return reliefDay;
}

/**
 * Returns a predicate for whether an early departure reaches a relief day, and so would turn off
 * the ride-over days of a shift. Call it with ascending days.
 */
function createAbsenceDetector(overridesByDay: OverridesByDay) {
  const departures = [...overridesByDay].filter(([, { kind }]) => kind === 'homeEarly');
  let index = 0;
  let latestReturnDay = -Infinity;
  let latestOpenDepartureDay = -Infinity;
  return function isReliefInAbsence(reliefDay: DayNumber, daysOn: number): boolean {
    for (; (departures[index]?.[0] ?? Infinity) < reliefDay; index++) {
      const [day, override] = departures[index]!;
      const lastDate = getLastDate(override);
      if (lastDate) latestReturnDay = Math.max(latestReturnDay, toDayNumber(lastDate) + 1);
      else latestOpenDepartureDay = day;
    }
    return latestReturnDay > reliefDay || latestOpenDepartureDay >= reliefDay - daysOn;
  };
}

/** Returns null for an early departure without a return date after it. */
function getLastDate({ kind, date, returnDate }: Override) {
  if (kind !== 'homeEarly') return date;
  return returnDate && returnDate > date ? addDaysToDate(returnDate, -1) : null;
}

/** Joins consecutive ride-over days, and consecutive sick days, into one event. */
function convertOverrides(overridesByDay: OverridesByDay) {
  const events: (Pick<Override, 'id' | 'kind' | 'createdAt'> & Record<'from' | 'to', unknown>)[] =
    [];
  for (const [day, override] of overridesByDay) {
    const { id, kind, date, createdAt } = override;
    if (kind !== 'homeEarly' && overridesByDay.get(day - 1)?.kind === kind)
      events.at(-1)!.to = date;
    else events.push({ id, kind, from: date, to: getLastDate(override), createdAt });
  }
  return events;
}

export function migrateSchedule(records: Version1Records, jobId: string) {
  const overridesByDay = indexOverrides(records.overrides);
  const isReliefInAbsence = createAbsenceDetector(overridesByDay);
  const rotations: object[] = [];
  const shifts: Shift[] = [];

  sortByText(records.rotations, ({ effectiveFrom }) => effectiveFrom).forEach(
    (next, index, all) => {
      const { daysOn, daysOff, ...fields } = next;
      const reliefDay = index === 0 ? null : findMovedRelief(all[index - 1]!, next, overridesByDay);
      if (reliefDay === null || isReliefInAbsence(reliefDay, daysOn)) {
        rotations.push({ ...fields, jobId, segments: [{ daysOn, daysOff }] });
        return;
      }

      for (let day = reliefDay; day < toDayNumber(next.effectiveFrom); day++) {
        overridesByDay.delete(day);
      }
      const scheduledDate = toIsoDate(reliefDay);
      const latestShift = shifts.at(-1);
      // A relief that was moved twice becomes one shift.
      if (latestShift?.actualDate === scheduledDate) latestShift.actualDate = next.effectiveFrom;
      else
        shifts.push({
          id: next.id,
          destination: 'home',
          scheduledDate,
          actualDate: next.effectiveFrom,
        });
    },
  );
  return { rotations, shifts, events: convertOverrides(overridesByDay) };
}
