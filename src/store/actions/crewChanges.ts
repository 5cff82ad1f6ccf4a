import { toDayNumber, toIsoDate, type DayNumber, type IsoDate } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import type { CrewLocation } from '@/domain/records/schedule';
import {
  canShift,
  findCrewChange,
  shouldShiftRelief,
  type MovableCrewChange,
  type ShiftableCrewChange,
} from '@/domain/schedule/crewChangeMoves';
import { isAboard } from '@/domain/schedule/dayKinds';
import { canEndAbsence } from '@/domain/schedule/dayRecords';
import { findLocationInterval } from '@/domain/schedule/locationIntervals';
import { getDayStatus, resolveDay, type Schedule } from '@/domain/schedule/schedule';
import { getSchedule } from '@/domain/schedule/scheduleCache';
import { findInterval } from '@/domain/timeline';

import { combineActions, removeItem, type RecordsAction } from './action';
import { formatErrorDate } from './conflictGuard';
import { cutTimeAshore, runForSchedule, setDayLocations } from './dayLocations';
import { endAbsence, saveOrRemoveShift } from './events';
import { extendJob, runAndUpdateJobEnds } from './jobEnds';

export interface CrewChangeMove {
  actualDate: IsoDate;
  /** True moves every later crew change by as much, if this one can be shifted. */
  shiftsSchedule: boolean;
}

function requireCrewChange(schedule: Schedule, day: DayNumber): MovableCrewChange {
  const crewChange = findCrewChange(schedule, day);
  if (crewChange) return crewChange;
  throw new ValidationError(`There is no longer a crew change on ${formatErrorDate(day)}.`);
}

/** Throws if a move from `day` to `newDay` reaches the crew change before or after it. */
function assertKeepsOrder(
  schedule: Schedule,
  destination: CrewLocation,
  day: DayNumber,
  newDay: DayNumber,
): void {
  const previous = findLocationInterval(schedule, day - 1);
  if (previous && previous.location !== destination && newDay <= previous.from) {
    const message = `Pick a day after your crew change on ${formatErrorDate(previous.from)}.`;
    throw new ValidationError(message, 'actualDate');
  }
  const next = findLocationInterval(schedule, day);
  // An absence can run over several hitches, so a return can move into a later one.
  const returnsDuringHitch = destination === 'aboard' && getDayStatus(schedule, newDay) === 'on';
  if (next?.location === destination && newDay > next.to && !returnsDuringHitch) {
    const message = `To keep your schedule, pick a day before your crew change on ${formatErrorDate(next.to + 1)}.`;
    throw new ValidationError(message, 'actualDate');
  }
}

/** Moves the crew change on `day` to `newDay` with events, which leave later ones in place. */
function moveWithEvents(destination: CrewLocation, day: DayNumber, newDay: DayNumber) {
  return runForSchedule((schedule) => {
    if (newDay === day) return [];
    assertKeepsOrder(schedule, destination, day, newDay);
    // A return to the hitch that the user left early resumes it, and keeps the time off after it.
    const resumesHitch =
      destination === 'aboard' &&
      canEndAbsence(schedule, newDay) &&
      resolveDay(schedule, day).absence === null;
    if (resumesHitch) return [endAbsence(newDay)];
    return [
      setDayLocations({ from: day, to: newDay - 1 }, destination === 'home' ? 'aboard' : 'home'),
      setDayLocations({ from: newDay, to: Math.max(newDay, day - 1) }, destination),
    ];
  });
}

function moveAndKeep({ day, destination, origin }: MovableCrewChange, newDay: DayNumber) {
  if (!origin?.shift || origin.day !== day) return moveWithEvents(destination, day, newDay);
  return combineActions(
    removeItem('shifts', origin.shift.id),
    moveWithEvents(destination, origin.dayWithoutShift, newDay),
  );
}

/** Throws if `newDay` is beyond the rotation of `day`, which is all that a shift can move. */
function assertWithinRotation(schedule: Schedule, day: DayNumber, newDay: DayNumber): void {
  const { from, to } = findInterval(schedule.cycles, day)!;
  if (newDay < from) {
    const message = `This rotation starts on ${formatErrorDate(from)}. To start it sooner, open Rotation in Settings.`;
    throw new ValidationError(message, 'actualDate');
  }
  if (newDay > to + 1) {
    const message = `This rotation ends on ${formatErrorDate(to)}. Pick an earlier day.`;
    throw new ValidationError(message, 'actualDate');
  }
}

function moveAndShift({ day, destination, origin }: ShiftableCrewChange, newDay: DayNumber) {
  return runForSchedule((schedule) => {
    assertWithinRotation(schedule, day, newDay);
    return [
      moveWithEvents(destination, day, origin.day),
      saveOrRemoveShift({
        id: origin.shift?.id,
        destination,
        scheduledDate: origin.shift?.scheduledDate ?? toIsoDate(origin.day),
        actualDate: toIsoDate(newDay),
      }),
      // An absence or a paid day ashore would also hold the days that an earlier return turns on.
      ...(destination === 'aboard' ? [cutTimeAshore({ from: newDay, to: origin.day - 1 })] : []),
    ];
  });
}

/**
 * Moves the crew change on `day`, and replaces the record of any earlier move of it.
 * The last day of a job follows the relief that ends it.
 */
export function moveCrewChange(day: DayNumber, move: CrewChangeMove): RecordsAction {
  return (records, context) => {
    assertDateAllowed(move.actualDate, context.today, 'actualDate');
    const crewChange = requireCrewChange(getSchedule(records), day);
    const newDay = toDayNumber(move.actualDate);
    const moveAction =
      move.shiftsSchedule && canShift(crewChange)
        ? moveAndShift(crewChange, newDay)
        : moveAndKeep(crewChange, newDay);
    const extensions = crewChange.destination === 'home' ? [extendJob(day - 1, newDay)] : [];
    return runAndUpdateJobEnds(...extensions, moveAction)(records, context);
  };
}

/** Removes the shift or the event days that moved the crew change on `day`. */
export function removeCrewChangeMove(day: DayNumber): RecordsAction {
  return runForSchedule((schedule) => {
    const { origin } = requireCrewChange(schedule, day);
    if (!origin) return [];
    const actualDate = toIsoDate(origin.day === day ? origin.dayWithoutShift : origin.day);
    return [moveCrewChange(day, { actualDate, shiftsSchedule: false })];
  });
}

/** Postpones the relief on `day` by one day, the way that it or the last crew change was moved. */
export function postponeRelief(day: DayNumber): RecordsAction {
  return (records, context) => {
    const schedule = getSchedule(records);
    const relief = requireCrewChange(schedule, day);
    const shiftsSchedule = shouldShiftRelief(schedule, records.events, relief);
    const ridesIntoNextHitch = !shiftsSchedule && isAboard(getDayStatus(schedule, day + 1));
    const action = ridesIntoNextHitch
      ? setDayLocations({ from: day, to: day }, 'aboard')
      : moveCrewChange(day, { actualDate: toIsoDate(day + 1), shiftsSchedule });
    return action(records, context);
  };
}
