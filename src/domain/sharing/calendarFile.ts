import { str as computeChecksum } from 'crc-32';
import ICAL from 'ical.js';

import { MILLISECONDS_PER_MINUTE, getNextTwelveMonths, toIsoDate, type DayNumber } from '../dates';
import type { Formatters } from '../formatting';
import { getCrewChangeTime } from '../schedule/crewChanges';
import { listLocationIntervals, type LocationInterval } from '../schedule/locationIntervals';
import type { Schedule } from '../schedule/schedule';
import { findVesselOn, type ServiceLog } from '../seaService/serviceLog';
import { findInterval } from '../timeline';

interface CalendarFileInput {
  log: ServiceLog;
  formatters: Formatters;
  today: DayNumber;
  /** Epoch milliseconds. */
  now: number;
}

/**
 * The rotation's random id separates installs. The last day is excluded, so that after a late
 * relief a second import updates the event instead of duplicating it.
 */
function getEventUid(schedule: Schedule, interval: LocationInterval): string {
  const { id, segments } = findInterval(schedule.cycles, interval.from)!.rotation;
  const { daysOn, daysOff } = segments[0]!;
  const rotationHash = (computeChecksum(id) >>> 0).toString(16);
  return `hitchlight-${rotationHash}-${daysOn}-${daysOff}-${toIsoDate(interval.from)}`;
}

function buildEvent(
  interval: LocationInterval,
  { log, formatters, today, now }: CalendarFileInput,
) {
  function formatCrewChange(day: DayNumber): string {
    const time = getCrewChangeTime(log.schedule, day);
    return (
      formatters.formatDate(day, 'weekdayYear') + (time ? ` at ${formatters.formatTime(time)}` : '')
    );
  }
  const reliefDay = interval.to + 1;
  // ical.js escapes only LF, and a summary is one line.
  const vesselName = findVesselOn(log, Math.max(interval.from, today))?.name.replace(/\s+/g, ' ');

  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', getEventUid(log.schedule, interval));
  event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(new Date(now), true));
  // Calendars apply a re-imported event only if its sequence number is higher.
  event.addPropertyWithValue('sequence', Math.floor(now / MILLISECONDS_PER_MINUTE));
  event.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(toIsoDate(interval.from)));
  // DTEND is exclusive.
  event.addPropertyWithValue('dtend', ICAL.Time.fromDateString(toIsoDate(reliefDay)));
  event.addPropertyWithValue('summary', vesselName ? `Aboard ${vesselName}` : 'On the boat');
  event.addPropertyWithValue(
    'description',
    `Aboard: ${formatCrewChange(interval.from)}\nRelief: ${formatCrewChange(reliefDay)}`,
  );
  // The recipient is not busy during someone else's hitch.
  event.addPropertyWithValue('transp', 'TRANSPARENT');
  return event;
}

/** Returns an iCalendar file with one all-day event per interval aboard in the next 12 months. */
export function buildCalendarFile(input: CalendarFileInput): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Hitchlight//Schedule//EN');
  for (const interval of listLocationIntervals(
    input.log.schedule,
    getNextTwelveMonths(input.today),
  )) {
    if (interval.location === 'aboard') calendar.addSubcomponent(buildEvent(interval, input));
  }
  return `${calendar.toString()}\r\n`;
}
