import { assertDateAllowed } from '@/domain/errors';
import { MAX_DAYS_TO_LAST_PAYDAY } from '@/domain/pay/calendarRules';
import { findPresetUpdate } from '@/domain/pay/deductionPresets';
import { isFlatTax, reconcileFlatTax } from '@/domain/pay/flatTaxes';
import { findEntryAt, hasSameValues } from '@/domain/pay/history';
import type { Withholding } from '@/domain/records/pay';
import { filterByJob } from '@/domain/schedule/jobs';

import { combineActions, removeItem, saveItem, type Draft, type RecordsAction } from './action';
import { assertDateUnused, assertWithinJob } from './historyGuard';

const W4_FIELDS = [
  'filingStatus',
  'twoJobs',
  'credits',
  'otherIncome',
  'deductions',
  'extra',
  'statePercent',
] as const;

function reconcileFlatTaxes(jobId: string, otherTaxIds: readonly string[] = []): RecordsAction {
  return ({ deductions, withholdings }) => {
    const jobWithholdings = filterByJob(withholdings, jobId);
    return {
      deductions: deductions.map((deduction) =>
        deduction.jobId === jobId && (isFlatTax(deduction) || otherTaxIds.includes(deduction.id))
          ? reconcileFlatTax(deduction, jobWithholdings)
          : deduction,
      ),
    };
  };
}

/**
 * Saves a withholding record, and ends the job's flat tax deductions where it takes over.
 * `otherTaxIds` names the deductions that are flat taxes although their names do not say so.
 */
export function saveWithholding(
  draft: Draft<Withholding>,
  otherTaxIds?: readonly string[],
): RecordsAction {
  return (records, context) => {
    assertDateAllowed(draft.from, context.today, 'from');
    const others = filterByJob(records.withholdings, draft.jobId).filter(
      ({ id }) => id !== draft.id,
    );
    assertDateUnused(others, draft.from);
    return combineActions(
      saveItem('withholdings', draft),
      reconcileFlatTaxes(draft.jobId, otherTaxIds),
    )(records, context);
  };
}

/** Adds `draft` from its date. It replaces a record of that date, and adds none if nothing differs. */
export function changeWithholding(draft: Omit<Withholding, 'id'>): RecordsAction {
  return (records, context) => {
    assertWithinJob(records, draft, MAX_DAYS_TO_LAST_PAYDAY);
    const inForce = findEntryAt(filterByJob(records.withholdings, draft.jobId), draft.from);
    if (inForce && hasSameValues(inForce, draft, W4_FIELDS)) return {};
    const id = inForce?.from === draft.from ? inForce.id : undefined;
    return saveWithholding({ ...draft, id })(records, context);
  };
}

/** Removes withholding record `id`, and resumes the flat tax deductions that it replaced. */
export function removeWithholding(id: string): RecordsAction {
  return (records, context) => {
    const removed = records.withholdings.find((withholding) => withholding.id === id);
    if (!removed) return {};
    const actions = [removeItem('withholdings', id), reconcileFlatTaxes(removed.jobId)];
    return combineActions(...actions)(records, context);
  };
}

/** Gives the job's deductions, entered before it had taxes, the tax treatment of their presets. */
export function applyDeductionPresets(jobId: string): RecordsAction {
  return ({ deductions }) => ({
    deductions: deductions.map((deduction) => {
      const update = deduction.jobId === jobId && findPresetUpdate(deduction);
      return update ? { ...deduction, ...update } : deduction;
    }),
  });
}
