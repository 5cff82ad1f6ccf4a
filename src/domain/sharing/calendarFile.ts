import { toDayRange, type DayNumber, type DayRange } from '../dates';
import type { Formatters } from '../formatting';
import { serializeCalendar, type AllDayEvent } from './icalendar';
import type { CrewLocation } from '../records/schedule';
import type { SentEvent } from '../records/sentEvents';
import { listCrewChanges } from '../schedule/crewChanges';
import { findVesselOn, type ServiceLog } from '../seaService/serviceLog';

const SUMMARIES: Record<CrewLocation, string> = {
  aboard: 'On the boat',
  home: 'Home from the boat',
};
const CREW_CHANGE_NAMES: Record<CrewLocation, string> = { aboard: 'Aboard', home: 'Relief' };

interface CalendarFileInput {
  /** The result of `planCalendarEvents`. */
  events: readonly SentEvent[];
  log: ServiceLog;
  formatters: Formatters;
  today: DayNumber;
  /** Epoch milliseconds. */
  now: number;
}

function buildSummary(location: CrewLocation, range: DayRange, { log, today }: CalendarFileInput) {
  const nearestDay = Math.min(Math.max(range.from, today), range.to);
  const vessel = location === 'aboard' && findVesselOn(log, nearestDay);
  return vessel ? `Aboard ${vessel.name}` : SUMMARIES[location];
}

/** Returns a line for the crew change at each end of `range`. */
function buildDescription(range: DayRange, { log, formatters }: CalendarFileInput): string {
  return listCrewChanges(log.schedule, { from: range.from, to: range.to + 1 })
    .map(({ day, destination, time }) => {
      const line = `${CREW_CHANGE_NAMES[destination]}: ${formatters.formatDate(day, 'weekdayYear')}`;
      return time ? `${line} at ${formatters.formatTime(time)}` : line;
    })
    .join('\n');
}

function buildEvent(event: SentEvent, input: CalendarFileInput): AllDayEvent {
  const { id: uid, location, sequence, isCancelled } = event;
  const range = toDayRange(event.from, event.to);
  if (isCancelled) {
    // A calendar that ignores STATUS still shows the summary.
    return { uid, sequence, range, isCancelled, summary: `Canceled: ${SUMMARIES[location]}` };
  }
  const summary = buildSummary(location, range, input);
  return { uid, sequence, range, summary, description: buildDescription(range, input) };
}

/** Returns an iCalendar file with one all-day event for each of `events`. */
export function buildCalendarFile(input: CalendarFileInput): string {
  const events = input.events.map((event) => buildEvent(event, input));
  return serializeCalendar(events, input.now);
}
