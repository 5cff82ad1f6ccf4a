import { FEDERAL_TAX_WORDS, STATE_TAX_PATTERNS } from '@/registry/deductions';

import { toIsoDate, type DayNumber } from '../dates';
import { findPreset } from './deductionPresets';
import { isSameAmount } from './deductions';
import { findEntryAt, sortHistory } from './history';
import type { Deduction, DeductionAmount, Withholding } from '../records/pay';

export function isStateTax({ name }: Pick<Deduction, 'name'>): boolean {
  return STATE_TAX_PATTERNS.some((pattern) => pattern.test(name));
}

function isFederalTax({ name }: Pick<Deduction, 'name'>): boolean {
  const words = name.toLowerCase().match(/[a-z]+/g) ?? [];
  return words.length > 0 && words.every((word) => FEDERAL_TAX_WORDS.includes(word));
}

/** Returns whether `deduction` stands for a tax that a withholding record computes. */
export function isFlatTax(deduction: Pick<Deduction, 'name' | 'amounts'>): boolean {
  return (
    isFederalTax(deduction) ||
    isStateTax(deduction) ||
    deduction.amounts.some((amount) => amount.replacedByWithholding)
  );
}

/** Returns whether `deduction` could be a flat tax under a name that only the user understands. */
export function mayBeFlatTax(deduction: Deduction): boolean {
  return (
    !isFlatTax(deduction) &&
    !findPreset(deduction.name) &&
    deduction.taxTreatment === 'afterTax' &&
    (/tax/i.test(deduction.name) || deduction.amounts.some(({ mode }) => mode === 'percent'))
  );
}

/** Returns the percentage that a flat state tax among `deductions` takes on `day`. */
export function findFlatStatePercent(deductions: Deduction[], day: DayNumber): string | undefined {
  const amount = deductions
    .filter(isStateTax)
    .map(({ amounts }) => findEntryAt(amounts, toIsoDate(day)))
    .find((item) => item?.active && item.mode === 'percent');
  return amount?.value;
}

/** Returns the first of `jobWithholdings` that takes the same tax as the flat tax `deduction`. */
export function findReplacingWithholding(deduction: Deduction, jobWithholdings: Withholding[]) {
  return sortHistory(jobWithholdings).find(
    ({ statePercent }) => !isStateTax(deduction) || Number(statePercent) > 0,
  );
}

/** Returns `amounts` as they were before any withholding record replaced them. */
export function restoreAmounts(amounts: DeductionAmount[]): DeductionAmount[] {
  const restored: DeductionAmount[] = [];
  for (const { replacedByWithholding, ...stored } of sortHistory(amounts)) {
    const amount = replacedByWithholding ? { ...stored, active: true } : stored;
    const previous = restored.at(-1);
    const isRedundant = replacedByWithholding && previous && isSameAmount(previous, amount);
    if (!isRedundant) restored.push(amount);
  }
  return restored;
}

/** Ends the flat tax `deduction` where `jobWithholdings` take over, and resumes it if none does. */
export function reconcileFlatTax(deduction: Deduction, jobWithholdings: Withholding[]): Deduction {
  const amounts = restoreAmounts(deduction.amounts);
  const withholding = findReplacingWithholding(deduction, jobWithholdings);
  if (!withholding) return { ...deduction, amounts };

  const { from } = withholding;
  const inForce = findEntryAt(amounts, from);
  if (inForce?.active && inForce.from !== from) amounts.push({ ...inForce, from });
  return {
    ...deduction,
    amounts: sortHistory(amounts).map((amount) =>
      amount.active && (amount.from ?? '') >= (from ?? '')
        ? { ...amount, active: false, replacedByWithholding: true }
        : amount,
    ),
  };
}
