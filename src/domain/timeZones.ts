import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE, type DayNumber } from './dates';

const MILLISECONDS_PER_HOUR = 3_600_000;
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the offset in milliseconds of a zone named like `GMT-06:00`, which Intl refuses, or null. */
function parseFixedOffset(timeZone: string): number | null {
  const [, sign, hours, minutes] = /^GMT([+-])(\d\d):?(\d\d)$/.exec(timeZone) ?? [];
  if (!sign) return null;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MILLISECONDS_PER_MINUTE;
}

/** Returns the name of the zone that is always `offsetMinutes` ahead of UTC. */
export function formatFixedZone(offsetMinutes: number): string {
  const time = new Date(Math.abs(offsetMinutes) * MILLISECONDS_PER_MINUTE)
    .toISOString()
    .slice(11, 16);
  return `GMT${offsetMinutes < 0 ? '-' : '+'}${time}`;
}

export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    return Number.isFinite(getWallClock(0, timeZone));
  } catch {
    return false;
  }
}

/**
 * Returns the wall-clock time of `instant` in `timeZone`, to the minute, encoded as a UTC timestamp.
 * Date's local getters are unusable here: Hermes keeps the time zone that it started with.
 */
function getWallClock(instant: number, timeZone: string): number {
  const fixedOffset = parseFixedOffset(timeZone);
  if (fixedOffset !== null) return instant + fixedOffset;
  const text = getFormatter(timeZone).format(instant);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = text.split(/\D+/).map(Number);
  // With `hour12: false`, some engines print midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** Returns the calendar date of `instant` (epoch milliseconds) in `timeZone`. */
export function getLocalDay(instant: number, timeZone: string): DayNumber {
  return Math.floor(getWallClock(instant, timeZone) / MILLISECONDS_PER_DAY);
}

/** Returns the epoch milliseconds at which clocks in `timeZone` read `hour`:00 on `day`. */
export function getLocalInstant(day: DayNumber, hour: number, timeZone: string): number {
  const wallClock = day * MILLISECONDS_PER_DAY + hour * MILLISECONDS_PER_HOUR;
  const getOffset = (instant: number) => getWallClock(instant, timeZone) - instant;
  // The second lookup corrects an estimate that fell on the other side of a DST transition.
  const estimate = wallClock - getOffset(wallClock);
  return wallClock - getOffset(estimate);
}
