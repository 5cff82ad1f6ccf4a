import { createDay, getDateParts, getMonthRange, type DayNumber } from '../dates';
import type { Formatters } from '../formatting';
import { LEAP_YEAR, type PersonalDate, type PersonalDateFields } from '../records/personalDates';

export interface PersonalDateOccurrence {
  personalDate: PersonalDate;
  day: DayNumber;
}

export function occursInYear({ year, firstYear }: PersonalDateFields, candidateYear: number) {
  return year === null ? candidateYear >= (firstYear ?? -Infinity) : candidateYear === year;
}

/** A yearly February 29 falls on February 28 in a common year. */
export function getOccurrenceDay(
  { month, dayOfMonth }: PersonalDateFields,
  year: number,
): DayNumber {
  return Math.min(createDay(year, month, dayOfMonth), getMonthRange(createDay(year, month, 1)).to);
}

/** Returns a yearly date's first occurrence on or after `today`, or a one-time date's only one. */
function findNextDay(date: PersonalDateFields, today: DayNumber): DayNumber {
  if (date.year !== null) return getOccurrenceDay(date, date.year);
  const year = Math.max(getDateParts(today).year, date.firstYear ?? -Infinity);
  const day = getOccurrenceDay(date, year);
  return day >= today ? day : getOccurrenceDay(date, year + 1);
}

/** Returns the coming dates, soonest first, and then the one-time dates that have passed, latest first. */
export function sortPersonalDates(
  personalDates: readonly PersonalDate[],
  today: DayNumber,
): PersonalDateOccurrence[] {
  const occurrences = personalDates
    .map((personalDate) => ({ personalDate, day: findNextDay(personalDate, today) }))
    .sort((left, right) => left.day - right.day);
  return [
    ...occurrences.filter(({ day }) => day >= today),
    ...occurrences.filter(({ day }) => day < today).reverse(),
  ];
}

/** Returns the day that the user entered, or null if it was entered without a year. */
export function getStatedDay(date: PersonalDateFields): DayNumber | null {
  const year = date.year ?? date.firstYear;
  return year === null ? null : getOccurrenceDay(date, year);
}

/** Returns "Mar 14, 1958", or "Mar 14" for a date that was entered without a year. */
export function formatPersonalDate(date: PersonalDateFields, { formatDate }: Formatters): string {
  const day = getStatedDay(date);
  return day === null ? formatDate(getOccurrenceDay(date, LEAP_YEAR), 'short') : formatDate(day);
}

/** Returns "Every year on Mar 14" or "Every year from Mar 14, 1958". */
export function describeYearlyDate(date: PersonalDateFields, formatters: Formatters): string {
  const preposition = date.firstYear === null ? 'on' : 'from';
  return `Every year ${preposition} ${formatPersonalDate(date, formatters)}`;
}
