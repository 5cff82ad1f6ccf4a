import { intersectRanges, isInRange, toIsoDate, type DayRange } from '@/domain/dates';
import { assertDateAllowed } from '@/domain/errors';
import { COLLECTIONS } from '@/domain/records';
import { parseValue } from '@/domain/records/parsing';
import type { DayEvent, Shift } from '@/domain/records/schedule';
import { buildSchedule, getEventRange } from '@/domain/schedule/buildSchedule';
import { resolveDays, type Schedule } from '@/domain/schedule/schedule';

import { upsertItem, type Draft, type RecordsAction } from './action';
import { assertNoConflict } from './conflictGuard';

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

/**
 * Logs an event, or corrects the one with the id of `draft`. It shortens or splits the events that
 * it is logged over, and is refused if any of its own days would not count.
 */
export function saveEvent(draft: EventDraft): RecordsAction {
  return (records, { today, timestamp, createId }) => {
    assertDateAllowed(draft.from, today, 'from');
    assertDateAllowed(draft.to, today, 'to');
    const stored = records.events.find(({ id }) => id === draft.id);
    const fields = { createdAt: timestamp, ...stored, ...draft, id: draft.id ?? createId() };
    const { schema, noun } = COLLECTIONS.events;
    const event = parseValue(schema, fields, 'events', noun);

    const otherEvents = records.events.filter((other) => other !== stored);
    const schedule = buildSchedule({ ...records, events: otherEvents });
    const range = getEventRange(schedule, event);
    const remainingEvents = otherEvents.flatMap((other) =>
      isLoggedOver(schedule, other, event, range)
        ? cutEvent(schedule, other, range, createId)
        : other,
    );
    const events = [...remainingEvents, event];
    assertNoConflict({ ...records, events }, 'events', event.id, 'to');
    return { events };
  };
}

/** Takes the days of `range` out of event `id`, which shortens, splits or removes it. */
export function removeEventDays(id: string, range: DayRange): RecordsAction {
  return (records, { createId }) => {
    const schedule = buildSchedule(records);
    return {
      events: records.events.flatMap((event) =>
        event.id === id ? cutEvent(schedule, event, range, createId) : event,
      ),
    };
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
