import { addDaysToDate, type IsoDate } from '@/domain/dates';
import { ValidationError } from '@/domain/errors';
import type { HistoryEntry } from '@/domain/pay/history';
import type { Records } from '@/domain/records';

/** Throws a ValidationError for the field `from` if one of `otherEntries` applies from `from`. */
export function assertDateUnused(otherEntries: readonly HistoryEntry[], from: IsoDate | null) {
  if (otherEntries.every((entry) => entry.from !== from)) return;
  throw new ValidationError(
    from ? 'Another change starts on this date. Correct that one.' : 'Enter the date it starts.',
    'from',
  );
}

/** Throws a ValidationError if `change` starts over `lagDays` after its job ends, and so moves nothing. */
export function assertWithinJob(
  { jobs }: Records,
  change: HistoryEntry & { jobId: string },
  lagDays = 0,
) {
  const lastDay = jobs.find(({ id }) => id === change.jobId)?.lastDay;
  if (lastDay && change.from && change.from > addDaysToDate(lastDay, lagDays)) {
    throw new ValidationError(
      'This job had ended by then. Pick an earlier day, or correct the past.',
      'from',
    );
  }
}
