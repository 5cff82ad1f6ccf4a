import { format } from 'date-fns/format';

import type { Conflict } from '@/domain/conflicts';
import { toLocalDate, type DayNumber } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import { deriveFigures } from '@/domain/figures';
import type { Records } from '@/domain/records';
import { getSchedule } from '@/domain/schedule/scheduleCache';

/** Formats `day` for an error message. Actions have no locale, so the month is a name. */
export function formatErrorDate(day: DayNumber): string {
  return format(toLocalDate(day), 'MMM d, yyyy');
}

export function createConflictError({ days, reason }: Conflict, field: string): ValidationError {
  return new ValidationError(`${formatErrorDate(days[0]!)}: ${reason}`, field);
}

/** Throws a ValidationError for `field`, naming the day, if record `id` would not count in full. */
export function assertNoConflict(
  records: Records,
  key: Conflict['key'],
  id: string,
  field: string,
) {
  const conflicts =
    key === 'events' || key === 'shifts'
      ? getSchedule(records).conflicts
      : deriveFigures(records).listConflicts();
  const conflict = conflicts.find((item) => item.key === key && item.record.id === id);
  if (conflict) throw createConflictError(conflict, field);
}
