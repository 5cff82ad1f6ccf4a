import type { PayFrequency } from '@/domain/pay/periods';
import type { PayProfile, RateField } from '@/domain/records/pay';

export const FREQUENCY_OPTIONS: { value: PayFrequency; label: string }[] = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'biweekly', label: 'Every two weeks' },
  { value: 'semimonthly', label: 'Twice a month' },
  { value: 'monthly', label: 'Monthly' },
];

export function getRateLabel(field: RateField, basis: PayProfile['basis']): string {
  const labels = {
    dayRate: basis === 'salary' ? 'Docked per missed day' : 'Day rate',
    annualSalary: 'Yearly salary',
    rideOverRate: 'Ride-over rate',
    sickRate: 'Sick-day rate',
  };
  return labels[field];
}
