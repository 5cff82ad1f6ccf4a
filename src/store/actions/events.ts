import isEqual from 'fast-deep-equal';

import {
  intersectRanges,
  isInRange,
  toDayNumber,
  toIsoDate,
  type DayNumber,
  type DayRange,
} from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import { COLLECTIONS } from '@/domain/records';
import { parseValue } from '@/domain/records/parsing';
import type { DayEvent, Shift } from '@/domain/records/schedule';
import { getEventRange } from '@/domain/schedule/buildSchedule';
import { getPhaseRange } from '@/domain/schedule/cycles';
import { resolveDay, resolveDays, type Schedule } from '@/domain/schedule/schedule';
import { getSchedule } from '@/domain/schedule/scheduleCache';
import { findInterval } from '@/domain/timeline';

import { combineActions, removeItem, upsertItem, type Draft, type RecordsAction } from './action';
import { assertNoConflict, createConflictError } from './conflictGuard';

export type EventDraft = Pick<DayEvent, 'kind' | 'from' | 'to'> &
  Partial<Omit<DayEvent, 'createdAt'>>;

/** Returns the first day of `range` on which the rest of a cut event can start, or null. */
function findResumeDay(schedule: Schedule, event: DayEvent, range: DayRange) {
  if (range.from > range.to) return null;
  if (event.kind !== 'homeEarly') return range.from;
  const index = resolveDays(schedule, range).findIndex(
    ({ scheduledStatus, status, absence }) =>
      scheduledStatus === 'on' && status === 'off' && absence === event,
  );
  return index === -1 ? null : range.from + index;
}

/** Returns the parts of `event` before and after `cut`. The first part keeps the id. */
function cutEvent(schedule: Schedule, event: DayEvent, cut: DayRange, createId: () => string) {
  const range = getEventRange(schedule, event);
  if (!intersectRanges(range, cut)) return [event];
  const parts: DayEvent[] = [];
  if (range.from < cut.from) parts.push({ ...event, to: toIsoDate(cut.from - 1) });
  const resumeDay = findResumeDay(schedule, event, { from: cut.to + 1, to: range.to });
  if (resumeDay !== null) {
    const id = parts.length > 0 ? createId() : event.id;
    parts.push({ ...event, id, from: toIsoDate(resumeDay) });
  }
  return parts;
}

/**
 * Returns whether logging `event` over `range` cuts `other`. An early departure holds only its first
 * day in that sense: its later days are days off, which other events may share.
 */
function isLoggedOver(schedule: Schedule, other: DayEvent, event: DayEvent, range: DayRange) {
  const otherRange = getEventRange(schedule, other);
  if (other.kind === 'homeEarly') return isInRange(otherRange.from, range);
  return event.kind !== 'homeEarly' || isInRange(range.from, otherRange);
}

/** Throws if a cut left a trade of `before` with only one of its two sides in `after`. */
function assertTradesWhole(before: DayEvent[], after: DayEvent[], field?: string): void {
  const countSides = (events: DayEvent[]) =>
    new Set(events.flatMap(({ tradeId, kind }) => (tradeId ? `${kind} ${tradeId}` : []))).size;
  if (countSides(after) < countSides(before)) {
    throw new ValidationError('Those days are traded. Change or remove the trade first.', field);
  }
}

/**
 * Logs an event, or corrects the one with the id of `draft`. It shortens or splits the events that
 * it is logged over, and is refused if any of its own days would not count.
 * `fieldNames` are the form fields that its errors name.
 */
export function saveEvent(
  draft: EventDraft,
  fieldNames = { from: 'from', to: 'to' },
): RecordsAction {
  return (records, { today, timestamp, createId }) => {
    assertDateAllowed(draft.from, today, fieldNames.from);
    assertDateAllowed(draft.to, today, fieldNames.to);
    const stored = records.events.find(({ id }) => id === draft.id);
    const fields = { createdAt: timestamp, ...stored, ...draft, id: draft.id ?? createId() };
    const { schema, noun } = COLLECTIONS.events;
    const event = parseValue(schema, fields, 'events', noun);

    const otherEvents = stored
      ? records.events.filter((other) => other !== stored)
      : records.events;
    const schedule = getSchedule({ ...records, events: otherEvents });
    const range = getEventRange(schedule, event);
    const remainingEvents = otherEvents.flatMap((other) =>
      isLoggedOver(schedule, other, event, range)
        ? cutEvent(schedule, other, range, createId)
        : other,
    );
    const events = [...remainingEvents, event];
    const conflict = getSchedule({ ...records, events }).conflicts.find(
      ({ record }) => record === event,
    );
    if (conflict) {
      const field = conflict.days[0] === range.from ? fieldNames.from : fieldNames.to;
      throw createConflictError(conflict, field);
    }
    assertTradesWhole(otherEvents, remainingEvents, fieldNames.to);
    return { events };
  };
}

/** Returns the event on `day` in the job of `draft`, if it differs only in its dates and counts in full. */
function findMatchingEvent(schedule: Schedule, draft: EventDraft, day: DayNumber) {
  const { jobs } = schedule;
  if (findInterval(jobs, day) !== findInterval(jobs, toDayNumber(draft.from))) return null;
  const { event, absence } = resolveDay(schedule, day);
  const candidate = draft.kind === 'homeEarly' ? absence : event;
  if (!candidate || schedule.conflicts.some(({ record }) => record === candidate)) return null;
  const hasSameDetails = (['kind', 'rate', 'label', 'tradeId', 'service'] as const).every((field) =>
    isEqual(candidate[field], draft[field] ?? null),
  );
  return hasSameDetails ? candidate : null;
}

/** Logs a new event. If it continues a matching event, the two become one record. */
export function logEvent(draft: Omit<EventDraft, 'id'>): RecordsAction {
  return (records, context) => {
    const schedule = getSchedule(records);
    const range = getEventRange(schedule, draft);
    const previous = findMatchingEvent(schedule, draft, range.from - 1);
    const next = findMatchingEvent(schedule, draft, range.to + 1);
    const kept = previous ?? next;
    if (!kept || range.to < range.from) return saveEvent(draft)(records, context);

    const joined = { ...kept, from: (previous ?? draft).from, to: (next ?? draft).to };
    const lastDay = getEventRange(schedule, next ?? draft).to;
    // Without a last date, an early departure would end with the first of its hitches.
    if (getEventRange(schedule, joined).to !== lastDay) joined.to = toIsoDate(lastDay);
    const removals = next && next !== kept ? [removeItem('events', next.id)] : [];
    return combineActions(...removals, saveEvent(joined))(records, context);
  };
}

/** Takes the days of `range` out of event `id`, which shortens, splits or removes it. */
export function removeEventDays(id: string, range: DayRange): RecordsAction {
  return (records, { createId }) => {
    const schedule = getSchedule(records);
    const events = records.events.flatMap((event) =>
      event.id === id ? cutEvent(schedule, event, range, createId) : event,
    );
    assertTradesWhole(records.events, events);
    return { events };
  };
}

/** Ends the absence that holds `day`, so that `day` is the first day back aboard. */
export function endAbsence(day: DayNumber): RecordsAction {
  return (records, context) => {
    const { absence } = resolveDay(getSchedule(records), day);
    if (!absence) throw new ValidationError('You aren’t home early on this day.');
    return removeEventDays(absence.id, { from: day, to: Infinity })(records, context);
  };
}

/** Removes event `id` and the other events of its trade. */
export function removeEvent(id: string): RecordsAction {
  return ({ events }) => {
    const tradeId = events.find((event) => event.id === id)?.tradeId;
    const isRemoved = (event: DayEvent) =>
      event.id === id || (tradeId && event.tradeId === tradeId);
    return { events: events.filter((event) => !isRemoved(event)) };
  };
}

/** Moves a crew change, or corrects the shift with the id of `draft`. */
export function saveShift(draft: Draft<Shift>): RecordsAction {
  return (records, { today, createId }) => {
    assertDateAllowed(draft.actualDate, today, 'actualDate');
    const id = draft.id ?? createId();
    const shifts = upsertItem(records.shifts, { ...draft, id });
    assertNoConflict({ ...records, shifts }, 'shifts', id, 'actualDate');
    return { shifts };
  };
}

/** Like `saveShift`, but leaves no shift if the crew change falls on that date without one. */
export function saveOrRemoveShift(draft: Draft<Shift>): RecordsAction {
  return (records, context) => {
    if (draft.actualDate === draft.scheduledDate) {
      const shifts = records.shifts.filter(({ id }) => id !== draft.id);
      const day = toDayNumber(draft.actualDate);
      const cycle = findInterval(getSchedule({ ...records, shifts, events: [] }).cycles, day);
      if (cycle && getPhaseRange(cycle, day).from === day) return { shifts };
    }
    return saveShift(draft)(records, context);
  };
}
