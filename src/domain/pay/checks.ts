import { getDateParts, toDayNumber, type DayNumber } from '../dates';
import type { PayLedger } from './ledger';
import { sumCents, type Cents } from './money';
import type { Paycheck } from './paycheck';
import { isUnsettledShort } from './stubComparison';
import type { Stub } from '../records/pay';

/** Adds up net pay, from the stub where there is one. */
export function sumNet(checks: readonly Paycheck[]): Cents {
  return sumCents(checks, (check) => check.effectiveNet);
}

export function sumGross(checks: readonly Paycheck[]): Cents {
  return sumCents(checks, (check) => check.effectiveGross);
}

/** Returns the check whose counted days hold `day`. */
export function findCheckOn(ledger: PayLedger, day: DayNumber): Paycheck | undefined {
  const period = ledger.findPeriod(day);
  if (!period) return undefined;
  const checks = ledger.listChecks({ from: period.payday, to: period.payday });
  return checks.find(({ from }) => from === period.from);
}

/** Returns the checks of the first payday on or after `today`. Two jobs can pay on one day. */
export function listNextChecks(ledger: PayLedger, today: DayNumber): Paycheck[] {
  const payday = ledger.findNextPayday(today);
  return payday === null ? [] : ledger.listChecks({ from: payday, to: payday });
}

/** Returns the short, unsettled checks of `stubs`, newest first. It computes only their years. */
export function listShortChecks(ledger: PayLedger, stubs: readonly Stub[]): Paycheck[] {
  const unsettled = stubs.filter(({ settled }) => !settled);
  const stubIds = new Set(unsettled.map(({ id }) => id));
  const years = unsettled
    .flatMap(({ periodEnd }) => ledger.findPeriod(toDayNumber(periodEnd)) ?? [])
    .map(({ payday }) => getDateParts(payday).year);
  return [...new Set(years)]
    .flatMap((year) => ledger.listChecksOfYear(year))
    .filter((check) => check.stub && stubIds.has(check.stub.id) && isUnsettledShort(check))
    .sort((left, right) => right.payday - left.payday);
}
