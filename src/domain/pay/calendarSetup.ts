import {
  getDateParts,
  getYearRange,
  toDayNumber,
  toIsoDate,
  type DayNumber,
  type IsoDate,
} from '../dates';
import {
  FIXED_PERIOD_DAYS,
  getMonthlyDay,
  getMonthlySeries,
  getPayPeriod,
  getRepeatDay,
  type PayCycle,
} from './periods';

/** A pay calendar as a pay stub states it: each payday, and the last day that its check covers. */
export interface StubDates extends Pick<
  PayCycle,
  'frequency' | 'firstPayday' | 'secondPayday' | 'keepDayOfMonth'
> {
  periodEnd: IsoDate;
  secondPeriodEnd: IsoDate | null;
}

interface Anchor {
  day: DayNumber;
  /** Null for weekly and biweekly pay. */
  repeatDay: number | null;
}

/** Stores a repeat day only if the anchor's date would imply another one. */
function toAnchorFields(first: Anchor, second: Anchor | null, keepDayOfMonth: boolean) {
  const getExplicitDay = ({ day, repeatDay }: Anchor) =>
    repeatDay === getRepeatDay(toIsoDate(day), keepDayOfMonth) ? null : repeatDay;
  return {
    periodAnchor: toIsoDate(first.day),
    anchorDay: getExplicitDay(first),
    secondPeriodAnchor: second && toIsoDate(second.day),
    secondAnchorDay: second && getExplicitDay(second),
  };
}

/** Returns the anchor `monthOffset` months from the period that starts after `periodEnd`. */
function getAnchorAfter(periodEnd: IsoDate, monthOffset: number): Anchor {
  const nextStart = toDayNumber(periodEnd) + 1;
  const repeatDay = getDateParts(nextStart).dayOfMonth;
  return { day: getMonthlyDay(nextStart, monthOffset, repeatDay), repeatDay };
}

/** `secondPayday` and `secondPeriodEnd` must be null unless the frequency is semimonthly. */
export function buildPayCycle({ periodEnd, secondPeriodEnd, ...dates }: StubDates): PayCycle {
  const periodDays = FIXED_PERIOD_DAYS[dates.frequency];
  const first = periodDays
    ? { day: toDayNumber(periodEnd) - periodDays + 1, repeatDay: null }
    : getAnchorAfter(secondPeriodEnd ?? periodEnd, -1);
  const second = secondPeriodEnd ? getAnchorAfter(periodEnd, 0) : null;
  return { ...dates, ...toAnchorFields(first, second, dates.keepDayOfMonth) };
}

export function toStubDates(cycle: PayCycle): StubDates {
  const { frequency, firstPayday, keepDayOfMonth } = cycle;
  const isSemimonthly = frequency === 'semimonthly';
  return {
    frequency,
    firstPayday,
    keepDayOfMonth,
    periodEnd: toIsoDate(getPayPeriod(cycle, 0).to),
    secondPayday: isSemimonthly ? cycle.secondPayday : null,
    secondPeriodEnd: isSemimonthly ? toIsoDate(getPayPeriod(cycle, 1).to) : null,
  };
}

/** Returns the number of paydays from January 1 of `year` to the day before `firstPayday`. */
export function countEarlierPaydays(cycle: PayCycle, year: number): number {
  const firstDay = getYearRange(year).from;
  let paydayCount = 0;
  while (getPayPeriod(cycle, -paydayCount - 1).payday >= firstDay) paydayCount++;
  return paydayCount;
}

/** Returns the same series of periods, started on the first payday of `year`. */
export function extendCycleToJanuary(cycle: PayCycle, year: number): PayCycle {
  const firstIndex = -countEarlierPaydays(cycle, year);
  if (firstIndex === 0) return cycle;
  const { frequency, keepDayOfMonth } = cycle;
  const isSemimonthly = frequency === 'semimonthly';
  const getPayday = (index: number) => toIsoDate(getPayPeriod(cycle, index).payday);
  const getAnchor = (index: number): Anchor => ({
    day: getPayPeriod(cycle, index).from,
    repeatDay: FIXED_PERIOD_DAYS[frequency] ? null : getMonthlySeries(cycle, index).anchorDay,
  });
  return {
    frequency,
    keepDayOfMonth,
    firstPayday: getPayday(firstIndex),
    secondPayday: isSemimonthly ? getPayday(firstIndex + 1) : null,
    ...toAnchorFields(
      getAnchor(firstIndex),
      isSemimonthly ? getAnchor(firstIndex + 1) : null,
      keepDayOfMonth,
    ),
  };
}
