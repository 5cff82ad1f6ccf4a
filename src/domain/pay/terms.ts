import type { DayNumber } from '../dates';
import type { Allowance, PayTerms } from '../records/pay';
import type { DayRates } from '../schedule/dayKinds';
import { buildHistory, findInterval, type Interval } from '../timeline';
import { toCents, ZERO_AMOUNT, type Cents } from './money';

/** Pay terms with their amounts in cents. */
export interface TermsInCents extends DayRates {
  terms: PayTerms;
  annualSalary: Cents;
  allowances: { allowance: Allowance; rate: Cents }[];
}

function toTermsInCents(terms: PayTerms): TermsInCents {
  const isSalary = terms.basis === 'salary';
  return {
    terms,
    dayRate: isSalary ? 0 : toCents(terms.dayRate),
    annualSalary: isSalary ? toCents(terms.annualSalary) : 0,
    absenceRate: isSalary ? toCents(terms.absenceRate) : 0,
    rideOverRate: toCents(terms.rideOverRate),
    sickRate: toCents(terms.sickRate ?? ZERO_AMOUNT),
    allowances: terms.allowances.map((allowance) => ({
      allowance,
      rate: toCents(allowance.amount),
    })),
  };
}

/** Returns intervals that cover every day. `jobTerms` must be all the terms of one job. */
export function buildTermsTimeline(jobTerms: readonly PayTerms[]): Interval<TermsInCents>[] {
  return buildHistory(jobTerms).map(({ item, from, to }) => ({
    from,
    to,
    ...toTermsInCents(item),
  }));
}

/** Returns the terms in force on `day`, or undefined if `jobTerms` is empty. */
export function findTermsOn(jobTerms: readonly PayTerms[], day: DayNumber): PayTerms | undefined {
  return findInterval(buildHistory(jobTerms), day)?.item;
}
