import {
  getUnitRange,
  getDateParts,
  getMonthRange,
  toDayNumber,
  type DayNumber,
  type DayRange,
  type IsoDate,
} from '../dates';

export type PayFrequency = 'weekly' | 'biweekly' | 'semimonthly' | 'monthly';

/** The fields of the pay profile that determine its periods and paydays. */
export interface PayCalendar {
  frequency: PayFrequency;
  firstPayday: IsoDate;
  periodAnchor: IsoDate;
  secondPayday: IsoDate | null;
  secondPeriodAnchor: IsoDate | null;
  keepDayOfMonth: boolean;
  /** The day of the month on which periods start, if `periodAnchor` alone would imply another. */
  anchorDay: number | null;
  secondAnchorDay: number | null;
}

export interface PayPeriod extends DayRange {
  payday: DayNumber;
}

export const CHECKS_PER_YEAR = { weekly: 52, biweekly: 26, semimonthly: 24, monthly: 12 };
export const FIXED_PERIOD_DAYS: Partial<Record<PayFrequency, number>> = { weekly: 7, biweekly: 14 };
const LAST_DAY_OF_MONTH = 31;
const MAX_DAYS_PER_YEAR = 366;

/** Returns the day of the month on which a monthly series that starts on `date` repeats. */
export function getRepeatDay(date: IsoDate, keepDayOfMonth: boolean): number {
  const day = toDayNumber(date);
  const isMonthEnd = getMonthRange(day).to === day;
  return isMonthEnd && !keepDayOfMonth ? LAST_DAY_OF_MONTH : getDateParts(day).dayOfMonth;
}

/** Returns `repeatDay` of the month `monthOffset` months from `day`, clamped to the month's length. */
export function getMonthlyDay(day: DayNumber, monthOffset: number, repeatDay: number): DayNumber {
  const { from, to } = getUnitRange('month', day, monthOffset);
  return Math.min(from + repeatDay - 1, to);
}

/** Returns the monthly series that period `index` belongs to. Semimonthly pay alternates two. */
export function getMonthlySeries(calendar: PayCalendar, index: number) {
  const { keepDayOfMonth, secondPayday, secondPeriodAnchor } = calendar;
  const isSemimonthly = calendar.frequency === 'semimonthly';
  const isSecond = isSemimonthly && index % 2 !== 0 && secondPayday && secondPeriodAnchor;
  const anchor = isSecond ? secondPeriodAnchor : calendar.periodAnchor;
  const anchorDay = isSecond ? calendar.secondAnchorDay : calendar.anchorDay;
  return {
    monthOffset: isSemimonthly ? Math.floor(index / 2) : index,
    anchor,
    anchorDay: anchorDay ?? getRepeatDay(anchor, keepDayOfMonth),
    payday: isSecond ? secondPayday : calendar.firstPayday,
  };
}

function getStartAndPayday(calendar: PayCalendar, index: number) {
  const periodDays = FIXED_PERIOD_DAYS[calendar.frequency];
  if (periodDays) {
    return {
      from: toDayNumber(calendar.periodAnchor) + index * periodDays,
      payday: toDayNumber(calendar.firstPayday) + index * periodDays,
    };
  }
  const { monthOffset, anchor, anchorDay, payday } = getMonthlySeries(calendar, index);
  return {
    from: getMonthlyDay(toDayNumber(anchor), monthOffset, anchorDay),
    payday: getMonthlyDay(
      toDayNumber(payday),
      monthOffset,
      getRepeatDay(payday, calendar.keepDayOfMonth),
    ),
  };
}

/** Index 0 is the period that `firstPayday` pays. A negative index extrapolates backwards. */
export function getPayPeriod(calendar: PayCalendar, index: number): PayPeriod {
  const { from, payday } = getStartAndPayday(calendar, index);
  return { from, to: getStartAndPayday(calendar, index + 1).from - 1, payday };
}

/** Returns the first index, from 0, whose payday is on or after `day`. */
export function findPaydayIndex(calendar: PayCalendar, day: DayNumber): number {
  const elapsedYears = (day - toDayNumber(calendar.firstPayday)) / MAX_DAYS_PER_YEAR;
  // The estimate never exceeds the result, so the search only moves forward.
  let index = Math.max(0, Math.floor(elapsedYears * CHECKS_PER_YEAR[calendar.frequency]) - 2);
  while (getStartAndPayday(calendar, index).payday < day) index++;
  return index;
}

/** Returns the periods whose payday is in `paydayRange`. */
export function listPayPeriods(calendar: PayCalendar, paydayRange: DayRange): PayPeriod[] {
  const periods: PayPeriod[] = [];
  for (let index = findPaydayIndex(calendar, paydayRange.from); ; index++) {
    const period = getPayPeriod(calendar, index);
    if (period.payday > paydayRange.to) return periods;
    periods.push(period);
  }
}
