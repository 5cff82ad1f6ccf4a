import { hasSameValues, isSameValue } from './history';
import type { Allowance, PayTerms } from '../records/pay';

/** The values of pay terms that can change apart: each rate, and each allowance under its name. */
type TermsValues = Map<string, unknown>;

const ALLOWANCE_PREFIX = 'allowance ';
const ALLOWANCE_FIELDS = ['name', 'amount', 'per', 'taxed'] as const;
const RATE_FIELDS = [
  'dayRate',
  'crewChangePay',
  'annualSalary',
  'absenceRate',
  'rideOverRate',
  'sickRate',
];

function toValues(terms: PayTerms): TermsValues {
  const values: TermsValues = new Map(
    Object.entries(terms).filter(([field]) => RATE_FIELDS.includes(field)),
  );
  for (const allowance of terms.allowances) {
    let key = `${ALLOWANCE_PREFIX}${allowance.name}`;
    // Names are trimmed, so a trailing space separates two allowances of one name.
    while (values.has(key)) key += ' ';
    values.set(key, allowance);
  }
  return values;
}

function isAllowance(value: unknown): value is Allowance {
  return typeof value === 'object' && value !== null;
}

function isSameTermsValue(left: unknown, right: unknown): boolean {
  return isAllowance(left) && isAllowance(right)
    ? hasSameValues(left, right, ALLOWANCE_FIELDS)
    : isSameValue(left, right);
}

/** Returns the keys of the rates and allowances that differ, or that only one of the terms has. */
export function listChangedKeys(left: PayTerms, right: PayTerms): string[] {
  const leftValues = toValues(left);
  const rightValues = toValues(right);
  return [...new Set([...leftValues.keys(), ...rightValues.keys()])].filter(
    (key) => !isSameTermsValue(leftValues.get(key), rightValues.get(key)),
  );
}

/**
 * Returns `target` with the values that `source` has under `keys`. An allowance that `source` lacks
 * is removed, and a rate of another basis is ignored.
 */
export function copyTermsValues(target: PayTerms, source: PayTerms, keys: string[]): PayTerms {
  const values = toValues(target);
  const sourceValues = toValues(source);
  for (const key of keys) {
    const isShared = values.has(key) && sourceValues.has(key);
    if (isShared || key.startsWith(ALLOWANCE_PREFIX)) values.set(key, sourceValues.get(key));
  }
  return {
    ...target,
    ...Object.fromEntries([...values].filter(([key]) => RATE_FIELDS.includes(key))),
    allowances: [...values.values()].filter(isAllowance),
  };
}

/**
 * Applies the edit from `base` to `edited` onto `target`, the terms of another date, so that the
 * values that the edit left alone stay as `target` has them.
 */
export function rebaseTerms(base: PayTerms, edited: PayTerms, target: PayTerms): PayTerms {
  const editedKeys = listChangedKeys(base, edited);
  if (editedKeys.length === 0) return edited;
  const rebased = copyTermsValues(target, edited, editedKeys);
  const isEditLost = listChangedKeys(rebased, edited).some((key) => editedKeys.includes(key));
  if (!isEditLost) return { ...rebased, inactiveSickRate: edited.inactiveSickRate };
  // The edit needs its own basis, which `target` does not have.
  return copyTermsValues(edited, rebased, listChangedKeys(edited, rebased));
}
