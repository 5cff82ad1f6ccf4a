import { getDateParts, toDayNumber, toIsoDate, type DayNumber, type IsoDate } from '../dates';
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

/** The first date of a series of period starts or paydays. */
export interface SeriesStart {
  day: DayNumber;
  /** Null for weekly and biweekly pay. */
  repeatDay: number | null;
}

/** Returns the repeat day only if the date alone would imply another one. */
function getExplicitDay({ day, repeatDay }: SeriesStart, keepDayOfMonth: boolean): number | null {
  return repeatDay === getRepeatDay(toIsoDate(day), keepDayOfMonth) ? null : repeatDay;
}

export function toAnchorFields(
  first: SeriesStart,
  second: SeriesStart | null,
  keepDayOfMonth: boolean,
) {
  return {
    periodAnchor: toIsoDate(first.day),
    anchorDay: getExplicitDay(first, keepDayOfMonth),
    secondPeriodAnchor: second && toIsoDate(second.day),
    secondAnchorDay: second && getExplicitDay(second, keepDayOfMonth),
  };
}

export function toPaydayFields(first: SeriesStart, second: SeriesStart | null) {
  const keepDayOfMonth = [first, second].some((start) => start && getExplicitDay(start, false));
  return {
    keepDayOfMonth,
    firstPayday: toIsoDate(first.day),
    usualDay: getExplicitDay(first, keepDayOfMonth),
    secondPayday: second && toIsoDate(second.day),
    secondUsualDay: second && getExplicitDay(second, keepDayOfMonth),
  };
}

/** Returns the anchor `monthOffset` months from the period that starts after `periodEnd`. */
export function getAnchorAfter(periodEnd: IsoDate, monthOffset: number): SeriesStart {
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

/** Returns the same series of periods, with period `firstIndex` as its first. */
export function startCycleAt(cycle: PayCycle, firstIndex: number): Required<PayCycle> {
  const { frequency } = cycle;
  function getSeriesStarts(index: number) {
    const { from, payday } = getPayPeriod(cycle, index);
    const series = FIXED_PERIOD_DAYS[frequency] ? null : getMonthlySeries(cycle, index);
    return {
      anchor: { day: from, repeatDay: series && series.anchorDay },
      payday: { day: payday, repeatDay: series && series.usualDay },
    };
  }
  const first = getSeriesStarts(firstIndex);
  const second = frequency === 'semimonthly' ? getSeriesStarts(firstIndex + 1) : null;
  const paydayFields = toPaydayFields(first.payday, second && second.payday);
  return {
    frequency,
    ...paydayFields,
    ...toAnchorFields(first.anchor, second && second.anchor, paydayFields.keepDayOfMonth),
  };
}
