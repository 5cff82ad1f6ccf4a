import {
  createDay,
  getDateParts,
  getMonthRange,
  getNextTwelveMonths,
  isInRange,
  type DayNumber,
  type DayRange,
} from '../dates';
import type { DayMark } from '../dayMarks';
import { listHolidays } from './holidays';
import type { PersonalDate } from '../records/personalDates';
import type { CrewLocation } from '../records/schedule';
import { getLocation } from '../schedule/dayKinds';
import { getDayStatus, isCrewChangeDay, type Schedule } from '../schedule/schedule';

export interface OccasionSources {
  personalDates: readonly PersonalDate[];
  showHolidays: boolean;
}

export type DayLocation = CrewLocation | 'crewChange' | 'none';

/** A yearly February 29 falls on February 28 in a common year. */
function getOccurrenceDay({ month, dayOfMonth }: PersonalDate, year: number): DayNumber {
  return Math.min(createDay(year, month, dayOfMonth), getMonthRange(createDay(year, month, 1)).to);
}

/** Returns a one-time date itself, or a yearly date's first unclamped occurrence from `firstYear`. */
export function findExactOccurrence(personalDate: PersonalDate, firstYear: number): DayNumber {
  for (let year = personalDate.year ?? firstYear; ; year++) {
    const day = getOccurrenceDay(personalDate, year);
    if (getDateParts(day).dayOfMonth === personalDate.dayOfMonth) return day;
  }
}

/** Returns the holidays and personal dates in `range`, in date order. */
export function listOccasions(
  { personalDates, showHolidays }: OccasionSources,
  range: DayRange,
): DayMark[] {
  const occasions: DayMark[] = [];
  for (let year = getDateParts(range.from).year; year <= getDateParts(range.to).year; year++) {
    if (showHolidays) occasions.push(...listHolidays(year));
    for (const personalDate of personalDates) {
      if (personalDate.year !== null && personalDate.year !== year) continue;
      const day = getOccurrenceDay(personalDate, year);
      occasions.push({
        day,
        kind: 'personal',
        label: personalDate.name,
        recordId: personalDate.id,
      });
    }
  }
  return occasions
    .filter(({ day }) => isInRange(day, range))
    .sort((left, right) => left.day - right.day);
}

/** Returns the first occurrence of any personal date on or after `today`. */
export function findNextPersonalDate(personalDates: readonly PersonalDate[], today: DayNumber) {
  const { year } = getDateParts(today);
  return personalDates
    .flatMap((personalDate) =>
      (personalDate.year === null ? [year, year + 1] : [personalDate.year]).map(
        (candidateYear) => ({
          name: personalDate.name,
          day: getOccurrenceDay(personalDate, candidateYear),
        }),
      ),
    )
    .filter(({ day }) => day >= today)
    .sort((left, right) => left.day - right.day)[0];
}

export function getDayLocation(schedule: Schedule, day: DayNumber): DayLocation {
  if (isCrewChangeDay(schedule, day)) return 'crewChange';
  return getLocation(getDayStatus(schedule, day)) ?? 'none';
}

/** Returns the next 12 months' occasions that become, or stop being, days at home under `after`. */
export function compareOccasions(
  sources: OccasionSources,
  before: Schedule,
  after: Schedule,
  today: DayNumber,
) {
  const isHome = (schedule: Schedule, day: DayNumber) =>
    getLocation(getDayStatus(schedule, day)) === 'home';
  const occasions = listOccasions(sources, getNextTwelveMonths(today));
  return {
    gained: occasions.filter(({ day }) => isHome(after, day) && !isHome(before, day)),
    lost: occasions.filter(({ day }) => isHome(before, day) && !isHome(after, day)),
  };
}
