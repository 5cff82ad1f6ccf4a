import {
  countDays,
  DAYS_PER_WEEK,
  getDateParts,
  getMonthRange,
  type DayNumber,
  type DayRange,
} from './dates';

export const MAX_ROW_COUNT = 6;

export interface MonthGrid {
  range: DayRange;
  /** The number of empty cells before the first of the month. */
  leadingCellCount: number;
  rowCount: number;
}

/** Lays out the month that contains `day`. `firstWeekday` is 0 (Sunday) to 6. */
export function buildMonthGrid(day: DayNumber, firstWeekday: number): MonthGrid {
  const range = getMonthRange(day);
  const { weekday } = getDateParts(range.from);
  const leadingCellCount = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const rowCount = Math.ceil((leadingCellCount + countDays(range)) / DAYS_PER_WEEK);
  return { range, leadingCellCount, rowCount };
}

/** Returns the weekday numbers in column order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, column) => (firstWeekday + column) % DAYS_PER_WEEK,
  );
}
