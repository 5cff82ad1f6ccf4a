import {
  getDateParts,
  getNextTwelveMonths,
  isInRange,
  type DayNumber,
  type DayRange,
} from '../dates';
import type { DayMark } from '../dayMarks';
import { listHolidays } from './holidays';
import { getOccurrenceDay, occursInYear, sortPersonalDates } from './personalDates';
import type { PersonalDate } from '../records/personalDates';
import type { CrewLocation } from '../records/schedule';
import { getLocation, isAboard } from '../schedule/dayKinds';
import { getDayStatus, isCrewChangeDay, type Schedule } from '../schedule/schedule';

export interface OccasionSources {
  personalDates: readonly PersonalDate[];
  showHolidays: boolean;
}

export type DayLocation = CrewLocation | 'crewChange' | 'none';

/** Returns the holidays and personal dates in `range`, in date order. */
export function listOccasions(
  { personalDates, showHolidays }: OccasionSources,
  range: DayRange,
): DayMark[] {
  const occasions: DayMark[] = [];
  for (let year = getDateParts(range.from).year; year <= getDateParts(range.to).year; year++) {
    if (showHolidays) occasions.push(...listHolidays(year));
    for (const personalDate of personalDates) {
      if (!occursInYear(personalDate, year)) continue;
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
  const [next] = sortPersonalDates(personalDates, today);
  return next && next.day >= today ? { name: next.personalDate.name, day: next.day } : undefined;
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
    lost: occasions.filter(({ day }) => isHome(before, day) && isAboard(getDayStatus(after, day))),
  };
}
