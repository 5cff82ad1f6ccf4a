import isEqual from 'fast-deep-equal';

import type { Records } from '@/domain/records';
import { listDifferences } from '@/domain/records/differences';

import { upsertItem, type RecordsAction } from './action';

type Fields = Record<string, unknown> & { id: string };

/** Takes from `stored` each field that `edited` left as it was in `base`. */
function mergeFields(base: Fields, stored: Fields, edited: Fields): Fields {
  const merged = { ...edited };
  for (const [field, value] of Object.entries(stored)) {
    if (isEqual(edited[field] ?? null, base[field] ?? null)) merged[field] = value;
  }
  return merged;
}

/**
 * Wraps the action of a form that was filled from `base`. If a record changed after that, as in
 * another window, the fields that the user did not edit keep their stored values.
 */
export function keepConcurrentEdits(base: Records, action: RecordsAction): RecordsAction {
  return (records, context) => {
    let changes = action(records, context);
    for (const { key, id, before, after } of listDifferences(base, records)) {
      const items: Fields[] = changes[key] ?? [];
      const edited = items.find((item) => item.id === id);
      if (!before || !after || !edited) continue;
      changes = { ...changes, [key]: upsertItem(items, mergeFields(before, after, edited)) };
    }
    return changes;
  };
}
