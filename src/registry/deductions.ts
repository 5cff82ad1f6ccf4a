import type { DeductionAmount } from '@/domain/records/pay';

/** An empty `value` differs per person and comes from the pay stub. */
export const DEDUCTION_PRESETS: ({ name: string } & Pick<DeductionAmount, 'mode' | 'value'>)[] = [
  { name: 'Social Security', mode: 'percent', value: '6.2' },
  { name: 'Medicare', mode: 'percent', value: '1.45' },
  { name: 'Federal withholding', mode: 'percent', value: '' },
  { name: 'State withholding', mode: 'percent', value: '' },
  { name: '401(k)', mode: 'percent', value: '' },
  { name: 'Health insurance', mode: 'fixed', value: '' },
  { name: 'Child support', mode: 'fixed', value: '' },
  { name: 'Dues', mode: 'fixed', value: '' },
];
