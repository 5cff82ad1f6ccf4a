import type { Deduction, DeductionAmount } from '@/domain/records/pay';

export interface DeductionPreset extends Pick<Deduction, 'name' | 'taxTreatment'> {
  mode: DeductionAmount['mode'];
  hasRetirementLimit?: boolean;
  /** Limits the preset to pay in US dollars, or to pay in any other currency. */
  region?: 'us' | 'other';
}

// prettier-ignore
export const DEDUCTION_PRESETS: DeductionPreset[] = [
  { name: 'Income tax',       mode: 'percent', taxTreatment: 'afterTax',        region: 'other' },
  { name: 'Pension',          mode: 'percent', taxTreatment: 'afterTax',        region: 'other' },
  { name: 'Health insurance', mode: 'fixed',   taxTreatment: 'beforeAllTax' },
  { name: 'Dental',           mode: 'fixed',   taxTreatment: 'beforeAllTax' },
  { name: 'Vision',           mode: 'fixed',   taxTreatment: 'beforeAllTax' },
  { name: 'HSA',              mode: 'fixed',   taxTreatment: 'beforeAllTax',    region: 'us' },
  { name: '401(k)',           mode: 'percent', taxTreatment: 'beforeIncomeTax', region: 'us', hasRetirementLimit: true },
  { name: 'Roth 401(k)',      mode: 'percent', taxTreatment: 'afterTax',        region: 'us', hasRetirementLimit: true },
  { name: 'Child support',    mode: 'fixed',   taxTreatment: 'afterTax' },
  { name: 'Dues',             mode: 'fixed',   taxTreatment: 'afterTax' },
  { name: 'Loan',             mode: 'fixed',   taxTreatment: 'afterTax' },
];

/** A deduction whose name has only these words is federal income tax, Social Security or Medicare. */
// prettier-ignore
export const FEDERAL_TAX_WORDS = [
  'federal', 'fed', 'fit', 'fitw', 'fwt', 'income', 'payroll', 'tax', 'taxes', 'withholding', 'wh', 'w', 'h',
  'social', 'security', 'soc', 'sec', 'ss', 'oasdi', 'fica', 'medicare', 'employee', 'ee', 'and',
];

export const STATE_TAX_PATTERN = /^(state|sitw?|swt)$|\bstate (income )?(tax|withholding|w\/?h\b)/i;
