import type { DayNumber } from '../dates';
import type { Records } from '../records';
import type { Allowance, PayTerms } from '../records/pay';
import type { Rotation } from '../records/schedule';
import type { DayRates } from '../schedule/dayKinds';
import { buildHistory, findInterval, type Interval } from '../timeline';
import { divideCents, toAmount, toCents, ZERO_AMOUNT, type Cents } from './money';

const DAYS_PER_YEAR = 365;
/** Five days a week. */
const DEFAULT_WORK_DAYS_PER_YEAR = 260;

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

/** Returns the days on in an average year of `rotation`. */
export function countYearlyWorkDays(rotation: Pick<Rotation, 'segments'> | undefined): number {
  if (!rotation) return DEFAULT_WORK_DAYS_PER_YEAR;
  const daysOn = rotation.segments.reduce((sum, segment) => sum + segment.daysOn, 0);
  const daysOff = rotation.segments.reduce((sum, segment) => sum + segment.daysOff, 0);
  return Math.round((DAYS_PER_YEAR * daysOn) / (daysOn + daysOff));
}

/** Returns the share of `annualSalary` that one of `workDayCount` days earns. */
export function suggestAbsenceRate(annualSalary: string, workDayCount: number): string {
  return toAmount(divideCents(toCents(annualSalary), workDayCount));
}

/** A job has checks once it has both terms and a calendar. */
export function hasPaySetup(
  { payTerms, payCalendars }: Pick<Records, 'payTerms' | 'payCalendars'>,
  jobId: string,
): boolean {
  return [payTerms, payCalendars].every((items) => items.some((item) => item.jobId === jobId));
}
