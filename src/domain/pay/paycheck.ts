import type { TaxTable } from '@/registry/taxTables';

import type { CheckPeriod } from './checkPeriods';
import { takeDeductions, type DeductionLine } from './deductions';
import type { Earnings } from './earnings';
import { sumCents, toCents, type Cents } from './money';
import {
  calculateMedicare,
  calculateSocialSecurity,
  type IncomeTaxRule,
  type TaxKind,
} from './taxes';
import type { Stub, TaxTreatment } from '../records/pay';

export interface Taxes extends Record<TaxKind, Cents> {
  /** The year of the tables used. It differs from the payday's year if that has none. */
  tableYear: number;
  /** The wages on which federal and state tax are withheld. */
  incomeTaxWages: Cents;
}

export interface Paycheck extends CheckPeriod, Earnings {
  /** Unique among all checks, and stable while the counted days start on the same day. */
  id: string;
  /** One line per deduction of the job, in priority order. */
  deductionLines: DeductionLine[];
  /** Null if no withholding record is in force. */
  taxes: Taxes | null;
  /** Deductions and taxes taken. */
  deductionsApplied: Cents;
  carriedIn: Cents;
  carriedOut: Cents;
  /** The estimate, like `gross`. */
  net: Cents;
  stub: Stub | null;
  /** The stub's figure if there is one, else the estimate. Rows and totals use these two. */
  effectiveGross: Cents;
  effectiveNet: Cents;
}

/** A check with its earnings and charges known, and nothing taken yet. */
export interface UnsettledCheck {
  period: CheckPeriod;
  earnings: Earnings;
  deductionLines: DeductionLine[];
  incomeTaxRule: IncomeTaxRule | undefined;
  taxTable: TaxTable;
  /** The Social Security wages of the job's earlier checks of the year. */
  earlierWages: Cents;
}

export interface Settlement {
  taxes: Taxes | null;
  /** The Social Security wages of this check. */
  wages: Cents;
  /** What is left of gross. */
  remaining: Cents;
}

/** Takes deductions and taxes from gross in payroll's order. Updates `check.deductionLines`. */
export function settleCheck(check: UnsettledCheck): Settlement {
  const { period, earnings, deductionLines, incomeTaxRule, taxTable, earlierWages } = check;
  let remaining = earnings.gross;

  function takeGroup(taxTreatment: TaxTreatment): Cents {
    const taken = takeDeductions(deductionLines, taxTreatment, remaining, earnings.isIncomplete);
    remaining -= taken;
    return taken;
  }

  function takeTax(due: Cents): Cents {
    const taken = Math.min(due, remaining);
    remaining -= taken;
    return taken;
  }

  const wages = earnings.gross - takeGroup('beforeAllTax');
  let taxes: Taxes | null = null;
  if (incomeTaxRule) {
    const socialSecurity = takeTax(calculateSocialSecurity(wages, earlierWages, taxTable));
    const medicare = takeTax(calculateMedicare(wages, earlierWages));
    const incomeTaxWages = wages - takeGroup('beforeIncomeTax');
    const federal = takeTax(
      incomeTaxRule.calculateFederal(incomeTaxWages, period.checksPerYear, taxTable),
    );
    const state = takeTax(incomeTaxRule.calculateState(incomeTaxWages));
    taxes = { socialSecurity, medicare, federal, state, incomeTaxWages, tableYear: taxTable.year };
  } else {
    takeGroup('beforeIncomeTax');
  }
  takeGroup('afterTax');
  return { taxes, wages, remaining };
}

function getCheckId({ jobId, from }: Pick<CheckPeriod, 'jobId' | 'from'>): string {
  return `${from} ${jobId}`;
}

export function createPaycheck(
  { period, earnings, deductionLines }: UnsettledCheck,
  { taxes, remaining }: Settlement,
  stub: Stub | null,
): Paycheck {
  const net = remaining + earnings.untaxed;
  return {
    ...period,
    ...earnings,
    id: getCheckId(period),
    deductionLines,
    taxes,
    deductionsApplied: earnings.gross - remaining,
    carriedIn: sumCents(deductionLines, (line) => line.carriedIn),
    carriedOut: sumCents(deductionLines, (line) => line.carriedOut),
    net,
    stub,
    effectiveGross: stub ? toCents(stub.gross) : earnings.gross,
    effectiveNet: stub ? toCents(stub.net) : net,
  };
}
