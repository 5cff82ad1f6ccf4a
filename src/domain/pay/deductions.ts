import { isInRange, toDayNumber, type DayNumber, type DayRange } from '../dates';
import { scaleCents, toCents, type Cents } from './money';
import type { Deduction } from '../records/pay';

/** One deduction on one check: `carriedIn` + `charged` = `taken` + `carriedOut`. */
export interface DeductionLine {
  deduction: Deduction;
  carriedIn: Cents;
  charged: Cents;
  taken: Cents;
  carriedOut: Cents;
  /** The total charged on this year's paydays, including this one. */
  chargedThisYear: Cents;
}

export type DeductionBalance = Pick<DeductionLine, 'carriedOut' | 'chargedThisYear'>;

interface DeductionRule {
  deduction: Deduction;
  paydays: DayRange;
  yearlyCap: Cents;
  getCharge(gross: Cents): Cents;
}

const ZERO_BALANCE: DeductionBalance = { carriedOut: 0, chargedThisYear: 0 };

export function sortDeductions(deductions: readonly Deduction[]): Deduction[] {
  return [...deductions].sort((left, right) => left.priority - right.priority);
}

function createChargeFunction({ mode, value }: Deduction): DeductionRule['getCharge'] {
  if (mode === 'fixed') {
    const charge = toCents(value);
    return () => charge;
  }
  // A career has few distinct gross amounts, so caching avoids most decimal arithmetic.
  const chargesByGross = new Map<Cents, Cents>();
  return (gross) => {
    let charge = chargesByGross.get(gross);
    if (charge === undefined) {
      charge = scaleCents(gross, value, 100);
      chargesByGross.set(gross, charge);
    }
    return charge;
  };
}

/** Returns a rule for each active deduction, in priority order. */
export function buildDeductionRules(deductions: readonly Deduction[]): DeductionRule[] {
  return sortDeductions(deductions)
    .filter((deduction) => deduction.active)
    .map((deduction) => ({
      deduction,
      paydays: {
        from: deduction.from ? toDayNumber(deduction.from) : -Infinity,
        to: deduction.until ? toDayNumber(deduction.until) : Infinity,
      },
      yearlyCap: deduction.yearlyCap === null ? Infinity : toCents(deduction.yearlyCap),
      getCharge: createChargeFunction(deduction),
    }));
}

/**
 * Takes the carried amounts and then this check's own charges from `gross`, each in priority order.
 * `balances` and the result are parallel to `rules`.
 */
export function applyDeductions(
  rules: readonly DeductionRule[],
  balances: readonly DeductionBalance[],
  gross: Cents,
  payday: DayNumber,
): DeductionLine[] {
  let available = gross;
  const lines = rules.map(({ deduction, paydays, yearlyCap, getCharge }, index): DeductionLine => {
    const { carriedOut: carriedIn, chargedThisYear } = balances[index] ?? ZERO_BALANCE;
    const charged = isInRange(payday, paydays)
      ? Math.min(getCharge(gross), yearlyCap - chargedThisYear)
      : 0;
    const taken = Math.min(available, carriedIn);
    available -= taken;
    return {
      deduction,
      carriedIn,
      charged,
      taken,
      carriedOut: 0,
      chargedThisYear: chargedThisYear + charged,
    };
  });
  for (const line of lines) {
    const taken = Math.min(available, line.charged);
    available -= taken;
    line.taken += taken;
    line.carriedOut = line.carriedIn + line.charged - line.taken;
  }
  return lines;
}
