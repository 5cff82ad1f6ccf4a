import { assertDateAllowed } from '@/domain/errors';
import { sortDeductions } from '@/domain/pay/deductions';
import type { Deduction, DeductionAmount, ExtraPay, PayCalendar } from '@/domain/records/pay';
import { filterByJob } from '@/domain/schedule/jobs';
import { sortByText } from '@/lib/sorting';

import { saveItem, upsertItem, type Draft, type RecordsAction } from './action';
import { assertNoConflict } from './conflictGuard';

export function savePayCalendar(draft: Draft<PayCalendar>): RecordsAction {
  return (records, context) => {
    assertDateAllowed(draft.firstPayday, context.today, 'firstPayday');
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
 * Saves a deduction with `amount` in its history, in place of any amount from the same date.
 * A new deduction gets the lowest priority.
 */
export function saveDeduction(
  draft: Draft<Omit<Deduction, 'priority' | 'amounts'>>,
  amount: DeductionAmount,
): RecordsAction {
  return (records, context) => {
    assertDateAllowed(amount.from, context.today, 'from');
    const deductions = sortDeductions(filterByJob(records.deductions, draft.jobId));
    const stored = deductions.find(({ id }) => id === draft.id);
    const otherAmounts = stored?.amounts.filter(({ from }) => from !== amount.from) ?? [];
    return saveItem('deductions', {
      ...draft,
      priority: stored?.priority ?? (deductions.at(-1)?.priority ?? 0) + 1,
      amounts: sortByText([...otherAmounts, amount], ({ from }) => from ?? ''),
    })(records, context);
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
