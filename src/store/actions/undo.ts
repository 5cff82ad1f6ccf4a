import isEqual from 'fast-deep-equal';

import { ValidationError } from '@/domain/errors';
import type { Records } from '@/domain/records';
import { listDifferences, type AnyRecord } from '@/domain/records/differences';

import { combineActions, removeItem, upsertItem, type RecordsAction } from './action';

/** Reverts only the records that differ between `before` and `after`, unless one changed again. */
export function revertChanges(before: Records, after: Records): RecordsAction {
  return (current, context) => {
    const reversals = listDifferences(before, after).map(
      ({ key, id, ...versions }): RecordsAction =>
        (records) => {
          const items: AnyRecord[] = [...records[key]];
          const currentVersion = items.find((item) => item.id === id);
          if (!isEqual(currentVersion, versions.after)) {
            throw new ValidationError(
              'That can’t be undone, because you have made another change since.',
            );
          }
          if (!versions.before) return removeItem(key, id)(records, context);
          if (versions.after) return { [key]: upsertItem(items, versions.before) };
          // List order breaks ties between deductions and between shifts.
          items.splice(
            before[key].findIndex((item) => item.id === id),
            0,
            versions.before,
          );
          return { [key]: items };
        },
    );
    return combineActions(...reversals)(current, context);
  };
}
