import ICAL from 'ical.js';

import { MILLISECONDS_PER_MINUTE, toIsoDate, type DayRange } from '../dates';

const SECONDS_PER_HOUR = 3600;
const HOURS_PER_DAY = 24;
/** The C0 and C1 controls, DEL, and the Unicode line and paragraph separators. */
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]/g;

/** An alert at `hour`:00 local time, `daysBefore` days before the event's first day. */
export interface CalendarAlarm {
  daysBefore: number;
  hour: number;
}

export interface AllDayEvent {
  uid: string;
  /** A calendar applies a re-imported event only if its sequence is higher. */
  sequence: number;
  /** Includes the last day. */
  range: DayRange;
  summary: string;
  /** May have several lines. */
  description?: string;
  alarms?: readonly CalendarAlarm[];
  isCancelled?: boolean;
}

/** Returns a sequence that rises each minute. `instant` is in epoch milliseconds. */
export function getClockSequence(instant: number): number {
  return Math.max(0, Math.floor(instant / MILLISECONDS_PER_MINUTE));
}

/** Returns `text` as one line without control characters, of which ical.js escapes only LF. */
function sanitizeLine(text: string): string {
  return text.replace(/\s+/g, ' ').replace(CONTROL_CHARACTERS, '').trim();
}

function buildAlarm({ daysBefore, hour }: CalendarAlarm, summary: string) {
  // An all-day event starts at local midnight, so a relative trigger follows the reader's zone.
  const offsetSeconds = (hour - daysBefore * HOURS_PER_DAY) * SECONDS_PER_HOUR;
  const alarm = new ICAL.Component('valarm');
  alarm.addPropertyWithValue('action', 'DISPLAY');
  alarm.addPropertyWithValue('description', summary);
  alarm.addPropertyWithValue('trigger', ICAL.Duration.fromSeconds(offsetSeconds));
  return alarm;
}

function buildEvent(event: AllDayEvent, now: number) {
  const { from, to } = event.range;
  const summary = sanitizeLine(event.summary);
  const component = new ICAL.Component('vevent');
  component.addPropertyWithValue('uid', sanitizeLine(event.uid));
  component.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(new Date(now), true));
  component.addPropertyWithValue('sequence', event.sequence);
  component.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(toIsoDate(from)));
  // DTEND is exclusive.
  component.addPropertyWithValue('dtend', ICAL.Time.fromDateString(toIsoDate(to + 1)));
  component.addPropertyWithValue('summary', summary);
  if (event.description) {
    const lines = event.description.split(/\r\n?|\n/).map(sanitizeLine);
    component.addPropertyWithValue('description', lines.join('\n'));
  }
  component.addPropertyWithValue('status', event.isCancelled ? 'CANCELLED' : 'CONFIRMED');
  // These events are informational, and must not mark the reader as busy.
  component.addPropertyWithValue('transp', 'TRANSPARENT');
  for (const alarm of event.alarms ?? []) component.addSubcomponent(buildAlarm(alarm, summary));
  return component;
}

/** Returns the text of an iCalendar file. `now` is in epoch milliseconds. */
export function serializeCalendar(events: readonly AllDayEvent[], now: number): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Hitchlight//Schedule//EN');
  for (const event of events) calendar.addSubcomponent(buildEvent(event, now));
  return `${calendar.toString()}\r\n`;
}
