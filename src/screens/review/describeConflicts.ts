import type { Conflict } from '@/domain/conflicts';
import { groupConsecutiveDays } from '@/domain/dates';
import type { Formatters } from '@/domain/formatting';

const MAX_RANGE_COUNT = 6;

/** Returns one line for each conflict, with its days at fault and its reason. */
export function describeConflicts(conflicts: Conflict[], { formatRange }: Formatters): string {
  const lines = conflicts.map(({ days, reason }) => {
    const ranges = groupConsecutiveDays(days);
    const names = ranges.slice(0, MAX_RANGE_COUNT).map((range) => formatRange(range, 'short'));
    return `${names.join(', ')}${ranges.length > names.length ? ' and later' : ''}: ${reason}`;
  });
  return lines.join('\n');
}
