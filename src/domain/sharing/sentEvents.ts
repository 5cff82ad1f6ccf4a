import { sortByText } from '@/lib/sorting';

import {
  getNextTwelveMonths,
  intersectRanges,
  toDayNumber,
  toIsoDate,
  type DayNumber,
} from '../dates';
import { assignUids } from './eventUids';
import { getClockSequence } from './icalendar';
import type { CrewLocation } from '../records/schedule';
import { MAX_SENT_EVENT_COUNT, MAX_SEQUENCE, type SentEvent } from '../records/sentEvents';
import { listLocationIntervals } from '../schedule/locationIntervals';
import type { Schedule } from '../schedule/schedule';

interface CalendarPlanInput {
  schedule: Schedule;
  /** Whether the file shows the time aboard or the time at home. */
  location: CrewLocation;
  sentEvents: readonly SentEvent[];
  today: DayNumber;
  /** Epoch milliseconds. */
  now: number;
}

/** The clock raises it if `sentEvents` were lost, and `sentEvents` if the clock has not advanced. */
function getNextSequence(sentEvents: readonly SentEvent[], now: number): number {
  const sequences = sentEvents.map(({ sequence }) => sequence + 1);
  return Math.min(Math.max(getClockSequence(now), ...sequences), MAX_SEQUENCE);
}

/**
 * Returns the events of the next calendar file: the next 12 months, and each of `sentEvents` either
 * at its current dates or cancelled. All are repeated, because a recipient may have missed a file.
 */
export function planCalendarEvents(input: CalendarPlanInput): SentEvent[] {
  const { schedule, location, sentEvents, today, now } = input;
  const comingRange = getNextTwelveMonths(today);
  const range = {
    from: Math.min(comingRange.from, ...sentEvents.map(({ from }) => toDayNumber(from))),
    to: Math.max(comingRange.to, ...sentEvents.map(({ to }) => toDayNumber(to))),
  };
  const intervals = listLocationIntervals(schedule, range)
    .filter((interval) => interval.location === location)
    .map((interval) => (interval.to === Infinity ? { ...interval, to: range.to } : interval));

  const sequence = getNextSequence(sentEvents, now);
  const eventsByUid = new Map<string, SentEvent>(
    sentEvents.map((event) => [event.id, { ...event, sequence, isCancelled: true }]),
  );
  for (const [id, interval] of assignUids(schedule, intervals, sentEvents)) {
    if (!eventsByUid.has(id) && !intersectRanges(interval, comingRange)) continue;
    const [from, to] = [toIsoDate(interval.from), toIsoDate(interval.to)];
    eventsByUid.set(id, { id, location, from, to, sequence, isCancelled: false });
  }
  return sortByText([...eventsByUid.values()], ({ from }) => from);
}

/** Keeps the latest version of each event. Over the count limit, those that ended first are dropped. */
export function mergeSentEvents(
  left: readonly SentEvent[],
  right: readonly SentEvent[],
): SentEvent[] {
  const oldestFirst = [...left, ...right].sort((first, second) => first.sequence - second.sequence);
  const eventsByUid = new Map(oldestFirst.map((event) => [event.id, event]));
  return sortByText([...eventsByUid.values()], ({ to }) => to).slice(-MAX_SENT_EVENT_COUNT);
}

/** Returns the location that the latest calendar file showed. Defaults to `aboard`. */
export function getLastSentLocation(sentEvents: readonly SentEvent[]): CrewLocation {
  const newestFirst = sentEvents
    .filter(({ isCancelled }) => !isCancelled)
    .sort((left, right) => right.sequence - left.sequence);
  return newestFirst[0]?.location ?? 'aboard';
}
