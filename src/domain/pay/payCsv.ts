import { serializeCsv } from '@/lib/csv';

import { toIsoDate } from '../dates';
import type { Paycheck } from './ledger';
import { toAmount } from './money';

/** Returns one row per check, with a column for the amount taken by each deduction. */
export function buildPayCsv(checks: readonly Paycheck[], currency: string): string {
  const deductionNames = checks[0]?.deductionLines.map((line) => line.deduction.name) ?? [];
  return serializeCsv([
    [
      'Payday',
      'Period start',
      'Period end',
      'Currency',
      'Gross',
      ...deductionNames,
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
      toAmount(check.gross),
      ...check.deductionLines.map((line) => toAmount(line.taken)),
      ...[check.deductionsApplied, check.carriedIn, check.carriedOut, check.net].map(toAmount),
      check.extras.map((extra) => extra.label).join(', '),
      check.isIncomplete ? 'Incomplete' : 'Estimate',
    ]),
  ]);
}
