/** `weekday` is 0 (Sunday) to 6. `occurrence` is 1 for the first in the month and -1 for the last. */
export type HolidayRule =
  | { month: number; dayOfMonth: number; firstYear?: number }
  | { month: number; weekday: number; occurrence: number; firstYear?: number }
  | 'easter';

/** The holidays on which the Federal Reserve is closed. */
export const FEDERAL_HOLIDAYS: Record<string, HolidayRule> = {
  'New Year’s Day': { month: 1, dayOfMonth: 1 },
  'Martin Luther King Jr. Day': { month: 1, weekday: 1, occurrence: 3, firstYear: 1986 },
  'Presidents’ Day': { month: 2, weekday: 1, occurrence: 3, firstYear: 1971 },
  'Memorial Day': { month: 5, weekday: 1, occurrence: -1, firstYear: 1971 },
  Juneteenth: { month: 6, dayOfMonth: 19, firstYear: 2021 },
  'Independence Day': { month: 7, dayOfMonth: 4 },
  'Labor Day': { month: 9, weekday: 1, occurrence: 1 },
  'Columbus Day': { month: 10, weekday: 1, occurrence: 2, firstYear: 1971 },
  'Veterans Day': { month: 11, dayOfMonth: 11 },
  Thanksgiving: { month: 11, weekday: 4, occurrence: 4 },
  'Christmas Day': { month: 12, dayOfMonth: 25 },
};

export const US_HOLIDAYS: Record<string, HolidayRule> = {
  ...FEDERAL_HOLIDAYS,
  Easter: 'easter',
  'Mother’s Day': { month: 5, weekday: 0, occurrence: 2 },
  'Father’s Day': { month: 6, weekday: 0, occurrence: 3 },
  Halloween: { month: 10, dayOfMonth: 31 },
};
