import { sortByText } from '@/lib/sorting';

import type { Version1Records } from './schema';
import { addDaysToDate, type IsoDate } from '../../dates';
import { toCents } from '../../pay/money';
import { isoDateSchema } from '../../records/primitives';

type PayProfile = NonNullable<Version1Records['payProfile']>;

/** The current schema drops the fields that the basis does not use. */
function convertRates({ sickPaid, sickRate, ...profile }: PayProfile) {
  return {
    ...profile,
    absenceRate: profile.dayRate,
    sickRate: sickPaid ? sickRate : null,
    inactiveSickRate: !sickPaid && toCents(sickRate) > 0 ? sickRate : null,
  };
}

/** Returns whole terms for each date, with the earlier changes included. */
function convertTerms(payProfile: PayProfile, { rateChanges }: Version1Records, jobId: string) {
  let rates = payProfile;
  const ratesByDate = new Map<IsoDate | null, PayProfile>([[null, rates]]);
  for (const change of sortByText(rateChanges, ({ effectiveFrom }) => effectiveFrom)) {
    rates = {
      ...rates,
      dayRate: change.dayRate ?? rates.dayRate,
      annualSalary: change.annualSalary ?? rates.annualSalary,
      rideOverRate: change.rideOverRate ?? rates.rideOverRate,
      sickRate: change.sickRate ?? rates.sickRate,
    };
    ratesByDate.set(change.effectiveFrom, rates);
  }
  return [...ratesByDate].map(([from, datedRates], index) => ({
    ...convertRates(datedRates),
    id: `terms-${index + 1}`,
    jobId,
    from,
  }));
}

function convertAmounts({
  from,
  until,
  active,
  mode,
  value,
}: Version1Records['deductions'][number]) {
  const hasPaydays = from === null || until === null || from <= until;
  const firstAmount = { from, mode, value, active: active && hasPaydays };
  // The day after the last storable date is not storable.
  const endDate = until && isoDateSchema.safeParse(addDaysToDate(until, 1)).data;
  if (!endDate || endDate === from) return [firstAmount];
  return [firstAmount, { from: endDate, mode, value, active: false }];
}

export function migratePay(records: Version1Records, jobId: string) {
  const { payProfile } = records;
  return {
    payCalendars: payProfile ? [{ ...payProfile, jobId, movesToBusinessDay: false }] : [],
    payTerms: payProfile ? convertTerms(payProfile, records, jobId) : [],
    deductions: records.deductions.map((deduction) => ({
      ...deduction,
      jobId,
      taxTreatment: 'afterTax',
      amounts: convertAmounts(deduction),
    })),
    extraPay: records.extraPay.map((extra) => ({ ...extra, jobId, taxed: true })),
  };
}
