import { groupItems } from '@/lib/grouping';

import type { Conflict } from '../conflicts';

/** Groups `conflicts` by the record that the user sees, which for a trade is all of its events. */
export function groupConflicts(conflicts: readonly Conflict[]): Map<string, Conflict[]> {
  return groupItems(conflicts, ({ key, record }) =>
    key === 'events' && record.tradeId ? `trade ${record.tradeId}` : `${key} ${record.id}`,
  );
}
