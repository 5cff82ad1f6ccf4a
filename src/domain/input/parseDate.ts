import { MONTH_NAMES, WEEKDAY_NAMES } from '@/registry/calendarNames';

import {
  countDays,
  createDay,
  findDateLimitError,
  getDateParts,
  getMonthRange,
  MIN_YEAR,
  type DayNumber,
} from '../dates';
import type { DateOrder } from '../locale';
import { acceptValue, normalizeInput, rejectInput, type ParseResult } from './parseResult';
import { LEAP_YEAR, MIN_FIRST_YEAR, type PersonalDateFields } from '../records/personalDates';

type DateTokens = [year: string, month: string, dayOfMonth: string];

/** Matches `jan 5-19` and `5-19 jan`, but neither `jan-5-19` nor `5-jan-19`. */
const DAY_RANGE_PATTERN = /[a-z][.\s]*\d\d?\s*-\s*\d\d?$|^\d\d?\s*-\s*\d\d?\s*[a-z]/;

const LEADING_WEEKDAY_PATTERN = /^\s*(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** In a yearly date, a two-digit year that is further ahead than this is a birth year. */
const MAX_TWO_DIGIT_YEARS_AHEAD = 5;

const UNREADABLE = rejectInput('Enter a date such as Jan 5 2027.');
const MISSING_YEAR = rejectInput('Enter the day, month and year, such as Jan 5 2027.');
const AMBIGUOUS_RANGE = rejectInput(
  'That could be a range of days or a date with its year. Enter one date, such as Jan 5 2027.',
);
const ORDER_NAMES: Record<DateOrder, string> = {
  MDY: 'month/day/year',
  DMY: 'day/month/year',
  YMD: 'year/month/day',
};

/** Returns the index of the name that `word` abbreviates to three letters or more, or -1. */
function findNameIndex(names: readonly string[], word: string): number {
  return word.length < 3 ? -1 : names.findIndex((name) => name.toLowerCase().startsWith(word));
}

/** Splits a date without separators, such as `01052027`, `010527` or `20270105`. */
function splitCompactDate(digits: string): string[] {
  const match =
    /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(digits) ?? /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(digits);
  return match ? match.slice(1) : [digits];
}

function orderNumericDate(numbers: string[], order: DateOrder): ParseResult<DateTokens> {
  // `112027` is either 11/20/27 or 1/1/2027.
  if (/^\d\d(19[7-9]|20\d)\d$/.test(numbers.join(' '))) {
    return rejectInput(
      'Those digits could be more than one date. Add slashes, or spell the month.',
    );
  }
  const [first, second, third, ...rest] =
    numbers.length === 1 ? numbers.flatMap(splitCompactDate) : numbers;
  if (!first || !second || rest.length > 0) return UNREADABLE;
  if (!third) return MISSING_YEAR;
  if (first.length === 4) return acceptValue([first, second, third]);
  if (order === 'MDY') return acceptValue([third, first, second]);
  if (order === 'DMY') return acceptValue([third, second, first]);

  // A year-first locale defines no order for a date that does not start with a four-digit year.
  if (third.length === 4) {
    if (Number(first) > 12) return acceptValue([third, second, first]);
    if (Number(second) > 12 || Number(first) === Number(second)) {
      return acceptValue([third, first, second]);
    }
  }
  return rejectInput('The day and month could be either way round. Spell the month: Jan 5 2027.');
}

function orderNamedMonthDate(monthWord: string, numbers: string[]): ParseResult<DateTokens> {
  const month = findNameIndex(MONTH_NAMES, monthWord) + 1;
  const [first, second, ...rest] = numbers;
  if (month === 0 || !first || rest.length > 0) return UNREADABLE;
  if (!second) return MISSING_YEAR;
  return acceptValue(
    first.length === 4 ? [first, String(month), second] : [second, String(month), first],
  );
}

/** A two-digit `token` is a year in the century that starts with `baseYear`. */
function expandYear(token: string, baseYear: number): number {
  if (token.length !== 2) return Number(token);
  const year = baseYear - (baseYear % 100) + Number(token);
  return year >= baseYear ? year : year + 100;
}

function buildDay(tokens: DateTokens, order: DateOrder, baseYear: number): ParseResult<DayNumber> {
  const year = expandYear(tokens[0], baseYear);
  const month = Number(tokens[1]);
  const dayOfMonth = Number(tokens[2]);
  if (tokens[0].length > 4 || year < MIN_FIRST_YEAR) {
    return rejectInput('Enter the year with four digits.');
  }
  if (month < 1 || month > 12) {
    return rejectInput(`There is no month ${month}. This date is read as ${ORDER_NAMES[order]}.`);
  }
  const monthLength = countDays(getMonthRange(createDay(year, month, 1)));
  if (dayOfMonth < 1 || dayOfMonth > monthLength) {
    return rejectInput(
      `That date doesn’t exist: ${MONTH_NAMES[month - 1]} ${year} has ${monthLength} days.`,
    );
  }
  return acceptValue(createDay(year, month, dayOfMonth));
}

/** Parses a day, month and year without applying the date limits. */
function parseAnyDate(text: string, order: DateOrder, baseYear: number): ParseResult<DayNumber> {
  const input = normalizeInput(text)
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/g, '$1')
    .replace(/^weds\b/, 'wed');
  if (input === '') return rejectInput('Enter a date.');
  if (/[^a-z\d\s.,/'‘’`-]/.test(input)) return UNREADABLE;
  if (DAY_RANGE_PATTERN.test(input)) return AMBIGUOUS_RANGE;

  const numbers = input.match(/\d+/g) ?? [];
  const words: string[] = input.match(/[a-z]+/g) ?? [];
  const typedWeekday = findNameIndex(WEEKDAY_NAMES, words[0] ?? '');
  const [monthWord, ...extraWords] = typedWeekday === -1 ? words : words.slice(1);
  if (extraWords.length > 0) return UNREADABLE;

  const tokens = monthWord
    ? orderNamedMonthDate(monthWord, numbers)
    : orderNumericDate(numbers, order);
  if (!tokens.ok) return tokens;
  const day = buildDay(tokens.value, numbers[0]?.length === 4 ? 'YMD' : order, baseYear);
  if (!day.ok) return day;

  const { weekday } = getDateParts(day.value);
  if (typedWeekday !== -1 && typedWeekday !== weekday) {
    return rejectInput(
      `That date is a ${WEEKDAY_NAMES[weekday]}, not a ${WEEKDAY_NAMES[typedWeekday]}.`,
    );
  }
  return day;
}

function parseFullDate(text: string, order: DateOrder, today: DayNumber): ParseResult<DayNumber> {
  const day = parseAnyDate(text, order, MIN_YEAR);
  if (!day.ok) return day;
  const limitError = findDateLimitError(day.value, today);
  return limitError ? rejectInput(limitError) : day;
}

/**
 * Parses a typed date. `order` applies to all-numeric dates; `today` sets the upper limit. With
 * `rangeStart`, a date without a year means the first such date on or after that day.
 */
export function parseDate(
  text: string,
  order: DateOrder,
  today: DayNumber,
  rangeStart?: DayNumber,
): ParseResult<DayNumber> {
  const result = parseFullDate(text, order, today);
  if (result !== MISSING_YEAR || rangeStart === undefined) return result;
  const { year } = getDateParts(rangeStart);
  // A typed weekday must not select a later year, so it is checked only once the year is known.
  const dayAndMonth = text.replace(LEADING_WEEKDAY_PATTERN, '');
  for (const candidateYear of [year, year + 1]) {
    const candidate = parseFullDate(`${dayAndMonth} ${candidateYear}`, order, today);
    if (candidate.ok && candidate.value >= rangeStart) {
      return parseFullDate(`${text} ${candidateYear}`, order, today);
    }
  }
  return parseFullDate(`${text} ${year + 1}`, order, today);
}

/** Parses a date that repeats every year. It may have any year or none. */
export function parseYearlyDate(
  text: string,
  order: DateOrder,
  today: DayNumber,
): ParseResult<PersonalDateFields> {
  const baseYear = getDateParts(today).year + MAX_TWO_DIGIT_YEARS_AHEAD - 99;
  let day = parseAnyDate(text, order, baseYear);
  const hasYear = day !== MISSING_YEAR;
  if (!hasYear) {
    const leapYearText = `${text.replace(LEADING_WEEKDAY_PATTERN, '')} ${LEAP_YEAR}`;
    day = parseAnyDate(leapYearText, order === 'DMY' ? 'DMY' : 'MDY', baseYear);
    if (!day.ok) return rejectInput('That date doesn’t exist. Enter one such as March 14.');
  }
  if (!day.ok) return day;
  const { year, month, dayOfMonth } = getDateParts(day.value);
  return acceptValue({ year: null, firstYear: hasYear ? year : null, month, dayOfMonth });
}
