import type { IsoDate } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import { sortDeductions } from '@/domain/pay/deductions';
import { findRateSource, getRatesOn, listChangedRates } from '@/domain/pay/rates';
import type { Records } from '@/domain/records';
import {
  RATE_FIELDS,
  type Deduction,
  type ExtraPay,
  type PayProfile,
  type RateChange,
} from '@/domain/records/pay';

import { upsertItem, type Draft, type RecordsAction } from './action';

const NO_RATES = { dayRate: null, annualSalary: null, rideOverRate: null, sickRate: null };

function requirePayProfile({ payProfile }: Records): PayProfile {
  if (!payProfile) throw new ValidationError('Set up your pay first.');
  return payProfile;
}

/**
 * Saves the profile, where the rates of `draft` are the ones in force today. A changed rate is a
 * raise from `raiseDate` or, if that is null, a correction of the record that the rate came from.
 * A changed basis discards the rate changes, because `dayRate` has another meaning under each basis.
 */
export function savePayProfile(
  draft: Omit<PayProfile, 'id'>,
  raiseDate: IsoDate | null = null,
): RecordsAction {
  return (records, context) => {
    const { today, createId } = context;
    assertDateAllowed(draft.firstPayday, today, 'firstPayday');
    const previous = records.payProfile;
    const payProfile = { ...draft, id: previous?.id ?? createId() };
    if (previous?.basis !== draft.basis) return { payProfile, rateChanges: [] };

    const changedFields = listChangedRates(getRatesOn(previous, records.rateChanges, today), draft);
    for (const field of RATE_FIELDS) Object.assign(payProfile, { [field]: previous[field] });

    if (raiseDate && changedFields.length > 0) {
      const sameDateChange = records.rateChanges.find(
        (change) => change.effectiveFrom === raiseDate,
      );
      const raise: Draft<RateChange> = { ...NO_RATES, ...sameDateChange, effectiveFrom: raiseDate };
      for (const field of changedFields) raise[field] = draft[field];
      return { payProfile, ...saveRateChange(raise)(records, context) };
    }

    let { rateChanges } = records;
    for (const field of changedFields) {
      const source = findRateSource(rateChanges, field, today);
      if (source) rateChanges = upsertItem(rateChanges, { ...source, [field]: draft[field] });
      else Object.assign(payProfile, { [field]: draft[field] });
    }
    return { payProfile, rateChanges };
  };
}

export function saveRateChange(draft: Draft<RateChange>): RecordsAction {
  return ({ rateChanges }, { today, createId }) => {
    assertDateAllowed(draft.effectiveFrom, today, 'effectiveFrom');
    if (RATE_FIELDS.every((field) => draft[field] === null)) {
      throw new ValidationError('Enter at least one new rate.');
    }
    if (
      rateChanges.some(
        ({ id, effectiveFrom }) => id !== draft.id && effectiveFrom === draft.effectiveFrom,
      )
    ) {
      throw new ValidationError(
        'Another raise starts on this date. Edit that one.',
        'effectiveFrom',
      );
    }
    return { rateChanges: upsertItem(rateChanges, { ...draft, id: draft.id ?? createId() }) };
  };
}

export function saveExtraPay(draft: Draft<ExtraPay>): RecordsAction {
  return (records, { today, createId }) => {
    assertDateAllowed(draft.date, today, 'date');
    if (draft.date < requirePayProfile(records).periodAnchor) {
      throw new ValidationError('That date is before your first pay period.', 'date');
    }
    return { extraPay: upsertItem(records.extraPay, { ...draft, id: draft.id ?? createId() }) };
  };
}

/** A new deduction gets the lowest priority. */
export function saveDeduction(
  draft: Draft<Omit<Deduction, 'profileId' | 'priority'>>,
): RecordsAction {
  return (records, { today, createId }) => {
    assertDateAllowed(draft.from, today, 'from');
    assertDateAllowed(draft.until, today, 'until');
    if (draft.from && draft.until && draft.until < draft.from) {
      throw new ValidationError('The last payday can’t be before the first.', 'until');
    }
    const { deductions } = records;
    const priority =
      deductions.find(({ id }) => id === draft.id)?.priority ??
      (sortDeductions(deductions).at(-1)?.priority ?? 0) + 1;
    const profileId = requirePayProfile(records).id;
    return {
      deductions: upsertItem(deductions, {
        ...draft,
        id: draft.id ?? createId(),
        profileId,
        priority,
      }),
    };
  };
}

/** Swaps deduction `id` with its neighbor at `offset`, and renumbers the priorities from 1. */
export function moveDeduction(id: string, offset: -1 | 1): RecordsAction {
  return (records) => {
    const sorted = sortDeductions(records.deductions);
    const index = sorted.findIndex((deduction) => deduction.id === id);
    const moved = sorted[index];
    const neighbor = sorted[index + offset];
    if (!moved || !neighbor) return {};
    sorted[index] = neighbor;
    sorted[index + offset] = moved;
    return {
      deductions: sorted.map((deduction, position) => ({ ...deduction, priority: position + 1 })),
    };
  };
}
