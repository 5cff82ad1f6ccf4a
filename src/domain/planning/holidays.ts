import { US_HOLIDAYS, type HolidayRule } from '@/registry/holidays';

import { createDay, DAYS_PER_WEEK, getDateParts, type DayNumber } from '../dates';
import type { DayMark } from '../dayMarks';

function findWeekdayOnOrAfter(day: DayNumber, weekday: number): DayNumber {
  return day + ((weekday - getDateParts(day).weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Returns the Sunday after the Paschal full moon of the Gregorian computus. */
function getEasterDay(year: number): DayNumber {
  const century = Math.floor(year / 100);
  const lunarCycleIndex = year % 19;
  const centuryShift = 15 + century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const moonOffset = (19 * lunarCycleIndex + centuryShift) % 30;
  const isMovedEarlier = moonOffset === 29 || (moonOffset === 28 && lunarCycleIndex > 10);
  const fullMoon = createDay(year, 3, 21) + moonOffset - (isMovedEarlier ? 1 : 0);
  return findWeekdayOnOrAfter(fullMoon + 1, 0);
}

/** Returns null before the holiday's first year. */
export function getHolidayDay(rule: HolidayRule, year: number): DayNumber | null {
  if (rule === 'easter') return getEasterDay(year);
  if (year < (rule.firstYear ?? year)) return null;
  if ('dayOfMonth' in rule) return createDay(year, rule.month, rule.dayOfMonth);
  const weekStart =
    rule.occurrence === -1
      ? createDay(year, rule.month + 1, 1) - DAYS_PER_WEEK
      : createDay(year, rule.month, 1) + (rule.occurrence - 1) * DAYS_PER_WEEK;
  return findWeekdayOnOrAfter(weekStart, rule.weekday);
}

/** Returns the US holidays of `year` on their actual dates, not their observed ones. */
export function listHolidays(year: number): DayMark[] {
  return Object.entries(US_HOLIDAYS)
    .flatMap(([label, rule]): DayMark[] => {
      const day = getHolidayDay(rule, year);
      return day === null ? [] : [{ day, kind: 'holiday', label }];
    })
    .sort((left, right) => left.day - right.day);
}
