import type { ResolvedDay } from '../schedule/schedule';

/** The signed day counts whose sum is the report's total. */
export type SumTerms = Record<keyof typeof SUM_TERM_LABELS, number>;

const SUM_TERM_LABELS = {
  on: 'Days on',
  homeEarly: 'Home early',
  sick: 'Sick days',
  rideOver: 'Ride-over',
  traded: 'Traded days',
  paidAshore: 'Paid ashore',
  adjustments: 'Adjustments',
  letters: 'Letters',
};
const OPTIONAL_TERMS: (keyof SumTerms)[] = ['traded', 'paidAshore', 'letters'];

export const EMPTY_SUM_TERMS: SumTerms = {
  on: 0,
  homeEarly: 0,
  sick: 0,
  rideOver: 0,
  traded: 0,
  paidAshore: 0,
  adjustments: 0,
  letters: 0,
};

export function addDayToTerms(
  terms: SumTerms,
  { status, scheduledStatus, absence }: ResolvedDay,
): void {
  if (status === 'rideOver') terms.rideOver++;
  if (status === 'tradeOn') terms.traded++;
  if (scheduledStatus !== 'on') return;
  terms.on++;
  if (absence) terms.homeEarly--;
  else if (status === 'tradeOff') terms.traded--;
  else if (status === 'sick' || status === 'paidAshore') terms[status]--;
}

/** Returns the signed terms whose sum is `report.total`, without unused optional ones. */
export function listSumTerms({ terms }: { terms: SumTerms }) {
  return (Object.keys(SUM_TERM_LABELS) as (keyof SumTerms)[])
    .filter((name) => terms[name] !== 0 || !OPTIONAL_TERMS.includes(name))
    .map((name) => ({ name, label: SUM_TERM_LABELS[name], dayCount: terms[name] }));
}
