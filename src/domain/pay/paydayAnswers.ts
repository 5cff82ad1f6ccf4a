import { getDateParts, toDayNumber, toIsoDate, type DayNumber, type IsoDate } from '../dates';
import { MAX_PAYDAY_MOVE, moveToBusinessDay } from './businessDays';
import {
  buildPayCycle,
  getAnchorAfter,
  toAnchorFields,
  toPaydayFields,
  type SeriesStart,
} from './calendarSetup';
import {
  FIXED_PERIOD_DAYS,
  getMonthlyDay,
  getMonthlySeries,
  getPayPeriod,
  type PayCycle,
  type PayFrequency,
} from './periods';

const MONDAY = 1;
const FRIDAY = 5;

/** What the user states about one check, which determines a whole pay cycle. */
export interface PaydayAnswers {
  frequency: PayFrequency;
  /** With `usualDays`, it may have moved off one of them. Otherwise it is the unmoved payday. */
  payday: IsoDate;
  /** Null unless the frequency is semimonthly. */
  periodStart: IsoDate | null;
  periodEnd: IsoDate;
  /** Days of the month: one for monthly pay, two for semimonthly pay, and otherwise none. */
  usualDays: number[];
}

/** Returns the usual payday that `payday` stands for and the next one, or null if none is near. */
function findUsualPaydays(payday: DayNumber, usualDays: number[]) {
  const paydays = [-1, 0, 1, 2]
    .flatMap((monthOffset) =>
      usualDays.map((repeatDay) => ({
        day: getMonthlyDay(payday, monthOffset, repeatDay),
        repeatDay,
      })),
    )
    .sort((left, right) => left.day - right.day);
  const index = paydays.findIndex(({ day }) => Math.abs(day - payday) <= MAX_PAYDAY_MOVE);
  return index === -1 ? null : { first: paydays[index]!, second: paydays[index + 1]! };
}

/** Returns the cycle that starts with the stated check, or null if it is near no usual payday. */
export function buildCycleFromAnswers(answers: PaydayAnswers): Required<PayCycle> | null {
  const { frequency, periodStart, periodEnd, usualDays } = answers;
  const payday = toDayNumber(answers.payday);
  const paydays = FIXED_PERIOD_DAYS[frequency]
    ? { first: { day: payday, repeatDay: null }, second: null }
    : findUsualPaydays(payday, usualDays);
  if (!paydays) return null;

  if (!periodStart) {
    const paydayFields = toPaydayFields(paydays.first, null);
    const cycle = buildPayCycle({ frequency, ...paydayFields, periodEnd, secondPeriodEnd: null });
    return { ...cycle, ...paydayFields };
  }
  const paydayFields = toPaydayFields(paydays.first, paydays.second);
  const startDay = toDayNumber(periodStart);
  const anchor: SeriesStart = { day: startDay, repeatDay: getDateParts(startDay).dayOfMonth };
  return {
    frequency,
    ...paydayFields,
    ...toAnchorFields(anchor, getAnchorAfter(periodEnd, 0), paydayFields.keepDayOfMonth),
  };
}

/** Returns, in ascending order, the days of the month on which `cycle` pays. */
export function listUsualDays(cycle: PayCycle): number[] {
  if (FIXED_PERIOD_DAYS[cycle.frequency]) return [];
  return (cycle.frequency === 'semimonthly' ? [0, 1] : [0])
    .map((index) => getMonthlySeries(cycle, index).usualDay)
    .sort((left, right) => left - right);
}

/** Returns the answers that state check `index` of `cycle`. */
export function toPaydayAnswers(cycle: PayCycle, index: number): PaydayAnswers {
  const { from, to, payday } = getPayPeriod(cycle, index);
  return {
    frequency: cycle.frequency,
    payday: toIsoDate(payday),
    periodStart: cycle.frequency === 'semimonthly' ? toIsoDate(from) : null,
    periodEnd: toIsoDate(to),
    usualDays: listUsualDays(cycle),
  };
}

/** Returns the weekday bank holiday whose check would come on `payday`, or null. */
export function findHolidayAfter(payday: DayNumber): DayNumber | null {
  for (let day = payday + 1; moveToBusinessDay(day) === payday; day++) {
    const { weekday } = getDateParts(day);
    if (weekday >= MONDAY && weekday <= FRIDAY) return day;
  }
  return null;
}
