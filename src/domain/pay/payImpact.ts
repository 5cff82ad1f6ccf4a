import type { DayNumber } from '../dates';
import { MAX_PAY_LAG_DAYS } from './calendarRules';
import { createEarningsCalculator, type EarningRecords } from './earnings';
import type { Cents } from './money';
import { listPayPeriods } from './periods';
import { MAX_ROTATION_DAYS } from '../records/schedule';
import type { Schedule } from '../schedule/schedule';

const MAX_PERIOD_DAYS = 31;

export interface GrossChange {
  payday: DayNumber;
  difference: Cents;
}

/** Returns the checks whose gross differs between two schedules that differ by overrides from `day`. */
export function listGrossChanges(
  records: EarningRecords,
  before: Schedule,
  after: Schedule,
  day: DayNumber,
): GrossChange[] {
  const calculateBefore = createEarningsCalculator(records, before);
  const calculateAfter = createEarningsCalculator(records, after);
  const paydayRange = {
    from: day - MAX_PERIOD_DAYS,
    to: day + MAX_ROTATION_DAYS + MAX_PERIOD_DAYS + MAX_PAY_LAG_DAYS,
  };
  return listPayPeriods(records.payProfile, paydayRange)
    .map((period) => ({
      payday: period.payday,
      difference: calculateAfter(period).gross - calculateBefore(period).gross,
    }))
    .filter(({ difference }) => difference !== 0);
}
