import { format } from 'date-fns/format';

import type { Conflict } from '@/domain/conflicts';
import { toLocalDate } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import { deriveFigures } from '@/domain/figures';
import type { Records } from '@/domain/records';

/** Throws a ValidationError for `field`, naming the day, if record `id` would not count in full. */
export function assertNoConflict(
  records: Records,
  key: Conflict['key'],
  id: string,
  field: string,
) {
  const { schedule, ledger } = deriveFigures(records);
  const conflicts =
    key === 'events' || key === 'shifts' ? schedule.conflicts : ledger.listConflicts();
  const conflict = conflicts.find((item) => item.key === key && item.record.id === id);
  if (!conflict) return;
  const date = format(toLocalDate(conflict.days[0]!), 'MMM d, yyyy');
  throw new ValidationError(`${date}: ${conflict.reason}`, field);
}
