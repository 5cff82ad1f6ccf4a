import { memoizeByKey } from '@/lib/memoize';

import { getDateParts, type DayNumber } from '../dates';
import type { Deduction, DeductionAmount, TaxTreatment } from '../records/pay';
import { buildHistory, findInterval, type Interval } from '../timeline';
import { hasSameValues } from './history';
import { sumCents, takePercent, toCents, type Cents } from './money';
import { getRetirementLimit } from './taxes';

/** One deduction on one check: `carriedIn` + `charged` = `taken` + `carriedOut`. */
export interface DeductionLine {
  deduction: Deduction;
  /** Whether an active amount is in force on the payday. */
  isActive: boolean;
  carriedIn: Cents;
  charged: Cents;
  taken: Cents;
  carriedOut: Cents;
  /** The total charged on this year's paydays, including this one. */
  chargedThisYear: Cents;
}

export type DeductionBalance = Pick<DeductionLine, 'carriedOut' | 'chargedThisYear'>;

export interface DeductionRule {
  deduction: Deduction;
  yearlyCap: Cents;
  /** The active amounts, by payday. */
  charges: Interval<{ getCharge(gross: Cents): Cents }>[];
}

const ZERO_BALANCE: DeductionBalance = { carriedOut: 0, chargedThisYear: 0 };

export function sortDeductions(deductions: readonly Deduction[]): Deduction[] {
  return [...deductions].sort((left, right) => left.priority - right.priority);
}

export function isSameAmount(left: DeductionAmount, right: Omit<DeductionAmount, 'from'>): boolean {
  return hasSameValues(left, right, ['mode', 'value', 'active']);
}

/** Returns whether `deduction` charges on any payday from `day` on. */
export function isChargedFrom({ amounts }: Deduction, day: DayNumber): boolean {
  return buildHistory(amounts).some(({ item, to }) => item.active && to >= day);
}

/** An ended deduction stays on a check only while it is still owed. */
export function isLineOnCheck({ isActive, carriedIn }: DeductionLine): boolean {
  return isActive || carriedIn > 0;
}

function createChargeFunction({ mode, value }: DeductionAmount): (gross: Cents) => Cents {
  // A career has few distinct gross amounts, so caching avoids most decimal arithmetic.
  if (mode === 'percent') return memoizeByKey((gross) => takePercent(gross, value));
  const charge = toCents(value);
  return () => charge;
}

/** Returns a rule for each deduction, in priority order. */
export function buildDeductionRules(deductions: readonly Deduction[]): DeductionRule[] {
  return sortDeductions(deductions).map((deduction) => ({
    deduction,
    yearlyCap: deduction.yearlyCap === null ? Infinity : toCents(deduction.yearlyCap),
    charges: buildHistory(deduction.amounts)
      .filter(({ item }) => item.active)
      .map(({ item, from, to }) => ({ from, to, getCharge: createChargeFunction(item) })),
  }));
}

/** Returns what is left of the year's 401(k) limit. `balances` is parallel to `rules`. */
function getRemainingRetirementLimit(
  rules: readonly DeductionRule[],
  balances: readonly DeductionBalance[],
  payday: DayNumber,
): Cents {
  const limited = balances.filter((_, index) => rules[index]?.deduction.hasRetirementLimit);
  const charged = sumCents(limited, (balance) => balance.chargedThisYear);
  return getRetirementLimit(getDateParts(payday).year) - charged;
}

/** Returns the lines of a check before anything is taken. `balances` is parallel to `rules`. */
export function chargeDeductions(
  rules: readonly DeductionRule[],
  balances: readonly DeductionBalance[],
  gross: Cents,
  payday: DayNumber,
): DeductionLine[] {
  let remainingLimit: Cents | undefined;
  return rules.map(({ deduction, yearlyCap, charges }, index) => {
    const { carriedOut: carriedIn, chargedThisYear } = balances[index] ?? ZERO_BALANCE;
    const charge = findInterval(charges, payday);
    let charged = charge ? Math.min(charge.getCharge(gross), yearlyCap - chargedThisYear) : 0;
    if (deduction.hasRetirementLimit) {
      remainingLimit ??= getRemainingRetirementLimit(rules, balances, payday);
      charged = Math.min(charged, remainingLimit);
      remainingLimit -= charged;
    }
    return {
      deduction,
      isActive: charge !== undefined,
      carriedIn,
      charged,
      taken: 0,
      carriedOut: carriedIn + charged,
      chargedThisYear: chargedThisYear + charged,
    };
  });
}

/**
 * Takes from `available` what the lines of `taxTreatment` carried in, and then their own charges.
 * An incomplete check cancels the charges that it cannot cover. Updates `lines`; returns the sum taken.
 */
export function takeDeductions(
  lines: DeductionLine[],
  taxTreatment: TaxTreatment,
  available: Cents,
  isIncomplete: boolean,
): Cents {
  const group = lines.filter((line) => line.deduction.taxTreatment === taxTreatment);
  let remaining = available;
  for (const line of group) {
    line.taken = Math.min(remaining, line.carriedIn);
    remaining -= line.taken;
  }
  for (const line of group) {
    const covered = Math.min(remaining, line.charged);
    remaining -= covered;
    line.taken += covered;
    if (isIncomplete) {
      line.chargedThisYear -= line.charged - covered;
      line.charged = covered;
    }
    line.carriedOut = line.carriedIn + line.charged - line.taken;
  }
  return available - remaining;
}
