import { serializeCsv } from '@/lib/csv';

import { toIsoDate } from '../dates';
import { isLineOnCheck } from './deductions';
import { sumCents, toAmount, type Cents } from './money';
import type { Paycheck } from './paycheck';
import { compareStub } from './stubComparison';
import { TAX_KINDS, TAX_LABELS } from './taxes';

interface Column {
  title: string;
  getCell(check: Paycheck): string;
}

function createAmountColumn(title: string, getCents: (check: Paycheck) => Cents): Column {
  return { title, getCell: (check) => toAmount(getCents(check)) };
}

function getStatusLabel(check: Paycheck): string {
  if (!check.stub) return check.isIncomplete ? 'Incomplete' : 'Estimate';
  const { gapIn, isShort } = compareStub(check, check.stub);
  if (!gapIn) return 'Stub matches';
  if (!isShort) return 'Stub over';
  return check.stub.settled ? 'Stub short (settled)' : 'Stub short';
}

function listTaxColumns(checks: readonly Paycheck[]): Column[] {
  if (!checks.some(({ taxes }) => taxes)) return [];
  return TAX_KINDS.map((kind) =>
    createAmountColumn(TAX_LABELS[kind], ({ taxes }) => taxes?.[kind] ?? 0),
  );
}

function listDeductionColumns(checks: readonly Paycheck[]): Column[] {
  const lines = checks.flatMap((check) => check.deductionLines.filter(isLineOnCheck));
  return [...new Set(lines.map((line) => line.deduction))].map((deduction) =>
    createAmountColumn(
      deduction.name,
      (check) => check.deductionLines.find((line) => line.deduction === deduction)?.taken ?? 0,
    ),
  );
}

/** Returns one row per check. Gross and Net are the stub's where there is one. */
export function buildPayCsv(checks: readonly Paycheck[], currency: string): string {
  const columns: Column[] = [
    { title: 'Payday', getCell: (check) => toIsoDate(check.payday) },
    { title: 'Period start', getCell: (check) => toIsoDate(check.from) },
    { title: 'Period end', getCell: (check) => toIsoDate(check.to) },
    { title: 'Currency', getCell: () => currency },
    createAmountColumn('Gross', (check) => check.effectiveGross),
    ...listTaxColumns(checks),
    ...listDeductionColumns(checks),
    createAmountColumn('Total deductions', (check) => check.deductionsApplied),
    createAmountColumn('Carried in', (check) => check.carriedIn),
    createAmountColumn('Carried out', (check) => check.carriedOut),
    createAmountColumn('Untaxed pay', (check) => check.untaxed),
    createAmountColumn('Net', (check) => check.effectiveNet),
    createAmountColumn('Extra pay', (check) => sumCents(check.extras, ({ amount }) => amount)),
    {
      title: 'Extra pay for',
      getCell: (check) => check.extras.map(({ label }) => label).join(', '),
    },
    createAmountColumn('Estimated gross', (check) => check.gross),
    createAmountColumn('Estimated net', (check) => check.net),
    { title: 'Stub gross', getCell: (check) => (check.stub ? toAmount(check.effectiveGross) : '') },
    { title: 'Stub net', getCell: (check) => (check.stub ? toAmount(check.effectiveNet) : '') },
    { title: 'Status', getCell: getStatusLabel },
  ];
  return serializeCsv([
    columns.map(({ title }) => title),
    ...checks.map((check) => columns.map(({ getCell }) => getCell(check))),
  ]);
}
