import {
  getDateParts,
  getYearRange,
  isInRange,
  toDayNumber,
  type DayNumber,
  type DayRange,
} from '../dates';
import {
  applyDeductions,
  buildDeductionRules,
  type DeductionBalance,
  type DeductionLine,
} from './deductions';
import { createEarningsCalculator, type EarningRecords, type Earnings } from './earnings';
import { sumCents, type Cents } from './money';
import { findPaydayIndex, getPayPeriod, listPayPeriods, type PayPeriod } from './periods';
import type { Deduction } from '../records/pay';
import type { Schedule } from '../schedule/schedule';

interface CheckLines {
  period: PayPeriod;
  earnings: Earnings;
  deductionLines: DeductionLine[];
}

export interface Paycheck extends PayPeriod, Earnings {
  deductionLines: DeductionLine[];
  deductionsApplied: Cents;
  carriedIn: Cents;
  carriedOut: Cents;
  net: Cents;
}

export type PayLedger = ReturnType<typeof createPayLedger>;

function toPaycheck({ period, earnings, deductionLines }: CheckLines): Paycheck {
  const deductionsApplied = sumCents(deductionLines, (line) => line.taken);
  return {
    ...period,
    ...earnings,
    deductionLines,
    deductionsApplied,
    carriedIn: sumCents(deductionLines, (line) => line.carriedIn),
    carriedOut: sumCents(deductionLines, (line) => line.carriedOut),
    net: earnings.gross - deductionsApplied,
  };
}

/** Computes paychecks on demand. Of the years before a requested one, it keeps only the balances. */
export function createPayLedger(
  records: EarningRecords & { deductions: Deduction[] },
  schedule: Schedule,
) {
  const { payProfile } = records;
  const calculateEarnings = createEarningsCalculator(records, schedule);
  const rules = buildDeductionRules(records.deductions);
  const firstYear = getDateParts(toDayNumber(payProfile.firstPayday)).year;
  const openingBalancesByYear = new Map<number, DeductionBalance[]>();
  const checksByYear = new Map<number, Paycheck[]>();

  function calculateYear(year: number): CheckLines[] {
    let balances = getOpeningBalances(year);
    return listPayPeriods(payProfile, getYearRange(year)).map((period) => {
      const earnings = calculateEarnings(period);
      const deductionLines = applyDeductions(rules, balances, earnings.gross, period.payday);
      balances = deductionLines;
      return { period, earnings, deductionLines };
    });
  }

  function getOpeningBalances(year: number): DeductionBalance[] {
    if (year <= firstYear || rules.length === 0) return [];
    let balances = openingBalancesByYear.get(year);
    if (!balances) {
      const closingLines = calculateYear(year - 1).at(-1)?.deductionLines ?? [];
      balances = closingLines.map(({ carriedOut }) => ({ carriedOut, chargedThisYear: 0 }));
      openingBalancesByYear.set(year, balances);
    }
    return balances;
  }

  function listChecksOfYear(year: number): Paycheck[] {
    const checks = checksByYear.get(year) ?? calculateYear(year).map(toPaycheck);
    checksByYear.set(year, checks);
    return checks;
  }

  /** Returns the checks whose payday is in `range`. */
  function listChecks(range: DayRange): Paycheck[] {
    const checks: Paycheck[] = [];
    for (let year = getDateParts(range.from).year; year <= getDateParts(range.to).year; year++) {
      checks.push(...listChecksOfYear(year).filter((check) => isInRange(check.payday, range)));
    }
    return checks;
  }

  function findCheck(payday: DayNumber): Paycheck | undefined {
    return listChecks({ from: payday, to: payday })[0];
  }

  /** Returns the first payday on or after `day`, without computing any check. */
  function getNextPayday(day: DayNumber): DayNumber {
    return getPayPeriod(payProfile, findPaydayIndex(payProfile, day)).payday;
  }

  return { firstYear, listChecksOfYear, listChecks, findCheck, getNextPayday };
}
