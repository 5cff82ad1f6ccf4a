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

/** The fields of a pay calendar that determine its periods, and its paydays before any move. */
export interface PayCycle {
  frequency: PayFrequency;
  firstPayday: IsoDate;
  periodAnchor: IsoDate;
  secondPayday: IsoDate | null;
  secondPeriodAnchor: IsoDate | null;
  keepDayOfMonth: boolean;
  /** The day of the month on which periods start, if `periodAnchor` alone would imply another. */
  anchorDay: number | null;
  secondAnchorDay: number | null;
  /** The day of the month of each payday, if `firstPayday` alone would imply another. */
  usualDay?: number | null;
  secondUsualDay?: number | null;
}

export interface PayPeriod extends DayRange {
  payday: DayNumber;
}

export const CHECKS_PER_YEAR = { weekly: 52, biweekly: 26, semimonthly: 24, monthly: 12 };
export const FIXED_PERIOD_DAYS: Partial<Record<PayFrequency, number>> = { weekly: 7, biweekly: 14 };
export const LAST_DAY_OF_MONTH = 31;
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
export function getMonthlySeries(cycle: PayCycle, index: number) {
  const { keepDayOfMonth, secondPayday, secondPeriodAnchor } = cycle;
  const isSemimonthly = cycle.frequency === 'semimonthly';
  const isSecond = isSemimonthly && index % 2 !== 0 && secondPayday && secondPeriodAnchor;
  const anchor = isSecond ? secondPeriodAnchor : cycle.periodAnchor;
  const anchorDay = isSecond ? cycle.secondAnchorDay : cycle.anchorDay;
  const payday = isSecond ? secondPayday : cycle.firstPayday;
  const usualDay = isSecond ? cycle.secondUsualDay : cycle.usualDay;
  return {
    monthOffset: isSemimonthly ? Math.floor(index / 2) : index,
    anchor,
    anchorDay: anchorDay ?? getRepeatDay(anchor, keepDayOfMonth),
    payday,
    usualDay: usualDay ?? getRepeatDay(payday, keepDayOfMonth),
  };
}

function getStartAndPayday(cycle: PayCycle, index: number) {
  const periodDays = FIXED_PERIOD_DAYS[cycle.frequency];
  if (periodDays) {
    return {
      from: toDayNumber(cycle.periodAnchor) + index * periodDays,
      payday: toDayNumber(cycle.firstPayday) + index * periodDays,
    };
  }
  const { monthOffset, anchor, anchorDay, payday, usualDay } = getMonthlySeries(cycle, index);
  return {
    from: getMonthlyDay(toDayNumber(anchor), monthOffset, anchorDay),
    payday: getMonthlyDay(toDayNumber(payday), monthOffset, usualDay),
  };
}

/** Index 0 is the period that `firstPayday` pays. A negative index extrapolates backwards. */
export function getPayPeriod(cycle: PayCycle, index: number): PayPeriod {
  const { from, payday } = getStartAndPayday(cycle, index);
  return { from, to: getStartAndPayday(cycle, index + 1).from - 1, payday };
}

/** Returns at most the number of whole periods in `dayCount`, so a search only moves forward. */
function estimateIndex({ frequency }: PayCycle, dayCount: number): number {
  const periodDays = FIXED_PERIOD_DAYS[frequency];
  const estimate = periodDays
    ? dayCount / periodDays
    : (dayCount / MAX_DAYS_PER_YEAR) * CHECKS_PER_YEAR[frequency] - 2;
  return Math.max(0, Math.floor(estimate));
}

/** Returns the first index, from 0, whose payday is on or after `day`. */
export function findPaydayIndex(cycle: PayCycle, day: DayNumber): number {
  let index = estimateIndex(cycle, day - toDayNumber(cycle.firstPayday));
  while (getStartAndPayday(cycle, index).payday < day) index++;
  return index;
}

/** Returns the period that holds `day`, which must not be before `periodAnchor`. */
export function findPayPeriod(cycle: PayCycle, day: DayNumber): PayPeriod {
  let index = estimateIndex(cycle, day - toDayNumber(cycle.periodAnchor));
  while (getStartAndPayday(cycle, index + 1).from <= day) index++;
  return getPayPeriod(cycle, index);
}

/** Returns the index, which may be negative, of the period that starts nearest to `day`. */
export function findNearestPeriodIndex(cycle: PayCycle, day: DayNumber): number {
  const getDistance = (index: number) => Math.abs(getStartAndPayday(cycle, index).from - day);
  const dayCount = day - toDayNumber(cycle.periodAnchor);
  let index = dayCount < 0 ? -1 - estimateIndex(cycle, -dayCount) : estimateIndex(cycle, dayCount);
  while (getDistance(index + 1) < getDistance(index)) index++;
  while (getDistance(index - 1) <= getDistance(index)) index--;
  return index;
}

/** Returns the periods whose payday is in `paydayRange`. */
export function listPayPeriods(cycle: PayCycle, paydayRange: DayRange): PayPeriod[] {
  const periods: PayPeriod[] = [];
  let index = findPaydayIndex(cycle, paydayRange.from);
  let current = getStartAndPayday(cycle, index);
  while (current.payday <= paydayRange.to) {
    const next = getStartAndPayday(cycle, ++index);
    periods.push({ from: current.from, to: next.from - 1, payday: current.payday });
    current = next;
  }
  return periods;
}
