import type { FilingStatus } from '@/domain/records/pay';

/** Every amount is in whole US dollars. */
export interface TaxTable {
  year: number;
  socialSecurityWageBase: number;
  /** The yearly 401(k) limit of someone under 50. */
  retirementLimit: number;
  /** `bracketFloors` holds the taxable income at which each rate after the first starts. */
  federal: Record<FilingStatus, { standardDeduction: number; bracketFloors: number[] }>;
}

export const TAX_CURRENCY = 'USD';
export const FEDERAL_BRACKET_PERCENTS = [10, 12, 22, 24, 32, 35, 37];
export const SOCIAL_SECURITY_BASIS_POINTS = 620;
export const MEDICARE_BASIS_POINTS = 145;
export const ADDITIONAL_MEDICARE_BASIS_POINTS = 90;
export const ADDITIONAL_MEDICARE_THRESHOLD = 200_000;

/** One row per consecutive year, oldest first. docs/calculations.md names the sources. */
// prettier-ignore
export const TAX_TABLES: TaxTable[] = [
  {
    year: 2026, socialSecurityWageBase: 184_500, retirementLimit: 24_500,
    federal: {
      single:          { standardDeduction: 16_100, bracketFloors: [12_400,  50_400, 105_700, 201_775, 256_225, 640_600] },
      married:         { standardDeduction: 32_200, bracketFloors: [24_800, 100_800, 211_400, 403_550, 512_450, 768_700] },
      headOfHousehold: { standardDeduction: 24_150, bracketFloors: [17_700,  67_450, 105_700, 201_750, 256_200, 640_600] },
    },
  },
  {
    year: 2027, socialSecurityWageBase: 192_300, retirementLimit: 25_500,
    federal: {
      single:          { standardDeduction: 16_600, bracketFloors: [12_800,  52_025, 109_125, 208_325, 264_550, 661_375] },
      married:         { standardDeduction: 33_200, bracketFloors: [25_600, 104_050, 218_250, 416_650, 529_100, 793_650] },
      headOfHousehold: { standardDeduction: 24_925, bracketFloors: [18_250,  69_650, 109_100, 208_300, 264_550, 661_350] },
    },
  },
];
