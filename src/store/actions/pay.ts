import type { IsoDate } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import { MAX_DAYS_TO_LAST_PAYDAY } from '@/domain/pay/calendarRules';
import { isSameAmount, sortDeductions } from '@/domain/pay/deductions';
import {
  findReplacingWithholding,
  isFlatTax,
  reconcileFlatTax,
  restoreAmounts,
} from '@/domain/pay/flatTaxes';
import { findEntryAt, sortHistory } from '@/domain/pay/history';
import type { Records } from '@/domain/records';
import type { Deduction, DeductionAmount, ExtraPay, PayCalendar } from '@/domain/records/pay';
import { filterByJob } from '@/domain/schedule/jobs';

import { combineActions, saveItem, upsertItem, type Draft, type RecordsAction } from './action';
import { assertNoConflict } from './conflictGuard';
import { assertDateUnused, assertWithinJob } from './historyGuard';

type DeductionDraft = Draft<Omit<Deduction, 'priority' | 'amounts'>>;

export function savePayCalendar(draft: Draft<PayCalendar>): RecordsAction {
  return (records, context) => {
    assertDateAllowed(draft.firstPayday, context.today, 'payday');
    const lastDay = records.jobs.find(({ id }) => id === draft.jobId)?.lastDay;
    if (lastDay && lastDay < draft.periodAnchor) {
      throw new ValidationError('This job had ended before that check.', 'periodEnd');
    }
    return saveItem('payCalendars', draft)(records, context);
  };
}

export function saveExtraPay(draft: Draft<ExtraPay>): RecordsAction {
  return (records, { today, createId }) => {
    assertDateAllowed(draft.date, today, 'date');
    const id = draft.id ?? createId();
    const extraPay = upsertItem(records.extraPay, { ...draft, id });
    assertNoConflict({ ...records, extraPay }, 'extraPay', id, 'date');
    return { extraPay };
  };
}

/**
 * Ends `deduction` where a withholding record takes the same tax, and refuses an `amount` that would
 * take it twice. A deduction that only the user called a tax can be switched on again.
 */
function preventDoubleTax(records: Records, deduction: Deduction, amount?: DeductionAmount) {
  const storedAmounts = records.deductions.find(({ id }) => id === deduction.id)?.amounts ?? [];
  if (!isFlatTax({ name: deduction.name, amounts: storedAmounts })) return deduction;
  const withholdings = filterByJob(records.withholdings, deduction.jobId);
  const withholding = findReplacingWithholding(deduction, withholdings);
  const overlaps = withholding && amount?.active && (amount.from ?? '') >= (withholding.from ?? '');
  if (!overlaps) return reconcileFlatTax(deduction, withholdings);
  if (!isFlatTax(deduction)) return deduction;
  throw new ValidationError('This tax is already taken. Change it under Taxes.', 'name');
}

/**
 * Saves a deduction with `amount` in its history, in place of the amount from `replacedFrom`.
 * Without `amount`, its history stays. A new deduction gets the lowest priority.
 */
export function saveDeduction(
  draft: DeductionDraft,
  amount?: DeductionAmount,
  replacedFrom = amount?.from,
): RecordsAction {
  return (records, { today, createId }) => {
    const deductions = sortDeductions(filterByJob(records.deductions, draft.jobId));
    const stored = deductions.find(({ id }) => id === draft.id);
    const amounts = restoreAmounts(stored?.amounts ?? []).filter(
      ({ from }) => from !== replacedFrom,
    );
    if (amount) {
      assertDateAllowed(amount.from, today, 'from');
      assertDateUnused(amounts, amount.from);
      amounts.push(amount);
    }
    const deduction: Deduction = {
      ...draft,
      id: draft.id ?? createId(),
      priority: stored?.priority ?? (deductions.at(-1)?.priority ?? 0) + 1,
      amounts: sortHistory(amounts),
    };
    return {
      deductions: upsertItem(records.deductions, preventDoubleTax(records, deduction, amount)),
    };
  };
}

/** Removes the amount from `from`, so that the one before it goes on. */
export function removeDeductionAmount(id: string, from: IsoDate | null): RecordsAction {
  return (records, context) => {
    const stored = records.deductions.find((deduction) => deduction.id === id);
    return stored ? saveDeduction(stored, undefined, from)(records, context) : {};
  };
}

/**
 * Saves a deduction that takes `amount` from its date, and adds no entry if it already does.
 * `removesLater` drops the later entries, which would otherwise restart an ended deduction.
 * A tax treatment has no date, so the stored one stays.
 */
export function changeDeduction(
  draft: DeductionDraft,
  amount: DeductionAmount,
  removesLater = false,
): RecordsAction {
  return (records, context) => {
    assertWithinJob(records, { jobId: draft.jobId, from: amount.from }, MAX_DAYS_TO_LAST_PAYDAY);
    const stored = records.deductions.find(({ id }) => id === draft.id);
    if (!stored) return saveDeduction(draft, amount)(records, context);
    const inForce = findEntryAt(stored.amounts, amount.from);
    const laterAmounts = stored.amounts.filter(({ from }) => (from ?? '') > (amount.from ?? ''));
    const newAmount = inForce && isSameAmount(inForce, amount) ? undefined : amount;
    return combineActions(
      saveDeduction({ ...draft, taxTreatment: stored.taxTreatment }, newAmount),
      ...(removesLater ? laterAmounts : []).map(({ from }) =>
        removeDeductionAmount(stored.id, from),
      ),
    )(records, context);
  };
}

/** Swaps deduction `id` with its neighbor at `offset`, and renumbers its job's priorities from 1. */
export function moveDeduction(id: string, offset: -1 | 1): RecordsAction {
  return ({ deductions }) => {
    const moved = deductions.find((deduction) => deduction.id === id);
    const sorted = sortDeductions(filterByJob(deductions, moved?.jobId));
    const index = sorted.findIndex((deduction) => deduction === moved);
    const neighbor = sorted[index + offset];
    if (!moved || !neighbor) return {};
    sorted[index] = neighbor;
    sorted[index + offset] = moved;
    return {
      deductions: [
        ...deductions.filter(({ jobId }) => jobId !== moved.jobId),
        ...sorted.map((deduction, position) => ({ ...deduction, priority: position + 1 })),
      ],
    };
  };
}

/** Removes the pay set-up of a job. Its extra pay and stubs stay, as conflicts. */
export function removePaySetup(jobId: string): RecordsAction {
  const omitJob = <Item extends { jobId: string }>(items: Item[]) =>
    items.filter((item) => item.jobId !== jobId);
  return ({ payTerms, payCalendars, withholdings, deductions }) => ({
    payTerms: omitJob(payTerms),
    payCalendars: omitJob(payCalendars),
    withholdings: omitJob(withholdings),
    deductions: omitJob(deductions),
  });
}
