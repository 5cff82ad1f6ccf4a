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

/** Postal codes and names of the jurisdictions that tax wages. */
// prettier-ignore
const STATE_NAMES = [
  'AL', 'Alabama', 'AZ', 'Arizona', 'AR', 'Arkansas', 'CA', 'California', 'CO', 'Colorado', 'CT', 'Connecticut',
  'DE', 'Delaware', 'DC', 'GA', 'Georgia', 'HI', 'Hawaii', 'ID', 'Idaho', 'IL', 'Illinois', 'IN', 'Indiana',
  'IA', 'Iowa', 'KS', 'Kansas', 'KY', 'Kentucky', 'LA', 'Louisiana', 'ME', 'Maine', 'MD', 'Maryland',
  'MA', 'Massachusetts', 'MI', 'Michigan', 'MN', 'Minnesota', 'MS', 'Mississippi', 'MO', 'Missouri',
  'MT', 'Montana', 'NE', 'Nebraska', 'NJ', 'New Jersey', 'NM', 'New Mexico', 'NY', 'New York',
  'NC', 'North Carolina', 'ND', 'North Dakota', 'OH', 'Ohio', 'OK', 'Oklahoma', 'OR', 'Oregon',
  'PA', 'Pennsylvania', 'RI', 'Rhode Island', 'SC', 'South Carolina', 'UT', 'Utah', 'VT', 'Vermont',
  'VA', 'Virginia', 'WV', 'West Virginia', 'WI', 'Wisconsin',
];

/** A deduction whose name matches one of these patterns is state income tax. */
export const STATE_TAX_PATTERNS = [
  /^(state|sitw?|swt)$/i,
  /\bstate (income )?(tax|withholding|w\/?h\b)/i,
  new RegExp(`^(${STATE_NAMES.join('|')}) (income )?(tax(es)?|withholding|w/?h|sitw?)$`, 'i'),
];
