import isEqual from 'fast-deep-equal';

import type { Records } from '@/domain/records';
import { listDifferences } from '@/domain/records/differences';

import { upsertItem, type RecordsAction } from './action';

type Fields = Record<string, unknown>;

function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Takes from `stored` each field, at any depth, that `edited` left as it was in `base`. */
function mergeFields(base: Fields, stored: Fields, edited: Fields): Fields {
  const merged = { ...edited };
  for (const [field, storedValue] of Object.entries(stored)) {
    const baseValue = base[field] ?? null;
    const editedValue = edited[field] ?? null;
    if (isEqual(editedValue, baseValue)) {
      merged[field] = storedValue;
    } else if (isFields(baseValue) && isFields(storedValue) && isFields(editedValue)) {
      merged[field] = mergeFields(baseValue, storedValue, editedValue);
    }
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
      const items: (Fields & { id: string })[] = changes[key] ?? [];
      const edited = items.find((item) => item.id === id);
      if (!before || !after || !edited) continue;
      const merged = { ...mergeFields(before, after, edited), id };
      changes = { ...changes, [key]: upsertItem(items, merged) };
    }
    return changes;
  };
}
