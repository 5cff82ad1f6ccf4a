import { memoizeByKey } from '@/lib/memoize';
import {
  ADDITIONAL_MEDICARE_BASIS_POINTS,
  ADDITIONAL_MEDICARE_THRESHOLD,
  FEDERAL_BRACKET_PERCENTS,
  MEDICARE_BASIS_POINTS,
  SOCIAL_SECURITY_BASIS_POINTS,
  TAX_TABLES,
  type TaxTable,
} from '@/registry/taxTables';

import { divideCents, takePercent, toCents, type Cents } from './money';
import type { Withholding } from '../records/pay';

const CENTS_PER_DOLLAR = 100;
const BASIS_POINTS_PER_UNIT = 10_000;

export const TAX_KINDS = ['socialSecurity', 'medicare', 'federal', 'state'] as const;
export type TaxKind = (typeof TAX_KINDS)[number];

export const TAX_LABELS: Record<TaxKind, string> = {
  socialSecurity: 'Social Security',
  medicare: 'Medicare',
  federal: 'Federal tax',
  state: 'State tax',
};

/** Returns the table of `year`, or of the nearest year that has one. */
export function getTaxTable(year: number): TaxTable {
  return TAX_TABLES.find((table) => table.year >= year) ?? TAX_TABLES.at(-1)!;
}

export function getRetirementLimit(year: number): Cents {
  return getTaxTable(year).retirementLimit * CENTS_PER_DOLLAR;
}

/** `earlierWages` is the sum of `wages` over the job's earlier checks of the year. */
export function calculateSocialSecurity(wages: Cents, earlierWages: Cents, table: TaxTable): Cents {
  const remainingBase = Math.max(0, table.socialSecurityWageBase * CENTS_PER_DOLLAR - earlierWages);
  return divideCents(
    Math.min(wages, remainingBase) * SOCIAL_SECURITY_BASIS_POINTS,
    BASIS_POINTS_PER_UNIT,
  );
}

export function calculateMedicare(wages: Cents, earlierWages: Cents): Cents {
  const yearlyExcess = earlierWages + wages - ADDITIONAL_MEDICARE_THRESHOLD * CENTS_PER_DOLLAR;
  const excess = Math.min(wages, Math.max(0, yearlyExcess));
  return divideCents(
    wages * MEDICARE_BASIS_POINTS + excess * ADDITIONAL_MEDICARE_BASIS_POINTS,
    BASIS_POINTS_PER_UNIT,
  );
}

/** Returns the tax on `taxable` in hundredths of a cent. `scale` converts `floors` to cents. */
function applyBrackets(taxable: Cents, floors: number[], scale: number): number {
  let tax = 0;
  let floor = 0;
  for (const [index, percent] of FEDERAL_BRACKET_PERCENTS.entries()) {
    if (taxable <= floor) break;
    const ceiling = (floors[index] ?? Infinity) * scale;
    tax += (Math.min(taxable, ceiling) - floor) * percent;
    floor = ceiling;
  }
  return tax;
}

export type IncomeTaxRule = ReturnType<typeof createIncomeTaxRule>;

export function createIncomeTaxRule(withholding: Withholding) {
  const yearlyAdjustment = toCents(withholding.otherIncome) - toCents(withholding.deductions);
  const credits = toCents(withholding.credits);
  const extra = toCents(withholding.extra);
  // The step 2 box halves the standard deduction and every bracket floor.
  const scale = withholding.twoJobs ? CENTS_PER_DOLLAR / 2 : CENTS_PER_DOLLAR;

  return {
    /** Equals Worksheet 1A of IRS Publication 15-T. */
    calculateFederal(wages: Cents, checksPerYear: number, table: TaxTable): Cents {
      const { standardDeduction, bracketFloors } = table.federal[withholding.filingStatus];
      const taxable = wages * checksPerYear + yearlyAdjustment - standardDeduction * scale;
      const yearlyTax = Math.max(0, applyBrackets(taxable, bracketFloors, scale) - credits * 100);
      return divideCents(yearlyTax, 100 * checksPerYear) + extra;
    },
    calculateState: memoizeByKey((wages: Cents) => takePercent(wages, withholding.statePercent)),
  };
}
