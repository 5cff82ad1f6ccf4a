import isEqual from 'fast-deep-equal';

import { toDayRange } from '@/domain/dates';
import { assertDateAllowed, ValidationError } from '@/domain/errors';
import { findTermsOn } from '@/domain/pay/terms';
import type { PayTerms } from '@/domain/records/pay';
import { filterByJob } from '@/domain/schedule/jobs';
import { sortByText } from '@/lib/sorting';

import { upsertItem, type Draft, type RecordsAction } from './action';

type TermsFields = Record<string, unknown>;

const INHERITED_FIELDS = [
  'dayRate',
  'crewChangePay',
  'annualSalary',
  'absenceRate',
  'rideOverRate',
  'sickRate',
  'allowances',
];

/**
 * Terms are stored whole, so a later entry repeats every value that it did not change. This gives
 * each such value the one in `newTerms`, up to the first entry that changed it from `oldTerms`.
 */
function updateInheritedValues(
  all: PayTerms[],
  from: string | null,
  oldTerms: PayTerms,
  newTerms: PayTerms,
) {
  const oldFields: TermsFields = oldTerms;
  const newFields: TermsFields = newTerms;
  const laterTerms = sortByText(
    filterByJob(all, oldTerms.jobId),
    (terms) => terms.from ?? '',
  ).filter((terms) => (terms.from ?? '') > (from ?? ''));
  let fields = INHERITED_FIELDS.filter((field) => field in oldFields && field in newFields);
  let result = all;
  for (const terms of laterTerms) {
    const values: TermsFields = terms;
    fields = fields.filter((field) => isEqual(values[field], oldFields[field]));
    const inherited = Object.fromEntries(fields.map((field) => [field, newFields[field]]));
    result = upsertItem(result, { ...terms, ...inherited });
  }
  return result;
}

function findTermsAt(all: PayTerms[], { jobId, from }: PayTerms): PayTerms | undefined {
  return findTermsOn(filterByJob(all, jobId), toDayRange(from, null).from);
}

function omitTerms(all: PayTerms[], removed: PayTerms): PayTerms[] {
  const others = all.filter((terms) => terms !== removed);
  const previous = findTermsAt(others, removed);
  return previous ? updateInheritedValues(others, removed.from, removed, previous) : others;
}

/** Adds terms from their date, or corrects the ones with the id of `draft`. */
export function savePayTerms(draft: Draft<PayTerms>): RecordsAction {
  return ({ payTerms }, { today, createId }) => {
    assertDateAllowed(draft.from, today, 'from');
    const terms = { ...draft, id: draft.id ?? createId() };
    const stored = payTerms.find(({ id }) => id === terms.id);
    const others = stored && stored.from !== terms.from ? omitTerms(payTerms, stored) : payTerms;
    const replaced = findTermsAt(others, terms);
    if (replaced && replaced !== stored && replaced.from === terms.from) {
      throw new ValidationError('Another change starts on this date. Edit that one.', 'from');
    }
    const updated = replaced ? updateInheritedValues(others, terms.from, replaced, terms) : others;
    return { payTerms: upsertItem(updated, terms) };
  };
}

/** Removes terms `id`, and takes their values out of the later terms that inherited them. */
export function removePayTerms(id: string): RecordsAction {
  return ({ payTerms }) => {
    const removed = payTerms.find((terms) => terms.id === id);
    return removed ? { payTerms: omitTerms(payTerms, removed) } : {};
  };
}
