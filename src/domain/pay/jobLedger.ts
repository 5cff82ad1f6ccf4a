import { memoizeByKey } from '@/lib/memoize';
import { countLeadingItems } from '@/lib/sorting';

import { getYearRange, toDayNumber, type DayNumber, type DayRange } from '../dates';
import type { Records } from '../records';
import type { Schedule } from '../schedule/schedule';
import { buildHistory, findInterval } from '../timeline';
import { getPaydayRange, listCheckPeriods, type CalendarInterval } from './checkPeriods';
import { buildDeductionRules, chargeDeductions, type DeductionBalance } from './deductions';
import { calculateEarnings } from './earnings';
import { toCents, type Cents } from './money';
import { createPaycheck, settleCheck, type Paycheck } from './paycheck';
import { createIncomeTaxRule, getTaxTable } from './taxes';
import { buildTermsTimeline } from './terms';

export type JobPayRecords = Pick<
  Records,
  'payTerms' | 'deductions' | 'withholdings' | 'extraPay' | 'stubs'
>;

/** By deduction id. */
type CarriedAmounts = Map<string, Cents>;
/** What a job carries into each year, by year. */
export type OpeningBalances = Map<number, CarriedAmounts>;

function indexByDay<Item>(items: Item[], getDate: (item: Item) => string) {
  return items
    .map((record) => ({ record, day: toDayNumber(getDate(record)) }))
    .sort((left, right) => left.day - right.day);
}

/** `entries` must be in order of `day`. */
function sliceByRange<Entry extends { day: DayNumber }>(entries: Entry[], range: DayRange) {
  return entries.slice(
    countLeadingItems(entries, ({ day }) => day < range.from),
    countLeadingItems(entries, ({ day }) => day <= range.to),
  );
}

/**
 * Computes one job's checks on demand. Of the years before a requested one, it keeps only the
 * balances, in `openingBalances`. `calendars` must be empty if `records` has no terms.
 */
export function createJobLedger(
  calendars: CalendarInterval[],
  records: JobPayRecords,
  schedule: Schedule,
  openingBalances: OpeningBalances,
) {
  const paydayRange = getPaydayRange(calendars);
  const termsTimeline = buildTermsTimeline(records.payTerms);
  const deductionRules = buildDeductionRules(records.deductions);
  const withholdings = buildHistory(records.withholdings);
  const getIncomeTaxRule = memoizeByKey(createIncomeTaxRule);
  const extras = indexByDay(records.extraPay, ({ date }) => date);
  const stubs = indexByDay(records.stubs, ({ periodEnd }) => periodEnd);

  function listExtraLines(period: DayRange) {
    return sliceByRange(extras, period).map(({ day, record: { id, label, taxed, amount } }) => ({
      id,
      label,
      taxed,
      day,
      amount: toCents(amount),
    }));
  }

  function settleYear(year: number) {
    const taxTable = getTaxTable(year);
    const carried = getOpeningBalances(year);
    let balances: DeductionBalance[] = deductionRules.map(({ deduction }) => ({
      carriedOut: carried.get(deduction.id) ?? 0,
      chargedThisYear: 0,
    }));
    let earlierWages = 0;
    return listCheckPeriods(calendars, getYearRange(year)).map((period) => {
      const { payday } = period;
      const earnings = calculateEarnings(period, schedule, termsTimeline, listExtraLines(period));
      const deductionLines = chargeDeductions(deductionRules, balances, earnings.gross, payday);
      const withholding = findInterval(withholdings, payday)?.item;
      const incomeTaxRule = withholding && getIncomeTaxRule(withholding);
      const check = { period, earnings, deductionLines, incomeTaxRule, taxTable, earlierWages };
      const settlement = settleCheck(check);
      balances = deductionLines;
      earlierWages += settlement.wages;
      return { check, settlement };
    });
  }

  function getOpeningBalances(year: number): CarriedAmounts {
    if (deductionRules.length === 0 || getYearRange(year).from <= paydayRange.from)
      return new Map();
    let balances = openingBalances.get(year);
    if (!balances) {
      const closingLines = settleYear(year - 1).at(-1)?.check.deductionLines;
      balances = closingLines
        ? new Map(closingLines.map(({ deduction, carriedOut }) => [deduction.id, carriedOut]))
        : getOpeningBalances(year - 1);
      openingBalances.set(year, balances);
    }
    return balances;
  }

  function listChecksOfYear(year: number): Paycheck[] {
    return settleYear(year).map(({ check, settlement }) =>
      createPaycheck(check, settlement, sliceByRange(stubs, check.period).at(-1)?.record ?? null),
    );
  }

  return { listChecksOfYear };
}
