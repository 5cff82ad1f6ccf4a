import { sortByText } from '@/lib/sorting';

import { toDayNumber, toIsoDate, type DayNumber } from '../dates';
import { RATE_FIELDS, type PayProfile, type RateChange, type RateField } from '../records/pay';
import { buildTimeline, type Interval } from '../timeline';
import { toCents, type Cents } from './money';

export type Rates = Pick<PayProfile, RateField>;
export type RatesInCents = Record<RateField, Cents>;

function applyRateChange(rates: Rates, change: RateChange): Rates {
  return {
    dayRate: change.dayRate ?? rates.dayRate,
    annualSalary: change.annualSalary ?? rates.annualSalary,
    rideOverRate: change.rideOverRate ?? rates.rideOverRate,
    sickRate: change.sickRate ?? rates.sickRate,
  };
}

function toRatesInCents(rates: Rates): RatesInCents {
  return {
    dayRate: toCents(rates.dayRate),
    annualSalary: toCents(rates.annualSalary ?? '0'),
    rideOverRate: toCents(rates.rideOverRate),
    sickRate: toCents(rates.sickRate),
  };
}

export function sortRateChanges(rateChanges: readonly RateChange[]): RateChange[] {
  return sortByText(rateChanges, (change) => change.effectiveFrom);
}

function listChangesUntil(rateChanges: readonly RateChange[], day: DayNumber): RateChange[] {
  const date = toIsoDate(day);
  return sortRateChanges(rateChanges).filter((change) => change.effectiveFrom <= date);
}

export function getRatesOn(
  baseRates: Rates,
  rateChanges: readonly RateChange[],
  day: DayNumber,
): Rates {
  return listChangesUntil(rateChanges, day).reduce(applyRateChange, baseRates);
}

/** Returns the rate change that sets `field` on `day`, or undefined if the profile sets it. */
export function findRateSource(
  rateChanges: readonly RateChange[],
  field: RateField,
  day: DayNumber,
) {
  return listChangesUntil(rateChanges, day)
    .filter((change) => change[field] !== null)
    .at(-1);
}

export function listChangedRates(before: Rates, after: Rates): RateField[] {
  const centsBefore = toRatesInCents(before);
  const centsAfter = toRatesInCents(after);
  return RATE_FIELDS.filter((field) => centsBefore[field] !== centsAfter[field]);
}

/** Returns intervals that cover every day. */
export function buildRateTimeline(
  baseRates: Rates,
  rateChanges: readonly RateChange[],
): Interval<RatesInCents>[] {
  let rates = baseRates;
  const entries = [{ from: -Infinity, ...toRatesInCents(rates) }];
  for (const change of sortRateChanges(rateChanges)) {
    rates = applyRateChange(rates, change);
    entries.push({ from: toDayNumber(change.effectiveFrom), ...toRatesInCents(rates) });
  }
  return buildTimeline(entries);
}
