import { serializeCsv } from '@/lib/csv';

import { toIsoDate } from '../dates';
import { toAmount } from './money';
import type { Paycheck } from './paycheck';

function getStatusLabel({ stub, isIncomplete }: Paycheck): string {
  if (stub) return 'Stub';
  return isIncomplete ? 'Incomplete' : 'Estimate';
}

/** Returns one row per check, with a column for the amount taken by each deduction. */
export function buildPayCsv(checks: readonly Paycheck[], currency: string): string {
  const deductions = [
    ...new Set(checks.flatMap((check) => check.deductionLines.map((line) => line.deduction))),
  ];
  return serializeCsv([
    [
      'Payday',
      'Period start',
      'Period end',
      'Currency',
      'Gross',
      ...deductions.map(({ name }) => name),
      'Total deductions',
      'Carried in',
      'Carried out',
      'Net',
      'Extra pay',
      'Status',
    ],
    ...checks.map((check) => [
      ...[check.payday, check.from, check.to].map(toIsoDate),
      currency,
      toAmount(check.effectiveGross),
      ...deductions.map((deduction) =>
        toAmount(check.deductionLines.find((line) => line.deduction === deduction)?.taken ?? 0),
      ),
      ...[check.deductionsApplied, check.carriedIn, check.carriedOut, check.effectiveNet].map(
        toAmount,
      ),
      check.extras.map((extra) => extra.label).join(', '),
      getStatusLabel(check),
    ]),
  ]);
}
