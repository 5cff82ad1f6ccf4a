import { addMonths as addMonthsToDate } from 'date-fns/addMonths';

/** A calendar date as `YYYY-MM-DD`. Records and routes use this form. */
export type IsoDate = string;
/** A calendar date as the count of days since 1970-01-01. Calculations use this form. */
export type DayNumber = number;
/** A range of days that includes both ends. */
export interface DayRange {
  from: DayNumber;
  to: DayNumber;
}

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const MIN_YEAR = 1970;
export const MAX_YEARS_AHEAD = 20;

export function toDayNumber(date: IsoDate): DayNumber {
  // ECMAScript parses a date-only string as UTC midnight.
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** A null `from` or `to` leaves that end unbounded. */
export function toDayRange(from: IsoDate | null, to: IsoDate | null): DayRange {
  return { from: from ? toDayNumber(from) : -Infinity, to: to ? toDayNumber(to) : Infinity };
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(toDayNumber(date) + dayCount);
}

export function toIsoDate(day: DayNumber): IsoDate {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns local noon of `day` for date-fns, which reads local fields. No clock change skips noon. */
export function toLocalDate(day: DayNumber): Date {
  const { year, month, dayOfMonth } = getDateParts(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}

/** `month` is 1 to 12. Out-of-range values overflow into the adjacent month or year. */
export function createDay(year: number, month: number, dayOfMonth: number): DayNumber {
  return Date.UTC(year, month - 1, dayOfMonth) / MILLISECONDS_PER_DAY;
}

/** `month` is 1 to 12 and `weekday` is 0 (Sunday) to 6. */
export function getDateParts(day: DayNumber) {
  const date = new Date(day * MILLISECONDS_PER_DAY);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
    weekday: date.getUTCDay(),
  };
}

/** Clamps the day of the month to the length of the target month. */
export function addMonths(day: DayNumber, monthCount: number): DayNumber {
  const date = addMonthsToDate(toLocalDate(day), monthCount);
  return createDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function getMonthRange(day: DayNumber): DayRange {
  const { year, month } = getDateParts(day);
  return { from: createDay(year, month, 1), to: createDay(year, month + 1, 1) - 1 };
}

export function getYearRange(year: number): DayRange {
  return { from: createDay(year, 1, 1), to: createDay(year, 12, 31) };
}

export type CalendarUnit = 'month' | 'year';

/** Returns the month or year that is `offset` units from the one that contains `day`. */
export function getUnitRange(unit: CalendarUnit, day: DayNumber, offset = 0): DayRange {
  const { year, month } = getDateParts(day);
  return unit === 'year'
    ? getYearRange(year + offset)
    : getMonthRange(createDay(year, month + offset, 1));
}

/** Returns the 12 months that start on `today`. */
export function getNextTwelveMonths(today: DayNumber): DayRange {
  return { from: today, to: addMonths(today, 12) - 1 };
}

export function countDays(range: DayRange): number {
  return range.to - range.from + 1;
}

export function isInRange(day: DayNumber, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

/** Returns the days that are in both ranges, or null if there are none. */
export function intersectRanges(left: DayRange, right: DayRange): DayRange | null {
  const from = Math.max(left.from, right.from);
  const to = Math.min(left.to, right.to);
  return from <= to ? { from, to } : null;
}

/** Joins ascending `days` into ranges of consecutive days. */
export function groupConsecutiveDays(days: readonly DayNumber[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of days) {
    const range = ranges.at(-1);
    if (range?.to === day - 1) range.to = day;
    else ranges.push({ from: day, to: day });
  }
  return ranges;
}

/** Returns the range of dates that the user may enter. */
export function getAllowedRange(today: DayNumber): DayRange {
  return { from: createDay(MIN_YEAR, 1, 1), to: addMonths(today, MAX_YEARS_AHEAD * 12) };
}

export const DATE_TOO_EARLY_MESSAGE = `Dates before ${MIN_YEAR} can’t be used.`;

/** Returns the user-facing message for a `day` outside the allowed range, or null. */
export function findDateLimitError(day: DayNumber, today: DayNumber): string | null {
  const allowed = getAllowedRange(today);
  if (day < allowed.from) return DATE_TOO_EARLY_MESSAGE;
  if (day > allowed.to) return `That date is more than ${MAX_YEARS_AHEAD} years away.`;
  return null;
}
