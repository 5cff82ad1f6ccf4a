import { assertDateAllowed } from '@/domain/errors';
import { findEntryAt, sortHistory } from '@/domain/pay/history';
import { copyTermsValues, listChangedKeys, rebaseTerms } from '@/domain/pay/termsChanges';
import type { PayTerms } from '@/domain/records/pay';
import { filterByJob } from '@/domain/schedule/jobs';

import { upsertItem, type Draft, type RecordsAction } from './action';
import { assertDateUnused, assertWithinJob } from './historyGuard';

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
  const laterTerms = sortHistory(filterByJob(all, oldTerms.jobId)).filter(
    (terms) => (terms.from ?? '') > (from ?? ''),
  );
  let keys = listChangedKeys(oldTerms, newTerms);
  let result = all;
  for (const [index, terms] of laterTerms.entries()) {
    // Every entry changed something, so one that equals its predecessor does so by chance.
    if (listChangedKeys(laterTerms[index - 1] ?? oldTerms, terms).length === 0) break;
    const ownKeys = listChangedKeys(oldTerms, terms);
    keys = keys.filter((key) => !ownKeys.includes(key));
    if (keys.length === 0) break;
    result = upsertItem(result, copyTermsValues(terms, newTerms, keys));
  }
  return result;
}

function findTermsAt(all: PayTerms[], { jobId, from }: PayTerms): PayTerms | undefined {
  return findEntryAt(filterByJob(all, jobId), from);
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
    assertDateUnused(
      filterByJob(payTerms, terms.jobId).filter((other) => other !== stored),
      terms.from,
    );
    const others = stored && stored.from !== terms.from ? omitTerms(payTerms, stored) : payTerms;
    const replaced = findTermsAt(others, terms);
    const updated = replaced ? updateInheritedValues(others, terms.from, replaced, terms) : others;
    return { payTerms: upsertItem(updated, terms) };
  };
}

/**
 * Applies what `edited` changes in `base` from the date of `edited`. It joins a change that starts
 * on the same date, and adds no entry if nothing would differ.
 */
export function changePayTerms(base: PayTerms, edited: PayTerms): RecordsAction {
  return (records, context) => {
    assertWithinJob(records, edited);
    const target = findTermsAt(records.payTerms, edited) ?? base;
    const terms = rebaseTerms(base, edited, target);
    if (listChangedKeys(target, terms).length === 0) return {};
    const id = target.from === edited.from ? target.id : undefined;
    return savePayTerms({ ...terms, id, from: edited.from })(records, context);
  };
}

/**
 * Removes terms `id`, and takes their values out of the later terms that inherited them. If they
 * were the first of their job, the next ones apply from its start.
 */
export function removePayTerms(id: string): RecordsAction {
  return ({ payTerms }) => {
    const removed = payTerms.find((terms) => terms.id === id);
    if (!removed) return {};
    const others = omitTerms(payTerms, removed);
    const [first] = sortHistory(filterByJob(others, removed.jobId));
    return { payTerms: first?.from ? upsertItem(others, { ...first, from: null }) : others };
  };
}
